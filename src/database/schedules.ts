import type { LedgerDate } from '../domain/dates';
import type { AwayPeriod, UsualQuantity } from '../domain/rounds/schedule';
import type { SqlExecutor } from './sqlExecutor';

export function selectUsualQuantities(
  sql: SqlExecutor,
  customerId: string,
): Promise<UsualQuantity[]> {
  return sql.selectRows(
    `SELECT shift, milk_type, quantity_centilitres, frequency, weekday_mask, start_date
    FROM usual_quantities WHERE customer_id = ? ORDER BY milk_type DESC`,
    [customerId],
  );
}

export function insertUsualQuantities(
  sql: SqlExecutor,
  rows: (UsualQuantity & { customerId: string })[],
): Promise<void> {
  return sql.insertRows('usual_quantities', rows);
}

export async function replaceUsualQuantities(
  sql: SqlExecutor,
  customerId: string,
  usualQuantities: UsualQuantity[],
): Promise<void> {
  await sql.runStatement('DELETE FROM usual_quantities WHERE customer_id = ?', [customerId]);
  await insertUsualQuantities(
    sql,
    usualQuantities.map(usualQuantity => ({ customerId, ...usualQuantity })),
  );
}

/** Selects the periods that end on or after `date`, earliest first. */
export function selectAwayPeriods(
  sql: SqlExecutor,
  customerId: string,
  date: LedgerDate,
): Promise<AwayPeriod[]> {
  return sql.selectRows(
    'SELECT * FROM away_periods WHERE customer_id = ? AND to_date >= ? ORDER BY to_date',
    [customerId, date],
  );
}

export function insertAwayPeriod(sql: SqlExecutor, period: AwayPeriod): Promise<void> {
  return sql.insertRows('away_periods', [period]);
}

export function deleteAwayPeriod(sql: SqlExecutor, periodId: string): Promise<void> {
  return sql.runStatement('DELETE FROM away_periods WHERE id = ?', [periodId]);
}
