import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { type ClockReading, hasBackgroundTimedOut } from '../../domain/appLock';
import { usePlatform } from '../../hooks/useServices';
import type { Clock } from '../../platform/platform';
import { lockApp } from '../../stores/lockStore';

function readClock(clock: Clock): ClockReading {
  return { epochMs: clock.getCurrentTime().getTime(), monotonicMs: clock.getMonotonicMs() };
}

/** Locks the app when it returns from too long in the background. */
export function useBackgroundLock(): { isInactive: boolean } {
  const { clock } = usePlatform();
  const [isInactive, setIsInactive] = useState(false);

  useEffect(() => {
    let backgroundStart: ClockReading | null = null;

    function handleAppStateChange(appState: AppStateStatus): void {
      if (appState === 'background') {
        backgroundStart ??= readClock(clock);
      } else if (backgroundStart) {
        if (hasBackgroundTimedOut(backgroundStart, readClock(clock))) {
          Keyboard.dismiss();
          lockApp();
        }
        backgroundStart = null;
      }
      // iOS is 'inactive' while its app switcher shows the live screen.
      setIsInactive(appState !== 'active');
    }

    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => subscription.remove();
  }, [clock]);

  return { isInactive };
}
