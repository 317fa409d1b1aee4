import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options for a store saved in AsyncStorage. `loadPersistedStores` hydrates it before the first screen renders. */
export function createPersistOptions<State>(storageKey: string): PersistOptions<State> {
  return { name: `dreamward.${storageKey}`, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
