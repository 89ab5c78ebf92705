import type { BackupHeader } from '../../api/contract';
import { type LedgerSummary, selectLedgerSummary } from '../../database/ledgerTables';
import { StorageError } from '../../domain/errors';
import { BILL_PDF_DIRECTORY, STAGING_DIRECTORY } from './appDirectories';
import type { BackupContext } from './backupContext';
import { readBackupFile, type RowHandler } from './backupFileReader';
import { advanceTask, type BackupTask } from './backupTask';
import { validateBackupEnvelope } from './backupValidator';
import {
  deleteUnlistedSafetyCopies,
  type PreparedRestore,
  replaceDamagedDatabase,
  replaceLedger,
  type RestoreSource,
} from './ledgerReplacement';
import { suspendPendingDeletion } from './pendingDeletion';
import { stageBackup } from './stagedBackup';

/** `phoneSummary` is null when this phone's database is damaged. */
export type RestorePreview = PreparedRestore & { phoneSummary: LedgerSummary | null };

/** A full disk and a database of a newer version are not damage: both open again later. */
function isDatabaseDamage(error: unknown): boolean {
  return (
    error instanceof StorageError &&
    (error.code === 'openFailed' || /malformed|not a database|no such table/.test(error.message))
  );
}

export function createRestoreService(context: BackupContext) {
  const { api, database, lock, platform } = context;
  const { files } = platform;

  async function findPhoneSummary(): Promise<LedgerSummary | null> {
    try {
      await database.openConnection();
      return await database.runQuery(selectLedgerSummary);
    } catch (error) {
      if (!isDatabaseDamage(error)) {
        throw error;
      }
      return null;
    }
  }

  async function readCloudBackup(
    revisionId: string,
    onRows: RowHandler,
    task: BackupTask,
  ): Promise<BackupHeader> {
    const backupFile = validateBackupEnvelope(await api.fetchBackup(revisionId));
    const { partIds = [] } = backupFile;
    for (const [receivedCount, partId] of partIds.entries()) {
      advanceTask(task, 'downloading', receivedCount, partIds.length);
      await onRows(await api.fetchPart(partId));
    }
    await onRows(backupFile.tables);
    return backupFile;
  }

  async function replaceDatabase(restore: PreparedRestore, task: BackupTask): Promise<void> {
    try {
      await replaceLedger(context, restore, task);
    } catch (error) {
      if (!isDatabaseDamage(error)) {
        throw error;
      }
      await replaceDamagedDatabase(context, restore, task);
    } finally {
      // A leftover file takes only space, and must not change the reported outcome.
      await deleteUnlistedSafetyCopies(context).catch(() => undefined);
    }
  }

  return {
    /** Reads and validates all of `source`. The ledger does not change. */
    async prepareRestore(source: RestoreSource, task: BackupTask = {}): Promise<RestorePreview> {
      try {
        await files.deletePath(STAGING_DIRECTORY);
        const phoneSummary = await findPhoneSummary();
        const backup = await stageBackup(files, onRows =>
          source.kind === 'cloud'
            ? readCloudBackup(source.revisionId, onRows, task)
            : readBackupFile(files, source.path, onRows, task),
        );
        return { source, backup, phoneSummary };
      } finally {
        if (source.kind === 'pickedFile') {
          await files.deletePath(source.path);
        }
      }
    },

    /** Replaces the ledger, or changes nothing. Secure storage keeps its session and app password. */
    applyRestore(restore: PreparedRestore, task: BackupTask = {}): Promise<void> {
      return lock.runInForeground(async () => {
        await replaceDatabase(restore, task);
        await suspendPendingDeletion(platform.secureStorage);
        await files.deletePath(BILL_PDF_DIRECTORY).catch(() => undefined);
      });
    },

    /** Frees the staged rows, after `applyRestore` if that is running. */
    discardRestore({ backup }: PreparedRestore): Promise<void> {
      return lock.runInBackground(() => files.deletePath(backup.directory));
    },
  };
}
