import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../../src/adapters/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('the reachability request to a third party is disabled', () => {
  createNetworkMonitor();

  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().onChange(listener);

  const emitState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  emitState?.({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
