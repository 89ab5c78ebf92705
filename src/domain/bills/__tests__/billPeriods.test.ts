import { clampPeriod, getLastCompleteCycle, getPresetPeriod } from '../billPeriods';

it.each([
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['firstThird', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['firstThird', '2027-01-11', '2027-01-01', '2027-01-10'],
  ['secondThird', '2027-01-08', '2026-12-11', '2026-12-20'],
  ['lastThird', '2027-01-08', '2026-12-21', '2026-12-31'],
  ['firstHalf', '2027-01-16', '2027-01-01', '2027-01-15'],
  ['secondHalf', '2027-03-01', '2027-02-16', '2027-02-28'],
])('the preset %s on %s is %s to %s', (preset, today, fromDate, toDate) => {
  expect(getPresetPeriod(preset, today)).toEqual({ fromDate, toDate });
});

it.each([
  ['tenDays', '2027-01-09', '2026-12-21', '2026-12-31'],
  ['tenDays', '2027-01-10', '2027-01-01', '2027-01-10'],
  ['halfMonth', '2027-01-20', '2027-01-01', '2027-01-15'],
  ['month', '2027-03-01', '2027-02-01', '2027-02-28'],
])('the last complete %s cycle on %s is %s to %s', (cycleLength, today, fromDate, toDate) => {
  expect(getLastCompleteCycle(cycleLength, today)).toEqual({ fromDate, toDate });
});

it.each([
  ['2027-01-05', '2026-12-31', '2027-01-05'],
  ['2027-01-05', '2027-01-31', '2027-01-08'],
  ['2025-01-01', '2026-12-31', '2026-01-01'],
])('the period %s to %s is clamped to end on %s', (fromDate, toDate, expectedToDate) => {
  expect(clampPeriod({ fromDate, toDate }, '2027-01-08').toDate).toBe(expectedToDate);
});
