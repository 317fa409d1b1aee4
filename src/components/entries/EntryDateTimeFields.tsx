import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { addDays } from '@/core/calendar/day';
import { Box, DateTimeField } from '@/src/components/ui';
import { SIZES } from '@/src/constants/theme';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';

import type { EntryFieldsProps } from './entryFields.types';

export function EntryDateTimeFields({ form: { control, trigger }, disabled }: EntryFieldsProps): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const day = useController({ control, name: 'day' });
  const time = useController({ control, name: 'time' });
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: SIZES.minFieldWidth * fontScale };

  // The limit applies to both fields together, and its message is shown at the date.
  function changeField(field: { onChange: (value: string) => void }, value: string): void {
    field.onChange(value);
    trigger(['day', 'endDay']);
  }

  return (
    <Box row wrap align="flex-start" gap="md">
      <Box style={columnStyle}>
        <DateTimeField
          mode="date"
          label={t('common.date')}
          value={day.field.value}
          maximumDay={addDays(today, 1)}
          error={day.fieldState.error?.message}
          disabled={disabled}
          onChange={(value) => changeField(day.field, value)}
        />
      </Box>
      <Box style={columnStyle}>
        <DateTimeField
          mode="time"
          label={t('common.time')}
          value={time.field.value}
          disabled={disabled}
          onChange={(value) => changeField(time.field, value)}
        />
      </Box>
    </Box>
  );
}
