import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { ConnectivityAdapter } from '../types';

/**
 * `isInternetReachable` is ignored, because the server may be on the airport's own network. An
 * unknown state counts as connected, so that a request is tried.
 */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const connectivity: ConnectivityAdapter = {
  subscribe(listener) {
    let isInitialStateObsolete = false;
    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      listener(isConnected(state));
    });
    void getNetworkStateAsync()
      .catch((): NetworkState => ({}))
      .then((state) => {
        if (!isInitialStateObsolete) listener(isConnected(state));
      });

    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
