import { useState, type ReactNode } from 'react';

import { getMonth, getMonthRange, type DayRange } from '@/core/calendar/day';
import { getPeriod, PERIOD_UNITS } from '@/core/calendar/period';
import { Box, Button, Chip, DateTimeField } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';

interface DateRangeFormProps {
  value: Partial<DayRange>;
  onSubmit: (range: Partial<DayRange>) => void;
}

/** Common periods, which apply at once, above a custom range. */
export function DateRangeForm({ value, onSubmit }: DateRangeFormProps): ReactNode {
  const { t, firstWeekday } = useLocale();
  const today = useToday();
  const [startDay, setStartDay] = useState(value.startDay ?? getMonthRange(getMonth(today)).startDay);
  const [endDay, setEndDay] = useState(value.endDay ?? today);
  const isReversed = endDay < startDay;

  const presets = [
    { label: t('history.filters.allDates'), startDay: undefined, endDay: undefined },
    ...PERIOD_UNITS.map((unit) => ({ label: t(`history.filters.${unit}`), ...getPeriod(unit, today, firstWeekday) })),
  ];

  return (
    <>
      <Box row wrap gap="sm" role="radiogroup" aria-label={t('history.filters.dates')}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            selected={preset.startDay === value.startDay && preset.endDay === value.endDay}
            onPress={() => onSubmit(preset)}
          />
        ))}
      </Box>
      <DateTimeField mode="date" label={t('history.filters.from')} value={startDay} onChange={setStartDay} />
      <DateTimeField
        mode="date"
        label={t('history.filters.to')}
        value={endDay}
        onChange={setEndDay}
        error={isReversed ? t('history.filters.reversedRange') : undefined}
      />
      <Button label={t('history.filters.apply')} disabled={isReversed} onPress={() => onSubmit({ startDay, endDay })} />
    </>
  );
}
