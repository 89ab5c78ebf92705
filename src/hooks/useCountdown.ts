import { useCallback, useSyncExternalStore } from 'react';

import { usePlatform } from './useServices';

const TICK_INTERVAL_MS = 250;

/** The whole seconds until the monotonic time `deadlineMs`: 0 once it has passed, and for null. */
export function useCountdown(deadlineMs: number | null): number {
  const { clock } = usePlatform();

  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      if (deadlineMs === null) {
        return () => undefined;
      }
      const intervalId = setInterval(onTick, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [deadlineMs],
  );

  function getRemainingSeconds(): number {
    const remainingMs = deadlineMs === null ? 0 : deadlineMs - clock.getMonotonicMs();
    return Math.max(Math.ceil(remainingMs / 1000), 0);
  }

  return useSyncExternalStore(subscribeToTicks, getRemainingSeconds);
}
