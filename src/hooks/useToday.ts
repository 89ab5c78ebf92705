import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type LedgerDate, toLedgerDate } from '../domain/dates';
import { usePlatform } from './useServices';

const DATE_CHECK_INTERVAL_MS = 60_000;

function subscribeToDateChanges(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  const intervalId = setInterval(onChange, DATE_CHECK_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(intervalId);
  };
}

/** The phone's calendar day. It moves on after midnight, also on return to the foreground. */
export function useToday(): LedgerDate {
  const { clock } = usePlatform();
  return useSyncExternalStore(subscribeToDateChanges, () => toLedgerDate(clock.getCurrentTime()));
}
