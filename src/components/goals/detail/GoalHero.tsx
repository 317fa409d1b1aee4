import type { ReactNode } from 'react';

import type { GoalWithProgress } from '@/core/goals/progress';
import { Box, IconTile, Text } from '@/src/components/ui';
import { LONG_AMOUNT_LENGTH } from '@/src/constants/goals.config';
import { SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { GoalStateBadge } from '../GoalStateBadge';

export function GoalHero({ goal, progress }: GoalWithProgress): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const savedText = formatMoney(progress.savedMinor);

  return (
    <Box align="center" gap="md" paddingHorizontal="gutter" style={{ paddingBottom: SPACE.xl }}>
      <IconTile name={progress.achievedOn ? 'trophy-outline' : 'flag-outline'} color="onGradient" large />
      <Box accessible>
        <Text
          variant={savedText.length > LONG_AMOUNT_LENGTH ? 'headline' : 'title'}
          color="onGradient"
          align="center"
          tabular
        >
          {savedText}
        </Text>
        <Text color="onGradient" align="center" tabular>
          {t('goals.detail.savedOf', { target: formatMoney(goal.targetMinor) })}
        </Text>
      </Box>
      <GoalStateBadge progress={progress} />
    </Box>
  );
}
