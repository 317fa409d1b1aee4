import type { ReactNode } from 'react';

import type { LocalDay } from '@/core/calendar/day';
import { shiftPeriod, type Period } from '@/core/calendar/period';
import { Box, IconButton, Text } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { formatPeriod } from '@/src/utils/formatPeriod';

interface PeriodStepperProps {
  period: Period;
  onChange: (period: Period) => void;
  /** Stepping stops at the periods that contain these days. */
  minDay?: LocalDay;
  maxDay?: LocalDay;
  isOnGradient?: boolean;
}

export function PeriodStepper({ period, onChange, minDay, maxDay, isOnGradient }: PeriodStepperProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const color = isOnGradient ? 'onGradient' : undefined;

  return (
    <Box row radius="card" background={isOnGradient ? 'gradientInset' : undefined}>
      <IconButton
        icon="chevron-back"
        label={t(`reports.stepper.previous.${period.unit}`)}
        color={color}
        disabled={minDay !== undefined && period.startDay <= minDay}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Box fill aria-live="polite">
        <Text variant="label" color={color} align="center" bold>
          {formatPeriod(period, locale, today)}
        </Text>
      </Box>
      <IconButton
        icon="chevron-forward"
        label={t(`reports.stepper.next.${period.unit}`)}
        color={color}
        disabled={maxDay !== undefined && period.endDay >= maxDay}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </Box>
  );
}
