import type { UseMutationResult } from '@tanstack/react-query';

import type { GoalAction, GoalFields } from '@/core/goals/changes';
import { applyGoalAction, createGoal, editGoal } from '@/db/queries/goals';
import { showSnackbar } from '@/src/services/snackbar';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseWrite } from './useDatabase';
import { useLocale } from './useLocale';

/** Creates a goal in the current ledger when `goalId` is undefined. */
export function useSaveGoal(goalId: string | undefined): UseMutationResult<void, Error, GoalFields> {
  const { id: ledgerId, currency } = useCurrentLedger();
  return useDatabaseWrite(async (writer, fields: GoalFields) => {
    if (goalId === undefined) await createGoal(writer, ledgerId, fields);
    else await editGoal(writer, goalId, fields, currency);
  });
}

export function useSetGoalBackground(): UseMutationResult<void, Error, { goalId: string; backgroundId: string }> {
  return useDatabaseWrite((writer, { goalId, backgroundId }) => writer.updateRecord('goal', goalId, { backgroundId }));
}

/** Archiving hides the goal from Home, so it offers Undo. */
export function useApplyGoalAction(goalId: string): (action: GoalAction) => Promise<void> {
  const { t } = useLocale();
  const { mutate, mutateAsync } = useDatabaseWrite((writer, action: GoalAction) =>
    applyGoalAction(writer, goalId, action)
  );

  return async (action) => {
    await mutateAsync(action);
    if (action !== 'archive') return;
    showSnackbar({
      text: t('goals.archived'),
      action: { label: t('common.undo'), onPress: () => mutate('unarchive') },
    });
  };
}

/** Deletes the goal and offers Undo. */
export function useDeleteGoal(goalId: string): () => Promise<void> {
  const { t } = useLocale();
  const deletion = useDatabaseWrite((writer) => writer.deleteRecord('goal', goalId));
  const restoration = useDatabaseWrite((writer) => writer.restoreRecord('goal', goalId));

  return async () => {
    await deletion.mutateAsync();
    showSnackbar({
      text: t('goals.deleted'),
      action: { label: t('common.undo'), onPress: () => restoration.mutate() },
    });
  };
}
