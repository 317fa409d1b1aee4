import type { ReactNode } from 'react';

import type { GoalProgress, GoalState } from '@/core/goals/progress';
import { Badge, type IconName } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

const STATE_ICONS: Record<GoalState, IconName> = {
  active: 'hourglass-outline',
  paused: 'pause-outline',
  achieved: 'trophy-outline',
  expired: 'alert-circle-outline',
  archived: 'archive-outline',
};

/** The days left of an active goal, or the state of any other. For use on a gradient or a goal background. */
export function GoalStateBadge({ progress: { state, daysLeft } }: { progress: GoalProgress }): ReactNode {
  const { t } = useLocale();
  const label = state === 'active' ? t('goals.card.daysLeft', { count: daysLeft }) : t(`goals.state.${state}`);
  return <Badge color="onGradient" icon={STATE_ICONS[state]} label={label} />;
}
