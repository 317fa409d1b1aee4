import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftBatch } from '@/core/drafts/draft';
import { PhotoThumbnail } from '@/src/components/photos/PhotoThumbnail';
import { Card, QueryFallback, Text } from '@/src/components/ui';
import { useBatchPhotoUri } from '@/src/hooks/useDrafts';

import { TranscriptCard } from './TranscriptCard';

function PhotoCard({ batchId }: { batchId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useBatchPhotoUri(batchId);
  return (
    <Card row padding="md" gap="lg">
      {query.data ? <PhotoThumbnail uri={query.data} /> : <QueryFallback query={query} />}
      <Text color="muted">{t('drafts.photoCaption')}</Text>
    </Card>
  );
}

/** The photo or the speech that the drafts were read from. */
export function BatchSourceCard({ batch }: { batch: DraftBatch }): ReactNode {
  if (batch.photoKey) return <PhotoCard batchId={batch.id} />;
  return batch.transcript ? <TranscriptCard transcript={batch.transcript} /> : null;
}
