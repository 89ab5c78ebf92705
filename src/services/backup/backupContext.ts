import type { BackupApi } from '../../api/backupApi';
import type { SessionService } from '../account/sessionService';
import type { ServiceContext } from '../serviceContext';
import type { BackupLock } from './backupLock';

export type BackupContext = ServiceContext & {
  api: BackupApi;
  lock: BackupLock;
  sessions: SessionService;
};
