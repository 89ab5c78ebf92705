/** A local calendar day as `YYYY-MM-DD`. Ledger dates compare correctly as strings. */
export type LedgerDate = string;
/** A calendar month as `YYYY-MM`. */
export type LedgerMonth = string;
/** An instant in ISO 8601, in UTC. */
export type Timestamp = string;
/** Both ends are inclusive. */
export type DateRange = { fromDate: LedgerDate; toDate: LedgerDate };

export const ALL_DATES: DateRange = { fromDate: '0001-01-01', toDate: '9999-12-31' };

const MILLISECONDS_PER_DAY = 86_400_000;

// Calendar arithmetic runs at UTC midnight, where no time zone or daylight saving shifts a day.
function parseUtcDate(date: LedgerDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function formatUtcDate(epochMs: number): LedgerDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the calendar day of `time` in the phone's time zone. */
export function toLedgerDate(time: Date): LedgerDate {
  return formatUtcDate(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()));
}

export function isLedgerDate(text: string): boolean {
  const epochMs = parseUtcDate(text).getTime();
  return !Number.isNaN(epochMs) && formatUtcDate(epochMs) === text;
}

export function getYear(date: LedgerDate | LedgerMonth): number {
  return Number(date.slice(0, 4));
}

/** January is 0. */
export function getMonthIndex(date: LedgerDate | LedgerMonth): number {
  return Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: LedgerDate): number {
  return Number(date.slice(8, 10));
}

/** Monday is 0 and Sunday is 6. */
export function getWeekdayIndex(date: LedgerDate): number {
  return (parseUtcDate(date).getUTCDay() + 6) % 7;
}

export function getMonth(date: LedgerDate): LedgerMonth {
  return date.slice(0, 7);
}

export function addDays(date: LedgerDate, dayCount: number): LedgerDate {
  return formatUtcDate(parseUtcDate(date).getTime() + dayCount * MILLISECONDS_PER_DAY);
}

export function addMonths(month: LedgerMonth, monthCount: number): LedgerMonth {
  return getMonth(formatUtcDate(Date.UTC(getYear(month), getMonthIndex(month) + monthCount)));
}

/** Returns 0 for the same day and a negative count when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: LedgerDate, toDate: LedgerDate): number {
  return (parseUtcDate(toDate).getTime() - parseUtcDate(fromDate).getTime()) / MILLISECONDS_PER_DAY;
}

export function getMonthRange(month: LedgerMonth): DateRange {
  return { fromDate: `${month}-01`, toDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function listDates({ fromDate, toDate }: DateRange): LedgerDate[] {
  const dayCount = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(fromDate, dayIndex));
}

export function getEarlierDate(firstDate: LedgerDate, secondDate: LedgerDate): LedgerDate {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getRangeAfter(date: LedgerDate): DateRange {
  return { fromDate: addDays(date, 1), toDate: ALL_DATES.toDate };
}
