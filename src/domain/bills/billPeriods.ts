import {
  addDays,
  addMonths,
  countDaysBetween,
  type DateRange,
  getDayOfMonth,
  getEarlierDate,
  getMonth,
  getMonthRange,
  isLedgerDate,
  type LedgerDate,
  type LedgerMonth,
} from '../dates';
import { LedgerError } from '../errors';

const MAX_PERIOD_DAY_COUNT = 366;

export const CYCLE_LENGTHS = ['tenDays', 'halfMonth', 'month'] as const;
export type CycleLength = (typeof CYCLE_LENGTHS)[number];

const CYCLE_START_DAYS: Record<CycleLength, number[]> = {
  tenDays: [1, 11, 21],
  halfMonth: [1, 16],
  month: [1],
};

export const PERIOD_PRESETS = [
  'lastMonth',
  'thisMonth',
  'firstThird',
  'secondThird',
  'lastThird',
  'firstHalf',
  'secondHalf',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

type CycleStart = { cycleLength: CycleLength; startDay: number };

const PRESET_CYCLES: Record<Exclude<PeriodPreset, 'lastMonth'>, CycleStart> = {
  thisMonth: { cycleLength: 'month', startDay: 1 },
  firstThird: { cycleLength: 'tenDays', startDay: 1 },
  secondThird: { cycleLength: 'tenDays', startDay: 11 },
  lastThird: { cycleLength: 'tenDays', startDay: 21 },
  firstHalf: { cycleLength: 'halfMonth', startDay: 1 },
  secondHalf: { cycleLength: 'halfMonth', startDay: 16 },
};

function getDateInMonth(month: LedgerMonth, dayOfMonth: number): LedgerDate {
  return addDays(`${month}-01`, dayOfMonth - 1);
}

/** Returns the cycle that contains `date`, cut off at `today` while it is still running. */
export function getCycle(cycleLength: CycleLength, date: LedgerDate, today: LedgerDate): DateRange {
  const month = getMonth(date);
  const startDays = CYCLE_START_DAYS[cycleLength];
  const startDay = Math.max(...startDays.filter(day => day <= getDayOfMonth(date)));
  const nextStartDay = startDays.find(day => day > startDay);
  const lastDate = nextStartDay
    ? getDateInMonth(month, nextStartDay - 1)
    : getMonthRange(month).toDate;
  return { fromDate: getDateInMonth(month, startDay), toDate: getEarlierDate(lastDate, today) };
}

/** Returns the latest cycle whose last day is `today` or earlier. */
export function getLastCompleteCycle(cycleLength: CycleLength, today: LedgerDate): DateRange {
  const tomorrow = addDays(today, 1);
  const nextCycle = getCycle(cycleLength, tomorrow, tomorrow);
  return getCycle(cycleLength, addDays(nextCycle.fromDate, -1), today);
}

/** A part of the month means its latest occurrence that has begun. */
export function getPresetPeriod(preset: PeriodPreset, today: LedgerDate): DateRange {
  const lastMonth = addMonths(getMonth(today), -1);
  if (preset === 'lastMonth') {
    return getMonthRange(lastMonth);
  }
  const { cycleLength, startDay } = PRESET_CYCLES[preset];
  const month = startDay <= getDayOfMonth(today) ? getMonth(today) : lastMonth;
  return getCycle(cycleLength, getDateInMonth(month, startDay), today);
}

export function getPeriodKey({ fromDate, toDate }: DateRange): string {
  return `${fromDate}/${toDate}`;
}

export function isSamePeriod(first: DateRange, second: DateRange): boolean {
  return getPeriodKey(first) === getPeriodKey(second);
}

/** Copies the two dates, so that spreading the result adds no other field of a bill. */
export function toPeriod({ fromDate, toDate }: DateRange): DateRange {
  return { fromDate, toDate };
}

/** `billedPeriods` must overlap `period`, be disjoint and be in chronological order. */
export function listUnbilledPeriods(period: DateRange, billedPeriods: DateRange[]): DateRange[] {
  const gaps: DateRange[] = [];
  let fromDate = period.fromDate;
  for (const billedPeriod of billedPeriods) {
    gaps.push({ fromDate, toDate: addDays(billedPeriod.fromDate, -1) });
    fromDate = addDays(billedPeriod.toDate, 1);
  }
  gaps.push({ fromDate, toDate: period.toDate });
  return gaps.filter(gap => gap.fromDate <= gap.toDate);
}

export function getMaxToDate(fromDate: LedgerDate, today: LedgerDate): LedgerDate {
  return getEarlierDate(addDays(fromDate, MAX_PERIOD_DAY_COUNT - 1), today);
}

/** Moves `toDate` to the nearest date that is valid with this `fromDate`. */
export function clampPeriod({ fromDate, toDate }: DateRange, today: LedgerDate): DateRange {
  const limitedToDate = getEarlierDate(toDate, getMaxToDate(fromDate, today));
  return { fromDate, toDate: limitedToDate < fromDate ? fromDate : limitedToDate };
}

export function assertValidPeriod(period: DateRange, today: LedgerDate): void {
  const { fromDate, toDate } = period;
  const hasDates = isLedgerDate(fromDate) && isLedgerDate(toDate) && fromDate <= toDate;
  if (!hasDates || countDaysBetween(fromDate, toDate) >= MAX_PERIOD_DAY_COUNT) {
    throw new LedgerError(
      'invalidValue',
      `period ${getPeriodKey(period)} must span 1 to ${MAX_PERIOD_DAY_COUNT} days`,
    );
  }
  if (toDate > today) {
    throw new LedgerError('futureDate', `toDate ${toDate} is after today, ${today}`);
  }
}
