import { useStore } from 'zustand';

import { getNetworkStore } from '@/src/services/networkStatus';

/** True until the system reports that there is no connection. A request can still fail while it is true. */
export function useIsOnline(): boolean {
  return useStore(getNetworkStore(), ({ isOnline }) => isOnline);
}
