import {
  selectDailyMilkTotals,
  selectDailyPaymentTotals,
  selectDues,
  selectMonthlyMilkTotals,
} from '../../database/reports';
import { addMonths, getMonthRange, type LedgerMonth } from '../../domain/dates';
import { type DueLists, splitDues } from '../../domain/reports/dues';
import {
  buildMonthReport,
  type MonthlyMilk,
  type MonthReport,
} from '../../domain/reports/monthReport';
import { sumMilkTotals } from '../../domain/reports/totals';
import type { ServiceContext } from '../serviceContext';

const MONTHS_PER_YEAR = 12;

export function createReportService({ database }: ServiceContext) {
  return {
    getMonthReport(month: LedgerMonth): Promise<MonthReport> {
      return database.runQuery(async sql => {
        const milkTotals = await selectDailyMilkTotals(sql, getMonthRange(month));
        const paymentTotals = await selectDailyPaymentTotals(sql, getMonthRange(month));
        return buildMonthReport(month, milkTotals, paymentTotals);
      });
    },

    /** Returns the twelve months that end with `lastMonth`, oldest first. */
    async listMonthlyMilk(lastMonth: LedgerMonth): Promise<MonthlyMilk[]> {
      const firstMonth = addMonths(lastMonth, 1 - MONTHS_PER_YEAR);
      const range = {
        fromDate: getMonthRange(firstMonth).fromDate,
        toDate: getMonthRange(lastMonth).toDate,
      };
      const totals = await database.runQuery(sql => selectMonthlyMilkTotals(sql, range));
      return Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => {
        const month = addMonths(firstMonth, monthIndex);
        return { month, ...sumMilkTotals(totals.filter(total => total.month === month)) };
      });
    },

    /** Dues are today's balances, never sums of bills. */
    async getDueLists(): Promise<DueLists> {
      return splitDues(await database.runQuery(selectDues));
    },
  };
}
