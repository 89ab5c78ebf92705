import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { ApiError } from '../api/apiError';
import type { Services } from '../services/createServices';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const SERVER_QUERY_SCOPE = 'server';
const OFFLINE_ERROR = new ApiError('needsInternet', 'the phone has no connection');

export type ServerQuery<Data> = {
  /** The last result. It stays while `error` is set. */
  data: Data | undefined;
  /** `needsInternet` for as long as the phone is offline. */
  error: unknown;
  refetch: () => unknown;
};

/** Reads from the server, and again on reconnection and on return to the foreground. */
export function useServerQuery<Data>(
  key: QueryKey,
  fetchData: (services: Services) => Promise<Data>,
  { isEnabled = true, staleTimeMs = 0 } = {},
): ServerQuery<Data> {
  const services = useServices();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    queryKey: [SERVER_QUERY_SCOPE, ...key],
    queryFn: () => fetchData(services),
    enabled: isEnabled,
    staleTime: staleTimeMs,
    // Data that is stale at once is dropped with its screen, as ledger data is.
    gcTime: staleTimeMs > 0 ? Infinity : 0,
    // A retry would multiply the timeout before the owner sees any message.
    retry: false,
  });
  return { data, error: isOnline ? error : OFFLINE_ERROR, refetch };
}

/** Returns a function that reloads the server queries of every mounted screen. */
export function useInvalidateServerQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: [SERVER_QUERY_SCOPE] }),
    [queryClient],
  );
}
