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
