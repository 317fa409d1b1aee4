import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GoalProgress } from '@/core/goals/progress';
import type { Goal } from '@/core/records/kinds';
import { Box, Text } from '@/src/components/ui';
import { GOAL_SIZES, LONG_AMOUNT_LENGTH } from '@/src/constants/goals.config';
import { SPACE } from '@/src/constants/theme';
import type { GoalBackgroundId } from '@/src/constants/theme/goalBackgrounds';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { GoalBackground } from './GoalBackground';
import { GoalProgressBar } from './GoalProgressBar';
import { GoalStateBadge } from './GoalStateBadge';

export interface GoalCoverProps {
  goal: Pick<Goal, 'name' | 'targetMinor'>;
  progress: GoalProgress;
  backgroundId: GoalBackgroundId;
}

/** The upper part of a goal card: the name and the progress on the goal's background. */
export function GoalCover({ goal, progress, backgroundId }: GoalCoverProps): ReactNode {
  const { formatMoney } = useMoneyFormat();
  const savedText = formatMoney(progress.savedMinor);

  return (
    <Box justify="space-between" gap="lg" padding="lg" style={styles.cover}>
      <GoalBackground backgroundId={backgroundId} />
      <Box align="flex-start" gap="xs">
        <Text variant="section" color="onGradient" style={styles.name}>
          {goal.name}
        </Text>
        <GoalStateBadge progress={progress} />
      </Box>
      <Box gap="xs">
        <Box row wrap align="baseline" style={styles.amounts}>
          <Text variant={savedText.length > LONG_AMOUNT_LENGTH ? 'headline' : 'title'} color="onGradient" tabular>
            {savedText}
          </Text>
          <Text color="onGradient" tabular>
            / {formatMoney(goal.targetMinor)}
          </Text>
        </Box>
        <GoalProgressBar targetMinor={goal.targetMinor} progress={progress} isOnCover />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, minHeight: GOAL_SIZES.coverHeight },
  name: { maxWidth: '100%' },
  amounts: { columnGap: SPACE.sm },
});
