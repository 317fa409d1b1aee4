import type { ReactNode } from 'react';

import { Box, Button, Text } from '@/src/components/ui';
import { GOAL_SIZES } from '@/src/constants/goals.config';
import { DEFAULT_GOAL_BACKGROUND_ID } from '@/src/constants/theme/goalBackgrounds';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';

import { GoalBackground } from './GoalBackground';
import { openNewGoal } from './goalNavigation';
import { HeroCard } from './HeroCard';

/** Replaces the goal card while Home has no goal to show. */
export function GoalPrompt(): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();

  return (
    <HeroCard>
      <Box justify="flex-end" gap="xs" padding="lg" style={{ minHeight: GOAL_SIZES.coverHeight }}>
        <GoalBackground backgroundId={DEFAULT_GOAL_BACKGROUND_ID} />
        <Text variant="headline" color="onGradient" role="heading">
          {t('goals.prompt.title')}
        </Text>
        <Text color="onGradient">{t('goals.prompt.message')}</Text>
      </Box>
      <Box background="card" padding="lg">
        <Button label={t('goals.prompt.action')} icon="flag-outline" disabled={isReadOnly} onPress={openNewGoal} />
      </Box>
    </HeroCard>
  );
}
