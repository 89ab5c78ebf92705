import type { DateRange, LedgerMonth } from '../domain/dates';
import type { EntryKind } from '../domain/milk';
import type { Due } from '../domain/reports/dues';
import type { DailyMilkTotal, DailyPaymentTotal, MilkTotal } from '../domain/reports/totals';
import type { SqlExecutor } from './sqlExecutor';

export function selectDailyMilkTotals(
  sql: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<DailyMilkTotal[]> {
  return sql.selectRows(
    'SELECT * FROM daily_milk_totals WHERE date BETWEEN ? AND ? AND entry_count > 0',
    [fromDate, toDate],
  );
}

export function selectDailyPaymentTotals(
  sql: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<DailyPaymentTotal[]> {
  return sql.selectRows(
    `SELECT date, direction, SUM(amount_paise) AS amount_paise FROM payments
    WHERE date BETWEEN ? AND ? AND is_deleted = 0 GROUP BY date, direction`,
    [fromDate, toDate],
  );
}

export function selectMonthlyMilkTotals(
  sql: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<(MilkTotal & { month: LedgerMonth; kind: EntryKind })[]> {
  return sql.selectRows(
    `SELECT substr(date, 1, 7) AS month, kind,
      SUM(quantity_centilitres) AS quantity_centilitres, SUM(amount_paise) AS amount_paise
    FROM daily_milk_totals WHERE date BETWEEN ? AND ? GROUP BY month, kind`,
    [fromDate, toDate],
  );
}

/** Selects every customer with a balance, archived or not, largest first. */
export function selectDues(sql: SqlExecutor): Promise<Due[]> {
  return sql.selectRows(
    `SELECT id, number, name, phone, type, status, receivable_paise, (
      SELECT date FROM payments
      WHERE customer_id = customers.id AND is_deleted = 0
        AND direction = (CASE WHEN customers.receivable_paise > 0 THEN 'received' ELSE 'paid' END)
      ORDER BY date DESC LIMIT 1
    ) AS last_payment_date
    FROM customers WHERE receivable_paise <> 0 ORDER BY ABS(receivable_paise) DESC, number`,
  );
}
