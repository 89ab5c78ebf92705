import { selectAffectedBills, updateBill } from '../../database/bills';
import { type Bill, formatBillNumber } from '../../domain/bills/bill';
import type { LedgerDate } from '../../domain/dates';
import { BillChangeError } from '../../domain/errors';
import type { LedgerTransaction } from '../serviceContext';
import { loadCurrentBillFigures } from './billFigures';

/** Accepted by every service function that can outdate a bill. */
export type BillChangeOptions = { isBillChangeConfirmed?: boolean };

/** Whose records change, and the earliest date that the change touches. */
export type LedgerChange = { customerIds: string[]; date: LedgerDate };

async function markBillsOutdated(
  { sql, timestamp }: LedgerTransaction,
  bills: Bill[],
  { isBillChangeConfirmed }: BillChangeOptions,
): Promise<string[]> {
  if (bills.length > 0 && !isBillChangeConfirmed) {
    throw new BillChangeError(bills.map(formatBillNumber));
  }
  const billIds = bills.filter(bill => !bill.isOutdated).map(bill => bill.id);
  for (const billId of billIds) {
    await updateBill(sql, billId, { isOutdated: true, updatedAt: timestamp });
  }
  return billIds;
}

/**
 * Marks the bills that `change` affects as outdated, and returns the ids of those that were
 * current. Throws BillChangeError if any bill is affected and the change is not confirmed.
 */
export async function outdateBills(
  transaction: LedgerTransaction,
  change: LedgerChange,
  options: BillChangeOptions,
): Promise<string[]> {
  const bills = await selectAffectedBills(transaction.sql, change.customerIds, change.date);
  return markBillsOutdated(transaction, bills, options);
}

/** As `outdateBills`, for a payment just inserted: a bill that ends today is updated instead. */
export async function applyNewPaymentToBills(
  transaction: LedgerTransaction,
  change: LedgerChange,
  options: BillChangeOptions,
): Promise<void> {
  const { sql, today, timestamp } = transaction;
  const bills = await selectAffectedBills(sql, change.customerIds, change.date);
  const earlierBills = bills.filter(bill => bill.toDate !== today);
  await markBillsOutdated(transaction, earlierBills, options);

  for (const bill of bills.filter(({ toDate, isOutdated }) => toDate === today && !isOutdated)) {
    const figures = await loadCurrentBillFigures(sql, bill);
    await updateBill(sql, bill.id, { ...figures, pdfPath: null, updatedAt: timestamp });
  }
}

/**
 * After an undo, a bill that the undone change outdated is current again, unless another change
 * altered its totals in between. Every other affected bill becomes outdated.
 */
export async function revalidateBills(
  { sql, timestamp }: LedgerTransaction,
  change: LedgerChange,
  outdatedBillIds: string[],
): Promise<void> {
  for (const bill of await selectAffectedBills(sql, change.customerIds, change.date)) {
    const figures = await loadCurrentBillFigures(sql, bill);
    const isCurrent =
      outdatedBillIds.includes(bill.id) &&
      figures.previousBalancePaise === bill.previousBalancePaise &&
      figures.milkTotalPaise === bill.milkTotalPaise &&
      figures.adjustmentsTotalPaise === bill.adjustmentsTotalPaise &&
      figures.paymentsTotalPaise === bill.paymentsTotalPaise;
    await updateBill(sql, bill.id, { isOutdated: !isCurrent, updatedAt: timestamp });
  }
}
