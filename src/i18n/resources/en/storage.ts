import type { StorageErrorCode } from '../../../domain/errors';

const errors: Record<StorageErrorCode, string> = {
  diskFull: 'Nothing was saved: your phone’s storage is full. Free some space and try again.',
  openFailed: 'Your register could not be opened. Nothing has been deleted.',
  schemaTooNew: 'Update the app first. This register was saved by a newer version.',
  statementFailed: 'Your phone’s storage did not answer. Nothing was changed. Please try again.',
};

export const storage = { errors };
