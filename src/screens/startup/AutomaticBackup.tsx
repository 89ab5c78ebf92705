import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '../../hooks/accountQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useInvalidateLedger } from '../../hooks/useLedgerQuery';
import { useInvalidateServerQueries } from '../../hooks/useServerQuery';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

/** Lets the screen that the owner opened load first. */
const START_DELAY_MS = 3000;

/** Tries the daily cloud backup on launch, reconnection, a new day and return to the foreground. */
export function AutomaticBackup(): null {
  const { cloudBackup } = useServices();
  const invalidateLedger = useInvalidateLedger();
  const invalidateServerQueries = useInvalidateServerQueries();
  const isPremium = useSession().data?.isPremium;
  const isOnline = useIsOnline();
  const today = useToday();

  useEffect(() => {
    if (!isPremium || !isOnline) {
      return undefined;
    }

    async function runBackup(): Promise<void> {
      // A failure is tried again at the next occasion, and the reminder shows if it lasts a week.
      const wasDue = await cloudBackup.runAutomaticBackup().catch(() => false);
      if (wasDue) {
        invalidateLedger();
        invalidateServerQueries();
      }
    }

    let timeoutId = setTimeout(runBackup, START_DELAY_MS);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(runBackup, START_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [cloudBackup, invalidateLedger, invalidateServerQueries, isOnline, isPremium, today]);

  return null;
}
