import { execFileSync } from 'node:child_process';

import { getTranslator } from '..';
import { formatDateRange, formatDateTime, formatWeekdayDate } from '../formatters';

const t = getTranslator('en');

it('shows 2025-09-01 as 1 September on New York time', () => {
  // A process keeps its time zone under Jest, so this runs in a new one.
  const script = `const t = require('./src/i18n').getTranslator('en');
    process.stdout.write(require('./src/i18n/formatters').formatWeekdayDate(t, '2025-09-01'));`;
  const options = { env: { ...process.env, TZ: 'America/New_York' }, encoding: 'utf8' };

  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    options,
  );

  expect(output).toBe('Monday, 1 September');
});

it('uses the digits 0 to 9 in a Hindi date', () => {
  expect(formatWeekdayDate(getTranslator('hi'), '2027-01-08')).toBe('शुक्रवार, 8 जनवरी');
});

it.each([
  ['2026-12-01', '2026-12-31', '1 – 31 December 2026'],
  ['2026-12-04', '2027-01-08', '4 Dec 2026 – 8 Jan 2027'],
])('formats %s to %s as %s', (fromDate, toDate, expected) => {
  expect(formatDateRange(t, { fromDate, toDate })).toBe(expected);
});

it('formats a timestamp in the local time zone', () => {
  expect(formatDateTime(t, '2027-01-07T14:10:00Z', '2027-01-08')).toBe('Yesterday, 7:40 pm');
});
