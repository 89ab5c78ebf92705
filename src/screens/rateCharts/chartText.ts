import type { TFunction } from 'i18next';

import { formatReading, formatRupees } from '../../domain/numberFormat';
import type { ChartCell, RateChart } from '../../domain/rateChart';
import { getRateRangePaise } from '../../domain/rateCharts/rateChartReview';
import { joinDetails } from '../../i18n/formatters';
import { describeReadings } from '../../i18n/recordText';

/** "SNF" or "CLR" */
export function getColumnReadingLabel(t: TFunction, { axes }: Pick<RateChart, 'axes'>): string {
  return t(axes === 'fatClr' ? 'ledger.readings.clrTenths' : 'ledger.readings.snfTenths');
}

/** "8.0–8.5", or "8.0" for a single step. */
export function formatStepRange(stepsTenths: number[]): string {
  const endsTenths = new Set([stepsTenths[0], stepsTenths[stepsTenths.length - 1]]);
  return [...endsTenths].map(formatReading).join('–');
}

/** "₹32 – ₹48.63" */
export function formatRateRange(chart: RateChart): string {
  const { minimum, maximum } = getRateRangePaise(chart);
  return `${formatRupees(minimum)} – ${formatRupees(maximum)}`;
}

/** "Fat 3.0–7.0 · SNF 8.0–8.5" */
export function describeChartAxes(t: TFunction, chart: RateChart): string {
  return joinDetails(
    `${t('ledger.readings.fatTenths')} ${formatStepRange(chart.fatStepsTenths)}`,
    chart.axes !== 'fat' &&
      `${getColumnReadingLabel(t, chart)} ${formatStepRange(chart.columnStepsTenths)}`,
  );
}

/** "Fat 4.3 · SNF 8.5" */
export function describeChartCell(t: TFunction, chart: RateChart, cell: ChartCell): string {
  const columnTenths = chart.columnStepsTenths[cell.columnIndex];
  return describeReadings(t, {
    fatTenths: chart.fatStepsTenths[cell.rowIndex],
    snfTenths: chart.axes === 'fatSnf' ? columnTenths : null,
    clrTenths: chart.axes === 'fatClr' ? columnTenths : null,
  });
}
