import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '../../hooks/accountQueries';
import { LEDGER_QUERY_OPTIONS } from '../../hooks/useLedgerQuery';
import { useServices } from '../../hooks/useServices';
import type { PendingDeletion } from '../../services/backup/pendingDeletion';

const QUERY_SCOPE = 'pendingDeletion';

export function usePendingDeletion(): PendingDeletion | null {
  const sessionId = useSession().data?.sessionId;
  const { data } = useQuery({
    ...LEDGER_QUERY_OPTIONS,
    // A new session suspends the deletion.
    queryKey: [QUERY_SCOPE, sessionId],
    queryFn: useServices().deletion.findPendingDeletion,
  });
  return data ?? null;
}

export function useReloadPendingDeletion(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [QUERY_SCOPE] });
}
