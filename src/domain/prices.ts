import * as v from 'valibot';

import { divideHalfUp } from './arithmetic';
import { MILK_TYPES, type MilkType } from './milk';
import { PRICING_MODES } from './pricing';
import type { StoredRateChart } from './rateChart';
import { createIntegerSchema, pointRateSchema, rateSchema } from './schemas';

export const SNF_CONSTANT_HUNDREDTHS_RANGE = { minimum: 0, maximum: 200 };

const LITRE_WEIGHT_DECIGRAMS = 10_296;
const DECIGRAMS_PER_KILOGRAM = 10_000;

export const priceSettingsSchema = v.object({
  buyPricingMode: v.picklist(PRICING_MODES),
  sellPricingMode: v.picklist(PRICING_MODES),
  /** Whether cow and buffalo milk are recorded apart. */
  hasMilkTypes: v.boolean(),
  /** Whether the owner types the lactometer reading (CLR) and SNF is calculated from it. */
  isSnfFromClr: v.boolean(),
  fatCoefficientHundredths: createIntegerSchema(SNF_CONSTANT_HUNDREDTHS_RANGE),
  snfOffsetHundredths: createIntegerSchema(SNF_CONSTANT_HUNDREDTHS_RANGE),
});
export type PriceSettings = v.InferOutput<typeof priceSettingsSchema>;

/** The default prices of one milk type. Null means that the owner has not set the price. */
export const milkPricesSchema = v.object({
  buyRatePaise: v.nullable(rateSchema),
  sellRatePaise: v.nullable(rateSchema),
  fatRateTenThousandths: v.nullable(pointRateSchema),
  snfRateTenThousandths: v.nullable(pointRateSchema),
});
export type MilkPrices = v.InferOutput<typeof milkPricesSchema>;

export type PriceDefaults = PriceSettings & { milkPrices: Record<MilkType, MilkPrices> };

export const priceDefaultsChangeSchema = v.object({
  ...v.partial(priceSettingsSchema).entries,
  milkPrices: v.optional(v.record(v.picklist(MILK_TYPES), v.partial(milkPricesSchema))),
});
export type PriceDefaultsChange = v.InferOutput<typeof priceDefaultsChangeSchema>;

/** Everything that prices a new entry on one date. */
export type PriceBook = PriceDefaults & { rateCharts: Partial<Record<MilkType, StoredRateChart>> };

/** Converts a price per kilogram of fat to `fatRate`. A litre of milk weighs 1.0296 kg. */
export function calculateFatRateTenThousandths(kilogramPricePaise: number): number {
  // A fat point is 1/100 of the weight and a paisa is 100 ten-thousandths, so the factors cancel.
  return divideHalfUp(kilogramPricePaise * LITRE_WEIGHT_DECIGRAMS, DECIGRAMS_PER_KILOGRAM);
}
