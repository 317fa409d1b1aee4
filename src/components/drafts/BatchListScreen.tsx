import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DraftBatchSummary } from '@/core/drafts/draft';
import { ListRow, QueryFallback, RowGroup, Screen } from '@/src/components/ui';
import { SOURCE_APPEARANCES } from '@/src/constants/smart.config';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useDateTimeLabel } from '@/src/hooks/useDateTimeLabel';
import { useDraftBatches } from '@/src/hooks/useDrafts';
import { useLocale } from '@/src/hooks/useLocale';

import { getReviewHref } from './draftNavigation';
import { NoDraftsState } from './NoDraftsState';

function BatchRow({ batch }: { batch: DraftBatchSummary }): ReactNode {
  const { t } = useLocale();
  const createdLabel = useDateTimeLabel(batch.createdAt);
  const { icon, color } = SOURCE_APPEARANCES[batch.source];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      label={batch.fileName ?? t(`smart.${batch.source}.title`)}
      caption={`${t('drafts.count', { count: batch.draftCount })} · ${createdLabel}`}
      onPress={() => router.navigate(getReviewHref(batch.id))}
    />
  );
}

export function BatchListScreen(): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const query = useDraftBatches();
  const batches = query.data;

  return (
    <Screen title={t('drafts.listTitle')} subtitle={ledger.name}>
      {!batches && <QueryFallback query={query} />}
      {batches?.length === 0 && <NoDraftsState />}
      <RowGroup>
        {batches?.map((batch) => (
          <BatchRow key={batch.id} batch={batch} />
        ))}
      </RowGroup>
    </Screen>
  );
}
