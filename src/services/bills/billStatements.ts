import { selectBusiness } from '../../database/business';
import { selectCustomer } from '../../database/customers';
import { selectCustomerRecords } from '../../database/records';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { Bill } from '../../domain/bills/bill';
import type { BillDraft } from '../../domain/bills/billDraft';
import { toPeriod } from '../../domain/bills/billPeriods';
import type { BillStatement, IssuedStatement } from '../../domain/bills/billStatement';
import type { LedgerTransaction } from '../serviceContext';
import { loadBillDrafts } from './billDrafts';
import { loadBillSummaries } from './billStatuses';
import { assertNotCancelled, regenerateBill } from './billWrites';

export async function loadDraftStatement(
  sql: SqlExecutor,
  { customer, period, figures }: BillDraft,
): Promise<BillStatement> {
  return {
    business: await selectBusiness(sql),
    customer,
    period,
    figures,
    records: await selectCustomerRecords(sql, customer.id, period),
    bill: null,
  };
}

export async function loadIssuedStatements(
  sql: SqlExecutor,
  bills: Bill[],
): Promise<IssuedStatement[]> {
  const business = await selectBusiness(sql);
  const targets: Omit<IssuedStatement, 'figures'>[] = [];
  for (const bill of await loadBillSummaries(sql, bills)) {
    const customer = { ...(await selectCustomer(sql, bill.customerId)), type: bill.customerType };
    const records = await selectCustomerRecords(sql, customer.id, bill);
    targets.push({ business, customer, period: toPeriod(bill), records, bill });
  }
  return loadBillDrafts(sql, targets);
}

/** Returns `bills` with the outdated ones regenerated. */
export async function refreshBills(transaction: LedgerTransaction, bills: Bill[]): Promise<Bill[]> {
  const currentBills: Bill[] = [];
  for (const bill of await loadBillSummaries(transaction.sql, bills)) {
    assertNotCancelled(bill);
    currentBills.push(bill.status === 'outdated' ? await regenerateBill(transaction, bill) : bill);
  }
  return currentBills;
}

/** For a PDF or message: an outdated bill is regenerated before it leaves the phone. */
export async function prepareOutgoingStatements(
  transaction: LedgerTransaction,
  bills: Bill[],
): Promise<IssuedStatement[]> {
  return loadIssuedStatements(transaction.sql, await refreshBills(transaction, bills));
}
