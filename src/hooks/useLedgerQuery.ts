import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Services } from '../services/createServices';
import { useServices } from './useServices';

const LEDGER_QUERY_SCOPE = 'ledger';

/** Shared by every read of the local database, paged or not. */
export const LEDGER_QUERY_OPTIONS = {
  // The default network mode pauses queries while the phone is offline.
  networkMode: 'always',
  retry: false,
  // Only mutations change the ledger, and each one invalidates it.
  staleTime: Infinity,
  // A closed screen's data is dropped, so that a form never opens with outdated values.
  gcTime: 0,
} as const;

export function toLedgerQueryKey(key: QueryKey): QueryKey {
  return [LEDGER_QUERY_SCOPE, ...key];
}

/** With `keepsPreviousData`, the last result stays on screen while a changed `key` loads. */
export function useLedgerQuery<Data>(
  key: QueryKey,
  loadData: (services: Services) => Promise<Data>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    ...LEDGER_QUERY_OPTIONS,
    queryKey: toLedgerQueryKey(key),
    queryFn: () => loadData(services),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Returns a function that reloads the ledger queries of every mounted screen. */
export function useInvalidateLedger(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [LEDGER_QUERY_SCOPE] }),
    [queryClient],
  );
}
