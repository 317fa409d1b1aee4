import { useState, type ReactNode } from 'react';

import type { GoalAction } from '@/core/goals/changes';
import type { GoalWithProgress } from '@/core/goals/progress';
import { ConfirmSheet, ListRow, RowGroup, type IconName } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useApplyGoalAction } from '@/src/hooks/useGoalActions';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import { showActionError } from '@/src/services/actionErrors';

import { DeleteGoalRow } from './DeleteGoalRow';

/** Resume, extend and restore are not here: `GoalStatus` offers them at the top of the screen. */
export function GoalActions({ goal, progress: { state, remainingMinor } }: GoalWithProgress): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const isReadOnly = useIsLedgerReadOnly();
  const applyAction = useApplyGoalAction(goal.id);
  const [isConfirmingCompletion, setIsConfirmingCompletion] = useState(false);

  function selectAction(action: GoalAction): void {
    if (action === 'complete') setIsConfirmingCompletion(true);
    else applyAction(action).catch(showActionError);
  }

  function completeGoal(): Promise<void> {
    setIsConfirmingCompletion(false);
    return applyAction('complete');
  }

  function renderRow(action: GoalAction, icon: IconName): ReactNode {
    return (
      <ListRow
        label={t(`goals.actions.${action}`)}
        icon={icon}
        trailing={null}
        disabled={isReadOnly}
        onPress={() => selectAction(action)}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {state === 'active' && renderRow('pause', 'pause-outline')}
        {state !== 'achieved' && state !== 'archived' && renderRow('complete', 'trophy-outline')}
        {state === 'achieved' && remainingMinor > 0 && renderRow('reopen', 'refresh-outline')}
        {state !== 'archived' && renderRow('archive', 'archive-outline')}
        <DeleteGoalRow goal={goal} disabled={isReadOnly} />
      </RowGroup>
      <ConfirmSheet
        visible={isConfirmingCompletion}
        title={t('goals.confirmComplete.title')}
        message={t('goals.confirmComplete.message', { amount: formatMoney(remainingMinor) })}
        confirmLabel={t('goals.confirmComplete.confirm')}
        onConfirm={completeGoal}
        onClose={() => setIsConfirmingCompletion(false)}
      />
    </>
  );
}
