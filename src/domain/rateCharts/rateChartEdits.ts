import { divideHalfUp } from '../arithmetic';
import { type IntegerRange, isInRange, RATE_PAISE_RANGE } from '../limits';
import type { ChartAxes, ChartCell, RateChart } from '../rateChart';

/** The readings of one axis, and how the rate changes along it. */
export type AxisFormula = {
  rangeTenths: IntegerRange;
  /** The reading at which the base rate applies. */
  baseTenths: number;
  /** The change in rupees a litre for each step of the reading. */
  incrementTenThousandths: number;
};

export type ChartFormula = {
  axes: ChartAxes;
  baseRatePaise: number;
  fat: AxisFormula;
  /** Null for a fat-only chart. */
  column: AxisFormula | null;
};

const FAT_STEP_TENTHS = 1;
const SNF_STEP_TENTHS = 1;
const CLR_STEP_TENTHS = 10;
// A tenth of a step times an increment in ten-thousandths of a rupee is a thousandth of a paisa.
const RATE_UNITS_PER_PAISA = 1000;

function listSteps({ minimum, maximum }: IntegerRange, stepTenths: number): number[] {
  const stepCount = Math.floor((maximum - minimum) / stepTenths) + 1;
  return Array.from({ length: stepCount }, (_, stepIndex) => minimum + stepIndex * stepTenths);
}

/** Returns the steps of an axis, and each one's difference from the base rate in rate units. */
function generateAxis(
  axis: AxisFormula,
  stepTenths: number,
): { stepsTenths: number[]; offsetsUnits: number[] } {
  const stepsTenths = listSteps(axis.rangeTenths, stepTenths);
  const offsetsUnits = stepsTenths.map(
    tenths => ((tenths - axis.baseTenths) * 10 * axis.incrementTenThousandths) / stepTenths,
  );
  return { stepsTenths, offsetsUnits };
}

/** A cell whose rate would fall outside the valid range is left blank. */
export function generateRateChart({ axes, baseRatePaise, fat, column }: ChartFormula): RateChart {
  const rows = generateAxis(fat, FAT_STEP_TENTHS);
  const columns = column
    ? generateAxis(column, axes === 'fatClr' ? CLR_STEP_TENTHS : SNF_STEP_TENTHS)
    : { stepsTenths: [], offsetsUnits: [0] };

  function calculateCellPaise(offsetUnits: number): number | null {
    const rateUnits = Math.max(baseRatePaise * RATE_UNITS_PER_PAISA + offsetUnits, 0);
    const ratePaise = divideHalfUp(rateUnits, RATE_UNITS_PER_PAISA);
    return isInRange(ratePaise, RATE_PAISE_RANGE) ? ratePaise : null;
  }

  return {
    milkType: 'mixed',
    axes,
    fatStepsTenths: rows.stepsTenths,
    columnStepsTenths: columns.stepsTenths,
    ratesPaise: rows.offsetsUnits.map(rowUnits =>
      columns.offsetsUnits.map(columnUnits => calculateCellPaise(rowUnits + columnUnits)),
    ),
  };
}

export function replaceChartRate(
  chart: RateChart,
  cell: ChartCell,
  ratePaise: number | null,
): RateChart {
  const ratesPaise = chart.ratesPaise.map(row => [...row]);
  ratesPaise[cell.rowIndex][cell.columnIndex] = ratePaise;
  return { ...chart, ratesPaise };
}

/** Adds `changePaise`, which can be negative, to every cell that is not blank. */
export function offsetChartRates(chart: RateChart, changePaise: number): RateChart {
  const ratesPaise = chart.ratesPaise.map(row =>
    row.map(ratePaise => (ratePaise === null ? null : ratePaise + changePaise)),
  );
  return { ...chart, ratesPaise };
}
