import { CodedError } from './errors';

/** The version of the backup format. `docs/backup-format.md` describes it. */
export const BACKUP_SCHEMA_VERSION = 1;

export type BackupErrorCode =
  | 'emptyFile'
  | 'notBackup'
  | 'truncated'
  | 'damaged'
  | 'schemaTooNew'
  | 'invalidRow'
  | 'customerMissing'
  | 'incompleteTable'
  | 'inconsistentTable';

export class BackupError extends CodedError<BackupErrorCode> {
  readonly scope = 'backup';
}

export function assertSupportedVersion(schemaVersion: unknown): void {
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new BackupError(
      'schemaTooNew',
      `schemaVersion ${schemaVersion} exceeds ${BACKUP_SCHEMA_VERSION}`,
    );
  }
}
