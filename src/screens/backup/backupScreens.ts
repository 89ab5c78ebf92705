import type { RestoreSource } from '../../services/backup/ledgerReplacement';
import { BackupConflictScreen } from './BackupConflictScreen';
import { BackupScreen } from './BackupScreen';
import { CloudRevisionsScreen } from './CloudRevisionsScreen';
import { DeleteDataScreen } from './DeleteDataScreen';
import { RestoreScreen } from './RestoreScreen';
import { RestoreSourceScreen } from './RestoreSourceScreen';

export type BackupScreenParams = {
  Backup: undefined;
  BackupConflict: undefined;
  CloudRevisions: undefined;
  DeleteData: undefined;
  Restore: { source: RestoreSource };
  RestoreSource: undefined;
};

export const backupScreens = {
  Backup: BackupScreen,
  BackupConflict: BackupConflictScreen,
  CloudRevisions: CloudRevisionsScreen,
  DeleteData: DeleteDataScreen,
  Restore: RestoreScreen,
  RestoreSource: RestoreSourceScreen,
};
