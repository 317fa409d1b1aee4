import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, ListRow, RowGroup } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

import { StepPage } from './StepPage';

function openGoalEditor(): void {
  router.dismissTo('/');
  router.push('/goal/new');
}

export function GoalStep(): ReactNode {
  const { t } = useLocale();
  return (
    <StepPage
      step={3}
      title={t('onboarding.goal.title')}
      description={t('onboarding.goal.description')}
      footer={
        <>
          <Button label={t('onboarding.goal.create')} onPress={openGoalEditor} />
          <Button label={t('onboarding.goal.skip')} variant="plain" onPress={() => router.dismissTo('/')} />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          iconColor="blue"
          label={t('onboarding.goal.plan.label')}
          caption={t('onboarding.goal.plan.caption')}
        />
        <ListRow
          icon="sparkles-outline"
          iconColor="pink"
          label={t('onboarding.goal.credit.label')}
          caption={t('onboarding.goal.credit.caption')}
        />
      </RowGroup>
    </StepPage>
  );
}
