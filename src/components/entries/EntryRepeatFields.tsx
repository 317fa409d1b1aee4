import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { getDay } from '@/core/calendar/dateTime';
import { REPEAT_FREQUENCIES } from '@/core/records/fields';
import { listDueDays, type RepeatSchedule } from '@/core/repeats';
import { EndDayField } from '@/src/components/repeats/EndDayField';
import { FrequencyField } from '@/src/components/repeats/FrequencyField';
import { Box } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { resolveSchedule, type EntryFormContext } from '@/src/validation/entryForm';

import type { EntryFieldsProps } from './entryFields.types';

export function EntryRepeatFields({
  form: { control },
  disabled,
  formContext,
}: EntryFieldsProps & { formContext: EntryFormContext }): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const frequency = useController({ control, name: 'frequency' });
  const endDay = useController({ control, name: 'endDay' });
  const [day, time] = useWatch({ control, name: ['day', 'time'] });
  const schedule = resolveSchedule(
    { day, time, frequency: frequency.field.value, endDay: endDay.field.value },
    formContext
  );

  function describeSchedule(describedSchedule: RepeatSchedule): string {
    const count = listDueDays(describedSchedule, today).length;
    if (count > 0) return t('repeats.catchUp', { count });
    return t('repeats.next', { day: formContext.formatDay(getDay(describedSchedule.startsAt)) });
  }

  return (
    <Box gap="md">
      <FrequencyField
        options={[null, ...REPEAT_FREQUENCIES]}
        value={frequency.field.value}
        onChange={frequency.field.onChange}
        hint={schedule && describeSchedule(schedule)}
        disabled={disabled}
      />
      {schedule && (
        <EndDayField
          value={endDay.field.value}
          onChange={endDay.field.onChange}
          nextDay={getDay(schedule.startsAt)}
          error={endDay.fieldState.error?.message}
          disabled={disabled}
        />
      )}
    </Box>
  );
}
