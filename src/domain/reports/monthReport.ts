import { splitIntoChunks } from '../collections';
import {
  type DateRange,
  getMonthRange,
  type LedgerDate,
  type LedgerMonth,
  listDates,
} from '../dates';
import { type EntryKind, MILK_TYPES, type MilkType } from '../milk';
import type { PaymentDirection } from '../records';
import {
  calculatePurchaseAverageTenths,
  type DailyMilkTotal,
  type DailyPaymentTotal,
  type MilkTotal,
  sumMilkTotals,
  sumPaymentTotals,
} from './totals';

const DAYS_PER_WEEK = 7;

export type MilkSummary = Record<EntryKind, MilkTotal> & {
  averageFatTenths: number | null;
  averageSnfTenths: number | null;
};

export type MonthReport = {
  month: LedgerMonth;
  hasData: boolean;
  milk: MilkSummary;
  /** The value of the milk sold less that of the milk bought. */
  milkMarginPaise: number;
  /** Empty when all the month's milk is mixed. */
  milkTypes: (MilkSummary & { milkType: MilkType })[];
  days: (Record<EntryKind, MilkTotal> & { date: LedgerDate })[];
  paymentsPaise: Record<PaymentDirection, number>;
  /** Days 1–7, 8–14 and so on. */
  weeks: (DateRange & { paymentsPaise: Record<PaymentDirection, number> })[];
};

export type MonthlyMilk = Record<EntryKind, MilkTotal> & { month: LedgerMonth };

function summarizeMilk(totals: DailyMilkTotal[]): MilkSummary {
  return {
    ...sumMilkTotals(totals),
    averageFatTenths: calculatePurchaseAverageTenths(totals, 'fat'),
    averageSnfTenths: calculatePurchaseAverageTenths(totals, 'snf'),
  };
}

function summarizeMilkTypes(totals: DailyMilkTotal[]): MonthReport['milkTypes'] {
  if (totals.every(total => total.milkType === 'mixed')) {
    return [];
  }
  return MILK_TYPES.flatMap(milkType => {
    const typeTotals = totals.filter(total => total.milkType === milkType);
    return typeTotals.length > 0 ? [{ milkType, ...summarizeMilk(typeTotals) }] : [];
  });
}

export function buildMonthReport(
  month: LedgerMonth,
  milkTotals: DailyMilkTotal[],
  paymentTotals: DailyPaymentTotal[],
): MonthReport {
  const dates = listDates(getMonthRange(month));
  const milk = summarizeMilk(milkTotals);
  return {
    month,
    hasData: milkTotals.length > 0 || paymentTotals.length > 0,
    milk,
    milkMarginPaise: milk.sale.amountPaise - milk.purchase.amountPaise,
    milkTypes: summarizeMilkTypes(milkTotals),
    days: dates.map(date => ({
      date,
      ...sumMilkTotals(milkTotals.filter(total => total.date === date)),
    })),
    paymentsPaise: sumPaymentTotals(paymentTotals),
    weeks: splitIntoChunks(dates, DAYS_PER_WEEK).map(weekDates => ({
      fromDate: weekDates[0],
      toDate: weekDates[weekDates.length - 1],
      paymentsPaise: sumPaymentTotals(
        paymentTotals.filter(total => weekDates.includes(total.date)),
      ),
    })),
  };
}
