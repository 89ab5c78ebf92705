import * as v from 'valibot';

import type { MovementKind } from './balance';
import { groupBy } from './collections';
import type { Timestamp } from './dates';
import { ENTRY_KINDS, MILK_TYPES, SHIFTS } from './milk';
import type { PricingMode } from './pricing';
import {
  amountSchema,
  clrSchema,
  fatSchema,
  idSchema,
  ledgerDateSchema,
  nameSchema,
  noteSchema,
  quantitySchema,
  rateSchema,
  snfSchema,
} from './schemas';

// A record is a dated row that moves a customer's balance: a milk entry, payment or adjustment.

export const PAYMENT_DIRECTIONS = ['received', 'paid'] as const;
export type PaymentDirection = (typeof PAYMENT_DIRECTIONS)[number];

export const PAYMENT_MODES = ['cash', 'upi', 'other'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const ADJUSTMENT_KINDS = ['charge', 'credit'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

// A form creates `id` when it opens, so that a repeated Save cannot store a second record.
const recordEntries = { id: idSchema, customerId: idSchema, date: ledgerDateSchema };

export type RecordState = { isDeleted: boolean; createdAt: Timestamp; updatedAt: Timestamp };

export const milkEntryDraftSchema = v.object({
  ...recordEntries,
  shift: v.picklist(SHIFTS),
  kind: v.picklist(ENTRY_KINDS),
  milkType: v.optional(v.picklist(MILK_TYPES), 'mixed'),
  quantityCentilitres: quantitySchema,
  fatTenths: v.nullish(fatSchema, null),
  snfTenths: v.nullish(snfSchema, null),
  clrTenths: v.nullish(clrSchema, null),
  /** A rate typed by the owner. Null calculates the rate from the prices. */
  typedRatePaise: v.nullish(rateSchema, null),
});
export type MilkEntryDraft = v.InferInput<typeof milkEntryDraftSchema>;
export type MilkEntryValues = v.InferOutput<typeof milkEntryDraftSchema>;

export type MilkEntry = Omit<MilkEntryValues, 'typedRatePaise'> &
  RecordState & {
    pricingMode: PricingMode;
    flatRatePaise: number | null;
    fatRateTenThousandths: number | null;
    snfRateTenThousandths: number | null;
    rateChartId: string | null;
    ratePaise: number;
    isRateOverridden: boolean;
    amountPaise: number;
    billId: string | null;
  };

export const paymentDraftSchema = v.object({
  ...recordEntries,
  direction: v.picklist(PAYMENT_DIRECTIONS),
  amountPaise: amountSchema,
  mode: v.optional(v.picklist(PAYMENT_MODES), 'cash'),
  note: v.nullish(noteSchema, null),
});
export type PaymentDraft = v.InferInput<typeof paymentDraftSchema>;
export type Payment = v.InferOutput<typeof paymentDraftSchema> & RecordState;

/** A charge raises what the customer owes (ghee, feed); a credit lowers it (bonus, discount). */
export const adjustmentDraftSchema = v.object({
  ...recordEntries,
  kind: v.picklist(ADJUSTMENT_KINDS),
  amountPaise: amountSchema,
  label: nameSchema,
});
export type AdjustmentDraft = v.InferInput<typeof adjustmentDraftSchema>;
export type Adjustment = v.InferOutput<typeof adjustmentDraftSchema> & RecordState;

export type RecordsByType = { milkEntry: MilkEntry; payment: Payment; adjustment: Adjustment };
export type RecordType = keyof RecordsByType;

/** The part of a record that an owner's action supplies. */
export type RecordContent<Type extends RecordType> = {
  milkEntry: Omit<MilkEntry, keyof RecordState | 'billId'>;
  payment: Omit<Payment, keyof RecordState>;
  adjustment: Omit<Adjustment, keyof RecordState>;
}[Type];

/** One customer's records in a date range, each list in chronological order. */
export type CustomerRecords = {
  entries: MilkEntry[];
  payments: Payment[];
  adjustments: Adjustment[];
};

/** A record tagged with its type, for lists that mix the three. */
export type TypedRecord = {
  [Type in RecordType]: RecordsByType[Type] & { recordType: Type };
}[RecordType];

export function getMovementKind(record: TypedRecord): MovementKind {
  return record.recordType === 'payment' ? record.direction : record.kind;
}

/** Merges by date. Within a day, milk comes first, then adjustments, then payments. */
export function mergeRecords({ entries, adjustments, payments }: CustomerRecords): TypedRecord[] {
  const records: TypedRecord[] = [
    ...entries.map(entry => ({ ...entry, recordType: 'milkEntry' as const })),
    ...adjustments.map(adjustment => ({ ...adjustment, recordType: 'adjustment' as const })),
    ...payments.map(payment => ({ ...payment, recordType: 'payment' as const })),
  ];
  const recordsByDate = groupBy(records, record => record.date);
  return [...recordsByDate.keys()].sort().flatMap(date => recordsByDate.get(date) ?? []);
}
