import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { ApiError, type ApiErrorCode, hasApiErrorCode } from '../api/apiError';
import type { Services } from '../services/createServices';
import { useCountdown } from './useCountdown';
import { useInvalidateServerQueries } from './useServerQuery';
import { useServices } from './useServices';

type ServerCallState = {
  isPending: boolean;
  /** The last failure, or null. A 429 stops being one when its `Retry-After` has passed. */
  error: unknown;
  /** Counts down while the server refuses further calls. */
  blockedSeconds: number;
};

export type ServerMutation<Variables> = ServerCallState & {
  mutate: (variables: Variables) => void;
  /** Also cancels the retry on reconnection. Call it when the owner edits the input. */
  clearError: () => void;
  /** Repeats the last call if its error has `code`. */
  retryIfFailedWith: (code: ApiErrorCode) => void;
};

type MutationCallbacks<Variables, Result> = {
  onSuccess?: (result: Result, variables: Variables) => void;
  onError?: (error: unknown) => void;
};

/**
 * Runs one server call at a time, then reloads the server queries. While the component is mounted,
 * it runs `callbacks`, and repeats on reconnection a call that failed with `needsInternet`.
 */
export function useServerMutation<Variables = void, Result = void>(
  callServer: (services: Services, variables: Variables) => Promise<Result>,
  callbacks: MutationCallbacks<Variables, Result> = {},
): ServerMutation<Variables> {
  const services = useServices();
  const invalidateServerQueries = useInvalidateServerQueries();
  // `isPending` changes a render later, too late for the second tap of a double tap.
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    networkMode: 'always',
    gcTime: 0,
    mutationFn: (variables: Variables) => callServer(services, variables),
    onSuccess: () => {
      invalidateServerQueries();
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function startMutation(variables: Variables): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate(variables, callbacks);
    }
  }

  function clearError(): void {
    if (mutation.isError) {
      mutation.reset();
    }
  }

  function retryIfFailedWith(code: ApiErrorCode): void {
    if (mutation.isError && hasApiErrorCode(mutation.error, code)) {
      startMutation(mutation.variables);
    }
  }

  const handleNetworkChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) {
      retryIfFailedWith('needsInternet');
    }
  });
  useEffect(() => onlineManager.subscribe(isOnline => handleNetworkChange(isOnline)), []);

  const retryDeadlineMs =
    mutation.error instanceof ApiError ? mutation.error.retryDeadlineMs : null;
  const blockedSeconds = useCountdown(retryDeadlineMs);
  const hasBlockEnded = retryDeadlineMs !== null && blockedSeconds === 0;

  return {
    mutate: startMutation,
    clearError,
    retryIfFailedWith,
    isPending: mutation.isPending,
    error: hasBlockEnded ? null : mutation.error,
    blockedSeconds,
  };
}
