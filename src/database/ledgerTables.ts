import { addDays, type DateRange, type LedgerDate } from '../domain/dates';
import { LEDGER_DATE_COLUMNS } from './schema/changeTracking';
import type { Row, SqlExecutor } from './sqlExecutor';

// Whole-table access, for backup and restore.

export type TableName = keyof typeof LEDGER_DATE_COLUMNS;

export type LedgerSummary = {
  businessName: string | null;
  customerCount: number;
  entryCount: number;
  paymentCount: number;
  billCount: number;
  lastEntryDate: LedgerDate | null;
};

/** Parents come before their children. */
export const TABLE_NAMES = Object.keys(LEDGER_DATE_COLUMNS) as TableName[];
export const DATED_TABLE_NAMES = TABLE_NAMES.filter(tableName => LEDGER_DATE_COLUMNS[tableName]);

/** As JSON, a page of milk entries is about 1 MB, and under 200 KB gzipped. */
export const PAGE_ROW_COUNT = 2000;

/** Triggers recalculate the balance, and a PDF exists only on the phone that printed it. */
const DEVICE_LOCAL_KEYS: Partial<Record<TableName, string>> = {
  customers: 'receivablePaise',
  bills: 'pdfPath',
};

/**
 * Selects the longest start of `range` in which `datedTableNames` together have at most
 * `PAGE_ROW_COUNT` rows. A single day with more rows than that is a page by itself.
 */
export async function selectPageRange(
  sql: SqlExecutor,
  datedTableNames: TableName[],
  range: DateRange,
): Promise<DateRange> {
  const { fromDate, toDate } = range;
  const statements = datedTableNames.map(tableName => {
    const dateColumn = LEDGER_DATE_COLUMNS[tableName];
    return `SELECT ${dateColumn} AS date FROM ${tableName} WHERE ${dateColumn} BETWEEN ? AND ?`;
  });
  const excessRow = await sql.selectFirstRow<{ date: LedgerDate }>(
    `${statements.join(' UNION ALL ')} ORDER BY 1 LIMIT 1 OFFSET ${PAGE_ROW_COUNT}`,
    statements.flatMap(() => [fromDate, toDate]),
  );
  if (!excessRow) {
    return range;
  }
  return { fromDate, toDate: excessRow.date === fromDate ? fromDate : addDays(excessRow.date, -1) };
}

function selectStoredRows(
  sql: SqlExecutor,
  tableName: TableName,
  range: DateRange,
): Promise<Row[]> {
  const dateColumn = LEDGER_DATE_COLUMNS[tableName];
  if (!dateColumn) {
    return sql.selectRows(`SELECT * FROM ${tableName} ORDER BY rowid`);
  }
  return sql.selectRows(
    `SELECT * FROM ${tableName} WHERE ${dateColumn} BETWEEN ? AND ? ORDER BY ${dateColumn}, rowid`,
    [range.fromDate, range.toDate],
  );
}

/** Selects the rows dated in `range`, or all rows of a table without dates. Deleted rows count. */
export async function selectBackupRows(
  sql: SqlExecutor,
  tableName: TableName,
  range: DateRange,
): Promise<Row[]> {
  const rows = await selectStoredRows(sql, tableName, range);
  const deviceLocalKey = DEVICE_LOCAL_KEYS[tableName];
  if (deviceLocalKey) {
    rows.forEach(row => delete row[deviceLocalKey]);
  }
  return rows;
}

/** Counts what the owner sees, so neither deleted records nor cancelled bills. */
export async function selectLedgerSummary(sql: SqlExecutor): Promise<LedgerSummary> {
  const [summary] = await sql.selectRows<LedgerSummary>(
    `SELECT
      (SELECT name FROM business) AS business_name,
      (SELECT COUNT(*) FROM customers) AS customer_count,
      (SELECT IFNULL(SUM(entry_count), 0) FROM daily_milk_totals) AS entry_count,
      (SELECT COUNT(*) FROM payments WHERE is_deleted = 0) AS payment_count,
      (SELECT COUNT(*) FROM bills WHERE is_cancelled = 0) AS bill_count,
      (SELECT MAX(date) FROM daily_milk_totals WHERE entry_count > 0) AS last_entry_date`,
  );
  return summary;
}

/** Also clears the device tables, whose values refer to the deleted rows. */
export async function deleteLedgerRows(sql: SqlExecutor): Promise<void> {
  const deviceTableNames = ['backup_ranges', 'bulk_drafts', 'daily_milk_totals', 'device_state'];
  for (const tableName of [...deviceTableNames, ...[...TABLE_NAMES].reverse()]) {
    await sql.runStatement(`DELETE FROM ${tableName}`);
  }
}
