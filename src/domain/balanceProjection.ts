import { getReceivableChangePaise, type MovementKind } from './balance';
import type { CustomerType } from './customer';
import type { PaymentDirection } from './records';

// What a form shows of a balance before its record is saved.

export function addMovement(
  receivablePaise: number,
  kind: MovementKind,
  amountPaise: number,
): number {
  return receivablePaise + getReceivableChangePaise(kind, amountPaise);
}

export function removeMovement(
  receivablePaise: number,
  kind: MovementKind,
  amountPaise: number,
): number {
  return receivablePaise - getReceivableChangePaise(kind, amountPaise);
}

export function getDefaultPaymentDirection(customerType: CustomerType): PaymentDirection {
  return customerType === 'buyer' ? 'received' : 'paid';
}

/** Returns the payment in `direction` that brings the balance to zero, or null if none does. */
export function findSettlementPaise(
  receivablePaise: number,
  direction: PaymentDirection,
): number | null {
  const amountPaise = direction === 'received' ? receivablePaise : -receivablePaise;
  return amountPaise > 0 ? amountPaise : null;
}
