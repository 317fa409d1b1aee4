import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { getDeadlineForLength, GOAL_LENGTHS } from '@/core/goals/plan';
import type { Goal } from '@/core/records/kinds';
import { Box, Chip, DateTimeField } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import type { GoalFormControl } from '@/src/hooks/useGoalForm';
import { useLocale } from '@/src/hooks/useLocale';
import { getDeadlineRange } from '@/src/validation/goalForm';

interface DeadlineFieldProps {
  control: GoalFormControl;
  goal: Goal | undefined;
  disabled: boolean;
}

export function DeadlineField({ control, goal, disabled }: DeadlineFieldProps): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'deadline' });
  const { startDay, endDay } = getDeadlineRange(today, goal);

  return (
    <Box gap="sm">
      <DateTimeField
        mode="date"
        label={t('goals.editor.deadline')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
        minimumDay={startDay}
        maximumDay={endDay}
        disabled={disabled}
      />
      <Box row wrap gap="sm" role="radiogroup" aria-label={t('goals.editor.length')}>
        {GOAL_LENGTHS.map((length) => {
          const deadline = getDeadlineForLength(length, today);
          return (
            <Chip
              key={length}
              label={t(`goals.editor.lengths.${length}`)}
              selected={field.value === deadline}
              disabled={disabled}
              onPress={() => field.onChange(deadline)}
            />
          );
        })}
      </Box>
    </Box>
  );
}
