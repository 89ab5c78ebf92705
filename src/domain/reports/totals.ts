import { divideHalfUp, sumBy } from '../arithmetic';
import type { LedgerDate } from '../dates';
import type { EntryKind, MilkType } from '../milk';
import type { MilkEntry, PaymentDirection } from '../records';

/** A row of `daily_milk_totals`. */
export type DailyMilkTotal = {
  date: LedgerDate;
  kind: EntryKind;
  milkType: MilkType;
  quantityCentilitres: number;
  amountPaise: number;
  fatCentilitres: number;
  fatWeightedSum: number;
  snfCentilitres: number;
  snfWeightedSum: number;
};

export type DailyPaymentTotal = {
  date: LedgerDate;
  direction: PaymentDirection;
  amountPaise: number;
};

export type MilkTotal = { quantityCentilitres: number; amountPaise: number };

export function sumCentilitres(items: { quantityCentilitres: number }[]): number {
  return sumBy(items, item => item.quantityCentilitres);
}

export function sumMilkTotals(
  totals: (MilkTotal & { kind: EntryKind })[],
): Record<EntryKind, MilkTotal> {
  function sumKind(kind: EntryKind): MilkTotal {
    const kindTotals = totals.filter(total => total.kind === kind);
    return {
      quantityCentilitres: sumCentilitres(kindTotals),
      amountPaise: sumBy(kindTotals, total => total.amountPaise),
    };
  }
  return { sale: sumKind('sale'), purchase: sumKind('purchase') };
}

export function sumPaymentTotals(totals: DailyPaymentTotal[]): Record<PaymentDirection, number> {
  function sumDirection(direction: PaymentDirection): number {
    return sumBy(totals, total => (total.direction === direction ? total.amountPaise : 0));
  }
  return { received: sumDirection('received'), paid: sumDirection('paid') };
}

/** Weighted by litres, over the purchases that have the reading. Null when none has it. */
export function calculatePurchaseAverageTenths(
  totals: DailyMilkTotal[],
  reading: 'fat' | 'snf',
): number | null {
  const purchases = totals.filter(total => total.kind === 'purchase');
  const centilitres = sumBy(purchases, total => total[`${reading}Centilitres`]);
  const weightedSum = sumBy(purchases, total => total[`${reading}WeightedSum`]);
  return centilitres === 0 ? null : divideHalfUp(weightedSum, centilitres);
}

/** Weighted by litres, over the entries that have the reading. Null when none has it. */
export function calculateEntryAverageTenths(
  entries: MilkEntry[],
  key: 'fatTenths' | 'snfTenths',
): number | null {
  const centilitres = sumCentilitres(entries.filter(entry => entry[key] !== null));
  const weightedSum = sumBy(entries, entry => entry.quantityCentilitres * (entry[key] ?? 0));
  return centilitres === 0 ? null : divideHalfUp(weightedSum, centilitres);
}
