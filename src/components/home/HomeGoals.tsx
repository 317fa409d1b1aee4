import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GoalPrompt } from '@/src/components/goals/GoalPrompt';
import { HeroCard } from '@/src/components/goals/HeroCard';
import { Box, QueryFallback } from '@/src/components/ui';
import { GOAL_SIZES } from '@/src/constants/goals.config';
import { SPACE } from '@/src/constants/theme';
import { useGoalList } from '@/src/hooks/useGoalProgress';

import { GoalCarousel } from './GoalCarousel';

export function HomeGoals(): ReactNode {
  const query = useGoalList({ keepPrevious: true });
  const goals = query.data ?? [];
  const visibleGoals = goals.filter(({ goal }) => !goal.archived);
  // A change of the goals or of their order returns the carousel to its first page.
  const carouselKey = visibleGoals.map(({ goal }) => goal.id).join();
  if (visibleGoals.length > 0) return <GoalCarousel key={carouselKey} goals={visibleGoals} />;

  return (
    <Box paddingHorizontal="gutter" style={styles.container}>
      {query.data ? (
        <GoalPrompt />
      ) : (
        <HeroCard>
          <Box background="card" justify="center" style={styles.fallback}>
            <QueryFallback query={query} />
          </Box>
        </HeroCard>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACE.lg },
  fallback: { minHeight: GOAL_SIZES.cardHeight },
});
