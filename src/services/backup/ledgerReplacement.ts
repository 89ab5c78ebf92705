import { selectChangeCount } from '../../database/backupChanges';
import { createLedgerDatabase, DATABASE_FILE_NAME } from '../../database/ledgerDatabase';
import { deleteLedgerRows, selectLedgerSummary } from '../../database/ledgerTables';
import { createId } from '../../domain/ids';
import type { FilePath, FileStore } from '../../platform/files';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { SAFETY_COPY_DIRECTORY } from './appDirectories';
import {
  type BackupState,
  type Checkpoint,
  loadBackupState,
  type SafetyCopy,
  updateBackupState,
} from './backupState';
import { advanceTask, type BackupTask } from './backupTask';
import { writeBackupFile } from './backupWriter';
import { insertStagedRows, type StagedBackup } from './stagedBackup';

/** More than one, so that a second wrong restore does not discard the original ledger. */
const MAX_SAFETY_COPY_COUNT = 3;
const REPLACEMENT_FILE_NAME = 'ledger-replacement.db';

export type RestoreSource =
  { kind: 'pickedFile' | 'safetyCopy'; path: FilePath } | { kind: 'cloud'; revisionId: string };

export type PreparedRestore = { source: RestoreSource; backup: StagedBackup };

/** Only a cloud restore stores a revision, so a file never replaces the cloud copy unasked. */
function getRestoredState(source: RestoreSource, checkpoint: Checkpoint): Partial<BackupState> {
  if (source.kind === 'cloud') {
    return {
      lastBackup: checkpoint,
      cloudBackup: { ...checkpoint, revisionId: source.revisionId },
    };
  }
  // A safety copy is lost with the phone, so it does not count as a backup.
  return { lastBackup: source.kind === 'pickedFile' ? checkpoint : null };
}

/** Resolves the copies to keep, with a new one first unless the ledger has no customers. */
async function saveSafetyCopy(
  transaction: LedgerTransaction,
  files: FileStore,
  task: BackupTask,
): Promise<SafetyCopy[]> {
  const { safetyCopies } = await loadBackupState(transaction.sql);
  const { customerCount } = await selectLedgerSummary(transaction.sql);
  if (customerCount === 0) {
    return safetyCopies;
  }
  const path: FilePath = `${SAFETY_COPY_DIRECTORY}/${createId()}.json`;
  const header = await writeBackupFile(transaction, files, path, (writtenCount, totalCount) =>
    advanceTask(task, 'savingSafetyCopy', writtenCount, totalCount),
  );
  return [{ ...header, path }, ...safetyCopies].slice(0, MAX_SAFETY_COPY_COUNT);
}

/** Deletes the copies that were rotated out, or written by a restore that did not commit. */
export async function deleteUnlistedSafetyCopies({
  database,
  platform,
}: ServiceContext): Promise<void> {
  const { safetyCopies } = await database.runQuery(loadBackupState);
  for (const fileName of await platform.files.listFiles(SAFETY_COPY_DIRECTORY)) {
    const path: FilePath = `${SAFETY_COPY_DIRECTORY}/${fileName}`;
    if (!safetyCopies.some(copy => copy.path === path)) {
      await platform.files.deletePath(path);
    }
  }
}

/** Saves a safety copy and replaces every row, in one transaction. */
export function replaceLedger(
  context: ServiceContext,
  { source, backup }: PreparedRestore,
  task: BackupTask,
): Promise<void> {
  const { files } = context.platform;
  return runLedgerTransaction(context, async transaction => {
    const { sql } = transaction;
    const safetyCopies = await saveSafetyCopy(transaction, files, task);
    advanceTask(task, 'restoring', 0, 1);
    await deleteLedgerRows(sql);
    await insertStagedRows(sql, files, backup, task);
    const checkpoint = { exportedAt: backup.exportedAt, changeCount: await selectChangeCount(sql) };
    await updateBackupState(sql, { safetyCopies, ...getRestoredState(source, checkpoint) });
  });
}

/**
 * Restores into a new database, and only then renames the damaged one. A failure therefore leaves
 * the damaged file in place, and the next launch is not mistaken for the first.
 */
export async function replaceDamagedDatabase(
  { database, platform }: ServiceContext,
  restore: PreparedRestore,
  task: BackupTask,
): Promise<void> {
  const driver = platform.database;
  const replacement = createLedgerDatabase(driver, REPLACEMENT_FILE_NAME);
  await driver.deleteDatabase(REPLACEMENT_FILE_NAME);
  try {
    await replacement.openConnection();
    await replaceLedger({ platform, database: replacement }, restore, task);
  } finally {
    await replacement.closeConnection();
  }
  await database.replaceFile(async () => {
    const damagedFileName = `ledger-damaged-${createId()}.db`;
    await driver.renameDatabase(DATABASE_FILE_NAME, damagedFileName);
    try {
      await driver.renameDatabase(REPLACEMENT_FILE_NAME, DATABASE_FILE_NAME);
    } catch (error) {
      await driver.renameDatabase(damagedFileName, DATABASE_FILE_NAME);
      throw error;
    }
  });
}
