import type { ReactNode } from 'react';

import { addMonths, type LocalDay } from '@/core/calendar/day';
import { Box, Chip, DateTimeField } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

const DEFAULT_DURATION_MONTHS = 12;

interface EndDayFieldProps {
  value: LocalDay | null;
  onChange: (endDay: LocalDay | null) => void;
  /** The next occurrence, which is the earliest valid end. */
  nextDay: LocalDay;
  error?: string;
  disabled?: boolean;
}

export function EndDayField({ value, onChange, nextDay, error, disabled }: EndDayFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <Box gap="sm">
      {value && (
        <DateTimeField
          mode="date"
          label={t('repeats.endDay')}
          value={value}
          minimumDay={nextDay}
          onChange={onChange}
          error={error}
          disabled={disabled}
        />
      )}
      <Box row>
        <Chip
          role="button"
          icon={value ? 'close' : 'flag-outline'}
          label={t(value ? 'repeats.removeEndDay' : 'repeats.addEndDay')}
          disabled={disabled}
          onPress={() => onChange(value ? null : addMonths(nextDay, DEFAULT_DURATION_MONTHS))}
        />
      </Box>
    </Box>
  );
}
