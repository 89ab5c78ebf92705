/**
 * Every table of the ledger, parents before children, with the column that dates its rows. Tables
 * without one grow with the number of customers, not with time.
 */
export const LEDGER_DATE_COLUMNS = {
  business: null,
  price_settings: null,
  milk_prices: null,
  rate_charts: 'start_date',
  routes: null,
  customers: null,
  customer_milks: null,
  usual_quantities: null,
  away_periods: 'to_date',
  bills: 'issue_date',
  milk_entries: 'date',
  payments: 'date',
  adjustments: 'date',
  skipped_entries: 'date',
} as const;

const ROW_ALIASES_BY_EVENT = { insert: ['NEW'], update: ['OLD', 'NEW'], delete: ['OLD'] };

function buildRangeInvalidation(date: string): string {
  return `DELETE FROM backup_ranges
    WHERE to_date = (SELECT MIN(to_date) FROM backup_ranges WHERE to_date >= ${date})
      AND from_date <= ${date};`;
}

function buildChangeTriggers(tableName: string, dateColumn: string | null): string[] {
  return Object.entries(ROW_ALIASES_BY_EVENT).map(([event, rowAliases]) => {
    const invalidations = dateColumn
      ? rowAliases.map(row => buildRangeInvalidation(`${row}.${dateColumn}`))
      : [];
    return `CREATE TRIGGER ${tableName}_${event}_change AFTER ${event} ON ${tableName}
    BEGIN
      UPDATE ledger_changes SET change_count = change_count + 1;
      ${invalidations.join(' ')}
    END`;
  });
}

/** Tells a backup what changed without reading the history. Both tables are in no backup. */
export const CHANGE_TRACKING_STATEMENTS = [
  'CREATE TABLE ledger_changes (change_count INTEGER NOT NULL)',
  'INSERT INTO ledger_changes (change_count) VALUES (0)',

  // Disjoint date ranges, with the cloud backup parts that hold their rows. A change to a row
  // deletes its range, so the dates that no range covers are the ones to read again.
  `CREATE TABLE backup_ranges (
    from_date TEXT NOT NULL,
    to_date TEXT NOT NULL PRIMARY KEY,
    part_ids_json TEXT NOT NULL
  ) WITHOUT ROWID`,

  ...Object.entries(LEDGER_DATE_COLUMNS).flatMap(([tableName, dateColumn]) =>
    buildChangeTriggers(tableName, dateColumn),
  ),
];
