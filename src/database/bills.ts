import type { Bill } from '../domain/bill';
import { splitIntoChunks } from '../domain/collections';
import type { LedgerDate } from '../domain/dates';
import { createPlaceholders, type SqlExecutor } from './sqlExecutor';

const CUSTOMER_IDS_PER_STATEMENT = 900;

/** Selects the bills whose figures depend on these customers' records dated `date`. */
export async function selectAffectedBills(
  sql: SqlExecutor,
  customerIds: string[],
  date: LedgerDate,
): Promise<Bill[]> {
  const bills: Bill[] = [];
  for (const idChunk of splitIntoChunks(customerIds, CUSTOMER_IDS_PER_STATEMENT)) {
    const billChunk = await sql.selectRows<Bill>(
      `SELECT * FROM bills
      WHERE customer_id IN (${createPlaceholders(idChunk.length)})
        AND to_date >= ? AND is_cancelled = 0
      ORDER BY customer_id, to_date`,
      [...idChunk, date],
    );
    bills.push(...billChunk);
  }
  return bills;
}

export function updateBill(
  sql: SqlExecutor,
  billId: string,
  changes: Partial<Bill>,
): Promise<void> {
  return sql.updateRows('bills', { id: billId }, changes);
}

/** Cancelled bills count too, because they keep their numbers. */
export async function hasCustomerBills(sql: SqlExecutor, customerId: string): Promise<boolean> {
  const statement = 'SELECT id FROM bills WHERE customer_id = ? LIMIT 1';
  return (await sql.selectFirstRow(statement, [customerId])) !== null;
}
