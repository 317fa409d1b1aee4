import type { ReactNode } from 'react';

import { LockNotice } from '@/src/components/common/LockNotice';
import { Box, IconButton, RowGroup, Screen } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import type { GoalDetail } from '@/src/hooks/useGoalProgress';
import { useLocale } from '@/src/hooks/useLocale';

import { GoalCelebration } from '../celebration/GoalCelebration';
import { GoalLoader } from '../GoalLoader';
import { openGoalEditor } from '../goalNavigation';
import { GoalProgressBar } from '../GoalProgressBar';
import { GoalStatus } from '../GoalStatus';

import { GoalActions } from './GoalActions';
import { GoalCalendar } from './GoalCalendar';
import { GoalFigures } from './GoalFigures';
import { GoalForecastCard } from './GoalForecastCard';
import { GoalHero } from './GoalHero';
import { GoalTrend } from './GoalTrend';

function GoalDetailContent({ goal, progress, history }: GoalDetail): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();

  return (
    <Screen
      title={goal.name}
      hero={<GoalHero goal={goal} progress={progress} />}
      headerActions={
        <IconButton
          icon="create-outline"
          label={t('goals.actions.edit')}
          color="onGradient"
          disabled={isReadOnly}
          onPress={() => openGoalEditor(goal.id)}
        />
      }
    >
      <LockNotice />
      <RowGroup>
        <Box padding="lg">
          <GoalProgressBar targetMinor={goal.targetMinor} progress={progress} />
        </Box>
        <GoalStatus goal={goal} progress={progress} />
      </RowGroup>
      <GoalFigures history={history} />
      {progress.state === 'active' && <GoalForecastCard history={history} savedMinor={progress.savedMinor} />}
      <GoalCalendar history={history} />
      <GoalTrend history={history} />
      <GoalActions goal={goal} progress={progress} />
    </Screen>
  );
}

export function GoalDetailScreen(): ReactNode {
  return (
    <Box fill>
      <GoalLoader>{(detail) => <GoalDetailContent key={detail.goal.id} {...detail} />}</GoalLoader>
      <GoalCelebration />
    </Box>
  );
}
