import { type Customer, type CustomerMilk, getDefaultEntryKind } from './customer';
import type { LedgerDate } from './dates';
import { LedgerError } from './errors';
import type { EntryKind, MilkType } from './milk';
import type { PriceBook } from './prices';
import {
  calculateAmountPaise,
  calculateRatePaise,
  type MilkReading,
  type PricingMode,
  type RateFormula,
} from './pricing';
import { findChartRatePaise, type StoredRateChart } from './rateChart';
import type { MilkEntry, MilkEntryValues, RecordContent } from './records';

/** The prices that one entry is calculated from. A price that the mode does not use is null. */
export type PriceBasis = {
  pricingMode: PricingMode;
  flatRatePaise: number | null;
  fatRateTenThousandths: number | null;
  snfRateTenThousandths: number | null;
  rateChart: StoredRateChart | null;
};

export const READING_KEYS = ['fatTenths', 'snfTenths', 'clrTenths'] as const;
export type ReadingKey = (typeof READING_KEYS)[number];
export type NullableReading = Record<ReadingKey, number | null>;

const REQUIRED_READINGS = {
  flat: [],
  fat: ['fatTenths'],
  fatSnf: ['fatTenths', 'snfTenths'],
  fatClr: ['fatTenths', 'clrTenths'],
} as const;

export const FLAT_RATE_KEYS = { sale: 'sellRatePaise', purchase: 'buyRatePaise' } as const;
export const PRICING_MODE_KEYS = { sale: 'sellPricingMode', purchase: 'buyPricingMode' } as const;

/** What decides which of a customer's prices apply. */
type PriceKey = { kind: EntryKind; milkType: MilkType };

/**
 * A correction keeps the entry's stored prices, unless it changes the kind or milk type, or moves
 * the entry under another rate chart. `currentBasis` is that of a new entry like `corrected`.
 */
export function keepsStoredPrices(
  { entry, basis }: { entry: MilkEntry; basis: PriceBasis },
  corrected: PriceKey & { date: LedgerDate },
  currentBasis: PriceBasis,
): boolean {
  const isUnderAnotherChart =
    corrected.date !== entry.date &&
    basis.rateChart !== null &&
    currentBasis.rateChart !== null &&
    currentBasis.rateChart.startDate !== basis.rateChart.startDate;
  return (
    entry.kind === corrected.kind && entry.milkType === corrected.milkType && !isUnderAnotherChart
  );
}

export function isFlatPriceMissing(basis: PriceBasis): boolean {
  return basis.pricingMode === 'flat' && basis.flatRatePaise === null;
}

/** While milk types are off, a customer's only milk supplies the custom rate, whatever its type. */
export function findPricedMilk(
  milks: CustomerMilk[],
  milkType: MilkType,
  hasMilkTypes: boolean,
): CustomerMilk | undefined {
  if (!hasMilkTypes && milks.length === 1) {
    return milks[0];
  }
  return milks.find(milk => milk.milkType === milkType);
}

/**
 * Returns the prices for a new entry. The customer's own mode and rate apply to their usual
 * direction only: milk sold to a farmer has the default selling price. A cow or buffalo price that
 * is not set falls back to the price of mixed milk.
 */
export function resolvePriceBasis(
  priceBook: PriceBook,
  customer: Pick<Customer, 'type' | 'pricingMode' | 'milks'>,
  { kind, milkType }: PriceKey,
): PriceBasis {
  const terms = kind === getDefaultEntryKind(customer.type) ? customer : null;
  const pricingMode = terms?.pricingMode ?? priceBook[PRICING_MODE_KEYS[kind]];

  const prices = priceBook.milkPrices[milkType];
  const mixedPrices = priceBook.milkPrices.mixed;
  const rateKey = FLAT_RATE_KEYS[kind];
  const milk = findPricedMilk(terms?.milks ?? [], milkType, priceBook.hasMilkTypes);
  const flatRatePaise = milk?.customRatePaise ?? prices[rateKey] ?? mixedPrices[rateKey];
  const fatRate = prices.fatRateTenThousandths ?? mixedPrices.fatRateTenThousandths;
  const snfRate = prices.snfRateTenThousandths ?? mixedPrices.snfRateTenThousandths;
  const rateChart = priceBook.rateCharts[milkType] ?? priceBook.rateCharts.mixed ?? null;

  return {
    pricingMode,
    flatRatePaise: pricingMode === 'flat' ? flatRatePaise : null,
    fatRateTenThousandths: pricingMode === 'fat' || pricingMode === 'fatSnf' ? fatRate : null,
    snfRateTenThousandths: pricingMode === 'fatSnf' ? snfRate : null,
    rateChart: pricingMode === 'chart' ? rateChart : null,
  };
}

export function listRequiredReadings(basis: PriceBasis): readonly ReadingKey[] {
  if (basis.pricingMode === 'chart') {
    return REQUIRED_READINGS[basis.rateChart?.axes ?? 'fat'];
  }
  return REQUIRED_READINGS[basis.pricingMode];
}

export function toMilkReading(reading: NullableReading): MilkReading {
  return {
    fatTenths: reading.fatTenths ?? undefined,
    snfTenths: reading.snfTenths ?? undefined,
    clrTenths: reading.clrTenths ?? undefined,
  };
}

/** Returns null for a chart, and when a price that the mode needs is not set. */
export function findRateFormula(basis: PriceBasis): RateFormula | null {
  const { pricingMode: mode, flatRatePaise, fatRateTenThousandths, snfRateTenThousandths } = basis;
  if (mode === 'flat' && flatRatePaise !== null) {
    return { mode, ratePaise: flatRatePaise };
  }
  if (mode === 'fat' && fatRateTenThousandths !== null) {
    return { mode, fatRateTenThousandths };
  }
  if (mode === 'fatSnf' && fatRateTenThousandths !== null && snfRateTenThousandths !== null) {
    return { mode, fatRateTenThousandths, snfRateTenThousandths };
  }
  return null;
}

/** Returns null when a reading or price is missing, or the chart has no rate for the reading. */
export function findRatePaise(basis: PriceBasis, reading: NullableReading): number | null {
  if (listRequiredReadings(basis).some(key => reading[key] === null)) {
    return null;
  }
  if (basis.rateChart) {
    return findChartRatePaise(basis.rateChart, toMilkReading(reading));
  }
  const formula = findRateFormula(basis);
  return formula ? calculateRatePaise(formula, toMilkReading(reading)) : null;
}

/** Calculates the rate and amount, and copies onto the entry the prices that produced them. */
export function priceEntry(values: MilkEntryValues, basis: PriceBasis): RecordContent<'milkEntry'> {
  const { typedRatePaise, ...entry } = values;
  const { rateChart, ...prices } = basis;
  const ratePaise = typedRatePaise ?? findRatePaise(basis, values);
  if (!ratePaise) {
    throw new LedgerError(
      'rateMissing',
      `typedRatePaise is required: pricingMode ${basis.pricingMode} gives no rate`,
    );
  }
  return {
    ...entry,
    ...prices,
    rateChartId: rateChart?.id ?? null,
    ratePaise,
    isRateOverridden: typedRatePaise !== null,
    amountPaise: calculateAmountPaise(entry.quantityCentilitres, ratePaise),
  };
}
