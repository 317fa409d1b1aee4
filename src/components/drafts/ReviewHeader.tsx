import type { PropsWithChildren, ReactNode } from 'react';

import { OPPOSITE_DATE_ORDERS, type DateOrder } from '@/core/api/smart';
import type { DraftBatch } from '@/core/drafts/draft';
import { LockNotice } from '@/src/components/common/LockNotice';
import { Box, Notice, Text } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useSwapDateOrder } from '@/src/hooks/useDraftActions';
import { useLocale } from '@/src/hooks/useLocale';

import { StoredSkippedList } from './SkippedList';
import { SkippedNotice } from './SkippedNotice';
import { TranscriptCard } from './TranscriptCard';

function DateOrderNotice({ batchId, dateOrder }: { batchId: string; dateOrder: DateOrder }): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const { mutate: swapDateOrder } = useSwapDateOrder();
  const action = {
    label: t(`drafts.dateOrder.switchTo.${OPPOSITE_DATE_ORDERS[dateOrder]}`),
    onPress: () => swapDateOrder(batchId),
  };
  return (
    <Notice
      icon="calendar-outline"
      message={t(`drafts.dateOrder.${dateOrder}`)}
      action={isReadOnly ? undefined : action}
    />
  );
}

/** Everything above the draft rows. */
export function ReviewHeader({ batch, children }: PropsWithChildren<{ batch: DraftBatch }>): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  return (
    <Box gap="md" paddingVertical="md">
      <LockNotice />
      {batch.transcript ? <TranscriptCard transcript={batch.transcript} /> : null}
      {batch.assumedDateOrder && <DateOrderNotice batchId={batch.id} dateOrder={batch.assumedDateOrder} />}
      <SkippedNotice count={batch.skippedCount}>
        <StoredSkippedList batchId={batch.id} />
      </SkippedNotice>
      {children}
      {!isReadOnly && (
        <Text variant="caption" color="muted">
          {t('drafts.editHint')}
        </Text>
      )}
    </Box>
  );
}
