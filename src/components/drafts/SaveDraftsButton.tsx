import { useState, type ReactNode } from 'react';

import type { Draft } from '@/core/drafts/draft';
import { listDoubleCountedDrafts, listSelectedDrafts, type ReviewRow } from '@/core/drafts/review';
import { Box, Button, Sheet, Text } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useSaveDrafts } from '@/src/hooks/useDraftActions';
import { useDraftSelection } from '@/src/hooks/useDrafts';
import { useIsScreenSettled } from '@/src/hooks/useIsScreenSettled';
import { useLocale } from '@/src/hooks/useLocale';

/** Asks before it saves duplicates or transfers, because Select all includes those outside the visible rows. */
export function SaveDraftsButton({ batchId, rows }: { batchId: string; rows: ReviewRow[] }): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const isScreenSettled = useIsScreenSettled();
  const saveDrafts = useSaveDrafts();
  const selectDrafts = useDraftSelection(batchId);
  const [isConfirming, setIsConfirming] = useState(false);

  const selectedDrafts = listSelectedDrafts(rows);
  const doubleCountedIds = new Set(listDoubleCountedDrafts(rows).map(({ id }) => id));
  const otherDrafts = selectedDrafts.filter(({ id }) => !doubleCountedIds.has(id));
  const needsConfirmation = doubleCountedIds.size > 0 && selectedDrafts.length > 1;

  function submitDrafts(drafts: Draft[]): Promise<void> {
    return saveDrafts({ batchId, draftIds: drafts.map(({ id }) => id) }).finally(() => setIsConfirming(false));
  }

  function submitOtherDrafts(): Promise<void> {
    selectDrafts([...doubleCountedIds], false);
    setIsConfirming(false);
    return submitDrafts(otherDrafts);
  }

  return (
    <>
      {/* The draft editor's Done button has the same position, so a double press of it would save the batch. */}
      <Box style={{ pointerEvents: isScreenSettled ? 'auto' : 'none' }}>
        <Button
          label={t('drafts.save')}
          disabled={isReadOnly || selectedDrafts.length === 0}
          onPress={() => (needsConfirmation ? setIsConfirming(true) : submitDrafts(selectedDrafts))}
        />
      </Box>
      {isConfirming && (
        <Sheet visible title={t('drafts.doubleCount.title')} onClose={() => setIsConfirming(false)}>
          <Text>{t('drafts.doubleCount.message', { count: doubleCountedIds.size })}</Text>
          <Box gap="sm">
            {otherDrafts.length > 0 && (
              <Button label={t('drafts.doubleCount.saveOthers')} onPress={submitOtherDrafts} />
            )}
            <Button
              variant="secondary"
              label={t('drafts.doubleCount.saveAll')}
              onPress={() => submitDrafts(selectedDrafts)}
            />
            <Button variant="plain" label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
          </Box>
        </Sheet>
      )}
    </>
  );
}
