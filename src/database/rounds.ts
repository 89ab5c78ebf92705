import { splitIntoChunks } from '../domain/collections';
import type { DateRange, LedgerDate } from '../domain/dates';
import type { CustomerMilkKey, DatedShift, RowDraft, ShiftRecords } from '../domain/rounds/round';
import type { DayTotals } from '../domain/rounds/roundProgress';
import { selectLastEntries } from './lastEntries';
import { createPlaceholders, MAX_IN_LIST_LENGTH, type SqlExecutor } from './sqlExecutor';

async function selectDrafts(
  sql: SqlExecutor,
  { date, shift }: DatedShift,
): Promise<ShiftRecords['drafts']> {
  const rows = await sql.selectRows<CustomerMilkKey & { fieldsJson: string }>(
    'SELECT customer_id, milk_type, fields_json FROM bulk_drafts WHERE date = ? AND shift = ?',
    [date, shift],
  );
  return rows.map(({ fieldsJson, ...rowKey }) => {
    const draft: RowDraft = JSON.parse(fieldsJson);
    return { ...rowKey, ...draft };
  });
}

/** Selects the shifts in `range` that have a draft, newest first. */
export function selectDraftShifts(
  sql: SqlExecutor,
  { fromDate, toDate }: DateRange,
): Promise<DatedShift[]> {
  return sql.selectRows(
    `SELECT DISTINCT date, shift FROM bulk_drafts WHERE date BETWEEN ? AND ?
    ORDER BY date DESC, shift = 'morning'`,
    [fromDate, toDate],
  );
}

export async function selectShiftRecords(
  sql: SqlExecutor,
  { date, shift }: DatedShift,
): Promise<ShiftRecords> {
  return {
    date,
    shift,
    entries: await sql.selectRows(
      'SELECT * FROM milk_entries WHERE date = ? AND shift = ? AND is_deleted = 0 ORDER BY id',
      [date, shift],
    ),
    skippedRows: await sql.selectRows(
      'SELECT customer_id, milk_type FROM skipped_entries WHERE date = ? AND shift = ?',
      [date, shift],
    ),
    drafts: await selectDrafts(sql, { date, shift }),
    usualQuantities: await sql.selectRows(
      'SELECT * FROM usual_quantities WHERE shift = ? ORDER BY milk_type DESC',
      [shift],
    ),
    awayPeriods: await sql.selectRows(
      'SELECT * FROM away_periods WHERE to_date >= ? AND from_date <= ?',
      [date, date],
    ),
    lastEntries: await selectLastEntries(sql, { date, shift }),
  };
}

export async function selectDayTotals(sql: SqlExecutor, date: LedgerDate): Promise<DayTotals> {
  const milkSum =
    'SELECT IFNULL(SUM(quantity_centilitres), 0) FROM daily_milk_totals WHERE date = ?';
  const moneySum =
    'SELECT IFNULL(SUM(amount_paise), 0) FROM payments WHERE date = ? AND is_deleted = 0';
  const [totals] = await sql.selectRows<DayTotals>(
    `SELECT
      (${milkSum} AND kind = 'purchase') AS bought_centilitres,
      (${milkSum} AND kind = 'sale') AS sold_centilitres,
      (${moneySum} AND direction = 'received') AS received_paise,
      (${moneySum} AND direction = 'paid') AS paid_paise`,
    [date, date, date, date],
  );
  return totals;
}

export function upsertDraft(
  sql: SqlExecutor,
  { date, shift }: DatedShift,
  { customerId, milkType, fields, rowVersion }: CustomerMilkKey & RowDraft,
): Promise<void> {
  return sql.runStatement(
    `INSERT OR REPLACE INTO bulk_drafts (date, shift, customer_id, milk_type, fields_json)
    VALUES (?, ?, ?, ?, ?)`,
    [date, shift, customerId, milkType, JSON.stringify({ fields, rowVersion })],
  );
}

export function insertSkippedRows(
  sql: SqlExecutor,
  { date, shift }: DatedShift,
  rowKeys: CustomerMilkKey[],
): Promise<void> {
  const rows = rowKeys.map(rowKey => ({ date, shift, ...rowKey }));
  return sql.insertRows('skipped_entries', rows);
}

export async function deleteShiftRows(
  sql: SqlExecutor,
  tableName: 'bulk_drafts' | 'skipped_entries',
  { date, shift }: DatedShift,
  rowKeys: CustomerMilkKey[],
): Promise<void> {
  // SQLite 3.9 has no row values, so the two key columns are compared as one string.
  const joinedKeys = rowKeys.map(({ customerId, milkType }) => customerId + milkType);
  for (const keyChunk of splitIntoChunks(joinedKeys, MAX_IN_LIST_LENGTH)) {
    await sql.runStatement(
      `DELETE FROM ${tableName} WHERE date = ? AND shift = ?
        AND customer_id || milk_type IN (${createPlaceholders(keyChunk.length)})`,
      [date, shift, ...keyChunk],
    );
  }
}
