import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { AccountResponse } from '../api/contract';
import type { AppLock } from '../services/account/appLockService';
import type { Session } from '../services/account/sessionService';
import { LEDGER_QUERY_OPTIONS } from './useLedgerQuery';
import { type ServerQuery, useServerQuery } from './useServerQuery';
import { useServices } from './useServices';

const SECURE_STORAGE_QUERY_SCOPE = 'secureStorage';

/** The data is null when signed out. It needs no connection and no database. */
export function useSession(): UseQueryResult<Session | null> {
  return useQuery({
    ...LEDGER_QUERY_OPTIONS,
    queryKey: [SECURE_STORAGE_QUERY_SCOPE, 'session'],
    queryFn: useServices().session.findSession,
  });
}

/** The data is null when no app password is set. */
export function useAppLock({ isEnabled = true } = {}): UseQueryResult<AppLock | null> {
  return useQuery({
    ...LEDGER_QUERY_OPTIONS,
    queryKey: [SECURE_STORAGE_QUERY_SCOPE, 'appLock'],
    queryFn: useServices().appLock.findLock,
    enabled: isEnabled,
  });
}

/** Returns a function that reads the session and the app lock again. */
export function useReloadSecureStorage(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [SECURE_STORAGE_QUERY_SCOPE] }),
    [queryClient],
  );
}

/** The server's record of the signed-in account. It has no data while signed out. */
export function useAccount(): ServerQuery<AccountResponse> {
  const sessionId = useSession().data?.sessionId;
  return useServerQuery(['account', sessionId], services => services.account.fetchAccount(), {
    isEnabled: sessionId !== undefined,
  });
}
