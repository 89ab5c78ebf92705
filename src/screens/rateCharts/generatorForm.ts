import * as v from 'valibot';

import {
  allowZero,
  type InputParser,
  parseClrTenths,
  parseFatTenths,
  parsePointRateTenThousandths,
  parseRatePaise,
  parseSnfTenths,
} from '../../domain/inputParsers';
import type { ChartAxes } from '../../domain/rateChart';
import type { ReadingName } from '../../domain/rateCharts/rateChartCells';
import type { AxisFormula, ChartFormula } from '../../domain/rateCharts/rateChartEdits';
import { createFieldSchema } from '../../domain/schemas';

type AxisTexts = Record<'minimum' | 'maximum' | 'base' | 'increment', string>;

export type GeneratorFormValues = Record<ReadingName, AxisTexts> & {
  axes: ChartAxes;
  baseRate: string;
};

/** Most dairies quote cow milk at fat 3.5 and SNF 8.5. */
export const DEFAULT_GENERATOR_VALUES: GeneratorFormValues = {
  axes: 'fatSnf',
  baseRate: '',
  fat: { minimum: '3.0', maximum: '10.0', base: '3.5', increment: '' },
  snf: { minimum: '8.0', maximum: '9.5', base: '8.5', increment: '' },
  clr: { minimum: '25', maximum: '32', base: '28', increment: '' },
};

export const COLUMN_READINGS = { fat: null, fatSnf: 'snf', fatClr: 'clr' } as const;

function createAxisSchema(
  parseReading: InputParser<number>,
): v.GenericSchema<AxisTexts, AxisFormula> {
  const readingSchema = createFieldSchema(parseReading);
  return v.pipe(
    v.object({
      minimum: readingSchema,
      maximum: readingSchema,
      base: readingSchema,
      increment: createFieldSchema(allowZero(parsePointRateTenThousandths)),
    }),
    v.forward(
      v.partialCheck(
        [['minimum'], ['maximum']],
        ({ minimum, maximum }) => minimum <= maximum,
        'rateCharts.generator.reversedRange',
      ),
      ['maximum'],
    ),
    v.transform(({ minimum, maximum, base, increment }) => ({
      rangeTenths: { minimum, maximum },
      baseTenths: base,
      incrementTenThousandths: increment,
    })),
  );
}

/** The fields of an axis that the chart does not have are hidden, and so are not validated. */
const hiddenAxisSchema = v.pipe(
  v.custom<AxisTexts>(() => true),
  v.transform(() => null),
);

function createGeneratorSchema(
  axes: ChartAxes,
): v.GenericSchema<GeneratorFormValues, ChartFormula> {
  return v.pipe(
    v.object({
      axes: v.literal(axes),
      baseRate: createFieldSchema(parseRatePaise),
      fat: createAxisSchema(parseFatTenths),
      snf: axes === 'fatSnf' ? createAxisSchema(parseSnfTenths) : hiddenAxisSchema,
      clr: axes === 'fatClr' ? createAxisSchema(parseClrTenths) : hiddenAxisSchema,
    }),
    v.transform(({ baseRate, fat, snf, clr }) => ({
      axes,
      baseRatePaise: baseRate,
      fat,
      column: snf ?? clr,
    })),
  );
}

export const generatorFormSchema = v.lazy(values =>
  createGeneratorSchema((values as GeneratorFormValues).axes),
);
