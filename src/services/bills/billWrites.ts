import {
  insertBills,
  linkBillEntries,
  selectLastBillSequence,
  unlinkBillEntries,
  updateBill,
} from '../../database/bills';
import { selectPaymentsAfter } from '../../database/billTotals';
import { findRecord } from '../../database/records';
import type { SqlExecutor } from '../../database/sqlExecutor';
import {
  type Bill,
  BillError,
  type BillFigures,
  type BillPayout,
  NO_PAYOUT,
} from '../../domain/bills/bill';
import type { BillDraft } from '../../domain/bills/billDraft';
import { getPeriodKey, toPeriod } from '../../domain/bills/billPeriods';
import {
  calculateAmountsForPayment,
  calculatePayoutBasis,
  toBillPayout,
} from '../../domain/bills/payout';
import { groupBy } from '../../domain/collections';
import { getYear } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { LedgerTransaction } from '../serviceContext';
import { loadCurrentBillFigures } from './billFigures';

export function assertNotCancelled(bill: Bill): void {
  if (bill.isCancelled) {
    throw new BillError('cancelled', `bill ${bill.id} is cancelled`);
  }
}

/** Numbers the drafts in order, stores them and links their entries. Overlaps are not checked. */
export async function writeNewBills(
  { sql, today, timestamp }: LedgerTransaction,
  drafts: (BillDraft & { payout?: BillPayout })[],
): Promise<Bill[]> {
  const numberYear = getYear(today);
  const lastSequence = await selectLastBillSequence(sql, numberYear);
  const bills = drafts.map(({ customer, period, figures, payout = NO_PAYOUT }, index) => ({
    ...figures,
    ...toPeriod(period),
    ...payout,
    id: createId(),
    customerId: customer.id,
    customerType: customer.type,
    numberYear,
    numberSequence: lastSequence + index + 1,
    issueDate: today,
    isOutdated: false,
    isCancelled: false,
    sentAt: null,
    pdfPath: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  }));
  await insertBills(sql, bills);
  for (const periodBills of groupBy(bills, getPeriodKey).values()) {
    const customerIds = periodBills.map(bill => bill.customerId);
    await linkBillEntries(sql, customerIds, periodBills[0], timestamp);
  }
  return bills;
}

/** Repeats the payout's calculation with the corrected records and the amount actually paid. */
async function recalculatePayout(
  sql: SqlExecutor,
  bill: Bill,
  figures: BillFigures,
): Promise<BillPayout> {
  const paymentId = bill.payoutPaymentId;
  if (paymentId === null) {
    return NO_PAYOUT;
  }
  const payment = await findRecord(sql, 'payment', paymentId);
  if (payment?.isDeleted || payment?.direction === 'received') {
    return NO_PAYOUT;
  }
  const paidPaise = payment?.amountPaise ?? 0;
  const paidInPeriodPaise = payment && payment.date <= bill.toDate ? paidPaise : 0;
  const laterPayments = await selectPaymentsAfter(sql, [bill.customerId], bill.toDate);
  const basis = calculatePayoutBasis(
    { ...figures, closingBalancePaise: figures.closingBalancePaise + paidInPeriodPaise },
    // Ids sort by creation time, so these are the payments that existed at the payout.
    laterPayments.filter(({ id }) => id < paymentId),
  );
  return toBillPayout(calculateAmountsForPayment(basis, paidPaise), paymentId);
}

/** Recalculates `bill` under the same number. `newPayout` turns it into a payout statement. */
export async function regenerateBill(
  { sql, timestamp }: LedgerTransaction,
  bill: Bill,
  newPayout?: BillPayout,
): Promise<Bill> {
  assertNotCancelled(bill);
  const figures = await loadCurrentBillFigures(sql, bill);
  const changes = {
    ...figures,
    ...(newPayout ?? (await recalculatePayout(sql, bill, figures))),
    isOutdated: false,
    sentAt: null,
    pdfPath: null,
    updatedAt: timestamp,
  };
  await updateBill(sql, bill.id, changes);
  await unlinkBillEntries(sql, bill, timestamp);
  await linkBillEntries(sql, [bill.customerId], bill, timestamp);
  return { ...bill, ...changes };
}
