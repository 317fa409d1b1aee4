import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { QueryFallback, Screen } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useRunningRules } from '@/src/hooks/useRepeatRules';

import { RepeatEditor } from './RepeatEditor';

export function EditRepeatScreen(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRunningRules();
  const runningRule = query.data?.find(({ rule }) => rule.id === id);
  // Saving or stopping ends the rule, so the editor keeps the version that it opened with.
  const [openedRule, setOpenedRule] = useState(runningRule);
  if (runningRule && openedRule?.rule.id !== id) setOpenedRule(runningRule);

  if (openedRule) return <RepeatEditor key={openedRule.rule.id} {...openedRule} />;
  if (query.data) return <NotFoundScreen />;
  return (
    <Screen title={t('repeats.editTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
