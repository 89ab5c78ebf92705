import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkStatus } from '../networkStatus';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(onChange =>
    onChange({ isConnected, isInternetReachable: false }),
  );
  const listener = jest.fn();

  createNativeNetworkStatus().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it('switches off the reachability requests to a third party', () => {
  createNativeNetworkStatus();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
