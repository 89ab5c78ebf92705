import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { BACKUP_APP_ID, type BackupFile } from '../../api/contract';
import {
  type BackupRange,
  insertBackupRange,
  selectBackupRanges,
  selectChangeCount,
} from '../../database/backupChanges';
import {
  DATED_TABLE_NAMES,
  PAGE_ROW_COUNT,
  selectBackupRows,
  selectLedgerSummary,
  selectPageRange,
  TABLE_NAMES,
  type TableName,
} from '../../database/ledgerTables';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { splitIntoChunks } from '../../domain/collections';
import { addDays, ALL_DATES, type DateRange } from '../../domain/dates';
import type { FilePath, FileStore } from '../../platform/files';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { PART_DIRECTORY } from './appDirectories';
import type { TableRows } from './backupFileReader';
import { advanceTask, type BackupTask } from './backupTask';
import { loadBackupHeader } from './backupWriter';

/** `backupFile` has the tables without dates and the newest page; its parts have the rest. */
export type CloudSnapshot = { backupFile: Required<BackupFile>; changeCount: number };

export function getPartPath(partId: string): FilePath {
  return `${PART_DIRECTORY}/${partId}.json`;
}

/** Returns the first run of dates that no range covers. The dates after the last range are one. */
function findFirstGap(ranges: BackupRange[]): DateRange {
  let { fromDate } = ALL_DATES;
  for (const range of ranges) {
    if (fromDate < range.fromDate) {
      return { fromDate, toDate: addDays(range.fromDate, -1) };
    }
    fromDate = addDays(range.toDate, 1);
  }
  return { fromDate, toDate: ALL_DATES.toDate };
}

async function loadTableRows(
  sql: SqlExecutor,
  tableNames: TableName[],
  range: DateRange,
): Promise<TableRows> {
  const tableRows: TableRows = {};
  for (const tableName of tableNames) {
    tableRows[tableName] = await selectBackupRows(sql, tableName, range);
  }
  return tableRows;
}

/** A page is one part, unless it is a single day of more than `PAGE_ROW_COUNT` rows. */
function splitIntoParts(page: TableRows): TableRows[] {
  const rowCount = Object.values(page).flat().length;
  if (rowCount <= PAGE_ROW_COUNT) {
    return rowCount === 0 ? [] : [page];
  }
  return Object.entries(page).flatMap(([tableName, rows]) =>
    splitIntoChunks(rows, PAGE_ROW_COUNT).map(chunk => ({ [tableName]: chunk })),
  );
}

async function stageRange(sql: SqlExecutor, files: FileStore, range: DateRange): Promise<void> {
  const partIds: string[] = [];
  for (const tables of splitIntoParts(await loadTableRows(sql, DATED_TABLE_NAMES, range))) {
    const partJson = JSON.stringify({ tables });
    const partId = bytesToHex(sha256(utf8ToBytes(partJson)));
    await files.writeText(getPartPath(partId), partJson);
    partIds.push(partId);
  }
  await insertBackupRange(sql, { ...range, partIds });
}

/** Stages one page and resolves null, or resolves the snapshot when only the newest page is left. */
async function stageNextPage(
  transaction: LedgerTransaction,
  files: FileStore,
): Promise<CloudSnapshot | null> {
  const { sql } = transaction;
  const ranges = await selectBackupRanges(sql);
  const pageRange = await selectPageRange(sql, DATED_TABLE_NAMES, findFirstGap(ranges));
  if (pageRange.toDate < ALL_DATES.toDate) {
    await stageRange(sql, files, pageRange);
    return null;
  }
  const backupFile: CloudSnapshot['backupFile'] = {
    app: BACKUP_APP_ID,
    ...(await loadBackupHeader(transaction)),
    tables: await loadTableRows(sql, TABLE_NAMES, pageRange),
    partIds: ranges.flatMap(range => range.partIds),
  };
  return { backupFile, changeCount: await selectChangeCount(sql) };
}

/**
 * Writes the changed parts to `PART_DIRECTORY`. Each page has its own transaction, so the owner can
 * work meanwhile. The snapshot is consistent all the same: an edit deletes the range that it
 * touches, and the last transaction finds every earlier date covered.
 */
export async function stageCloudSnapshot(
  context: ServiceContext,
  task: BackupTask,
): Promise<CloudSnapshot> {
  const { entryCount } = await context.database.runQuery(selectLedgerSummary);
  let snapshot: CloudSnapshot | null = null;
  for (let pageCount = 0; !snapshot; pageCount += 1) {
    advanceTask(task, 'preparing', pageCount * PAGE_ROW_COUNT, entryCount);
    snapshot = await runLedgerTransaction(context, transaction =>
      stageNextPage(transaction, context.platform.files),
    );
  }
  return snapshot;
}
