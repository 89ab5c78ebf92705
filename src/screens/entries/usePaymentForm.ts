import type { UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { getDefaultPaymentDirection } from '../../domain/balanceProjection';
import type { Customer } from '../../domain/customer';
import type { LedgerDate } from '../../domain/dates';
import { allowEmpty, parseAmountPaise, parseNote } from '../../domain/inputParsers';
import { toAmountText } from '../../domain/numberFormat';
import {
  type Payment,
  PAYMENT_DIRECTIONS,
  PAYMENT_MODES,
  type PaymentDirection,
} from '../../domain/records';
import { createFieldSchema, ledgerDateSchema } from '../../domain/schemas';

const paymentFormSchema = v.object({
  amount: createFieldSchema(parseAmountPaise),
  direction: v.picklist(PAYMENT_DIRECTIONS),
  mode: v.picklist(PAYMENT_MODES),
  date: ledgerDateSchema,
  note: createFieldSchema(allowEmpty(parseNote)),
});

export type PaymentFormOutput = v.InferOutput<typeof paymentFormSchema>;
export type PaymentFormState = UseFormReturn<
  v.InferInput<typeof paymentFormSchema>,
  unknown,
  PaymentFormOutput
>;

export type PaymentDefaults = {
  date: LedgerDate;
  amountPaise: number | null;
  direction?: PaymentDirection;
};

export function usePaymentForm(
  customer: Customer,
  saved: Payment | null,
  defaults: PaymentDefaults,
): PaymentFormState {
  return useSchemaForm(paymentFormSchema, {
    amount: toAmountText(saved?.amountPaise ?? defaults.amountPaise),
    direction: saved?.direction ?? defaults.direction ?? getDefaultPaymentDirection(customer.type),
    mode: saved?.mode ?? 'cash',
    date: saved?.date ?? defaults.date,
    note: saved?.note ?? '',
  });
}
