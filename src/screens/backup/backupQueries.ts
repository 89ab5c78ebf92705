import type { UseQueryResult } from '@tanstack/react-query';

import type { BackupRevision, BackupSummary } from '../../api/contract';
import { useSession } from '../../hooks/accountQueries';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { type ServerQuery, useServerQuery } from '../../hooks/useServerQuery';
import type { BackupStatus } from '../../services/backup/backupState';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useLedgerQuery(['backupStatus'], services => services.backup.getStatus());
}

export function useLedgerSummary(): UseQueryResult<BackupSummary> {
  return useLedgerQuery(['ledgerSummary'], services => services.backup.getLedgerSummary());
}

/** Newest first. It has no data while signed out, and leaves the premium check to the server. */
export function useCloudRevisions(): ServerQuery<BackupRevision[]> {
  const { data: session } = useSession();
  return useServerQuery(
    ['backupRevisions', session?.sessionId, session?.isPremium],
    services => services.cloudBackup.fetchRevisions(),
    { isEnabled: Boolean(session) },
  );
}
