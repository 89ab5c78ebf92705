import {
  addMonths,
  ALL_DATES,
  type DateRange,
  getMonth,
  getMonthRange,
  type LedgerDate,
} from '../../domain/dates';
import type { HistoryType } from '../../domain/reports/history';

export const HISTORY_PERIODS = ['today', 'thisMonth', 'lastMonth', 'allDates', 'custom'] as const;

/** `fromDate` and `toDate` apply to the custom period only. */
export type HistoryFormValues = DateRange & {
  period: (typeof HISTORY_PERIODS)[number];
  type: HistoryType;
};

export function getPeriodRange(
  { period, fromDate, toDate }: HistoryFormValues,
  today: LedgerDate,
): DateRange {
  const ranges = {
    today: { fromDate: today, toDate: today },
    thisMonth: getMonthRange(getMonth(today)),
    lastMonth: getMonthRange(addMonths(getMonth(today), -1)),
    allDates: ALL_DATES,
    custom: { fromDate, toDate },
  };
  return ranges[period];
}
