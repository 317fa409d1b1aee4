import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';

import type { EntryFilter, EntrySearch, HistoryPage } from '@/core/entries';
import { listHistoryPage, type HistoryCursor } from '@/db/queries/history';
import { buildHistoryItems, type HistoryItem } from '@/src/utils/historyItems';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseContext } from './useDatabase';

function selectItems({ pages }: InfiniteData<HistoryPage>): HistoryItem[] {
  return buildHistoryItems(pages);
}

/** The current ledger's matching entries under day headers, newest first. */
export function useHistory(
  filter: EntryFilter,
  search: EntrySearch | undefined
): UseInfiniteQueryResult<HistoryItem[]> {
  const { database } = useDatabaseContext();
  const query = { ...filter, search, ledgerId: useCurrentLedger().id };
  return useInfiniteQuery({
    queryKey: ['history', query],
    queryFn: ({ pageParam }: { pageParam: HistoryCursor | undefined }) =>
      listHistoryPage(database.db, query, pageParam),
    initialPageParam: undefined,
    getNextPageParam: ({ entries, hasMore }): HistoryCursor | undefined => (hasMore ? entries.at(-1) : undefined),
    select: selectItems,
    meta: { topics: ['entry'] },
    // Cached pages would all be read again the next time History opens.
    gcTime: 0,
  });
}
