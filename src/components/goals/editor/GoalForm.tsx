import type { ReactNode } from 'react';

import { AmountField } from '@/src/components/common/AmountField';
import { DiscardChangesSheet } from '@/src/components/common/DiscardChangesSheet';
import { FormTextField } from '@/src/components/common/FormTextField';
import { LockNotice } from '@/src/components/common/LockNotice';
import { Button, Notice, Screen } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useSaveGoal } from '@/src/hooks/useGoalActions';
import { useGoalForm } from '@/src/hooks/useGoalForm';
import { useGoalList, type GoalDetail } from '@/src/hooks/useGoalProgress';
import { useLocale } from '@/src/hooks/useLocale';
import { playSaveHaptic } from '@/src/services/haptics';

import { BackgroundField } from './BackgroundField';
import { DeadlineField } from './DeadlineField';
import { PlanPreview } from './PlanPreview';

function SharedCreditNotice(): ReactNode {
  const { t } = useLocale();
  const hasRunningGoal = useGoalList().data?.some(
    ({ progress: { state } }) => state === 'active' || state === 'paused'
  );
  return hasRunningGoal && <Notice message={t('goals.editor.sharedCredit')} />;
}

/** `detail` is undefined for a new goal. */
export function GoalForm({ detail }: { detail?: GoalDetail }): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const goal = detail?.goal;
  const { control, handleSubmit, formState } = useGoalForm(goal);
  const saveGoal = useSaveGoal(goal?.id);
  const discardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (fields) => {
    await saveGoal.mutateAsync(fields);
    playSaveHaptic();
    discardGuard.closeScreen();
  });

  return (
    <Screen
      title={t(goal ? 'goals.actions.edit' : 'goals.newGoal')}
      footer={<Button label={t('common.save')} disabled={isReadOnly} onPress={submitForm} />}
    >
      <LockNotice />
      {!goal && <SharedCreditNotice />}
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('goals.editor.namePlaceholder')}
        autoFocus={!goal && !isReadOnly}
        editable={!isReadOnly}
      />
      <AmountField control={control} name="target" label={t('goals.editor.target')} editable={!isReadOnly} large />
      <DeadlineField control={control} goal={goal} disabled={isReadOnly} />
      <PlanPreview control={control} history={detail?.history} />
      <AmountField
        control={control}
        name="start"
        label={t('goals.editor.start')}
        hint={t('goals.editor.startHint')}
        editable={!isReadOnly}
      />
      <BackgroundField control={control} disabled={isReadOnly} />
      <DiscardChangesSheet guard={discardGuard} />
    </Screen>
  );
}
