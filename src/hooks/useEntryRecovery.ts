import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { setSuspendedEntry, useSuspendedEntryStore, type SuspendedEntry } from '@/src/store/suspendedEntryStore';
import type { EntryFormValues } from '@/src/validation/entryForm';

/** Held in memory until its editor mounts, so that an entry that was deleted meanwhile is not opened at every start. */
let recoveredEntry: SuspendedEntry | null = null;

function takeRecoveredValues(entryId: string | null): EntryFormValues | undefined {
  if (recoveredEntry?.entryId !== entryId) return undefined;
  const { values } = recoveredEntry;
  recoveredEntry = null;
  return values;
}

function reopenSuspendedEntry(): void {
  recoveredEntry = useSuspendedEntryStore.getState().entry;
  if (!recoveredEntry) return;
  setSuspendedEntry(null);
  const { entryId } = recoveredEntry;
  router.navigate(entryId ? `/entry/${entryId}` : '/entry/new');
}

/** Only Android opens its pickers in another app, which leaves this one in the background. */
export function suspendEntry(entry: SuspendedEntry): void {
  if (Platform.OS === 'android') setSuspendedEntry(entry);
}

export function clearSuspendedEntry(): void {
  if (useSuspendedEntryStore.getState().entry) setSuspendedEntry(null);
}

/** At start, opens the Entry Editor if the app was ended while the editor waited for a photo. */
export function useEntryRecovery(): void {
  useEffect(() => reopenSuspendedEntry(), []);
}

/** Calls `onRecovered` once, in the editor that `useEntryRecovery` has opened. */
export function useRecoveredValues(entryId: string | null, onRecovered: (values: EntryFormValues) => void): void {
  useEffect(() => {
    const values = takeRecoveredValues(entryId);
    if (values) onRecovered(values);
  }, [entryId, onRecovered]);
}
