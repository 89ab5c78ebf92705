import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import type { LedgerDate } from '../../domain/dates';
import { parseAmountPaise, parseName } from '../../domain/inputParsers';
import { toAmountText } from '../../domain/numberFormat';
import { type Adjustment, ADJUSTMENT_KINDS } from '../../domain/records';
import { createFieldSchema, ledgerDateSchema } from '../../domain/schemas';

const adjustmentFormSchema = v.object({
  kind: v.picklist(ADJUSTMENT_KINDS),
  label: createFieldSchema(parseName),
  amount: createFieldSchema(parseAmountPaise),
  date: ledgerDateSchema,
});

export type AdjustmentFormOutput = v.InferOutput<typeof adjustmentFormSchema>;
export type AdjustmentFormState = UseFormReturn<
  v.InferInput<typeof adjustmentFormSchema>,
  unknown,
  AdjustmentFormOutput
>;

export function useAdjustmentForm(
  saved: Adjustment | null,
  defaultDate: LedgerDate,
): AdjustmentFormState {
  return useSchemaForm(adjustmentFormSchema, {
    kind: saved?.kind ?? 'charge',
    label: saved?.label ?? '',
    amount: toAmountText(saved?.amountPaise ?? null),
    date: saved?.date ?? defaultDate,
  });
}
