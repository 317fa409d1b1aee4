import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { EntryFormValues } from '@/src/validation/entryForm';

import { createPersistOptions } from './persistence';

/** The Entry Editor's form while the camera or the gallery is open. Android can end the app during that time. */
export interface SuspendedEntry {
  /** Null for a new entry. */
  entryId: string | null;
  values: EntryFormValues;
}

export const useSuspendedEntryStore = create(
  persist((): { entry: SuspendedEntry | null } => ({ entry: null }), createPersistOptions('suspendedEntry'))
);

export function setSuspendedEntry(entry: SuspendedEntry | null): void {
  useSuspendedEntryStore.setState({ entry });
}
