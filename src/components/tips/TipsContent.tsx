import type { ReactNode } from 'react';

import type { TipSet } from '@/core/tips/tipSet';
import { EmptyState, Notice, QueryFallback, Text, type ButtonAction } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLocale } from '@/src/hooks/useLocale';
import { useTipsUpdate, type TipsUpdate } from '@/src/hooks/useTips';
import type { CategoryList } from '@/src/utils/categoryList';
import { describeSmartError } from '@/src/utils/smartErrors';

import { RefreshBar } from './RefreshBar';
import { TipList } from './TipList';

interface TipsContentProps {
  tipSet: TipSet | null;
  categoryList: CategoryList;
}

interface FailureContent {
  message: string;
  detail?: string;
  action?: ButtonAction;
}

function useFailureContent({ error, retryUpdate }: TipsUpdate): FailureContent | null {
  const { t } = useLocale();
  if (!useIsOnline()) return { message: t('smart.offline') };
  if (!error) return null;
  const { message, detail } = describeSmartError(t, error);
  return { message, detail, action: { label: t('common.retry'), onPress: retryUpdate } };
}

/** Stored tips stay readable offline and after a failed refresh. */
export function TipsContent({ tipSet, categoryList }: TipsContentProps): ReactNode {
  const { t } = useLocale();
  const update = useTipsUpdate(tipSet, categoryList);
  const failure = useFailureContent(update);

  if (!tipSet && failure) return <EmptyState icon="cloud-offline-outline" {...failure} />;
  if (!tipSet) return <QueryFallback query={{ isError: false, refetch: update.retryUpdate }} />;
  return (
    <>
      {failure && <Notice color="warning" icon="cloud-offline-outline" {...failure} />}
      <RefreshBar tipSet={tipSet} onRefresh={update.refreshTips} />
      <TipList tipSet={tipSet} />
      <Text variant="caption" color="muted" align="center">
        {t('tips.privacy')}
      </Text>
    </>
  );
}
