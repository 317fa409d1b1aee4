import { useEntitlementStore } from './entitlementStore';
import { usePreferencesStore } from './preferencesStore';

export const PERSISTED_STORES = [usePreferencesStore, useEntitlementStore];

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
