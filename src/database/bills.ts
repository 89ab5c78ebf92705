import type { Bill, SendProgress } from '../domain/bills/bill';
import type { BatchFilter } from '../domain/bills/billDraft';
import { addDays, type DateRange, type LedgerDate, type Timestamp } from '../domain/dates';
import { LedgerError } from '../domain/errors';
import { selectByIds, splitIds } from './selectByIds';
import { createPlaceholders, type SqlExecutor } from './sqlExecutor';

export async function selectBill(sql: SqlExecutor, billId: string): Promise<Bill> {
  const bill = await sql.selectFirstRow<Bill>('SELECT * FROM bills WHERE id = ?', [billId]);
  if (!bill) {
    throw new LedgerError('notFound', `bill ${billId} is missing`);
  }
  return bill;
}

/** Selects the bills whose figures depend on these customers' records dated `date`. */
export function selectAffectedBills(
  sql: SqlExecutor,
  customerIds: string[],
  date: LedgerDate,
): Promise<Bill[]> {
  return selectByIds(customerIds, ids =>
    sql.selectRows<Bill>(
      `SELECT * FROM bills
      WHERE customer_id IN (${createPlaceholders(ids.length)})
        AND to_date >= ? AND is_cancelled = 0
      ORDER BY customer_id, to_date`,
      [...ids, date],
    ),
  );
}

/** Selects every customer's uncancelled bills that overlap `period`, in chronological order. */
export function selectPeriodBills(sql: SqlExecutor, period: DateRange): Promise<Bill[]> {
  return sql.selectRows(
    `SELECT * FROM bills WHERE to_date >= ? AND from_date <= ? AND is_cancelled = 0
    ORDER BY to_date, number_year, number_sequence`,
    [period.fromDate, period.toDate],
  );
}

/** Selects the bills that overlap `period`, cancelled ones included, in chronological order. */
export function selectCustomerBills(
  sql: SqlExecutor,
  customerId: string,
  period: DateRange,
): Promise<Bill[]> {
  return sql.selectRows(
    `SELECT * FROM bills WHERE customer_id = ? AND to_date >= ? AND from_date <= ?
    ORDER BY to_date, number_year, number_sequence`,
    [customerId, period.fromDate, period.toDate],
  );
}

/** Selects the customers with a payout, not since deleted, for a period that ends after `date`. */
export async function selectCustomerIdsPaidAfter(
  sql: SqlExecutor,
  date: LedgerDate,
): Promise<string[]> {
  const rows = await sql.selectRows<{ customerId: string }>(
    `SELECT bills.customer_id AS customer_id FROM bills
    LEFT JOIN payments ON payments.id = payout_payment_id
    WHERE to_date > ? AND is_cancelled = 0
      AND payout_payment_id IS NOT NULL AND IFNULL(is_deleted, 0) = 0`,
    [date],
  );
  return rows.map(row => row.customerId);
}

/** Cancelled bills count too, because they keep their numbers. */
export async function hasCustomerBills(sql: SqlExecutor, customerId: string): Promise<boolean> {
  const statement = 'SELECT id FROM bills WHERE customer_id = ? LIMIT 1';
  return (await sql.selectFirstRow(statement, [customerId])) !== null;
}

/** Resolves 0 for a year without bills. */
export async function selectLastBillSequence(sql: SqlExecutor, year: number): Promise<number> {
  const [{ sequence }] = await sql.selectRows<{ sequence: number }>(
    'SELECT IFNULL(MAX(number_sequence), 0) AS sequence FROM bills WHERE number_year = ?',
    [year],
  );
  return sequence;
}

/** Counts the customers with milk in `period` after their last bill, in two index seeks each. */
export async function countUnbilledCustomers(
  sql: SqlExecutor,
  period: DateRange,
  customerType: BatchFilter['customerType'],
): Promise<number> {
  const [{ customerCount }] = await sql.selectRows<{ customerCount: number }>(
    `SELECT COUNT(*) AS customer_count FROM customers
    WHERE ? IN ('all', type) AND (status = 'active' OR receivable_paise <> 0) AND EXISTS (
      SELECT 1 FROM milk_entries
      WHERE customer_id = customers.id AND is_deleted = 0 AND date <= ? AND date > MAX(?, IFNULL((
        SELECT to_date FROM bills
        WHERE customer_id = customers.id AND from_date <= ? AND is_cancelled = 0
        ORDER BY to_date DESC LIMIT 1
      ), ''))
    )`,
    [customerType, period.toDate, addDays(period.fromDate, -1), period.toDate],
  );
  return customerCount;
}

/** Whether a seller with milk in `cycle` has neither a statement to its end nor a payment since. */
export async function hasUnpaidSellers(
  sql: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<boolean> {
  const seller = await sql.selectFirstRow(
    `SELECT id FROM customers
    WHERE type = 'seller' AND receivable_paise <> 0 AND NOT EXISTS (
      SELECT 1 FROM bills WHERE customer_id = customers.id AND to_date >= ? AND is_cancelled = 0
    ) AND EXISTS (
      SELECT 1 FROM milk_entries
      WHERE customer_id = customers.id AND date BETWEEN ? AND ? AND is_deleted = 0
    ) AND NOT EXISTS (
      SELECT 1 FROM payments
      WHERE customer_id = customers.id AND date >= ? AND direction = 'paid' AND is_deleted = 0
    )
    LIMIT 1`,
    [toDate, fromDate, toDate, toDate],
  );
  return seller !== null;
}

export async function selectSendProgress(
  sql: SqlExecutor,
  period: DateRange,
): Promise<SendProgress> {
  const [progress] = await sql.selectRows<SendProgress>(
    `SELECT COUNT(*) AS bill_count, COUNT(sent_at) AS sent_count, MAX(sent_at) AS last_sent_at
    FROM bills WHERE to_date >= ? AND from_date <= ? AND is_cancelled = 0`,
    [period.fromDate, period.toDate],
  );
  return progress;
}

export function insertBills(sql: SqlExecutor, bills: Bill[]): Promise<void> {
  return sql.insertRows('bills', bills);
}

export function updateBill(
  sql: SqlExecutor,
  billId: string,
  changes: Partial<Bill>,
): Promise<void> {
  return sql.updateRows('bills', { id: billId }, changes);
}

/** Links each customer's entries in `period` to their bill for that period. */
export async function linkBillEntries(
  sql: SqlExecutor,
  customerIds: string[],
  { fromDate, toDate }: DateRange,
  timestamp: Timestamp,
): Promise<void> {
  for (const ids of splitIds(customerIds)) {
    await sql.runStatement(
      `UPDATE milk_entries SET updated_at = ?, bill_id = (
        SELECT id FROM bills
        WHERE customer_id = milk_entries.customer_id AND to_date = ? AND is_cancelled = 0
      )
      WHERE customer_id IN (${createPlaceholders(ids.length)})
        AND date BETWEEN ? AND ? AND is_deleted = 0`,
      [timestamp, toDate, ...ids, fromDate, toDate],
    );
  }
}

/** Has no date condition, because an edit can have moved a linked entry out of the period. */
export function unlinkBillEntries(
  sql: SqlExecutor,
  bill: Bill,
  timestamp: Timestamp,
): Promise<void> {
  const filter = { customerId: bill.customerId, billId: bill.id };
  return sql.updateRows('milk_entries', filter, { billId: null, updatedAt: timestamp });
}
