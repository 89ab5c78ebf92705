import * as v from 'valibot';

import {
  addDays,
  countDaysBetween,
  type DateRange,
  getWeekdayIndex,
  type LedgerDate,
} from '../dates';
import { MILK_TYPES, SHIFTS } from '../milk';
import { createIntegerSchema, ledgerDateSchema, quantitySchema } from '../schemas';

export const DELIVERY_FREQUENCIES = ['daily', 'alternateDays', 'weekdays'] as const;

export const ALL_WEEKDAYS_MASK = 0b111_1111;

export const usualQuantitySchema = v.object({
  shift: v.picklist(SHIFTS),
  milkType: v.picklist(MILK_TYPES),
  quantityCentilitres: quantitySchema,
  frequency: v.picklist(DELIVERY_FREQUENCIES),
  /** The days of the `weekdays` frequency. Bit 0 is Monday. */
  weekdayMask: createIntegerSchema({ minimum: 1, maximum: ALL_WEEKDAYS_MASK }),
  /** One of the days of the `alternateDays` frequency. */
  startDate: ledgerDateSchema,
});
export type UsualQuantity = v.InferOutput<typeof usualQuantitySchema>;

export const awayRangeSchema = v.pipe(
  v.object({ fromDate: ledgerDateSchema, toDate: ledgerDateSchema }),
  v.check(({ fromDate, toDate }) => fromDate <= toDate, 'toDate is before fromDate'),
);
export type AwayPeriod = DateRange & { id: string; customerId: string };

/* eslint-disable no-bitwise */
export function hasWeekday(weekdayMask: number, weekdayIndex: number): boolean {
  return (weekdayMask & (1 << weekdayIndex)) !== 0;
}

export function toggleWeekday(weekdayMask: number, weekdayIndex: number): number {
  return weekdayMask ^ (1 << weekdayIndex);
}
/* eslint-enable no-bitwise */

export function isDeliveryDay(usualQuantity: UsualQuantity, date: LedgerDate): boolean {
  switch (usualQuantity.frequency) {
    case 'daily':
      return true;
    case 'alternateDays':
      return countDaysBetween(usualQuantity.startDate, date) % 2 === 0;
    case 'weekdays':
      return hasWeekday(usualQuantity.weekdayMask, getWeekdayIndex(date));
  }
}

/** Whether the ranges overlap, or one starts on the day after the other ends. */
export function areRangesContiguous(first: DateRange, second: DateRange): boolean {
  return first.fromDate <= addDays(second.toDate, 1) && second.fromDate <= addDays(first.toDate, 1);
}

export function mergeRanges(first: DateRange, second: DateRange): DateRange {
  const dates = [first.fromDate, first.toDate, second.fromDate, second.toDate].sort();
  return { fromDate: dates[0], toDate: dates[dates.length - 1] };
}
