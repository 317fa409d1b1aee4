import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { GoalWithProgress } from '@/core/goals/progress';
import { GoalCard } from '@/src/components/goals/GoalCard';
import { Box, Touchable } from '@/src/components/ui';
import { GOAL_SIZES } from '@/src/constants/goals.config';
import { SPACE } from '@/src/constants/theme';
import { useContentWidth } from '@/src/hooks/useContentWidth';
import { useLocale } from '@/src/hooks/useLocale';

// A scroll view clips its content, so each page includes the space of the card's shadow.
const SHADOW_EXTENT = SPACE.xxl;

/** One goal card per page, above dots that show the position. */
export function GoalCarousel({ goals }: { goals: readonly GoalWithProgress[] }): ReactNode {
  const { t } = useLocale();
  const pageWidth = useContentWidth();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scrolledPageIndex, setScrolledPageIndex] = useState(0);
  const pageIndex = Math.min(scrolledPageIndex, goals.length - 1);
  const hasSeveralPages = goals.length > 1;

  function showNextPage(): void {
    scrollViewRef.current?.scrollTo({ x: ((pageIndex + 1) % goals.length) * pageWidth, animated: false });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        scrollEnabled={hasSeveralPages}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setScrolledPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))}
        style={hasSeveralPages ? styles.pages : styles.singlePage}
      >
        {goals.map(({ goal, progress }) => (
          <Box key={goal.id} paddingHorizontal="gutter" style={[styles.page, { width: pageWidth }]}>
            <GoalCard goal={goal} progress={progress} showsStatus />
          </Box>
        ))}
      </ScrollView>
      {hasSeveralPages && (
        <Touchable
          aria-label={t('goals.position', { position: pageIndex + 1, total: goals.length })}
          onPress={showNextPage}
          style={styles.dots}
        >
          <Box row wrap justify="center" gap="xs">
            {goals.map(({ goal }, index) => (
              <Box
                key={goal.id}
                radius="pill"
                background={index === pageIndex ? 'primary' : 'outline'}
                style={[styles.dot, index === pageIndex && styles.activeDot]}
              />
            ))}
          </Box>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pages: { marginBottom: -SHADOW_EXTENT },
  singlePage: { marginBottom: SPACE.lg - SHADOW_EXTENT },
  page: { flexGrow: 1, paddingBottom: SHADOW_EXTENT },
  dots: { alignSelf: 'center', marginHorizontal: SPACE.gutter },
  dot: { width: GOAL_SIZES.pageDot, height: GOAL_SIZES.pageDot },
  activeDot: { width: GOAL_SIZES.activePageDotWidth },
});
