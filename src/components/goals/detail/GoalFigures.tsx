import type { ReactNode } from 'react';

import type { GoalHistory } from '@/core/goals/goalDays';
import { countStreakDays } from '@/core/goals/streak';
import { useLocale } from '@/src/hooks/useLocale';

import { StatTiles } from '../StatTiles';

export function GoalFigures({ history }: { history: GoalHistory }): ReactNode {
  const { t, formatDay } = useLocale();
  const streakText = t('goals.dayCount', { count: countStreakDays(history) });

  return (
    <StatTiles
      stats={[
        { icon: 'flame-outline', color: 'orange', label: t('goals.detail.streak'), value: streakText },
        {
          icon: 'calendar-outline',
          color: 'blue',
          label: t('goals.editor.deadline'),
          value: formatDay(history.goal.deadline),
        },
      ]}
    />
  );
}
