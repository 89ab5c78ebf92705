import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { GenericSchema } from 'valibot';

/** A form that validates as the owner types, and submits the schema's parsed output. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: GenericSchema<Values, Output>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    // Metro resolves valibotResolver as CommonJS, which bundles a second copy of valibot.
    resolver: standardSchemaResolver(schema),
    defaultValues,
    mode: 'onChange',
  });
}
