import { useNetworkState } from 'expo-network';

/** True until the system reports that there is no connection. A request can still fail while it is true. */
export function useIsOnline(): boolean {
  return useNetworkState().isConnected !== false;
}
