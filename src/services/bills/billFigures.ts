import { selectMovementTotals } from '../../database/billTotals';
import { selectCustomer } from '../../database/customers';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { type Bill, type BillFigures, calculateBillFigures } from '../../domain/bills/bill';
import type { Customer } from '../../domain/customer';
import { type DateRange, getRangeAfter } from '../../domain/dates';

export async function loadBillFigures(
  sql: SqlExecutor,
  customer: Pick<Customer, 'id' | 'type' | 'receivablePaise'>,
  period: DateRange,
): Promise<BillFigures> {
  const periodTotals = await selectMovementTotals(sql, customer.id, period);
  const laterTotals = await selectMovementTotals(sql, customer.id, getRangeAfter(period.toDate));
  return calculateBillFigures(customer, periodTotals, laterTotals);
}

/** Calculates the figures that `bill` would have if it were regenerated now. */
export async function loadCurrentBillFigures(sql: SqlExecutor, bill: Bill): Promise<BillFigures> {
  const customer = await selectCustomer(sql, bill.customerId);
  return loadBillFigures(sql, { ...customer, type: bill.customerType }, bill);
}
