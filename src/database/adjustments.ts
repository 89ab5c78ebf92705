import type { Adjustment } from '../domain/records';
import type { SqlExecutor } from './sqlExecutor';

/** Selects every customer's latest adjustments, newest first. */
export function selectRecentAdjustments(sql: SqlExecutor, rowCount: number): Promise<Adjustment[]> {
  return sql.selectRows(
    'SELECT * FROM adjustments WHERE is_deleted = 0 ORDER BY date DESC, id DESC LIMIT ?',
    [rowCount],
  );
}
