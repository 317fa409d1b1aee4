import type { UseQueryResult } from '@tanstack/react-query';

import type { EntrySummary } from '@/core/entries';
import { listRecentEntries } from '@/db/queries/entries';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery } from './useDatabase';

/** The current ledger's latest 20 entries, newest first. */
export function useRecentEntries(): UseQueryResult<EntrySummary[]> {
  const ledgerId = useCurrentLedger().id;
  return useDatabaseQuery({
    queryKey: ['recentEntries', ledgerId],
    topics: ['entry'],
    query: (db) => listRecentEntries(db, ledgerId),
  });
}
