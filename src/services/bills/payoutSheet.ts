import { selectCustomerIdsPaidAfter, selectPeriodBills } from '../../database/bills';
import { selectPaymentsAfter } from '../../database/billTotals';
import { selectCustomers } from '../../database/customers';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { Bill } from '../../domain/bills/bill';
import { type BillDraft, type BillTarget, isBillable } from '../../domain/bills/billDraft';
import { toPeriod } from '../../domain/bills/billPeriods';
import {
  calculatePayoutBasis,
  findPayoutAmounts,
  type PayoutSheet,
  type PendingPayout,
  type RecordedPayout,
} from '../../domain/bills/payout';
import { suggestRecoveryPaise } from '../../domain/bills/payoutRecovery';
import { groupBy } from '../../domain/collections';
import type { Customer } from '../../domain/customer';
import { addDays, type DateRange } from '../../domain/dates';
import { loadBillDrafts } from './billDrafts';
import { loadBillSummaries } from './billStatuses';

/** A part of one farmer's cycle: an existing bill, or the days after their last bill. */
type Segment = BillTarget & { bill: Bill | null };
type SegmentDraft = Segment & BillDraft;

function listSegments(customer: Customer, bills: Bill[], cycle: DateRange): Segment[] {
  const billedSegments = bills
    .filter(bill => bill.toDate >= cycle.fromDate && bill.toDate <= cycle.toDate)
    .map(bill => ({ customer, period: toPeriod(bill), bill }));
  const lastBill = bills.at(-1);
  const fromDate = lastBill ? addDays(lastBill.toDate, 1) : cycle.fromDate;
  if (fromDate > cycle.toDate) {
    return billedSegments;
  }
  return [...billedSegments, { customer, period: { fromDate, toDate: cycle.toDate }, bill: null }];
}

/** A payout whose payment was deleted is not recorded, so the farmer can be paid again. */
async function loadRecordedPayouts(
  sql: SqlExecutor,
  drafts: SegmentDraft[],
): Promise<RecordedPayout[]> {
  const statements = drafts.flatMap(({ bill }) => (bill?.payoutPaymentId ? [bill] : []));
  const summaries = await loadBillSummaries(sql, statements);
  const summariesById = new Map(summaries.map(summary => [summary.id, summary]));
  return drafts.flatMap(draft => {
    const bill = draft.bill && summariesById.get(draft.bill.id);
    const amounts = bill && findPayoutAmounts(bill);
    const isRecorded = amounts && (amounts.paidPaise === 0 || bill.payoutPaymentPaise > 0);
    return isRecorded ? [{ ...draft, bill, amounts }] : [];
  });
}

async function loadPendingPayouts(
  sql: SqlExecutor,
  drafts: SegmentDraft[],
  billsByCustomer: Map<string, Bill[]>,
): Promise<PendingPayout[]> {
  const payouts: PendingPayout[] = [];
  for (const [toDate, dateDrafts] of groupBy(drafts, draft => draft.period.toDate)) {
    const customerIds = dateDrafts.map(draft => draft.customer.id);
    const payments = await selectPaymentsAfter(sql, customerIds, toDate);
    const paymentsByCustomer = groupBy(payments, payment => payment.customerId);
    for (const draft of dateDrafts) {
      const customerId = draft.customer.id;
      const basis = calculatePayoutBasis(draft.figures, paymentsByCustomer.get(customerId) ?? []);
      const bills = billsByCustomer.get(customerId) ?? [];
      const suggestedRecoveryPaise = suggestRecoveryPaise(draft.figures, basis, bills);
      payouts.push({ ...draft, basis, suggestedRecoveryPaise });
    }
  }
  return payouts;
}

export function sortByCustomerNumber<Target extends BillTarget>(targets: Target[]): Target[] {
  return [...targets].sort((first, second) => first.customer.number - second.customer.number);
}

export async function loadPayoutSheet(sql: SqlExecutor, cycle: DateRange): Promise<PayoutSheet> {
  const sellers = (await selectCustomers(sql)).filter(customer => customer.type === 'seller');
  // The extra day brings in the previous cycle's statements, for their instalments.
  const bills = await selectPeriodBills(sql, { ...cycle, fromDate: addDays(cycle.fromDate, -1) });
  const billsByCustomer = groupBy(bills, bill => bill.customerId);
  const segments = sellers.flatMap(seller =>
    listSegments(seller, billsByCustomer.get(seller.id) ?? [], cycle),
  );
  const allDrafts = await loadBillDrafts(sql, segments);
  const drafts = allDrafts.filter(draft => draft.bill !== null || isBillable(draft));
  const recordedPayouts = await loadRecordedPayouts(sql, drafts);

  // Only a farmer's last segment can be paid, because its balance includes the earlier ones.
  const lastDrafts = new Map(drafts.map(draft => [draft.customer.id, draft]));
  const recordedBillIds = new Set(recordedPayouts.map(payout => payout.bill.id));
  const unpaidDrafts = [...lastDrafts.values()].filter(
    ({ bill }) => !bill || !recordedBillIds.has(bill.id),
  );

  // A later payout has paid this cycle's milk as arrears, or set it against the advance.
  const settledIds = new Set(await selectCustomerIdsPaidAfter(sql, cycle.toDate));
  const pendingDrafts = unpaidDrafts.filter(draft => !settledIds.has(draft.customer.id));
  const settledDrafts = unpaidDrafts.filter(draft => settledIds.has(draft.customer.id));
  const sellersBilledPastCycle = sellers.filter(
    seller =>
      !lastDrafts.has(seller.id) &&
      billsByCustomer.get(seller.id)?.some(bill => bill.toDate > cycle.toDate),
  );
  const pendingPayouts = await loadPendingPayouts(sql, pendingDrafts, billsByCustomer);
  return {
    pendingPayouts: sortByCustomerNumber(pendingPayouts),
    recordedPayouts: sortByCustomerNumber(recordedPayouts),
    excludedCustomers: [...settledDrafts.map(draft => draft.customer), ...sellersBilledPastCycle],
  };
}
