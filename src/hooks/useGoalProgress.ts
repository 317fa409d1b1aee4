import type { UseQueryResult } from '@tanstack/react-query';

import type { GoalWithProgress } from '@/core/goals/progress';
import { findGoalDetail, listGoalsWithProgress, type GoalDetail } from '@/db/queries/goals';

import { useToday } from './useClock';
import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery, type DatabaseQueryOptions } from './useDatabase';

export type { GoalDetail };

/** Every goal of the current ledger, including archived ones. */
export function useGoalList(
  options?: Pick<DatabaseQueryOptions<GoalWithProgress[]>, 'keepPrevious'>
): UseQueryResult<GoalWithProgress[]> {
  const ledgerId = useCurrentLedger().id;
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['goalList', ledgerId, today],
    topics: ['goal', 'entry'],
    query: (db) => listGoalsWithProgress(db, ledgerId, today),
    ...options,
  });
}

/** The data is null if the current ledger has no goal with `goalId`. */
export function useGoalDetail(goalId: string): UseQueryResult<GoalDetail | null> {
  const ledgerId = useCurrentLedger().id;
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['goalDetail', ledgerId, goalId, today],
    topics: ['goal', 'entry'],
    query: (db) => findGoalDetail(db, ledgerId, goalId, today),
    // A loading state at midnight would unmount an open editor.
    keepPrevious: true,
  });
}
