import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GoalAction } from '@/core/goals/changes';
import type { GoalWithProgress } from '@/core/goals/progress';
import { Box, Button, ConfirmSheet, type IconName } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useApplyGoalAction } from '@/src/hooks/useGoalActions';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { DeleteGoalButton } from './DeleteGoalButton';

/** Resume, extend and restore are not here: `GoalStatus` offers them at the top of the screen. */
export function GoalActions({ goal, progress: { state, remainingMinor } }: GoalWithProgress): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const isReadOnly = useIsLedgerReadOnly();
  const applyAction = useApplyGoalAction(goal.id);
  const [isConfirmingCompletion, setIsConfirmingCompletion] = useState(false);

  function renderButton(
    action: GoalAction,
    icon: IconName,
    onPress: () => unknown = () => applyAction(action)
  ): ReactNode {
    return (
      <Button
        label={t(`goals.actions.${action}`)}
        icon={icon}
        variant="secondary"
        disabled={isReadOnly}
        onPress={onPress}
      />
    );
  }

  function completeGoal(): Promise<void> {
    setIsConfirmingCompletion(false);
    return applyAction('complete');
  }

  return (
    <Box gap="sm">
      {state === 'active' && renderButton('pause', 'pause-outline')}
      {state !== 'achieved' &&
        state !== 'archived' &&
        renderButton('complete', 'trophy-outline', () => setIsConfirmingCompletion(true))}
      {state === 'achieved' && remainingMinor > 0 && renderButton('reopen', 'refresh-outline')}
      {state !== 'archived' && renderButton('archive', 'archive-outline')}
      <DeleteGoalButton goal={goal} disabled={isReadOnly} />
      <ConfirmSheet
        visible={isConfirmingCompletion}
        title={t('goals.confirmComplete.title')}
        message={t('goals.confirmComplete.message', { amount: formatMoney(remainingMinor) })}
        confirmLabel={t('goals.confirmComplete.confirm')}
        onConfirm={completeGoal}
        onClose={() => setIsConfirmingCompletion(false)}
      />
    </Box>
  );
}
