import { DEBIT_KINDS } from '../../domain/balance';
import { RECORD_TABLES, type RecordTable } from '../records';

// Triggers are the only writers of customers.receivable_paise and daily_milk_totals. Records are
// soft-deleted, so there are no DELETE triggers.

type RowAlias = 'OLD' | 'NEW';

const DEBIT_KIND_VALUES = DEBIT_KINDS.map(kind => `'${kind}'`).join(', ');
const OPERATORS: Record<RowAlias, string> = { OLD: '-', NEW: '+' };

function buildReceivableUpdate({ kindColumn }: RecordTable, row: RowAlias): string {
  return `UPDATE customers
    SET receivable_paise = receivable_paise ${OPERATORS[row]} ${row}.amount_paise *
      (CASE WHEN ${row}.${kindColumn} IN (${DEBIT_KIND_VALUES}) THEN 1 ELSE -1 END)
    WHERE id = ${row}.customer_id AND ${row}.is_deleted = 0;`;
}

function buildReceivableTriggers(table: RecordTable): string[] {
  const { tableName, kindColumn } = table;
  return [
    `CREATE TRIGGER ${tableName}_insert_receivable AFTER INSERT ON ${tableName}
    BEGIN ${buildReceivableUpdate(table, 'NEW')} END`,
    `CREATE TRIGGER ${tableName}_update_receivable
    AFTER UPDATE OF customer_id, ${kindColumn}, amount_paise, is_deleted ON ${tableName}
    BEGIN ${buildReceivableUpdate(table, 'OLD')} ${buildReceivableUpdate(table, 'NEW')} END`,
  ];
}

function buildDailyTotalsUpdate(row: RowAlias): string {
  const quantity = `${row}.quantity_centilitres`;
  const contributions = {
    entry_count: '1',
    quantity_centilitres: quantity,
    amount_paise: `${row}.amount_paise`,
    fat_centilitres: `${quantity} * (${row}.fat_tenths IS NOT NULL)`,
    fat_weighted_sum: `${quantity} * IFNULL(${row}.fat_tenths, 0)`,
    snf_centilitres: `${quantity} * (${row}.snf_tenths IS NOT NULL)`,
    snf_weighted_sum: `${quantity} * IFNULL(${row}.snf_tenths, 0)`,
  };
  const assignments = Object.entries(contributions).map(
    ([column, contribution]) => `${column} = ${column} ${OPERATORS[row]} ${contribution}`,
  );
  return `INSERT OR IGNORE INTO daily_milk_totals (date, kind, milk_type)
    VALUES (${row}.date, ${row}.kind, ${row}.milk_type);
    UPDATE daily_milk_totals SET ${assignments.join(', ')}
    WHERE date = ${row}.date AND kind = ${row}.kind AND milk_type = ${row}.milk_type
      AND ${row}.is_deleted = 0;`;
}

export const DERIVED_VALUE_STATEMENTS = [
  `CREATE TRIGGER customers_insert_receivable AFTER INSERT ON customers
  BEGIN
    UPDATE customers SET receivable_paise = NEW.opening_receivable_paise WHERE id = NEW.id;
  END`,
  `CREATE TRIGGER customers_update_receivable AFTER UPDATE OF opening_receivable_paise ON customers
  BEGIN
    UPDATE customers
    SET receivable_paise =
      receivable_paise - OLD.opening_receivable_paise + NEW.opening_receivable_paise
    WHERE id = NEW.id;
  END`,
  ...Object.values(RECORD_TABLES).flatMap(buildReceivableTriggers),

  // fat_centilitres counts the milk that has a fat reading, and fat_weighted_sum is the sum of
  // centilitres × tenths: their quotient is the average fat. Likewise for SNF.
  `CREATE TABLE daily_milk_totals (
    date TEXT NOT NULL,
    kind TEXT NOT NULL,
    milk_type TEXT NOT NULL,
    entry_count INTEGER NOT NULL DEFAULT 0,
    quantity_centilitres INTEGER NOT NULL DEFAULT 0,
    amount_paise INTEGER NOT NULL DEFAULT 0,
    fat_centilitres INTEGER NOT NULL DEFAULT 0,
    fat_weighted_sum INTEGER NOT NULL DEFAULT 0,
    snf_centilitres INTEGER NOT NULL DEFAULT 0,
    snf_weighted_sum INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (date, kind, milk_type)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER milk_entries_insert_totals AFTER INSERT ON milk_entries
  BEGIN ${buildDailyTotalsUpdate('NEW')} END`,
  `CREATE TRIGGER milk_entries_update_totals
  AFTER UPDATE OF
    date, kind, milk_type, quantity_centilitres, fat_tenths, snf_tenths, amount_paise, is_deleted
  ON milk_entries
  BEGIN ${buildDailyTotalsUpdate('OLD')} ${buildDailyTotalsUpdate('NEW')} END`,
];
