import { calculateMedian } from '../arithmetic';
import type { EntryInput, EntryText, MeasurementField, ReadingField } from '../entryInput';
import type { MilkEntry } from '../records';

const MIN_SAMPLE_COUNT = 3;
const MAX_QUANTITY_RATIO = 2;
const MAX_DECIMAL_TENTHS = 9;

/** The smallest difference from the farmer's median that is pointed out. */
const READING_THRESHOLDS_TENTHS: Record<ReadingField, number> = { fat: 10, snf: 7, clr: 30 };

/** The farmer's median for each field whose value is an outlier, in centilitres or tenths. */
export type OutlierMedians = Partial<Record<MeasurementField, number>>;

function findMedian(values: (number | null)[]): number | null {
  const samples = values.filter(value => value !== null);
  return samples.length < MIN_SAMPLE_COUNT ? null : calculateMedian(samples);
}

type OutlierSearch = {
  input: EntryInput;
  text: EntryText;
  /** The field being typed, in which "8" can still become "8.9". */
  activeFieldId: string | null;
  /** The farmer's recent purchases of the same milk type. */
  recentEntries: MilkEntry[];
};

/** Too few litres is no outlier: farmers often keep some of their milk. */
export function findOutliers({
  input,
  text,
  activeFieldId,
  recentEntries,
}: OutlierSearch): OutlierMedians {
  const medians: OutlierMedians = {};
  const usualCentilitres = findMedian(recentEntries.map(entry => entry.quantityCentilitres));
  const centilitres = input.quantityCentilitres ?? 0;
  if (usualCentilitres !== null && centilitres > usualCentilitres * MAX_QUANTITY_RATIO) {
    medians.quantity = usualCentilitres;
  }

  for (const field of input.readingFields) {
    const tenths = input.reading[`${field}Tenths`];
    const usualTenths = findMedian(recentEntries.map(entry => entry[`${field}Tenths`]));
    if (tenths === null || usualTenths === null) {
      continue;
    }
    const isDecimalPending = field === activeFieldId && !/[.,]./.test(text[field]);
    const highestTenths = isDecimalPending ? tenths + MAX_DECIMAL_TENTHS : tenths;
    const differenceTenths = Math.max(tenths - usualTenths, usualTenths - highestTenths);
    if (differenceTenths >= READING_THRESHOLDS_TENTHS[field]) {
      medians[field] = usualTenths;
    }
  }
  return medians;
}
