import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Box, ListRow } from '@/src/components/ui';
import { useDraftBatches } from '@/src/hooks/useDrafts';
import { useLocale } from '@/src/hooks/useLocale';

import { getReviewHref } from './draftNavigation';

interface PendingDraftsLinkProps {
  /** Removes the rounded corners, for a row that spans a sheet. */
  fullWidth?: boolean;
  onOpen?: () => void;
}

/** Leads back to the current ledger's drafts, on any plan. Renders nothing if there are none. */
export function PendingDraftsLink({ fullWidth, onOpen }: PendingDraftsLinkProps): ReactNode {
  const { t } = useLocale();
  const batches = useDraftBatches().data ?? [];
  const [newestBatch] = batches;
  if (!newestBatch) return null;

  const count = batches.reduce((total, { draftCount }) => total + draftCount, 0);
  const href = batches.length === 1 ? getReviewHref(newestBatch.id) : '/smart/review';

  function openDrafts(): void {
    onOpen?.();
    router.navigate(href);
  }

  return (
    <Box tint="primary" radius={fullWidth ? undefined : 'card'}>
      <ListRow
        icon="file-tray-full-outline"
        label={t('drafts.pending', { count })}
        caption={t('drafts.pendingCaption')}
        onPress={openDrafts}
      />
    </Box>
  );
}
