import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { NoteSuggestion } from '@/core/entries';
import type { EntryType } from '@/core/records/fields';
import type { Entry } from '@/core/records/kinds';
import { createEntry, findEntry, updateEntry, type EntryChanges, type EntryInput } from '@/db/queries/entries';
import { listNoteSuggestions } from '@/db/queries/noteSuggestions';
import { MAX_SEARCH_LENGTH } from '@/src/constants/history.config';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery, useDatabaseWrite, useWriteAndRefetch } from './useDatabase';

/** Reads an entry once per mount, so that sync cannot replace or close an open editor. Null if it does not exist. */
export function useEntrySnapshot(entryId: string): UseQueryResult<Entry | null> {
  const ledgerId = useCurrentLedger().id;
  const mountId = useId();
  return useDatabaseQuery({
    // The key omits `ledgerId`, which changes when a first sync merges the ledger into the account's.
    queryKey: ['entry', entryId, mountId],
    topics: [],
    query: (db) => findEntry(db, ledgerId, entryId),
  });
}

export function useNoteSuggestions(type: EntryType, text: string): NoteSuggestion[] {
  const ledgerId = useCurrentLedger().id;
  const enabled = text.trim() !== '' && text.length <= MAX_SEARCH_LENGTH;
  const { data } = useDatabaseQuery({
    queryKey: ['noteSuggestions', ledgerId, type, text],
    topics: ['entry'],
    query: (db) => listNoteSuggestions(db, ledgerId, type, text),
    enabled,
    keepPrevious: true,
  });
  return enabled && data ? data : [];
}

export function useCreateEntry(): (input: EntryInput) => Promise<void> {
  return useWriteAndRefetch(createEntry);
}

export function useUpdateEntry(): (changes: EntryChanges) => Promise<void> {
  const { currency } = useCurrentLedger();
  return useWriteAndRefetch((writer, changes) => updateEntry(writer, changes, currency));
}

export function useDeleteEntry(): UseMutationResult<void, Error, string> {
  return useDatabaseWrite((writer, entryId) => writer.deleteRecord('entry', entryId));
}

export function useRestoreEntry(): UseMutationResult<void, Error, string> {
  return useDatabaseWrite((writer, entryId) => writer.restoreRecord('entry', entryId));
}
