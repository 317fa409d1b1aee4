import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { QueryFallback, Screen } from '@/src/components/ui';
import { useGoalDetail, type GoalDetail } from '@/src/hooks/useGoalProgress';
import { useLocale } from '@/src/hooks/useLocale';

/** Loads the goal of the route's `id` parameter, and renders the loading, error and not-found screens. */
export function GoalLoader({ children }: { children: (detail: GoalDetail) => ReactNode }): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGoalDetail(id);

  if (query.data === null) return <NotFoundScreen />;
  if (query.data) return children(query.data);
  return (
    <Screen title={t('goals.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
