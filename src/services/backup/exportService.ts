import { selectChangeCount } from '../../database/backupChanges';
import { buildFileName } from '../../domain/fileNames';
import { type FilePath, type OutgoingFile, TRANSFER_DIRECTORY } from '../../platform/files';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { EXPORT_DIRECTORY } from './appDirectories';
import { type Checkpoint, updateBackupState } from './backupState';
import { advanceTask, type BackupTask } from './backupTask';
import { writeBackupFile } from './backupWriter';

const EXPORT_PATH: FilePath = `${EXPORT_DIRECTORY}/backup.json`;

export type ExportDestination = 'saveDialog' | 'shareSheet';
type ExportOutcome = 'saved' | 'shared' | 'cancelled';

export function createExportService(context: ServiceContext) {
  const { database, platform } = context;

  function writeExportFile(
    task: BackupTask,
  ): Promise<{ file: OutgoingFile; checkpoint: Checkpoint }> {
    return runLedgerTransaction(context, async transaction => {
      const { exportedAt, summary } = await writeBackupFile(
        transaction,
        platform.files,
        EXPORT_PATH,
        (writtenCount, totalCount) => advanceTask(task, 'preparing', writtenCount, totalCount),
      );
      const nameParts = ['Doodh Bahi', summary.businessName ?? '', transaction.today];
      const fileName = buildFileName(nameParts, 'json');
      return {
        file: { path: EXPORT_PATH, fileName, mimeType: 'application/json' },
        checkpoint: { exportedAt, changeCount: await selectChangeCount(transaction.sql) },
      };
    });
  }

  async function sendFile(
    file: OutgoingFile,
    destination: ExportDestination,
  ): Promise<ExportOutcome> {
    if (destination === 'saveDialog') {
      return platform.documents.saveFile(file);
    }
    await platform.share.shareFile(file);
    return 'shared';
  }

  return {
    /** A shared file counts as a backup, although the system does not report whether it was sent. */
    async exportBackup(
      destination: ExportDestination,
      task: BackupTask = {},
    ): Promise<ExportOutcome> {
      // The adapters keep a copy under each day's file name, and those copies would fill the disk.
      await platform.files.deletePath(TRANSFER_DIRECTORY);
      try {
        const { file, checkpoint } = await writeExportFile(task);
        const outcome = await sendFile(file, destination);
        if (outcome !== 'cancelled') {
          await database.runTransaction(sql => updateBackupState(sql, { lastBackup: checkpoint }));
        }
        return outcome;
      } finally {
        await platform.files.deletePath(EXPORT_DIRECTORY);
      }
    },
  };
}
