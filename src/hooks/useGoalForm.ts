import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import type { GoalFields } from '@/core/goals/changes';
import { getDeadlineForLength } from '@/core/goals/plan';
import { formatAmountInput } from '@/core/money/formatMoney';
import type { Goal } from '@/core/records/kinds';
import { usePreferencesStore } from '@/src/store/preferencesStore';
import { createGoalFormSchema, type GoalFormValues } from '@/src/validation/goalForm';

import { useToday } from './useClock';
import { useLocale } from './useLocale';
import { useMoneyFormat } from './useMoneyFormat';

export type GoalFormControl = Control<GoalFormValues, unknown, GoalFields>;

/** `goal` is undefined for a new goal. */
export function useGoalForm(goal: Goal | undefined): UseFormReturn<GoalFormValues, unknown, GoalFields> {
  const { t } = useLocale();
  const format = useMoneyFormat();
  const today = useToday();
  const initialBackgroundId = usePreferencesStore((preferences) => preferences.goalBackgroundId);

  return useForm({
    resolver: zodResolver(createGoalFormSchema(t, format, today, goal)),
    defaultValues: {
      name: goal?.name ?? '',
      target: goal ? formatAmountInput(goal.targetMinor, format) : '',
      start: goal?.startMinor ? formatAmountInput(goal.startMinor, format) : '',
      deadline: goal?.deadline ?? getDeadlineForLength('thirtyDays', today),
      backgroundId: goal?.backgroundId ?? initialBackgroundId,
    },
  });
}
