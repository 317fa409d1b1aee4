import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountField } from '@/src/components/common/AmountField';
import { DiscardChangesGuard } from '@/src/components/common/DiscardChangesGuard';
import { FormTextField } from '@/src/components/common/FormTextField';
import { LockNotice } from '@/src/components/common/LockNotice';
import { Button, Notice, Screen } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useSaveGoal } from '@/src/hooks/useGoalActions';
import { useGoalForm } from '@/src/hooks/useGoalForm';
import { useGoalList, type GoalDetail } from '@/src/hooks/useGoalProgress';
import { playSaveHaptic } from '@/src/services/haptics';

import { BackgroundField } from './BackgroundField';
import { DeadlineField } from './DeadlineField';
import { PlanPreview } from './PlanPreview';

function SharedCreditNotice(): ReactNode {
  const { t } = useTranslation();
  const hasRunningGoal = useGoalList().data?.some(
    ({ progress: { state } }) => state === 'active' || state === 'paused'
  );
  return hasRunningGoal && <Notice message={t('goals.editor.sharedCredit')} />;
}

/** `detail` is undefined for a new goal. */
export function GoalForm({ detail }: { detail?: GoalDetail }): ReactNode {
  const { t } = useTranslation();
  const isReadOnly = useIsLedgerReadOnly();
  const goal = detail?.goal;
  const { control, handleSubmit, formState } = useGoalForm(goal);
  const saveGoal = useSaveGoal(goal?.id);
  const [isSaved, setIsSaved] = useState(false);

  const submitForm = handleSubmit(async (fields) => {
    await saveGoal.mutateAsync(fields);
    playSaveHaptic();
    setIsSaved(true);
  });

  return (
    <Screen
      title={t(goal ? 'goals.actions.edit' : 'goals.newGoal')}
      footer={<Button label={t('common.save')} disabled={isReadOnly || isSaved} onPress={submitForm} />}
    >
      <LockNotice />
      {!goal && !isSaved && <SharedCreditNotice />}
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
      <DiscardChangesGuard isDirty={formState.isDirty} isFinished={isSaved} />
    </Screen>
  );
}
