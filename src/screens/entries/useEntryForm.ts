import { type UseFormReturn, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import {
  type EntryInput,
  type EntryMeasurements,
  type EntryRules,
  type EntryText,
  evaluateEntryInput,
} from '../../domain/entryInput';
import { milkEntryDraftSchema } from '../../domain/records';

type EntryFormOutput = { measurements: EntryMeasurements };

export type EntryForm = UseFormReturn<EntryText, unknown, EntryFormOutput> & {
  rules: EntryRules;
  text: EntryText;
  /** The errors, rate and amount of `text`. They also follow a change of `rules`. */
  input: EntryInput;
};

const textSchema = v.object(
  v.entriesFromList(['quantity', 'fat', 'snf', 'clr', 'rate'], v.string()),
);

const measurementsSchema = v.pick(milkEntryDraftSchema, [
  'quantityCentilitres',
  'fatTenths',
  'snfTenths',
  'clrTenths',
  'typedRatePaise',
]);

function createEntrySchema(rules: EntryRules): v.GenericSchema<EntryText, EntryFormOutput> {
  return v.pipe(
    textSchema,
    v.transform((text): unknown => evaluateEntryInput(text, rules)),
    v.object({ measurements: measurementsSchema }),
  );
}

/** The litres, readings and rate of one entry, for the entry sheet and the farmers' queue. */
export function useEntryForm(rules: EntryRules, defaultText: EntryText): EntryForm {
  const form = useSchemaForm(createEntrySchema(rules), defaultText);
  const text = { ...defaultText, ...useWatch({ control: form.control }) };
  return { ...form, rules, text, input: evaluateEntryInput(text, rules) };
}
