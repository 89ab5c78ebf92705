import type { TFunction } from 'i18next';

import {
  isFlatPriceMissing,
  type NullableReading,
  type PriceBasis,
  toMilkReading,
} from '../../domain/entryPricing';
import { formatRupees, toPointRateText, toReadingText } from '../../domain/numberFormat';
import { findChartCell, type RateChart } from '../../domain/rateChart';
import { describeChartCell } from '../rateCharts/chartText';
import type { EntryForm } from './useEntryForm';

/** "Fat 6.5 · SNF 8.4": the steps of the cell, which can be lower than the reading. */
function describeMatchedCell(t: TFunction, chart: RateChart, reading: NullableReading): string {
  const cell = findChartCell(chart, toMilkReading(reading));
  return cell ? describeChartCell(t, chart, cell) : '';
}

function formatTerm(readingTenths: number | null, rateTenThousandths: number | null): string {
  return `${toReadingText(readingTenths)} × ₹${toPointRateText(rateTenThousandths)}`;
}

/** "6.5 × ₹7 + 8.5 × ₹3". An SNF calculated from CLR is labelled, because no field shows it. */
function describeFormula(t: TFunction, basis: PriceBasis, reading: NullableReading): string {
  const fatTerm = formatTerm(reading.fatTenths, basis.fatRateTenThousandths);
  if (basis.pricingMode === 'fat') {
    return fatTerm;
  }
  const snfTerm = formatTerm(reading.snfTenths, basis.snfRateTenThousandths);
  const snfLabel = reading.clrTenths === null ? '' : `${t('ledger.readings.snfTenths')} `;
  return `${fatTerm} + ${snfLabel}${snfTerm}`;
}

/** Says where the rate in `form` comes from. */
export function describeRateSource(t: TFunction, { rules, text, input }: EntryForm): string {
  const { basis } = rules;
  if (input.calculatedRatePaise !== null && text.rate !== '') {
    return t('entries.rate.typed', { rate: formatRupees(input.calculatedRatePaise) });
  }
  if (input.calculatedRatePaise === null || basis.pricingMode === 'flat') {
    return t(`ledger.pricingModes.${basis.pricingMode}`);
  }
  return basis.rateChart
    ? t('entries.rate.chartCell', { cell: describeMatchedCell(t, basis.rateChart, input.reading) })
    : describeFormula(t, basis, input.reading);
}

/** Says why a rate has to be typed. */
export function describeMissingRate(t: TFunction, basis: PriceBasis, isNewEntry: boolean): string {
  if (basis.rateChart) {
    return t('entries.rate.outsideChart');
  }
  return isNewEntry && isFlatPriceMissing(basis)
    ? t('entries.rate.firstPrice')
    : t('ledger.errors.rateMissing');
}
