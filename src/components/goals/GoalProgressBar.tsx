import type { ReactNode } from 'react';

import type { GoalProgress } from '@/core/goals/progress';
import { Box, ProgressBar, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

const COVER_COLORS = { color: 'onGradient', trackColor: 'coverTrack' } as const;
const CARD_COLORS = { color: 'primary', endColor: 'secondary' } as const;

interface GoalProgressBarProps {
  targetMinor: number;
  progress: GoalProgress;
  isOnCover?: boolean;
}

export function GoalProgressBar({
  targetMinor,
  progress: { savedMinor, pendingCreditMinor },
  isOnCover,
}: GoalProgressBarProps): ReactNode {
  const { t, formatPercent } = useLocale();
  const { formatMoney } = useMoneyFormat();
  // Rounded down, so that 100% means that the target is reached.
  const percentage = Math.min(100, Math.floor((savedMinor * 100) / targetMinor));

  return (
    <Box row gap="md">
      <Box fill>
        <ProgressBar
          {...(isOnCover ? COVER_COLORS : CARD_COLORS)}
          label={t('goals.card.progress', { saved: formatMoney(savedMinor), target: formatMoney(targetMinor) })}
          fraction={savedMinor / targetMinor}
          pendingFraction={(savedMinor + pendingCreditMinor) / targetMinor}
        />
      </Box>
      <Text color={isOnCover ? 'onGradient' : 'text'} bold tabular>
        {formatPercent(percentage / 100)}
      </Text>
    </Box>
  );
}
