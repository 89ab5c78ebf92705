import type { LedgerDate } from './dates';
import type { MilkType } from './milk';
import type { MilkReading } from './pricing';

export const CHART_AXES = ['fat', 'fatSnf', 'fatClr'] as const;
export type ChartAxes = (typeof CHART_AXES)[number];

export type RateChart = {
  milkType: MilkType;
  axes: ChartAxes;
  /** The fat reading of each row, ascending. */
  fatStepsTenths: number[];
  /** The SNF or CLR reading of each column, ascending. Empty for a fat-only chart. */
  columnStepsTenths: number[];
  /** Indexed by row, then column. A fat-only chart has one column. Null is a blank cell. */
  ratesPaise: (number | null)[][];
};

/** A stored chart is immutable, because saved entries are corrected against it. */
export type StoredRateChart = RateChart & { id: string; startDate: LedgerDate };

/** Identifies a chart across its edits: at most one chart that is not deleted has each key. */
export type RateChartKey = Pick<StoredRateChart, 'milkType' | 'startDate'>;

export type ChartCell = { rowIndex: number; columnIndex: number };

function findStepIndex(stepsTenths: number[], readingTenths: number | undefined): number {
  if (readingTenths === undefined || readingTenths > stepsTenths[stepsTenths.length - 1]) {
    return -1;
  }
  return stepsTenths.filter(stepTenths => stepTenths <= readingTenths).length - 1;
}

function findColumnIndex(chart: RateChart, reading: MilkReading): number {
  if (chart.axes === 'fat') {
    return 0;
  }
  const readingTenths = chart.axes === 'fatSnf' ? reading.snfTenths : reading.clrTenths;
  return findStepIndex(chart.columnStepsTenths, readingTenths);
}

/** A reading between two steps takes the lower step. A reading outside the chart has no cell. */
export function findChartCell(chart: RateChart, reading: MilkReading): ChartCell | null {
  const rowIndex = findStepIndex(chart.fatStepsTenths, reading.fatTenths);
  const columnIndex = findColumnIndex(chart, reading);
  return rowIndex === -1 || columnIndex === -1 ? null : { rowIndex, columnIndex };
}

export function findChartRatePaise(chart: RateChart, reading: MilkReading): number | null {
  const cell = findChartCell(chart, reading);
  return cell ? chart.ratesPaise[cell.rowIndex][cell.columnIndex] : null;
}
