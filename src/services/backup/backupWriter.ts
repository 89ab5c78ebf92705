import { BACKUP_APP_ID, type BackupHeader } from '../../api/contract';
import {
  DATED_TABLE_NAMES,
  selectBackupRows,
  selectLedgerSummary,
  selectPageRange,
  TABLE_NAMES,
  type TableName,
} from '../../database/ledgerTables';
import type { Row, SqlExecutor } from '../../database/sqlExecutor';
import { BACKUP_SCHEMA_VERSION } from '../../domain/backup';
import { ALL_DATES, type DateRange, getRangeAfter } from '../../domain/dates';
import type { FilePath, FileStore } from '../../platform/files';
import type { LedgerTransaction } from '../serviceContext';

export async function loadBackupHeader({
  sql,
  timestamp,
}: LedgerTransaction): Promise<BackupHeader> {
  const summary = await selectLedgerSummary(sql);
  return { schemaVersion: BACKUP_SCHEMA_VERSION, exportedAt: timestamp, summary };
}

async function readTablePages(
  sql: SqlExecutor,
  tableName: TableName,
  onPage: (rows: Row[]) => Promise<void>,
): Promise<void> {
  let remainingRange: DateRange | null = ALL_DATES;
  while (remainingRange) {
    const pageRange: DateRange = DATED_TABLE_NAMES.includes(tableName)
      ? await selectPageRange(sql, [tableName], remainingRange)
      : remainingRange;
    const rows = await selectBackupRows(sql, tableName, pageRange);
    if (rows.length > 0) {
      await onPage(rows);
    }
    remainingRange = pageRange.toDate < ALL_DATES.toDate ? getRangeAfter(pageRange.toDate) : null;
  }
}

/**
 * Writes the ledger as one BackupFile, a row to a line, with one page in memory at a time.
 * `outputPath` exists only once the file is complete.
 */
export async function writeBackupFile(
  transaction: LedgerTransaction,
  files: FileStore,
  outputPath: FilePath,
  onProgress: (writtenRowCount: number, estimatedRowCount: number) => void,
): Promise<BackupHeader> {
  const temporaryPath: FilePath = `${outputPath}.partial`;
  const header = await loadBackupHeader(transaction);
  const { customerCount, entryCount, paymentCount, billCount } = header.summary;
  let writtenRowCount = 0;

  async function appendRows(tableName: TableName): Promise<void> {
    let separator = '\n';
    await readTablePages(transaction.sql, tableName, async rows => {
      const lines = rows.map(row => JSON.stringify(row));
      await files.appendText(temporaryPath, separator + lines.join(',\n'));
      separator = ',\n';
      writtenRowCount += rows.length;
      onProgress(writtenRowCount, customerCount + entryCount + paymentCount + billCount);
    });
  }

  try {
    const unclosedHeader = JSON.stringify({ app: BACKUP_APP_ID, ...header }).slice(0, -1);
    await files.writeText(temporaryPath, `${unclosedHeader},"tables":{`);
    for (const [tableIndex, tableName] of TABLE_NAMES.entries()) {
      const previousTableEnd = tableIndex === 0 ? '' : '],';
      await files.appendText(temporaryPath, `${previousTableEnd}\n"${tableName}":[`);
      await appendRows(tableName);
    }
    await files.appendText(temporaryPath, ']}}\n');
    await files.moveFile(temporaryPath, outputPath);
    return header;
  } finally {
    await files.deletePath(temporaryPath);
  }
}
