import { createBackupApi } from '../../api/backupApi';
import { type LedgerSummary, selectLedgerSummary } from '../../database/ledgerTables';
import type { SessionService } from '../account/sessionService';
import type { ServiceContext } from '../serviceContext';
import { createBackupLock } from './backupLock';
import { type BackupStatus, loadBackupStatus } from './backupState';
import { createCloudBackupService } from './cloudBackupService';
import { createDeletionService } from './deletionService';
import { createExportService } from './exportService';
import { createRestoreService } from './restoreService';

export function createBackupServices(serviceContext: ServiceContext, sessions: SessionService) {
  const { database } = serviceContext;
  const api = createBackupApi(sessions.sendRequest);
  const context = { ...serviceContext, api, lock: createBackupLock(), sessions };
  return {
    backup: {
      ...createExportService(context),
      getStatus: (): Promise<BackupStatus> => database.runQuery(loadBackupStatus),
      getLedgerSummary: (): Promise<LedgerSummary> => database.runQuery(selectLedgerSummary),
    },
    cloudBackup: createCloudBackupService(context),
    restore: createRestoreService(context),
    deletion: createDeletionService(context),
  };
}
