import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Category } from '@/core/records/kinds';
import { countCategoryUsage, isCategoryInUse } from '@/db/queries/categories';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery } from './useDatabase';

/** Recent entry counts by category id. They are read once per mount, so a picker never reorders while it is open. */
export function useCategoryUsageCounts(): UseQueryResult<Record<string, number>> {
  const ledgerId = useCurrentLedger().id;
  const mountId = useId();
  return useDatabaseQuery({
    queryKey: ['categoryUsage', ledgerId, mountId],
    topics: [],
    query: (db) => countCategoryUsage(db, ledgerId),
  });
}

export function useIsCategoryInUse(category: Category): UseQueryResult<boolean> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['categoryInUse', category.id, today],
    topics: ['entry', 'repeatRule'],
    query: (db) => isCategoryInUse(db, category, today),
  });
}
