import type { LedgerDate } from '../dates';
import { type IntegerRange, isInRange, RATE_PAISE_RANGE } from '../limits';
import type { ChartCell, RateChart, RateChartKey } from '../rateChart';

export type ChartStatus = 'upcoming' | 'current' | 'superseded';

/** A rate is irregular when it grows this many times faster than the reading in one step. */
const MAX_GROWTH_RATIO = 1.2;

/** A chart without a rate has the range Infinity to -Infinity. */
export function getRateRangePaise(chart: RateChart): IntegerRange {
  const ratesPaise = chart.ratesPaise.flat().filter(ratePaise => ratePaise !== null);
  return { minimum: Math.min(...ratesPaise), maximum: Math.max(...ratesPaise) };
}

export function hasValidRates(chart: RateChart): boolean {
  const { minimum, maximum } = getRateRangePaise(chart);
  return isInRange(minimum, RATE_PAISE_RANGE) && isInRange(maximum, RATE_PAISE_RANGE);
}

function isIrregularStep(
  previousPaise: number | null | undefined,
  ratePaise: number,
  readingRatio: number,
): boolean {
  if (!previousPaise) {
    return false;
  }
  return ratePaise < previousPaise || ratePaise > previousPaise * readingRatio * MAX_GROWTH_RATIO;
}

/** Lists the cells whose rate falls, or jumps, from the cell above or the cell to the left. */
export function listIrregularCells({
  fatStepsTenths,
  columnStepsTenths,
  ratesPaise,
}: RateChart): ChartCell[] {
  const cells: ChartCell[] = [];
  for (const [rowIndex, row] of ratesPaise.entries()) {
    const fatRatio = fatStepsTenths[rowIndex] / fatStepsTenths[rowIndex - 1];
    for (const [columnIndex, ratePaise] of row.entries()) {
      const columnRatio = columnStepsTenths[columnIndex] / columnStepsTenths[columnIndex - 1];
      const isIrregular =
        ratePaise !== null &&
        (isIrregularStep(ratesPaise[rowIndex - 1]?.[columnIndex], ratePaise, fatRatio) ||
          isIrregularStep(row[columnIndex - 1], ratePaise, columnRatio));
      if (isIrregular) {
        cells.push({ rowIndex, columnIndex });
      }
    }
  }
  return cells;
}

export function getChartStatus(
  chart: RateChartKey,
  charts: RateChartKey[],
  today: LedgerDate,
): ChartStatus {
  if (chart.startDate > today) {
    return 'upcoming';
  }
  const hasSuccessor = charts.some(
    ({ milkType, startDate }) =>
      milkType === chart.milkType && startDate > chart.startDate && startDate <= today,
  );
  return hasSuccessor ? 'superseded' : 'current';
}
