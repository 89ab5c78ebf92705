import {
  type BillReferences,
  selectReferencesByBill,
  selectTotalsByCustomer,
} from '../../database/billTotals';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { MovementTotals } from '../../domain/balance';
import {
  type Bill,
  type BillSummary,
  calculateDueFigures,
  getBillStatus,
} from '../../domain/bills/bill';
import { groupBy } from '../../domain/collections';
import { getRangeAfter } from '../../domain/dates';

function toBillSummary(
  bill: Bill,
  { customerName, receivablePaise, payoutPaymentPaise }: BillReferences,
  laterTotals: MovementTotals,
): BillSummary {
  const { duePaise } = calculateDueFigures(
    { type: bill.customerType, receivablePaise },
    laterTotals,
  );
  // A payout's payment is usually dated after the period, where a change outdates no bill.
  const isOutdated = bill.isOutdated || (bill.payoutPaidPaise ?? 0) !== payoutPaymentPaise;
  return {
    ...bill,
    customerName,
    payoutPaymentPaise,
    currentDuePaise: bill.isCancelled ? 0 : duePaise,
    status: getBillStatus({ ...bill, isOutdated }, duePaise),
  };
}

/** Adds each bill's status and current due, with one statement for each distinct `toDate`. */
export async function loadBillSummaries(sql: SqlExecutor, bills: Bill[]): Promise<BillSummary[]> {
  const referencesByBill = await selectReferencesByBill(
    sql,
    bills.map(bill => bill.id),
  );
  const laterTotalsByDate: Record<string, Record<string, MovementTotals>> = {};
  for (const [toDate, dateBills] of groupBy(bills, bill => bill.toDate)) {
    const customerIds = dateBills.map(bill => bill.customerId);
    laterTotalsByDate[toDate] = await selectTotalsByCustomer(
      sql,
      customerIds,
      getRangeAfter(toDate),
    );
  }
  return bills.map(bill =>
    toBillSummary(bill, referencesByBill[bill.id], laterTotalsByDate[bill.toDate][bill.customerId]),
  );
}
