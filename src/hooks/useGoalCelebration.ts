import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { GoalWithProgress } from '@/core/goals/progress';
import { CELEBRATION_DURATION_MS } from '@/src/constants/goals.config';
import { useCelebrationStore } from '@/src/store/celebrationStore';

import { useGoalList } from './useGoalProgress';

/** Returns the goals achieved since the last call. A goal whose achievement was undone can be celebrated again. */
function recordAchievements(goals: readonly GoalWithProgress[]): GoalWithProgress[] {
  const celebratedIds = new Set(useCelebrationStore.getState().celebratedGoalIds);
  const achievedGoals = goals.filter(
    ({ goal, progress }) => progress.state === 'achieved' && !celebratedIds.has(goal.id)
  );
  const undoneGoals = goals.filter(({ goal, progress }) => progress.achievedOn === null && celebratedIds.has(goal.id));
  if (achievedGoals.length === 0 && undoneGoals.length === 0) return [];

  achievedGoals.forEach(({ goal }) => celebratedIds.add(goal.id));
  undoneGoals.forEach(({ goal }) => celebratedIds.delete(goal.id));
  useCelebrationStore.setState({ celebratedGoalIds: [...celebratedIds] });
  return achievedGoals;
}

/** `goalName` is set for a few seconds, the first time that a focused screen finds the goal achieved. */
export function useGoalCelebration(): { goalName: string | null; dismissCelebration: () => void } {
  const isFocused = useIsFocused();
  const goals = useGoalList().data;
  const [goalName, setGoalName] = useState<string | null>(null);

  useEffect(() => {
    if (!isFocused || !goals) return;
    const [achievedGoal] = recordAchievements(goals);
    if (achievedGoal) setGoalName(achievedGoal.goal.name);
  }, [isFocused, goals]);

  useEffect(() => {
    if (goalName === null) return;
    const timeout = setTimeout(() => setGoalName(null), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [goalName]);

  return { goalName, dismissCelebration: () => setGoalName(null) };
}
