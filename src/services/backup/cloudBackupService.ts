import { ApiError, hasApiErrorCode } from '../../api/apiError';
import {
  deleteBackupRange,
  selectBackupRanges,
  selectChangeCount,
} from '../../database/backupChanges';
import { selectLedgerSummary } from '../../database/ledgerTables';
import { toLedgerDate } from '../../domain/dates';
import { type LedgerTransaction, runLedgerTransaction } from '../serviceContext';
import { PART_DIRECTORY } from './appDirectories';
import type { BackupContext } from './backupContext';
import {
  type BackupState,
  isBasedOnRevision,
  loadBackupState,
  updateBackupState,
} from './backupState';
import { advanceTask, type BackupTask } from './backupTask';
import { type CloudSnapshot, getPartPath, stageCloudSnapshot } from './cloudSnapshot';

/** `replacedRevisionId` is a conflicting revision that the owner has chosen to replace. */
type UploadOptions = BackupTask & { replacedRevisionId?: string };

async function isAutomaticBackupDue({ sql, today }: LedgerTransaction): Promise<boolean> {
  const { cloudBackup } = await loadBackupState(sql);
  if (cloudBackup) {
    const isFromToday = toLedgerDate(new Date(cloudBackup.exportedAt)) === today;
    if (isFromToday || cloudBackup.changeCount === (await selectChangeCount(sql))) {
      return false;
    }
  }
  return (await selectLedgerSummary(sql)).customerCount > 0;
}

export function createCloudBackupService(context: BackupContext) {
  const { api, database, lock, platform, sessions } = context;

  function saveState(changes: Partial<BackupState>): Promise<void> {
    return database.runTransaction(sql => updateBackupState(sql, changes));
  }

  /** Detects a conflict before anything is uploaded. `If-Match` catches one that arises later. */
  async function fetchBaseRevisionId(replacedRevisionId?: string): Promise<string | null> {
    const [latestRevision] = await api.fetchRevisions();
    if (!latestRevision) {
      return null;
    }
    const { revisionId } = latestRevision;
    const state = await database.runQuery(loadBackupState);
    if (revisionId !== replacedRevisionId && !isBasedOnRevision(state, latestRevision)) {
      throw new ApiError('backupConflict', `the ledger is not based on revision ${revisionId}`);
    }
    return revisionId;
  }

  /** Has the next snapshot stage again what an interrupted upload left unsent. */
  async function deleteUnsentRanges(): Promise<void> {
    const ranges = await database.runQuery(selectBackupRanges);
    const missingIds = new Set(
      await api.fetchMissingPartIds(ranges.flatMap(range => range.partIds)),
    );
    const unsentRanges = ranges.filter(range =>
      range.partIds.some(partId => missingIds.has(partId)),
    );
    await database.runTransaction(async sql => {
      for (const range of unsentRanges) {
        await deleteBackupRange(sql, range);
      }
    });
  }

  async function uploadMissingParts(partIds: string[], task: BackupTask): Promise<void> {
    const missingPartIds = await api.fetchMissingPartIds(partIds);
    const callCount = missingPartIds.length + 1;
    for (const [sentCount, partId] of missingPartIds.entries()) {
      advanceTask(task, 'uploading', sentCount, callCount);
      await api.uploadPart(partId, await platform.files.readText(getPartPath(partId)));
    }
    advanceTask(task, 'uploading', missingPartIds.length, callCount);
  }

  async function commitSnapshot(
    { backupFile, changeCount }: CloudSnapshot,
    baseRevisionId: string | null,
  ): Promise<void> {
    const { exportedAt } = backupFile;
    await saveState({ pendingUpload: { exportedAt, baseRevisionId } });
    const revisionId = await api.uploadBackup(backupFile, baseRevisionId);
    await saveState({
      lastBackup: { exportedAt, changeCount },
      cloudBackup: { exportedAt, changeCount, revisionId },
      pendingUpload: null,
      isAutomaticBackupBlocked: false,
    });
  }

  async function uploadLedger({ replacedRevisionId, ...task }: UploadOptions): Promise<void> {
    const baseRevisionId = await fetchBaseRevisionId(replacedRevisionId);
    await deleteUnsentRanges();
    try {
      const snapshot = await stageCloudSnapshot(context, task);
      await uploadMissingParts(snapshot.backupFile.partIds, task);
      await commitSnapshot(snapshot, baseRevisionId);
    } finally {
      await platform.files.deletePath(PART_DIRECTORY);
    }
  }

  async function uploadLedgerIfDue(signal: AbortSignal): Promise<boolean> {
    const session = await sessions.findSession();
    if (!session?.isPremium || !(await runLedgerTransaction(context, isAutomaticBackupDue))) {
      return false;
    }
    try {
      await uploadLedger({ signal });
    } catch (error) {
      if (
        !hasApiErrorCode(error, 'backupConflict') &&
        !hasApiErrorCode(error, 'phoneCheckRequired')
      ) {
        throw error;
      }
      await saveState({ isAutomaticBackupBlocked: true });
    }
    return true;
  }

  return {
    fetchRevisions: api.fetchRevisions,

    uploadBackup(options: UploadOptions = {}): Promise<void> {
      return lock.runInForeground(() => uploadLedger(options));
    },

    /** Uploads a premium owner's changed ledger once a day. Resolves whether that was due. */
    runAutomaticBackup(): Promise<boolean> {
      return lock.runInBackground(uploadLedgerIfDue);
    },
  };
}
