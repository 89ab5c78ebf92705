import { type FilePath, TRANSFER_DIRECTORY } from '../../platform/files';

export const BILL_PDF_DIRECTORY: FilePath = 'documents/bills';
export const EXPORT_DIRECTORY: FilePath = 'cache/backup-export';
export const PART_DIRECTORY: FilePath = 'cache/backup-parts';
export const SAFETY_COPY_DIRECTORY: FilePath = 'documents/safety-copies';
export const STAGING_DIRECTORY: FilePath = 'cache/restore';

/** Every directory that the app writes to. `deleteAllData` deletes each of them. */
export const APP_DIRECTORIES = [
  BILL_PDF_DIRECTORY,
  EXPORT_DIRECTORY,
  PART_DIRECTORY,
  SAFETY_COPY_DIRECTORY,
  STAGING_DIRECTORY,
  TRANSFER_DIRECTORY,
];
