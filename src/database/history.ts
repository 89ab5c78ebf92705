import type { Bill } from '../domain/bills/bill';
import type { EntryKind } from '../domain/milk';
import type { RecordsByType } from '../domain/records';
import type { HistoryCursor, HistoryFilter, HistoryTotals } from '../domain/reports/history';
import { type MilkTotal, sumMilkTotals } from '../domain/reports/totals';
import type { SqlValue } from '../platform/database';
import { RECORD_TABLES } from './records';
import type { SqlExecutor } from './sqlExecutor';

const HISTORY_TABLES = {
  milkEntry: { ...RECORD_TABLES.milkEntry, dateColumn: 'date' },
  payment: { ...RECORD_TABLES.payment, dateColumn: 'date' },
  adjustment: { ...RECORD_TABLES.adjustment, dateColumn: 'date' },
  bill: { tableName: 'bills', dateColumn: 'issue_date' },
};

type RowsByType = RecordsByType & { bill: Bill };
export type HistoryRowType = keyof RowsByType;

export type HistoryRow<Type extends HistoryRowType = HistoryRowType> = {
  [Key in Type]: RowsByType[Key] &
    HistoryCursor & { recordType: Key; customerName: string; customerNumber: number };
}[Type];

type RowFilter = Omit<HistoryFilter, 'type'>;

function buildFromClause(
  rowType: HistoryRowType,
  { fromDate, toDate, customerId }: RowFilter,
  cursor: HistoryCursor | null = null,
): { clause: string; parameters: SqlValue[] } {
  const { tableName, dateColumn } = HISTORY_TABLES[rowType];
  const conditions = [`${dateColumn} BETWEEN ? AND ?`];
  const parameters = [fromDate, cursor?.date ?? toDate];
  if (rowType !== 'bill') {
    conditions.push('is_deleted = 0');
  }
  if (customerId) {
    conditions.push('customer_id = ?');
    parameters.push(customerId);
  }
  if (cursor) {
    // SQLite 3.9 has no row values with which to write (date, id) < (?, ?).
    conditions.push(`(${dateColumn} < ? OR id < ?)`);
    parameters.push(cursor.date, cursor.id);
  }
  return { clause: `FROM ${tableName} WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Selects the rows after `cursor`, newest first. Without `page` it selects all of them. */
export function selectHistoryRows<Type extends HistoryRowType>(
  sql: SqlExecutor,
  rowType: Type,
  filter: RowFilter,
  page?: { cursor: HistoryCursor | null; rowCount: number },
): Promise<HistoryRow<Type>[]> {
  const { dateColumn } = HISTORY_TABLES[rowType];
  const { clause, parameters } = buildFromClause(rowType, filter, page?.cursor);
  return sql.selectRows(
    `SELECT *, ${dateColumn} AS date, '${rowType}' AS record_type,
      (SELECT name FROM customers WHERE customers.id = customer_id) AS customer_name,
      (SELECT number FROM customers WHERE customers.id = customer_id) AS customer_number
    ${clause} ORDER BY ${dateColumn} DESC, id DESC LIMIT ?`,
    [...parameters, page?.rowCount ?? -1],
  );
}

function selectMilkTotals(
  sql: SqlExecutor,
  filter: RowFilter,
): Promise<(MilkTotal & { kind: EntryKind })[]> {
  const { clause, parameters } = filter.customerId
    ? buildFromClause('milkEntry', filter)
    : {
        clause: 'FROM daily_milk_totals WHERE date BETWEEN ? AND ?',
        parameters: [filter.fromDate, filter.toDate],
      };
  return sql.selectRows(
    `SELECT kind, SUM(quantity_centilitres) AS quantity_centilitres,
      SUM(amount_paise) AS amount_paise
    ${clause} GROUP BY kind`,
    parameters,
  );
}

export async function selectHistoryTotals(
  sql: SqlExecutor,
  filter: RowFilter,
): Promise<HistoryTotals> {
  const amountsPaise = { received: 0, paid: 0, charge: 0, credit: 0 };
  for (const recordType of ['payment', 'adjustment'] as const) {
    const { kindColumn } = RECORD_TABLES[recordType];
    const { clause, parameters } = buildFromClause(recordType, filter);
    const rows = await sql.selectRows<{ kind: keyof typeof amountsPaise; totalPaise: number }>(
      `SELECT ${kindColumn} AS kind, SUM(amount_paise) AS total_paise ${clause} GROUP BY 1`,
      parameters,
    );
    for (const { kind, totalPaise } of rows) {
      amountsPaise[kind] = totalPaise;
    }
  }
  const bills = buildFromClause('bill', filter);
  const [{ billCount }] = await sql.selectRows<{ billCount: number }>(
    `SELECT COUNT(*) AS bill_count ${bills.clause}`,
    bills.parameters,
  );
  return { milk: sumMilkTotals(await selectMilkTotals(sql, filter)), amountsPaise, billCount };
}
