import type { TFunction } from 'i18next';

import { formatRupees } from '../../domain/numberFormat';
import type { PriceDefaults } from '../../domain/prices';
import { joinDetails } from '../../i18n/formatters';

function describePrice(t: TFunction, defaults: PriceDefaults, direction: 'sell' | 'buy'): string {
  const mode = defaults[`${direction}PricingMode`];
  if (mode !== 'flat') {
    return t(`prices.summary.${direction}.${mode}`);
  }
  const { mixed, cow, buffalo } = defaults.milkPrices;
  const ratesPaise = (defaults.hasMilkTypes ? [mixed, cow, buffalo] : [mixed])
    .map(prices => prices[`${direction}RatePaise`])
    .filter(ratePaise => ratePaise !== null);
  const rate = [...new Set(ratesPaise)].map(formatRupees).join(' / ');
  return rate && t(`prices.summary.${direction}.flat`, { rate });
}

/** "Sell ₹60 · Buy by fat and SNF" */
export function describePriceDefaults(t: TFunction, defaults: PriceDefaults): string {
  const summary = joinDetails(
    describePrice(t, defaults, 'sell'),
    describePrice(t, defaults, 'buy'),
  );
  return summary || t('prices.summary.empty');
}
