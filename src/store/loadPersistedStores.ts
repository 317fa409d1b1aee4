import { useCelebrationStore } from './celebrationStore';
import { useEntitlementStore } from './entitlementStore';
import { usePreferencesStore } from './preferencesStore';
import { useReminderStore } from './reminderStore';

export const PERSISTED_STORES = [usePreferencesStore, useCelebrationStore, useReminderStore, useEntitlementStore];

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
