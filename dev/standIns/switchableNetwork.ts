import { createStore } from 'zustand/vanilla';

import type { NetworkStatus } from '../../src/platform/platform';

export type SwitchableNetwork = NetworkStatus & {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
};

export function createSwitchableNetwork(): SwitchableNetwork {
  const onlineStore = createStore<boolean>(() => true);
  return {
    isOnline: onlineStore.getState,
    setOnline: isOnline => onlineStore.setState(isOnline),
    subscribe(listener) {
      listener(onlineStore.getState());
      return onlineStore.subscribe(isOnline => listener(isOnline));
    },
  };
}
