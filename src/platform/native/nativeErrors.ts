import { StorageError } from '../../domain/errors';

// Android reports ENOSPC. iOS localizes its message, so there Cocoa's error 640 identifies it.
const DISK_FULL_PATTERN = /ENOSPC|No space left|NSCocoaErrorDomain\W*640/i;

/** Native modules reject with objects that have a string `code`. */
export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

export function assertDiskNotFull(errorText: string): void {
  if (DISK_FULL_PATTERN.test(errorText)) {
    throw new StorageError('diskFull', errorText);
  }
}
