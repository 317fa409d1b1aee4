import { exceedsFutureLimit, getDay } from '../calendar/dateTime';
import type { Category, Entry } from '../records/kinds';

import type { Draft, DraftBatch } from './draft';

/** The reason that a draft cannot be saved. */
export type DraftBlocker = 'rateUnavailable' | 'tooFarAhead' | 'missingCategory';

export type MatchingEntry = Pick<Entry, 'id' | 'type' | 'amountMinor' | 'occurredAt' | 'categoryId' | 'note'>;

/** The input of `reviewDrafts`. Matches are not stored, because any edit or sync can change them. */
export interface DraftReview {
  batch: DraftBatch;
  drafts: Draft[];
  matchingEntries: MatchingEntry[];
}

export interface ReviewContext {
  /** The ledger's currency. */
  currency: string;
  categories: readonly Category[];
  nowMs: number;
}

export interface ReviewRow {
  draft: Draft;
  /** A saved entry with the same type, amount and day. */
  duplicateOf: MatchingEntry | null;
  blocker: DraftBlocker | null;
  /** False for a transfer, and for the one draft that an entry deselects. */
  isSelectedByDefault: boolean;
  isSelected: boolean;
}

type KeyGetter = (payment: Draft | MatchingEntry) => string;

export const REVIEW_FILTERS = ['all', 'toCheck', 'duplicates'] as const;

export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

export function getDuplicateKey({
  type,
  amountMinor,
  occurredAt,
}: Pick<Entry, 'type' | 'amountMinor' | 'occurredAt'>): string {
  return `${getDay(occurredAt)} ${type} ${amountMinor}`;
}

export function findBlocker(draft: Draft, { currency, categories, nowMs }: ReviewContext): DraftBlocker | null {
  if (draft.currency !== currency) return 'rateUnavailable';
  if (exceedsFutureLimit(draft.occurredAt, nowMs)) return 'tooFarAhead';
  const category = categories.find(({ id }) => id === draft.categoryId);
  return category?.type === draft.type && !category.archived ? null : 'missingCategory';
}

/** Ordered from the closest match to the loosest. */
const PAIRING_KEY_GETTERS: KeyGetter[] = [
  (payment) => `${getDuplicateKey(payment)} ${payment.note}`,
  (payment) => `${getDuplicateKey(payment)} ${payment.categoryId}`,
  getDuplicateKey,
];

function groupEntries(entries: readonly MatchingEntry[], getKey: KeyGetter): Map<string, MatchingEntry[]> {
  const groups = new Map<string, MatchingEntry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const group = groups.get(key) ?? [];
    group.push(entry);
    groups.set(key, group);
  }
  return groups;
}

/** Assigns each entry to the one matching draft that is most similar to it. Returns the entries by draft id. */
function pairEntries(drafts: readonly Draft[], entries: readonly MatchingEntry[]): Map<string, MatchingEntry> {
  const entriesByDraftId = new Map<string, MatchingEntry>();
  let unpairedEntries = entries;
  for (const getKey of PAIRING_KEY_GETTERS) {
    if (unpairedEntries.length === 0) break;
    const groups = groupEntries(unpairedEntries, getKey);
    for (const draft of drafts.filter(({ id }) => !entriesByDraftId.has(id))) {
      const entry = groups.get(getKey(draft))?.shift();
      if (entry) entriesByDraftId.set(draft.id, entry);
    }
    unpairedEntries = [...groups.values()].flat();
  }
  return entriesByDraftId;
}

/**
 * Flags every draft that matches an entry. Each entry deselects only one of them, so a second purchase of the same
 * amount on the same day is still saved. Transfers start deselected too.
 */
export function reviewDrafts(
  drafts: readonly Draft[],
  entries: readonly MatchingEntry[],
  context: ReviewContext
): ReviewRow[] {
  const groups = groupEntries(entries, getDuplicateKey);
  const comparableDrafts = drafts.filter(({ currency }) => currency === context.currency);
  const entriesByDraftId = pairEntries(comparableDrafts, entries);
  return drafts.map((draft) => {
    const blocker = findBlocker(draft, context);
    const group = blocker === 'rateUnavailable' ? undefined : groups.get(getDuplicateKey(draft));
    const pairedEntry = entriesByDraftId.get(draft.id);

    const isSelectedByDefault = !pairedEntry && !draft.isTransfer;
    return {
      draft,
      blocker,
      duplicateOf: pairedEntry ?? group?.[0] ?? null,
      isSelectedByDefault,
      isSelected: blocker === null && (draft.selectionOverride ?? isSelectedByDefault),
    };
  });
}

export function groupRowsByFilter(rows: ReviewRow[]): Record<ReviewFilter, ReviewRow[]> {
  return {
    all: rows,
    toCheck: rows.filter(({ draft, blocker }) => blocker !== null || draft.warnings.length > 0),
    duplicates: rows.filter(({ duplicateOf }) => duplicateOf !== null),
  };
}

export function listSelectedDrafts(rows: readonly ReviewRow[]): Draft[] {
  return rows.filter(({ isSelected }) => isSelected).map(({ draft }) => draft);
}

/** Returns the selected drafts whose money is probably in the ledger already. */
export function listDoubleCountedDrafts(rows: readonly ReviewRow[]): Draft[] {
  return listSelectedDrafts(rows.filter(({ isSelectedByDefault }) => !isSelectedByDefault));
}
