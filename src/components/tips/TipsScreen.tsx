import type { ReactNode } from 'react';

import { EmptyState, QueryFallback, Screen } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useCurrentLedger, useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { useTipSet } from '@/src/hooks/useTips';
import { openPaywall } from '@/src/utils/navigation';

import { TipsContent } from './TipsContent';

function LockedState(): ReactNode {
  const { t } = useLocale();
  const action = { label: t('common.lock.action'), onPress: () => openPaywall('tips') };
  return (
    <EmptyState
      icon="bulb-outline"
      message={t('tips.locked.message')}
      detail={t('tips.locked.detail')}
      action={action}
    />
  );
}

function TipsLoader(): ReactNode {
  const tipSetQuery = useTipSet();
  const { list: categoryList, query: categoryQuery } = useCategoryList();

  if (tipSetQuery.data === undefined) return <QueryFallback query={tipSetQuery} />;
  if (!categoryList) return <QueryFallback query={categoryQuery} />;
  return <TipsContent tipSet={tipSetQuery.data} categoryList={categoryList} />;
}

export function TipsScreen(): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const hasSeveralLedgers = useLedgerList().length > 1;
  const isVip = usePlan() === 'vip';

  return (
    <Screen title={t('tips.title')} subtitle={hasSeveralLedgers ? ledger.name : undefined}>
      {isVip ? <TipsLoader key={ledger.id} /> : <LockedState />}
    </Screen>
  );
}
