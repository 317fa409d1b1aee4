import { useMemo, useState, type ReactNode } from 'react';

import { groupRowsByFilter, reviewDrafts, type DraftReview, type ReviewFilter } from '@/core/drafts/review';
import { Box, Screen } from '@/src/components/ui';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useDraftSelection } from '@/src/hooks/useDrafts';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';
import type { CategoryList } from '@/src/utils/categoryList';

import { DraftList } from './DraftList';
import { MissingCategoryNotice } from './MissingCategoryNotice';
import { ReceiptPhoto } from './ReceiptPhoto';
import { ReviewFilters } from './ReviewFilters';
import { ReviewHeader } from './ReviewHeader';
import { SaveDraftsButton } from './SaveDraftsButton';
import { SelectionSummary } from './SelectionSummary';
import { SelectionToolbar } from './SelectionToolbar';

export function BatchReview({ review, categoryList }: { review: DraftReview; categoryList: CategoryList }): ReactNode {
  const { t } = useLocale();
  const { clock } = useServices();
  const { name: ledgerName, currency } = useCurrentLedger();
  const { batch, drafts, matchingEntries } = review;
  const selectDrafts = useDraftSelection(batch.id);
  const isTextLarge = useIsTextLarge();
  const [selectedFilter, setSelectedFilter] = useState<ReviewFilter>('all');

  const rowsByFilter = useMemo(() => {
    const context = { currency, categories: categoryList.categories, nowMs: clock.now() };
    return groupRowsByFilter(reviewDrafts(drafts, matchingEntries, context));
  }, [drafts, matchingEntries, currency, categoryList, clock]);
  // A filter ends when its last draft has been corrected, saved or discarded.
  const filter = rowsByFilter[selectedFilter].length > 0 ? selectedFilter : 'all';
  // With large text the summary follows the last row, because in the footer it would leave no room for a row.
  const summary = <SelectionSummary batchId={batch.id} rows={rowsByFilter.all} />;

  return (
    <Screen
      title={t('drafts.title')}
      subtitle={[ledgerName, batch.fileName].filter(Boolean).join(' · ')}
      scrollable={false}
      footer={
        <>
          {!isTextLarge && summary}
          <SaveDraftsButton batchId={batch.id} rows={rowsByFilter.all} />
        </>
      }
    >
      <SelectionToolbar batchId={batch.id} rows={rowsByFilter[filter]} onSelect={selectDrafts} />
      <DraftList
        rows={rowsByFilter[filter]}
        categoryList={categoryList}
        onSelect={selectDrafts}
        footer={
          <Box gap="md">
            {isTextLarge && summary}
            {batch.photoKey && <ReceiptPhoto batchId={batch.id} />}
          </Box>
        }
        header={
          <ReviewHeader batch={batch}>
            <MissingCategoryNotice batchId={batch.id} rows={rowsByFilter.toCheck} />
            <ReviewFilters rowsByFilter={rowsByFilter} value={filter} onChange={setSelectedFilter} />
          </ReviewHeader>
        }
      />
    </Screen>
  );
}
