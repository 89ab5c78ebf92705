import type { DateRange, LedgerDate } from '../domain/dates';
import type { Shift } from '../domain/milk';
import type { MilkEntry } from '../domain/records';
import type { SqlExecutor } from './sqlExecutor';

type DuplicateKey = Pick<MilkEntry, 'id' | 'customerId' | 'date' | 'shift' | 'kind' | 'milkType'>;

/** Selects the other entries with the customer, date, shift, kind and milk type of `entry`. */
export function selectDuplicateEntries(
  sql: SqlExecutor,
  entry: DuplicateKey,
): Promise<MilkEntry[]> {
  return sql.selectRows(
    `SELECT * FROM milk_entries
    WHERE customer_id = ? AND date = ? AND shift = ? AND kind = ? AND milk_type = ?
      AND id <> ? AND is_deleted = 0`,
    [entry.customerId, entry.date, entry.shift, entry.kind, entry.milkType, entry.id],
  );
}

/** Selects one shift's purchases, newest first. */
export function selectShiftPurchases(
  sql: SqlExecutor,
  date: LedgerDate,
  shift: Shift,
): Promise<MilkEntry[]> {
  return sql.selectRows(
    `SELECT * FROM milk_entries
    WHERE date = ? AND shift = ? AND kind = 'purchase' AND is_deleted = 0 ORDER BY id DESC`,
    [date, shift],
  );
}

export function selectCustomerPurchases(
  sql: SqlExecutor,
  customerId: string,
  { fromDate, toDate }: DateRange,
): Promise<MilkEntry[]> {
  return sql.selectRows(
    `SELECT * FROM milk_entries
    WHERE customer_id = ? AND date BETWEEN ? AND ? AND kind = 'purchase' AND is_deleted = 0`,
    [customerId, fromDate, toDate],
  );
}
