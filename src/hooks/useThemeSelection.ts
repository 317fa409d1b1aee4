import { useState } from 'react';

import type { GoalWithProgress } from '@/core/goals/progress';
import { DEFAULT_THEME_ID, type ThemeId } from '@/src/constants/theme';
import {
  DEFAULT_GOAL_BACKGROUND_ID,
  resolveGoalBackgroundId,
  type GoalBackgroundId,
} from '@/src/constants/theme/goalBackgrounds';
import { updatePreferences, usePreferencesStore } from '@/src/store/preferencesStore';

import { useSetGoalBackground } from './useGoalActions';
import { useGoalList } from './useGoalProgress';
import { usePlan } from './usePlan';

interface Selection {
  themeId: ThemeId;
  backgroundId: GoalBackgroundId;
}

interface ThemeSelection extends Selection {
  /** The goals whose background can be changed. */
  goals: GoalWithProgress[];
  selectedGoal: GoalWithProgress | undefined;
  isChanged: boolean;
  /** True when VIP has ended and a stored VIP theme or background is not in effect. */
  isFallbackActive: boolean;
  updateSelection(changes: Partial<Selection>): void;
  selectGoal(goalId: string): void;
  applySelection(): Promise<void>;
}

/** The state of the Themes screen. Nothing is stored before `applySelection`. */
export function useThemeSelection(): ThemeSelection {
  const plan = usePlan();
  const preferences = usePreferencesStore();
  const setGoalBackground = useSetGoalBackground();
  const goals = useGoalList().data?.filter(({ goal }) => !goal.archived) ?? [];
  const [selectedGoalId, setSelectedGoalId] = useState<string | null>(null);
  const [draft, setDraft] = useState<Partial<Selection>>({});

  const selectedGoal = goals.find(({ goal }) => goal.id === selectedGoalId) ?? goals[0];
  const storedBackgroundId = selectedGoal?.goal.backgroundId ?? preferences.goalBackgroundId;
  const activeThemeId = plan === 'vip' ? preferences.themeId : DEFAULT_THEME_ID;
  const activeBackgroundId = resolveGoalBackgroundId(storedBackgroundId, plan);
  const { themeId = activeThemeId, backgroundId = activeBackgroundId } = draft;

  async function applySelection(): Promise<void> {
    if (backgroundId !== activeBackgroundId) {
      if (selectedGoal) await setGoalBackground.mutateAsync({ goalId: selectedGoal.goal.id, backgroundId });
      updatePreferences({ goalBackgroundId: backgroundId });
    }
    updatePreferences({ themeId });
  }

  function selectGoal(goalId: string): void {
    setSelectedGoalId(goalId);
    setDraft({ themeId: draft.themeId });
  }

  return {
    themeId,
    backgroundId,
    goals,
    selectedGoal,
    isChanged: themeId !== activeThemeId || backgroundId !== activeBackgroundId,
    isFallbackActive:
      plan === 'free' &&
      (preferences.themeId !== DEFAULT_THEME_ID ||
        resolveGoalBackgroundId(storedBackgroundId, 'vip') !== DEFAULT_GOAL_BACKGROUND_ID),
    updateSelection: (changes) => setDraft({ ...draft, ...changes }),
    selectGoal,
    applySelection,
  };
}
