import { useState, type ReactNode } from 'react';

import type { ReviewRow } from '@/core/drafts/review';
import { Notice } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';

import { BulkCategorySheet } from './BulkCategorySheet';

/** Drafts without a usable category cannot be selected, so this notice is the way to categorize them together. */
export function MissingCategoryNotice({ batchId, rows }: { batchId: string; rows: ReviewRow[] }): ReactNode {
  const { t } = useLocale();
  const isReadOnly = useIsLedgerReadOnly();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const drafts = rows.filter(({ blocker }) => blocker === 'missingCategory').map(({ draft }) => draft);
  if (drafts.length === 0 || isReadOnly) return null;

  const action = { label: t('drafts.category.title'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Notice color="warning" message={t('drafts.category.missing', { count: drafts.length })} action={action} />
      {isSheetOpen && <BulkCategorySheet batchId={batchId} drafts={drafts} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
