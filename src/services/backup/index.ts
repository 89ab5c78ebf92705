import type { ServiceContext } from '../serviceContext';

export function createBackupServices(_context: ServiceContext) {
  return {};
}
