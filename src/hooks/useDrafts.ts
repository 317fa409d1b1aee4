import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useCallback } from 'react';

import type { SkippedRow } from '@/core/api/smart';
import type { DraftBatchSummary } from '@/core/drafts/draft';
import type { EditableDraft } from '@/core/drafts/edits';
import type { DraftReview } from '@/core/drafts/review';
import { setDraftsSelected } from '@/db/queries/draftActions';
import { findBatchPhoto, listDraftBatches, listSkippedRows } from '@/db/queries/draftBatches';
import { findEditableDraft, loadDraftReview } from '@/db/queries/draftReview';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseQuery, useDatabaseWrite } from './useDatabase';

export function useDraftBatches(): UseQueryResult<DraftBatchSummary[]> {
  const ledgerId = useCurrentLedger().id;
  return useDatabaseQuery({
    queryKey: ['draftBatches', ledgerId],
    topics: ['draft'],
    query: (db) => listDraftBatches(db, ledgerId),
  });
}

function getReviewKey(ledgerId: string, batchId: string): QueryKey {
  return ['draftReview', ledgerId, batchId];
}

export function useDraftReview(batchId: string): UseQueryResult<DraftReview | null> {
  const ledgerId = useCurrentLedger().id;
  return useDatabaseQuery({
    queryKey: getReviewKey(ledgerId, batchId),
    topics: ['draft', 'entry'],
    query: (db) => loadDraftReview(db, ledgerId, batchId),
    gcTime: 0,
  });
}

/** Returns a function that sets checkboxes. It updates the cached review in place of reloading every draft. */
export function useDraftSelection(batchId: string): (draftIds: string[], isSelected: boolean) => void {
  const queryClient = useQueryClient();
  const ledgerId = useCurrentLedger().id;

  const { mutate } = useDatabaseWrite((writer, change: { draftIds: string[]; isSelected: boolean }) => {
    // A load that is in progress may have read the drafts before this write.
    if (queryClient.isFetching({ queryKey: getReviewKey(ledgerId, batchId) })) writer.markChanged('draft');
    return setDraftsSelected(writer, change.draftIds, change.isSelected);
  });

  return useCallback(
    (draftIds, isSelected) => {
      const changedIds = new Set(draftIds);
      queryClient.setQueryData<DraftReview | null>(
        getReviewKey(ledgerId, batchId),
        (review) =>
          review && {
            ...review,
            drafts: review.drafts.map((draft) =>
              changedIds.has(draft.id) ? { ...draft, selectionOverride: isSelected } : draft
            ),
          }
      );
      mutate({ draftIds, isSelected });
    },
    [queryClient, ledgerId, batchId, mutate]
  );
}

/** Reads a draft once per mount, so that its open editor is not reset. */
export function useEditableDraft(draftId: string): UseQueryResult<EditableDraft | null> {
  const ledgerId = useCurrentLedger().id;
  return useDatabaseQuery({
    queryKey: ['draft', ledgerId, draftId],
    topics: [],
    query: (db) => findEditableDraft(db, ledgerId, draftId),
    gcTime: 0,
  });
}

export function useSkippedRows(batchId: string): UseQueryResult<SkippedRow[]> {
  return useDatabaseQuery({
    queryKey: ['skippedRows', batchId],
    topics: [],
    query: (db) => listSkippedRows(db, batchId),
    gcTime: 0,
  });
}

/** The batch's photo as a data URI. */
export function useBatchPhotoUri(batchId: string): UseQueryResult<string | null> {
  return useDatabaseQuery({
    queryKey: ['batchPhoto', batchId],
    topics: [],
    query: async (db) => {
      const photo = await findBatchPhoto(db, batchId);
      return photo && `data:image/jpeg;base64,${fromByteArray(photo.bytes)}`;
    },
    gcTime: 0,
  });
}
