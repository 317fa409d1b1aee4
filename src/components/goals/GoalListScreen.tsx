import type { ReactNode } from 'react';

import type { GoalState, GoalWithProgress } from '@/core/goals/progress';
import { LockNotice } from '@/src/components/common/LockNotice';
import { Button, EmptyState, QueryFallback, Screen, Section } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useGoalList } from '@/src/hooks/useGoalProgress';
import { useLocale } from '@/src/hooks/useLocale';

import { GoalCard } from './GoalCard';
import { openNewGoal } from './goalNavigation';

interface GoalGroupProps {
  title: string;
  states: readonly GoalState[];
  goals: readonly GoalWithProgress[];
}

function GoalGroup({ title, states, goals }: GoalGroupProps): ReactNode {
  const groupGoals = goals.filter(({ progress }) => states.includes(progress.state));
  if (groupGoals.length === 0) return null;
  return (
    <Section title={title}>
      {groupGoals.map(({ goal, progress }) => (
        <GoalCard key={goal.id} goal={goal} progress={progress} />
      ))}
    </Section>
  );
}

export function GoalListScreen(): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const query = useGoalList();
  const goals = query.data ?? [];

  return (
    <Screen
      title={t('goals.title')}
      footer={<Button label={t('goals.newGoal')} icon="add" disabled={isReadOnly} onPress={openNewGoal} />}
    >
      <LockNotice />
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && <EmptyState icon="flag-outline" message={t('goals.list.empty')} />}
      <GoalGroup title={t('goals.list.running')} states={['active', 'paused']} goals={goals} />
      <GoalGroup title={t('goals.list.finished')} states={['achieved', 'expired']} goals={goals} />
      <GoalGroup title={t('goals.list.archived')} states={['archived']} goals={goals} />
    </Screen>
  );
}
