import { useState, type ReactNode } from 'react';

import type { Goal } from '@/core/records/kinds';
import { ConfirmSheet, ListRow } from '@/src/components/ui';
import { useDeleteGoal } from '@/src/hooks/useGoalActions';
import { useLocale } from '@/src/hooks/useLocale';
import { showActionError } from '@/src/services/actionErrors';
import { navigateBack } from '@/src/utils/navigation';

export function DeleteGoalRow({ goal, disabled }: { goal: Goal; disabled: boolean }): ReactNode {
  const { t } = useLocale();
  const deleteGoal = useDeleteGoal(goal.id);
  const [step, setStep] = useState<'idle' | 'confirming' | 'confirmed'>('idle');

  // The deletion waits for the sheet to disappear: a snackbar shown earlier would close together with it.
  function handleDismissed(): void {
    if (step === 'confirmed') deleteGoal().then(navigateBack, showActionError);
  }

  return (
    <>
      <ListRow
        label={t('goals.actions.delete')}
        icon="trash-outline"
        iconColor="danger"
        trailing={null}
        disabled={disabled}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        destructive
        visible={step === 'confirming'}
        title={t('goals.confirmDelete.title')}
        message={t('goals.confirmDelete.message', { name: goal.name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => setStep('confirmed')}
        onClose={() => setStep('idle')}
        onDismissed={handleDismissed}
      />
    </>
  );
}
