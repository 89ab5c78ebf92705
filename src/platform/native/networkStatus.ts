import NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '../platform';

export function createNativeNetworkStatus(): NetworkStatus {
  // By default iOS polls a Google address. Configuring drops listeners, so it precedes them.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online: the request itself will tell.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
