import { sumBy } from '../arithmetic';
import { getReceivableChangePaise } from '../balance';
import { type CustomerType, getDefaultEntryKind } from '../customer';
import type { LedgerMonth } from '../dates';
import type { EntryKind } from '../milk';
import {
  type CustomerRecords,
  getMovementKind,
  mergeRecords,
  type MilkEntry,
  type PaymentDirection,
  type TypedRecord,
} from '../records';
import { sumCentilitres } from '../reports/totals';

/** A record with the customer's receivable just after it. */
export type LedgerLine = { record: TypedRecord; receivablePaise: number };

/** The totals of one direction of trade: milk bought and milk sold are never added together. */
type CustomerMonthTotals = {
  entryKind: EntryKind;
  hasBothEntryKinds: boolean;
  quantityCentilitres: number;
  milkPaise: number;
  paymentDirection: PaymentDirection;
  paymentsPaise: number;
};

export type CustomerMonth = {
  month: LedgerMonth;
  /** Newest first. */
  lines: LedgerLine[];
  openingReceivablePaise: number;
  totals: CustomerMonthTotals;
};

/** Returns the customer's usual kind, unless every entry has the other one. */
function selectMainEntryKind(customerType: CustomerType, entries: MilkEntry[]): EntryKind {
  const usualKind = getDefaultEntryKind(customerType);
  const hasUsualKind = entries.length === 0 || entries.some(entry => entry.kind === usualKind);
  return hasUsualKind ? usualKind : entries[0].kind;
}

function calculateMonthTotals(
  customerType: CustomerType,
  records: CustomerRecords,
): CustomerMonthTotals {
  const entryKind = selectMainEntryKind(customerType, records.entries);
  const paymentDirection = entryKind === 'sale' ? 'received' : 'paid';
  const entries = records.entries.filter(entry => entry.kind === entryKind);
  const payments = records.payments.filter(payment => payment.direction === paymentDirection);
  return {
    entryKind,
    hasBothEntryKinds: entries.length < records.entries.length,
    quantityCentilitres: sumCentilitres(entries),
    milkPaise: sumBy(entries, entry => entry.amountPaise),
    paymentDirection,
    paymentsPaise: sumBy(payments, payment => payment.amountPaise),
  };
}

/** Calculates the running balance backwards from the receivable at the end of `month`. */
export function buildCustomerMonth(
  customerType: CustomerType,
  month: LedgerMonth,
  records: CustomerRecords,
  closingReceivablePaise: number,
): CustomerMonth {
  const lines: LedgerLine[] = [];
  let receivablePaise = closingReceivablePaise;
  for (const record of mergeRecords(records).reverse()) {
    lines.push({ record, receivablePaise });
    receivablePaise -= getReceivableChangePaise(getMovementKind(record), record.amountPaise);
  }
  const totals = calculateMonthTotals(customerType, records);
  return { month, lines, openingReceivablePaise: receivablePaise, totals };
}
