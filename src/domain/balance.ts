import type { CustomerType } from './customer';
import type { EntryKind } from './milk';
import type { AdjustmentKind, PaymentDirection } from './records';

export type MovementKind = EntryKind | PaymentDirection | AdjustmentKind;

/** The sum in paise of one customer's records of each kind. */
export type MovementTotals = Record<MovementKind, number>;

/** What a screen says in place of a sign. */
type BalanceStatus = 'toGet' | 'toPay' | 'advance' | 'settled';

/** The kinds of record that raise what a customer owes. The others lower it. */
export const DEBIT_KINDS: readonly MovementKind[] = ['sale', 'charge', 'paid'];

export function getReceivableChangePaise(kind: MovementKind, amountPaise: number): number {
  return DEBIT_KINDS.includes(kind) ? amountPaise : 0 - amountPaise;
}

export function sumReceivableChangePaise(totals: MovementTotals): number {
  const debitPaise = totals.sale + totals.charge + totals.paid;
  return debitPaise - totals.purchase - totals.credit - totals.received;
}

/**
 * Converts a receivable to the customer's direction: what a buyer owes, or what a seller is owed.
 * It is its own inverse. Subtracting from 0, unlike negation, never yields -0.
 */
export function toBalancePaise(customerType: CustomerType, receivablePaise: number): number {
  return customerType === 'buyer' ? receivablePaise : 0 - receivablePaise;
}

export function getBalanceStatus(
  customerType: CustomerType,
  receivablePaise: number,
): BalanceStatus {
  if (receivablePaise === 0) {
    return 'settled';
  }
  if (toBalancePaise(customerType, receivablePaise) < 0) {
    return 'advance';
  }
  return receivablePaise > 0 ? 'toGet' : 'toPay';
}
