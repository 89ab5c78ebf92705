import {
  addMonths,
  getMonth,
  getMonthRange,
  isLedgerDate,
  listDates,
  toLedgerDate,
} from '../dates';

it('dates 05:00 IST on 1 March as 1 March', () => {
  expect(toLedgerDate(new Date('2027-02-28T23:30:00Z'))).toBe('2027-03-01');
});

it.each([
  ['2027-03-31', '2027-02-28'],
  ['2028-03-31', '2028-02-29'],
  ['2027-01-08', '2026-12-31'],
])('ends the month before %s on %s', (today, expectedDate) => {
  expect(getMonthRange(addMonths(getMonth(today), -1)).toDate).toBe(expectedDate);
});

it('lists all 31 days of December', () => {
  expect(listDates(getMonthRange('2026-12'))).toHaveLength(31);
});

it.each(['2027-02-29', '2027-13-01', '2027-1-8', '08/01/2027', ''])(
  'rejects "%s" as a date',
  text => {
    expect(isLedgerDate(text)).toBe(false);
  },
);
