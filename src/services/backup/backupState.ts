import type { BackupHeader, BackupRevision } from '../../api/contract';
import { countEntryDaysAfter, selectChangeCount } from '../../database/backupChanges';
import { findDeviceValue, saveDeviceValue } from '../../database/deviceState';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { ALL_DATES, type Timestamp, toLedgerDate } from '../../domain/dates';
import type { FilePath } from '../../platform/files';

const STATE_KEY = 'backupState';
const REMINDER_DAY_COUNT = 7;

/** Identifies the state of the ledger that a backup holds. */
export type Checkpoint = { exportedAt: Timestamp; changeCount: number };

/** The ledger as it was before a restore replaced it. */
export type SafetyCopy = BackupHeader & { path: FilePath };

export type BackupState = {
  /** The latest backup of either kind, file or cloud. */
  lastBackup: Checkpoint | null;
  /** The cloud revision that this ledger was last uploaded as, or restored from. */
  cloudBackup: (Checkpoint & { revisionId: string }) | null;
  /** A `PUT /backup` without an answer, which the server may have applied. */
  pendingUpload: { exportedAt: Timestamp; baseRevisionId: string | null } | null;
  /** Whether the automatic backup waits for the owner, after a conflict or for a phone check. */
  isAutomaticBackupBlocked: boolean;
  /** Newest first. */
  safetyCopies: SafetyCopy[];
};

export type BackupStatus = BackupState & {
  hasChangesSinceBackup: boolean;
  /** Whether a week of entries is in no backup. */
  isReminderDue: boolean;
};

const INITIAL_STATE: BackupState = {
  lastBackup: null,
  cloudBackup: null,
  pendingUpload: null,
  isAutomaticBackupBlocked: false,
  safetyCopies: [],
};

export async function loadBackupState(sql: SqlExecutor): Promise<BackupState> {
  const stateJson = await findDeviceValue(sql, STATE_KEY);
  return stateJson ? JSON.parse(stateJson) : INITIAL_STATE;
}

export async function updateBackupState(
  sql: SqlExecutor,
  changes: Partial<BackupState>,
): Promise<void> {
  const state = { ...(await loadBackupState(sql)), ...changes };
  await saveDeviceValue(sql, STATE_KEY, JSON.stringify(state));
}

export async function loadBackupStatus(sql: SqlExecutor): Promise<BackupStatus> {
  const state = await loadBackupState(sql);
  const { lastBackup } = state;
  const backupDate = lastBackup
    ? toLedgerDate(new Date(lastBackup.exportedAt))
    : ALL_DATES.fromDate;
  const dayCount = await countEntryDaysAfter(sql, backupDate, REMINDER_DAY_COUNT);
  return {
    ...state,
    hasChangesSinceBackup: (await selectChangeCount(sql)) !== lastBackup?.changeCount,
    isReminderDue: dayCount === REMINDER_DAY_COUNT,
  };
}

/** Whether this ledger continues from `revision`, so that replacing it loses nothing. */
export function isBasedOnRevision(
  { cloudBackup, pendingUpload }: BackupState,
  revision: BackupRevision,
): boolean {
  return (
    revision.revisionId === cloudBackup?.revisionId ||
    revision.revisionId === pendingUpload?.baseRevisionId ||
    revision.exportedAt === pendingUpload?.exportedAt
  );
}
