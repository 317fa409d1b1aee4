import { useState, type ReactNode } from 'react';

import { GoalCelebration } from '@/src/components/goals/celebration/GoalCelebration';
import { Box, StatusBarBackdrop } from '@/src/components/ui';

import { AddEntryButton } from './AddEntryButton';
import { RecentEntryList } from './RecentEntryList';

export function HomeScreen(): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Box fill background="page">
      <RecentEntryList onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)} />
      {isScrolled && <StatusBarBackdrop />}
      <AddEntryButton />
      <GoalCelebration />
    </Box>
  );
}
