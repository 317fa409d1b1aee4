import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GoalWithProgress } from '@/core/goals/progress';
import { Box, Touchable } from '@/src/components/ui';
import { resolveGoalBackgroundId } from '@/src/constants/theme/goalBackgrounds';
import { usePlan } from '@/src/hooks/usePlan';

import { GoalCover } from './GoalCover';
import { openGoalDetail } from './goalNavigation';
import { GoalStatus } from './GoalStatus';
import { HeroCard } from './HeroCard';

interface GoalCardProps extends GoalWithProgress {
  /** Adds today's plan, or the next action, below the cover. */
  showsStatus?: boolean;
}

export const GoalCard = memo(function GoalCard({ goal, progress, showsStatus }: GoalCardProps): ReactNode {
  const backgroundId = resolveGoalBackgroundId(goal.backgroundId, usePlan());
  return (
    <HeroCard>
      <Touchable onPress={() => openGoalDetail(goal.id)} style={styles.cover}>
        <GoalCover goal={goal} progress={progress} backgroundId={backgroundId} />
      </Touchable>
      {showsStatus && (
        <Box background="card">
          <GoalStatus goal={goal} progress={progress} />
        </Box>
      )}
    </HeroCard>
  );
});

const styles = StyleSheet.create({ cover: { flexGrow: 1 } });
