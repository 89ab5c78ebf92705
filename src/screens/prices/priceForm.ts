import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import type { Customer, CustomerType } from '../../domain/customer';
import {
  allowEmpty,
  parseMeasurement,
  parsePointRateTenThousandths,
  parseRatePaise,
} from '../../domain/inputParsers';
import type { MilkType } from '../../domain/milk';
import { formatFixedDecimal, toAmountText, toPointRateText } from '../../domain/numberFormat';
import {
  type MilkPrices,
  type PriceDefaults,
  type PriceDefaultsChange,
  SNF_CONSTANT_HUNDREDTHS_RANGE,
} from '../../domain/prices';
import { PRICING_MODES, type PricingMode } from '../../domain/pricing';
import { createFieldSchema } from '../../domain/schemas';

export const PRICE_NAMES = ['sellRate', 'buyRate', 'fatRate', 'snfRate'] as const;
export type PriceName = (typeof PRICE_NAMES)[number];
type PriceTexts = Record<PriceName, string>;

/** The prices at the top level are the common ones, which are stored as those of mixed milk. */
type DefaultPriceInputs = PriceTexts & {
  sellPricingMode: PricingMode;
  buyPricingMode: PricingMode;
  hasMilkTypes: boolean;
  cow: PriceTexts;
  buffalo: PriceTexts;
  isSnfFromClr: boolean;
  fatCoefficient: string;
  snfOffset: string;
};

export type PriceForm = UseFormReturn<DefaultPriceInputs, unknown, PriceDefaultsChange>;
export type PriceVisibility = Record<PriceName | 'rateCharts' | 'snfFromClr', boolean>;

const EMPTY_PRICE_TEXTS: PriceTexts = { sellRate: '', buyRate: '', fatRate: '', snfRate: '' };

export const EMPTY_PRICE_INPUTS: DefaultPriceInputs = {
  ...EMPTY_PRICE_TEXTS,
  sellPricingMode: 'flat',
  buyPricingMode: 'flat',
  hasMilkTypes: false,
  cow: EMPTY_PRICE_TEXTS,
  buffalo: EMPTY_PRICE_TEXTS,
  isSnfFromClr: false,
  fatCoefficient: '',
  snfOffset: '',
};

const rateFieldSchema = createFieldSchema(allowEmpty(parseRatePaise));
const pointRateFieldSchema = createFieldSchema(allowEmpty(parsePointRateTenThousandths));

export const snfConstantFieldSchema = v.pipe(
  createFieldSchema(text => parseMeasurement(text, 2)),
  v.maxValue(SNF_CONSTANT_HUNDREDTHS_RANGE.maximum, 'prices.snfFromClr.outOfRange'),
);

export function getPriceFieldName(
  milkType: MilkType,
  priceName: PriceName,
): PriceName | `${'cow' | 'buffalo'}.${PriceName}` {
  return milkType === 'mixed' ? priceName : `${milkType}.${priceName}`;
}

/** A price is shown only when a default mode, or an active customer's own mode, uses it. */
export function getPriceVisibility(
  values: DefaultPriceInputs,
  customers: Customer[],
): PriceVisibility {
  function listCustomerModes(customerType: CustomerType): (PricingMode | null)[] {
    return customers
      .filter(({ type, status }) => type === customerType && status === 'active')
      .map(customer => customer.pricingMode);
  }
  const sellModes = [values.sellPricingMode, ...listCustomerModes('buyer')];
  const buyModes = [values.buyPricingMode, ...listCustomerModes('seller')];
  const modes = new Set([...sellModes, ...buyModes]);
  return {
    sellRate: sellModes.includes('flat'),
    buyRate: buyModes.includes('flat'),
    fatRate: modes.has('fat') || modes.has('fatSnf'),
    snfRate: modes.has('fatSnf'),
    rateCharts: modes.has('fat') || modes.has('fatSnf') || modes.has('chart'),
    snfFromClr: modes.has('fatSnf') || modes.has('chart'),
  };
}

