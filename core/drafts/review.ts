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
  isSelected: boolean;
}

interface DuplicateGroup {
  entries: MatchingEntry[];
  /** The number of drafts that have matched the group so far. */
  draftCount: number;
}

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

function groupByDuplicateKey(entries: readonly MatchingEntry[]): Map<string, DuplicateGroup> {
  const groups = new Map<string, DuplicateGroup>();
  for (const entry of entries) {
    const key = getDuplicateKey(entry);
    const group = groups.get(key) ?? { entries: [], draftCount: 0 };
    group.entries.push(entry);
    groups.set(key, group);
  }
  return groups;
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
  const groups = groupByDuplicateKey(entries);
  return drafts.map((draft) => {
    const blocker = findBlocker(draft, context);
    const group = blocker === 'rateUnavailable' ? undefined : groups.get(getDuplicateKey(draft));
    const pairedEntry = group?.entries[group.draftCount];
    if (group) group.draftCount += 1;

    const isSelectedByDefault = !pairedEntry && !draft.isTransfer;
    return {
      draft,
      blocker,
      duplicateOf: pairedEntry ?? group?.entries[0] ?? null,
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
