import type { DateRange, LedgerDate } from '../dates';
import type { EntryKind } from '../milk';
import type { AdjustmentKind, PaymentDirection } from '../records';
import type { MilkTotal } from './totals';

export const HISTORY_TYPES = ['all', 'milkEntry', 'payment', 'adjustment', 'bill'] as const;
export type HistoryType = (typeof HISTORY_TYPES)[number];

/** A bill is dated by its issue. */
export type HistoryFilter = DateRange & { type: HistoryType; customerId: string | null };

/** The sort key of the last row of a page. History is ordered by date, then id, descending. */
export type HistoryCursor = { date: LedgerDate; id: string };

export type HistoryTotals = {
  milk: Record<EntryKind, MilkTotal>;
  amountsPaise: Record<PaymentDirection | AdjustmentKind, number>;
  billCount: number;
};

export function compareNewestFirst(first: HistoryCursor, second: HistoryCursor): number {
  return first.date + first.id < second.date + second.id ? 1 : -1;
}
