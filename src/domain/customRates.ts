import { type Customer, getDefaultEntryKind, listCustomerMilkTypes } from './customer';
import { findPricedMilk, FLAT_RATE_KEYS, PRICING_MODE_KEYS } from './entryPricing';
import { isInRange, RATE_PAISE_RANGE } from './limits';
import type { MilkType } from './milk';
import type { PriceDefaults, PriceDefaultsChange } from './prices';

export type CustomRateChange = {
  customerId: string;
  customerName: string;
  milkType: MilkType;
  oldRatePaise: number;
  newRatePaise: number;
};

/** Returns 0 when the flat price is not set, before or after `changes`. */
function calculatePriceDifferencePaise(
  defaults: PriceDefaults,
  changes: PriceDefaultsChange,
  milkType: MilkType,
  rateKey: 'sellRatePaise' | 'buyRatePaise',
): number {
  function getNewPricePaise(priceMilkType: MilkType): number | null {
    const changedPaise = changes.milkPrices?.[priceMilkType]?.[rateKey];
    return changedPaise === undefined ? defaults.milkPrices[priceMilkType][rateKey] : changedPaise;
  }
  const oldPaise = defaults.milkPrices[milkType][rateKey] ?? defaults.milkPrices.mixed[rateKey];
  const newPaise = getNewPricePaise(milkType) ?? getNewPricePaise('mixed');
  return oldPaise === null || newPaise === null ? 0 : newPaise - oldPaise;
}

/**
 * Lists the custom rates in use, each moved by the amount that `changes` moves the flat price it
 * replaces. A rate that would leave the valid range is left out.
 */
export function listCustomRateChanges(
  customers: Customer[],
  defaults: PriceDefaults,
  changes: PriceDefaultsChange,
): CustomRateChange[] {
  return customers.flatMap(customer => {
    const kind = getDefaultEntryKind(customer.type);
    const modeKey = PRICING_MODE_KEYS[kind];
    const rateKey = FLAT_RATE_KEYS[kind];
    const pricingMode = customer.pricingMode ?? changes[modeKey] ?? defaults[modeKey];
    if (customer.status !== 'active' || pricingMode !== 'flat') {
      return [];
    }
    return listCustomerMilkTypes(customer, defaults.hasMilkTypes).flatMap(milkType => {
      const milk = findPricedMilk(customer.milks, milkType, defaults.hasMilkTypes);
      if (!milk || milk.customRatePaise === null) {
        return [];
      }
      const oldRatePaise = milk.customRatePaise;
      const newRatePaise =
        oldRatePaise + calculatePriceDifferencePaise(defaults, changes, milkType, rateKey);
      if (newRatePaise === oldRatePaise || !isInRange(newRatePaise, RATE_PAISE_RANGE)) {
        return [];
      }
      const { id: customerId, name: customerName } = customer;
      return [{ customerId, customerName, milkType: milk.milkType, oldRatePaise, newRatePaise }];
    });
  });
}