/** A hidden field is not validated and outputs undefined, which leaves its stored value as it is. */
function ignoreWhenHidden<Output>(
  schema: v.GenericSchema<string, Output>,
  isVisible: boolean,
): v.GenericSchema<string, Output | undefined> {
  return isVisible
    ? schema
    : v.pipe(
        v.string(),
        v.transform(() => undefined),
      );
}

function createPriceSchemas(visibility: PriceVisibility, isMilkTypeVisible: boolean) {
  return {
    sellRate: ignoreWhenHidden(rateFieldSchema, isMilkTypeVisible && visibility.sellRate),
    buyRate: ignoreWhenHidden(rateFieldSchema, isMilkTypeVisible && visibility.buyRate),
    fatRate: ignoreWhenHidden(pointRateFieldSchema, isMilkTypeVisible && visibility.fatRate),
    snfRate: ignoreWhenHidden(pointRateFieldSchema, isMilkTypeVisible && visibility.snfRate),
  };
}

function toMilkPrices(prices: Record<PriceName, number | null | undefined>): Partial<MilkPrices> {
  return {
    sellRatePaise: prices.sellRate,
    buyRatePaise: prices.buyRate,
    fatRateTenThousandths: prices.fatRate,
    snfRateTenThousandths: prices.snfRate,
  };
}

function createVisibleFieldsSchema(
  values: DefaultPriceInputs,
  customers: Customer[],
): v.GenericSchema<DefaultPriceInputs, PriceDefaultsChange> {
  const visibility = getPriceVisibility(values, customers);
  const areConstantsVisible = visibility.snfFromClr && values.isSnfFromClr;
  return v.pipe(
    v.object({
      ...createPriceSchemas(visibility, true),
      sellPricingMode: v.picklist(PRICING_MODES),
      buyPricingMode: v.picklist(PRICING_MODES),
      hasMilkTypes: v.boolean(),
      cow: v.object(createPriceSchemas(visibility, values.hasMilkTypes)),
      buffalo: v.object(createPriceSchemas(visibility, values.hasMilkTypes)),
      isSnfFromClr: v.boolean(),
      fatCoefficient: ignoreWhenHidden(snfConstantFieldSchema, areConstantsVisible),
      snfOffset: ignoreWhenHidden(snfConstantFieldSchema, areConstantsVisible),
    }),
    v.transform(fields => ({
      sellPricingMode: fields.sellPricingMode,
      buyPricingMode: fields.buyPricingMode,
      hasMilkTypes: fields.hasMilkTypes,
      isSnfFromClr: fields.isSnfFromClr,
      fatCoefficientHundredths: fields.fatCoefficient,
      snfOffsetHundredths: fields.snfOffset,
      milkPrices: {
        mixed: toMilkPrices(fields),
        cow: toMilkPrices(fields.cow),
        buffalo: toMilkPrices(fields.buffalo),
      },
    })),
  );
}

export function createPriceFormSchema(
  customers: Customer[],
): v.GenericSchema<DefaultPriceInputs, PriceDefaultsChange> {
  return v.lazy(values => createVisibleFieldsSchema(values as DefaultPriceInputs, customers));
}

function toPriceTexts(prices: MilkPrices): PriceTexts {
  return {
    sellRate: toAmountText(prices.sellRatePaise),
    buyRate: toAmountText(prices.buyRatePaise),
    fatRate: toPointRateText(prices.fatRateTenThousandths),
    snfRate: toPointRateText(prices.snfRateTenThousandths),
  };
}

export function toDefaultPriceInputs(defaults: PriceDefaults): DefaultPriceInputs {
  return {
    ...toPriceTexts(defaults.milkPrices.mixed),
    sellPricingMode: defaults.sellPricingMode,
    buyPricingMode: defaults.buyPricingMode,
    hasMilkTypes: defaults.hasMilkTypes,
    cow: toPriceTexts(defaults.milkPrices.cow),
    buffalo: toPriceTexts(defaults.milkPrices.buffalo),
    isSnfFromClr: defaults.isSnfFromClr,
    fatCoefficient: formatFixedDecimal(defaults.fatCoefficientHundredths, 2),
    snfOffset: formatFixedDecimal(defaults.snfOffsetHundredths, 2),
  };
}
