import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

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
    let isReadObsolete = false;

    async function readState() {
      isReadObsolete = false;
      const state = await getNetworkStateAsync().catch((): NetworkState => ({}));
      if (!isReadObsolete) listener(isConnected(state));
    }

    const subscriptions = [
      addNetworkStateListener((state) => {
        isReadObsolete = true;
        listener(isConnected(state));
      }),
      // Android reports no network while it blocks a background app's access, and expo-network
      // sends no event when the block ends.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void readState();
      }),
    ];
    void readState();

    return () => {
      isReadObsolete = true;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
