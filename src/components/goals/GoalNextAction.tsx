import type { ReactNode } from 'react';

import type { GoalState, GoalWithProgress } from '@/core/goals/progress';
import { Box, Button, Text, type ButtonAction } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useApplyGoalAction } from '@/src/hooks/useGoalActions';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { openGoalEditor, openNewGoal } from './goalNavigation';

type InactiveState = Exclude<GoalState, 'active'>;

/** Explains why a goal has no plan for today, and offers the action that follows. */
export function GoalNextAction({ goal, progress, state }: GoalWithProgress & { state: InactiveState }): ReactNode {
  const { t, formatDay } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const isReadOnly = useIsLedgerReadOnly();
  const applyAction = useApplyGoalAction(goal.id);

  const actions: Record<InactiveState, ButtonAction> = {
    paused: { label: t('goals.actions.resume'), onPress: () => applyAction('resume') },
    achieved: { label: t('goals.newGoal'), onPress: openNewGoal },
    expired: { label: t('goals.actions.extend'), onPress: () => openGoalEditor(goal.id) },
    archived: { label: t('goals.actions.unarchive'), onPress: () => applyAction('unarchive') },
  };
  const date = formatDay(progress.achievedOn ?? goal.deadline);

  return (
    <Box gap="md" padding="lg">
      <Text color="muted">{t(`goals.card.${state}`, { date, amount: formatMoney(progress.remainingMinor) })}</Text>
      <Button variant="secondary" disabled={isReadOnly} {...actions[state]} />
    </Box>
  );
}
