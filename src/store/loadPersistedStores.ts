import { useCelebrationStore } from './celebrationStore';
import { useEntitlementStore } from './entitlementStore';
import { usePreferencesStore } from './preferencesStore';
import { useReminderStore } from './reminderStore';
import { useSuspendedEntryStore } from './suspendedEntryStore';

export const PERSISTED_STORES = [
  usePreferencesStore,
  useCelebrationStore,
  useReminderStore,
  useEntitlementStore,
  useSuspendedEntryStore,
];

export async function loadPersistedStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
