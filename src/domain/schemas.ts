import * as v from 'valibot';

import { isLedgerDate } from './dates';
import { LedgerError } from './errors';
import type { InputParser } from './inputParsers';
import {
  AMOUNT_PAISE_RANGE,
  CLR_TENTHS_RANGE,
  FAT_TENTHS_RANGE,
  type IntegerRange,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  POINT_RATE_TEN_THOUSANDTHS_RANGE,
  QUANTITY_CENTILITRES_RANGE,
  RATE_PAISE_RANGE,
  SNF_TENTHS_RANGE,
} from './limits';

export function createIntegerSchema(range: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(range.minimum), v.maxValue(range.maximum));
}

/** A form field that holds text and outputs the parsed value. Its issue message is the error code. */
export function createFieldSchema<T>(parseText: InputParser<T>): v.GenericSchema<string, T> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if (result.success) {
        return result.value;
      }
      addIssue({ message: result.errorCode });
      return NEVER;
    }),
  );
}

/** Returns `input` without unknown keys, or throws `invalidValue` with the first failing field. */
export function validateInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new LedgerError('invalidValue', `${v.getDotPath(issue) ?? 'input'}: ${issue.message}`);
  }
  return result.output;
}

export const idSchema = v.pipe(v.string(), v.uuid());
export const ledgerDateSchema = v.pipe(v.string(), v.check(isLedgerDate));
export const nameSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH));
export const noteSchema = v.pipe(v.string(), v.maxLength(MAX_NOTE_LENGTH));
export const phoneSchema = v.pipe(v.string(), v.regex(/^\d{10}$/));
export const quantitySchema = createIntegerSchema(QUANTITY_CENTILITRES_RANGE);
export const fatSchema = createIntegerSchema(FAT_TENTHS_RANGE);
export const snfSchema = createIntegerSchema(SNF_TENTHS_RANGE);
export const clrSchema = createIntegerSchema(CLR_TENTHS_RANGE);
export const rateSchema = createIntegerSchema(RATE_PAISE_RANGE);
export const pointRateSchema = createIntegerSchema(POINT_RATE_TEN_THOUSANDTHS_RANGE);
export const amountSchema = createIntegerSchema(AMOUNT_PAISE_RANGE);
export const signedAmountSchema = createIntegerSchema({
  minimum: -AMOUNT_PAISE_RANGE.maximum,
  maximum: AMOUNT_PAISE_RANGE.maximum,
});
