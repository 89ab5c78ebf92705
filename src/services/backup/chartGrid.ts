import * as v from 'valibot';

import type { ChartAxes } from '../../domain/rateChart';
import { rateSchema } from '../../domain/schemas';

const stepsSchema = v.pipe(
  v.array(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
  v.everyItem((step, index, steps) => index === 0 || step > steps[index - 1]),
);

const gridJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    fatStepsTenths: v.pipe(stepsSchema, v.nonEmpty()),
    columnStepsTenths: stepsSchema,
    ratesPaise: v.array(v.array(v.nullable(rateSchema))),
  }),
);

/** Whether `gridJson` has ascending steps that suit `axes`, and one cell for each pair of steps. */
export function isValidChartGrid(axes: ChartAxes, gridJson: string): boolean {
  const result = v.safeParse(gridJsonSchema, gridJson, { abortEarly: true });
  if (!result.success) {
    return false;
  }
  const { fatStepsTenths, columnStepsTenths, ratesPaise } = result.output;
  const isFatOnly = axes === 'fat';
  const columnCount = isFatOnly ? 1 : columnStepsTenths.length;
  return (
    isFatOnly === (columnStepsTenths.length === 0) &&
    ratesPaise.length === fatStepsTenths.length &&
    ratesPaise.every(row => row.length === columnCount)
  );
}
