import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { LimitChange } from '@/core/budgets/limits';
import type { MonthBudget } from '@/core/budgets/monthBudget';
import type { LocalMonth } from '@/core/calendar/day';
import { loadMonthBudget, saveLimit } from '@/db/queries/budgets';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery, useDatabaseWrite, type DatabaseQueryOptions } from './useDatabase';

export function useMonthBudget(
  month: LocalMonth,
  options?: Pick<DatabaseQueryOptions<MonthBudget>, 'keepPrevious' | 'subscribed'>
): UseQueryResult<MonthBudget> {
  const ledgerId = useCurrentLedger().id;
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['monthBudget', ledgerId, month, today],
    topics: ['budget', 'categoryLimit', 'category', 'entry', 'repeatRule'],
    query: (db) => loadMonthBudget(db, ledgerId, month, today),
    ...options,
  });
}

export function useSaveLimit(): UseMutationResult<void, Error, LimitChange> {
  return useDatabaseWrite(saveLimit);
}
