import { addDays } from '../../dates';
import { buildMilkCalendar } from '../milkCalendar';

/** `dailyCentilitres` starts on 1 January and ends today. Zero is a day without an entry. */
function buildCalendar(dailyCentilitres, otherRecords = []) {
  const entries = dailyCentilitres.map((quantityCentilitres, index) => ({
    recordType: 'milkEntry',
    kind: 'sale',
    date: addDays('2027-01-01', index),
    quantityCentilitres,
  }));
  const records = [...entries.filter(entry => entry.quantityCentilitres > 0), ...otherRecords];
  const lines = records.map(record => ({ record }));
  return buildMilkCalendar(
    { month: '2027-01', lines, totals: { entryKind: 'sale' } },
    entries.at(-1).date,
  );
}

function listUnusualDates(dailyCentilitres) {
  const days = [...buildCalendar(dailyCentilitres).daysByDate];
  return days.filter(([, day]) => day.isUnusual).map(([date]) => date);
}

describe('buildMilkCalendar', () => {
  it('does not count today as a day without milk', () => {
    expect(buildCalendar([250, 0, 250, 0])).toMatchObject({ milkDayCount: 2, noMilkDayCount: 1 });
  });

  it('has no day after today', () => {
    expect([...buildCalendar([250, 250]).daysByDate.keys()]).toEqual(['2027-01-01', '2027-01-02']);
  });

  it('marks any difference from a standing order', () => {
    expect(listUnusualDates([250, 250, 275, 250, 250])).toEqual(['2027-01-03']);
  });

  it('marks only a large difference when the quantity varies daily', () => {
    expect(listUnusualDates([980, 1020, 500, 1100, 1000])).toEqual(['2027-01-03']);
  });

  it('does not mark today as low, because the evening may be still to come', () => {
    expect(listUnusualDates([400, 400, 400, 400, 200])).toEqual([]);
  });

  it('marks the day of a payment', () => {
    const { daysByDate } = buildCalendar([250], [{ recordType: 'payment', date: '2027-01-01' }]);

    expect(daysByDate.get('2027-01-01')).toMatchObject({ hasOtherRecords: true });
  });
});
