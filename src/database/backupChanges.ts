import type { DateRange, LedgerDate } from '../domain/dates';
import type { SqlExecutor } from './sqlExecutor';

/** Dates whose rows have not changed since they were written to the parts `partIds`. */
export type BackupRange = DateRange & { partIds: string[] };

/** The count rises with every write to a ledger table. Only its equality has a meaning. */
export async function selectChangeCount(sql: SqlExecutor): Promise<number> {
  const [{ changeCount }] = await sql.selectRows<{ changeCount: number }>(
    'SELECT change_count FROM ledger_changes',
  );
  return changeCount;
}

/** Counts the days after `date` that have a milk entry, up to `maximumCount`. */
export async function countEntryDaysAfter(
  sql: SqlExecutor,
  date: LedgerDate,
  maximumCount: number,
): Promise<number> {
  const rows = await sql.selectRows(
    'SELECT DISTINCT date FROM daily_milk_totals WHERE date > ? AND entry_count > 0 LIMIT ?',
    [date, maximumCount],
  );
  return rows.length;
}

/** Selects the ranges in chronological order. */
export async function selectBackupRanges(sql: SqlExecutor): Promise<BackupRange[]> {
  const rows = await sql.selectRows<DateRange & { partIdsJson: string }>(
    'SELECT * FROM backup_ranges ORDER BY to_date',
  );
  return rows.map(({ partIdsJson, ...range }) => ({ ...range, partIds: JSON.parse(partIdsJson) }));
}

export function insertBackupRange(
  sql: SqlExecutor,
  { partIds, ...range }: BackupRange,
): Promise<void> {
  return sql.insertRows('backup_ranges', [{ ...range, partIdsJson: JSON.stringify(partIds) }]);
}

export function deleteBackupRange(sql: SqlExecutor, { toDate }: DateRange): Promise<void> {
  return sql.runStatement('DELETE FROM backup_ranges WHERE to_date = ?', [toDate]);
}
