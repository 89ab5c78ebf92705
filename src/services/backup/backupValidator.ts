import * as v from 'valibot';

import {
  BACKUP_APP_ID,
  type BackupFile,
  backupFileSchema,
  type BackupSummary,
} from '../../api/contract';
import { TABLE_NAMES, type TableName } from '../../database/ledgerTables';
import type { Row } from '../../database/sqlExecutor';
import { assertSupportedVersion, BackupError, type BackupErrorCode } from '../../domain/backup';
import { MILK_TYPES } from '../../domain/milk';
import { instantSchema, ROW_SCHEMAS } from './rowSchemas';

/** `rowNumber` counts from 1 within its table. */
type RowLocation = { tableName: TableName; rowNumber: number };

const identitySchema = v.looseObject({ app: v.literal(BACKUP_APP_ID) });

function createRowError(code: BackupErrorCode, location: RowLocation, detail: string): BackupError {
  return new BackupError(
    code,
    `${location.tableName} row ${location.rowNumber}: ${detail}`,
    location,
  );
}

function createIncompleteError(tableName: TableName, detail: string): BackupError {
  return new BackupError('incompleteTable', `table ${tableName} ${detail}`, { tableName });
}

/** Checks everything in a BackupFile except its rows. */
export function validateBackupEnvelope(document: unknown): BackupFile {
  if (!v.is(identitySchema, document)) {
    throw new BackupError('notBackup', `app is not ${BACKUP_APP_ID}`);
  }
  assertSupportedVersion(document.schemaVersion);
  if (!v.is(backupFileSchema, document) || !v.is(instantSchema, document.exportedAt)) {
    throw new BackupError('damaged', 'schemaVersion, exportedAt, summary or tables is invalid');
  }
  const missingTableName = TABLE_NAMES.find(tableName => !document.tables[tableName]);
  if (missingTableName) {
    throw createIncompleteError(missingTableName, 'is missing');
  }
  return document;
}

function listExpectedCounts(summary: BackupSummary): [TableName, number][] {
  return [
    ['business', 1],
    ['price_settings', 1],
    ['milk_prices', MILK_TYPES.length],
    ['customers', summary.customerCount],
    ['milk_entries', summary.entryCount],
    ['payments', summary.paymentCount],
    ['bills', summary.billCount],
  ];
}

/**
 * Checks the rows of one backup, in any order. Unique keys, and references to anything but a
 * customer, are left to SQLite: checking them here would take memory for every row.
 */
export function createRowValidator() {
  const rowCounts = new Map<TableName, number>();
  const visibleRowCounts = new Map<TableName, number>();
  const customerIds = new Set<unknown>();
  const customerIdsWithMilk = new Set<unknown>();
  const firstLocationsByCustomerId = new Map<unknown, RowLocation>();

  return {
    validateRow(tableName: TableName, input: unknown): Row {
      const location = { tableName, rowNumber: (rowCounts.get(tableName) ?? 0) + 1 };
      rowCounts.set(tableName, location.rowNumber);
      const result = v.safeParse(ROW_SCHEMAS[tableName], input, { abortEarly: true });
      if (!result.success) {
        throw createRowError('invalidRow', location, v.summarize(result.issues));
      }
      const row: Row = result.output;
      if (!row.isDeleted && !row.isCancelled) {
        visibleRowCounts.set(tableName, (visibleRowCounts.get(tableName) ?? 0) + 1);
      }
      if (tableName === 'customers') {
        customerIds.add(row.id);
      }
      if (tableName === 'customer_milks') {
        customerIdsWithMilk.add(row.customerId);
      }
      if (row.customerId && !firstLocationsByCustomerId.has(row.customerId)) {
        firstLocationsByCustomerId.set(row.customerId, location);
      }
      return row;
    },

    /** Call after the last row. */
    assertComplete(summary: BackupSummary): void {
      for (const [customerId, location] of firstLocationsByCustomerId) {
        if (!customerIds.has(customerId)) {
          throw createRowError('customerMissing', location, `customer ${customerId} is missing`);
        }
      }
      if (customerIdsWithMilk.size < customerIds.size) {
        throw createIncompleteError('customer_milks', 'has no row for a customer');
      }
      for (const [tableName, expectedCount] of listExpectedCounts(summary)) {
        const rowCount = visibleRowCounts.get(tableName) ?? 0;
        if (rowCount !== expectedCount) {
          throw createIncompleteError(tableName, `has ${rowCount} rows, expected ${expectedCount}`);
        }
      }
    },
  };
}
