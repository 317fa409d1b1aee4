import { getDay } from '../calendar/dateTime';
import type { EntryFields } from '../entries';

import type { Draft, DraftBatch } from './draft';
import { getDuplicateKey } from './review';

export interface EditableDraft {
  batch: DraftBatch;
  draft: Draft;
  /** The batch's other drafts with the same type and merchant. */
  sameMerchantIds: string[];
}

export interface DraftEdit extends Omit<EntryFields, 'attachmentKey'> {
  /** The ledger's currency, in which the user typed `amountMinor`. */
  currency: string;
  /** The user stated that the document is in the ledger's currency, so the note gets no original amount. */
  isCurrencyCorrected?: boolean;
}

/** Returns the draft after the user has confirmed its fields, which clears its warnings. */
export function applyDraftEdit(draft: Draft, edit: DraftEdit): Draft {
  const { type, amountMinor, currency, occurredAt, categoryId, note } = edit;
  const isSameDay = getDay(occurredAt) === getDay(draft.occurredAt);
  const alternativeDay = isSameDay && draft.alternativeOccurredAt && getDay(draft.alternativeOccurredAt);
  // A selection that was made for other values must not override the duplicate check of the new ones.
  const isSelectionStale =
    draft.selectionOverride && !draft.isTransfer && getDuplicateKey(edit) !== getDuplicateKey(draft);

  return {
    ...draft,
    type,
    amountMinor,
    currency,
    occurredAt,
    categoryId,
    note,
    ...(edit.isCurrencyCorrected && { originalAmountMinor: amountMinor, originalCurrency: currency }),
    alternativeOccurredAt: alternativeDay ? occurredAt.replace(getDay(occurredAt), alternativeDay) : null,
    warnings: [],
    selectionOverride: isSelectionStale ? null : draft.selectionOverride,
  };
}
