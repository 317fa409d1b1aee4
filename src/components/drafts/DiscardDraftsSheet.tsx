import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/src/components/ui';
import { useDiscardDrafts } from '@/src/hooks/useDraftActions';
import { useLocale } from '@/src/hooks/useLocale';

import type { DraftSheetProps } from './draftSheet.types';

export function DiscardDraftsSheet({ batchId, drafts, onClose }: DraftSheetProps): ReactNode {
  const { t } = useLocale();
  const { mutateAsync } = useDiscardDrafts();

  async function discardDrafts(): Promise<void> {
    await mutateAsync({ batchId, draftIds: drafts.map(({ id }) => id) });
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('drafts.discard.title', { count: drafts.length })}
      message={t('drafts.discard.message')}
      confirmLabel={t('drafts.discard.confirm')}
      onConfirm={discardDrafts}
      onClose={onClose}
    />
  );
}
