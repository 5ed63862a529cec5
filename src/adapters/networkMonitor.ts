import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../ports/system';

export function createNetworkMonitor(): NetworkMonitor {
  // By default the library polls a Google server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      // `isConnected` is null while unknown, which must not show as offline.
      return NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
    },
  };
}
