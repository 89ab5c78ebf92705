import { calculateMedian, sumBy } from '../arithmetic';
import { groupBy } from '../collections';
import { getEarlierDate, getMonthRange, type LedgerDate, listDates } from '../dates';
import type { EntryKind } from '../milk';
import type { CustomerMonth, LedgerLine } from './customerMonth';

const MIN_COMPARED_DAY_COUNT = 4;
/** How far a quantity that varies every day, as a farmer's does, may be from its median. */
const VARYING_QUANTITY_TOLERANCE_RATIO = 0.25;

export type MilkCalendarDay = {
  quantityCentilitres: number;
  isUnusual: boolean;
  /** Whether the day has a payment, an adjustment or milk that `quantityCentilitres` excludes. */
  hasOtherRecords: boolean;
};

type MilkCalendar = {
  /** Has no key for a future date. */
  daysByDate: Map<LedgerDate, MilkCalendarDay>;
  milkDayCount: number;
  /** Excludes today, whose milk may be still to come. */
  noMilkDayCount: number;
};

function getLineCentilitres({ record }: LedgerLine, entryKind: EntryKind): number {
  const isCounted = record.recordType === 'milkEntry' && record.kind === entryKind;
  return isCounted ? record.quantityCentilitres : 0;
}

/** A quantity that repeats on most days is a standing order, and any other quantity is unusual. */
function calculateUsualRange(dailyCentilitres: number[]): { minimum: number; maximum: number } {
  const dayCount = dailyCentilitres.length;
  if (dayCount < MIN_COMPARED_DAY_COUNT) {
    return { minimum: 0, maximum: Infinity };
  }
  const median = calculateMedian(dailyCentilitres);
  const medianDayCount = dailyCentilitres.filter(centilitres => centilitres === median).length;
  const tolerance = medianDayCount > dayCount / 2 ? 0 : median * VARYING_QUANTITY_TOLERANCE_RATIO;
  return { minimum: median - tolerance, maximum: median + tolerance };
}

export function buildMilkCalendar(
  { month, lines, totals: { entryKind } }: CustomerMonth,
  today: LedgerDate,
): MilkCalendar {
  const { fromDate, toDate } = getMonthRange(month);
  const linesByDate = groupBy(lines, line => line.record.date);
  const days = listDates({ fromDate, toDate: getEarlierDate(toDate, today) }).map(date => {
    const dayLines = linesByDate.get(date) ?? [];
    return {
      date,
      quantityCentilitres: sumBy(dayLines, line => getLineCentilitres(line, entryKind)),
      hasOtherRecords: dayLines.some(line => getLineCentilitres(line, entryKind) === 0),
    };
  });
  const milkDays = days.filter(day => day.quantityCentilitres > 0);
  const { minimum, maximum } = calculateUsualRange(milkDays.map(day => day.quantityCentilitres));

  const daysByDate = new Map<LedgerDate, MilkCalendarDay>();
  for (const { date, quantityCentilitres, hasOtherRecords } of days) {
    // Today's quantity is low until the evening's milk is recorded.
    const isLow = date < today && quantityCentilitres > 0 && quantityCentilitres < minimum;
    const isUnusual = isLow || quantityCentilitres > maximum;
    daysByDate.set(date, { quantityCentilitres, isUnusual, hasOtherRecords });
  }
  const noMilkDays = days.filter(day => day.date < today && day.quantityCentilitres === 0);
  return { daysByDate, milkDayCount: milkDays.length, noMilkDayCount: noMilkDays.length };
}
