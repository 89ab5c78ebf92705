import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getShiftAt, type Shift } from '../domain/milk';
import { usePlatform } from './useServices';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Updates on return to the foreground. It has no timer, which could switch shift mid-round. */
export function useClockShift(): Shift {
  const { clock } = usePlatform();
  return useSyncExternalStore(subscribeToAppState, () => getShiftAt(clock.getCurrentTime()));
}
