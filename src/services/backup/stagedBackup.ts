import type { BackupHeader } from '../../api/contract';
import { TABLE_NAMES, type TableName } from '../../database/ledgerTables';
import type { Row, SqlExecutor } from '../../database/sqlExecutor';
import { BackupError } from '../../domain/backup';
import { createId } from '../../domain/ids';
import type { FilePath, FileStore } from '../../platform/files';
import { STAGING_DIRECTORY } from './appDirectories';
import type { RowHandler, TableRows } from './backupFileReader';
import { advanceTask, type BackupTask } from './backupTask';
import { createRowValidator } from './backupValidator';

/**
 * A validated backup, as pages of rows on disk. Staging lets a restore parse its source once,
 * ask the owner afterwards, and insert parents first whatever the order of the source.
 */
export type StagedBackup = BackupHeader & {
  directory: FilePath;
  /** The table of each page, by page index. */
  pageTableNames: TableName[];
};

/** Passes every row of a file or cloud backup to `onRows`, and resolves its header. */
type BackupReader = (onRows: RowHandler) => Promise<BackupHeader>;

function getPagePath(directory: FilePath, pageIndex: number): FilePath {
  return `${directory}/${pageIndex}.json`;
}

/** Tables that the format does not define are ignored. */
export async function stageBackup(
  files: FileStore,
  readBackup: BackupReader,
): Promise<StagedBackup> {
  const directory: FilePath = `${STAGING_DIRECTORY}/${createId()}`;
  const validator = createRowValidator();
  const pageTableNames: TableName[] = [];
  let rowError: BackupError | null = null;

  async function writePages(tableRows: TableRows): Promise<void> {
    for (const tableName of TABLE_NAMES.filter(name => tableRows[name]?.length > 0)) {
      const rows = tableRows[tableName].map(row => validator.validateRow(tableName, row));
      await files.writeText(getPagePath(directory, pageTableNames.length), JSON.stringify(rows));
      pageTableNames.push(tableName);
    }
  }

  // The header can follow the rows, and a foreign or newer file explains an invalid row.
  function deferRowError(error: unknown): void {
    if (!(error instanceof BackupError)) {
      throw error;
    }
    rowError = error;
  }

  try {
    const { schemaVersion, exportedAt, summary } = await readBackup(async tableRows => {
      if (!rowError) {
        await writePages(tableRows).catch(deferRowError);
      }
    });
    if (rowError) {
      throw rowError;
    }
    validator.assertComplete(summary);
    return { schemaVersion, exportedAt, summary, directory, pageTableNames };
  } catch (error) {
    await files.deletePath(directory);
    throw error;
  }
}

async function insertPage(sql: SqlExecutor, tableName: TableName, rows: Row[]): Promise<void> {
  try {
    await sql.insertRows(tableName, rows);
  } catch (error) {
    // Android reports every failure with code 0, so only the message identifies a constraint.
    const isConstraintError = /constraint failed/i.test(String(error));
    throw isConstraintError
      ? new BackupError('inconsistentTable', String(error), { tableName })
      : error;
  }
}

/** Inserts into empty tables. The triggers calculate the balances and daily totals. */
export async function insertStagedRows(
  sql: SqlExecutor,
  files: FileStore,
  { directory, pageTableNames }: StagedBackup,
  task: BackupTask,
): Promise<void> {
  const pageIndexes = TABLE_NAMES.flatMap(tableName =>
    [...pageTableNames.keys()].filter(pageIndex => pageTableNames[pageIndex] === tableName),
  );
  for (const [insertedCount, pageIndex] of pageIndexes.entries()) {
    advanceTask(task, 'restoring', insertedCount, pageIndexes.length);
    const rows: Row[] = JSON.parse(await files.readText(getPagePath(directory, pageIndex)));
    await insertPage(sql, pageTableNames[pageIndex], rows);
  }
}
