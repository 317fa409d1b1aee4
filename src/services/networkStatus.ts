import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

type NetworkStore = StoreApi<{ isOnline: boolean }>;

let networkStore: NetworkStore | undefined;

function createNetworkStore(): NetworkStore {
  const store: NetworkStore = createStore(() => ({ isOnline: true }));
  const updateState = ({ isConnected }: NetworkState): void => store.setState({ isOnline: isConnected !== false });

  // The listener is never removed: iOS cancels its path monitor with the last listener, and cannot restart it.
  addNetworkStateListener(updateState);
  // Android reports no network to an app that is blocked in the background, and sends no event when the block ends.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') getNetworkStateAsync().then(updateState);
  });
  getNetworkStateAsync().then(updateState);
  return store;
}

/** The first call starts observing the system's network state. */
export function getNetworkStore(): NetworkStore {
  networkStore ??= createNetworkStore();
  return networkStore;
}
