import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getSignedAmount } from '@/core/entries';
import { LockNotice } from '@/src/components/common/LockNotice';
import { PaymentRow } from '@/src/components/entries/PaymentRow';
import { Button, EmptyState, QueryFallback, RowGroup, Screen } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useCurrentLedger, useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { useRunningRules } from '@/src/hooks/useRepeatRules';

function RepeatList(): ReactNode {
  const { t, formatDay } = useLocale();
  const { list, query: categoryQuery } = useCategoryList();
  const ruleQuery = useRunningRules();
  const isReadOnly = useIsLedgerReadOnly();

  if (!list || !ruleQuery.data) return <QueryFallback query={list ? ruleQuery : categoryQuery} />;
  if (ruleQuery.data.length === 0) return <EmptyState icon="repeat-outline" message={t('repeats.empty')} />;
  return (
    <RowGroup>
      {ruleQuery.data.map(({ rule, nextDay }) => (
        <PaymentRow
          key={rule.id}
          category={list.getAppearance(rule.categoryId)}
          note={rule.note}
          detail={t(`repeats.frequencies.${rule.frequency}`)}
          footnote={isReadOnly ? t('repeats.suspended') : t('repeats.next', { day: formatDay(nextDay) })}
          signedAmountMinor={getSignedAmount(rule)}
          onPress={() => router.navigate({ pathname: '/settings/repeats/[id]', params: { id: rule.id } })}
        />
      ))}
    </RowGroup>
  );
}

function openNewRepeat(): void {
  router.navigate({ pathname: '/entry/new', params: { frequency: 'monthly' } });
}

export function RepeatsScreen(): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const isReadOnly = useIsLedgerReadOnly();
  return (
    <Screen
      title={t('repeats.title')}
      subtitle={ledger.name}
      footer={<Button icon="add" label={t('repeats.new')} disabled={isReadOnly} onPress={openNewRepeat} />}
    >
      <LockNotice />
      <RepeatList />
    </Screen>
  );
}
