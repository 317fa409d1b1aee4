import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';

import type { DraftReview } from '@/core/drafts/review';
import { QueryFallback, Screen } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useDraftReview } from '@/src/hooks/useDrafts';
import { useLocale } from '@/src/hooks/useLocale';
import { navigateBack } from '@/src/utils/navigation';

import { BatchReview } from './BatchReview';
import { NoDraftsState } from './NoDraftsState';

/** Closes the screen after the batch's last draft has been saved or discarded. */
function useCloseWhenEmptied(review: DraftReview | null | undefined): void {
  const hadDraftsRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hadDraftsRef.current && review === null) navigateBack();
      hadDraftsRef.current = Boolean(review);
    }, [review])
  );
}

export function ReviewDraftsScreen(): ReactNode {
  const { t } = useLocale();
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const reviewQuery = useDraftReview(batchId);
  const { list: categoryList, query: categoryQuery } = useCategoryList();
  const review = reviewQuery.data;
  useCloseWhenEmptied(review);

  if (review && categoryList) return <BatchReview review={review} categoryList={categoryList} />;
  return (
    <Screen title={t('drafts.title')}>
      {review === null ? <NoDraftsState /> : <QueryFallback query={review ? categoryQuery : reviewQuery} />}
    </Screen>
  );
}
