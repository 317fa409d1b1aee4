import type { LocalDay } from './calendar/day';
import type { MoneyFormat } from './money/formatMoney';
import { parseAmount } from './money/parseAmount';
import type { EntryType } from './records/fields';
import type { Entry } from './records/kinds';
import { normalizeSearchText } from './searchText';

const EDITABLE_FIELD_NAMES = ['type', 'amountMinor', 'categoryId', 'occurredAt', 'note', 'attachmentKey'] as const;

/** The fields that the Entry Editor owns. */
export type EntryFields = Pick<Entry, (typeof EDITABLE_FIELD_NAMES)[number]>;

/** The fields that an entry's row displays. */
export type EntrySummary = EntryFields & Pick<Entry, 'id' | 'repeatRuleId'>;

/** An omitted field matches every entry. Both days are inclusive. */
export interface EntryFilter {
  type?: EntryType;
  categoryId?: string;
  startDay?: LocalDay;
  endDay?: LocalDay;
}

/** An entry matches if it matches every term, or if its amount is `amountMinor`. */
export interface EntrySearch {
  /** A term matches an entry whose note contains `word`, or whose category is one of `categoryIds`. */
  terms: { word: string; categoryIds: string[] }[];
  amountMinor?: number;
}

export interface HistoryPage {
  /** Newest first. */
  entries: EntrySummary[];
  /** The signed sum of the matching entries that share the last entry's day and are on later pages. */
  remainingNetMinor: number;
  hasMore: boolean;
}

export type NoteSuggestion = Pick<Entry, 'note' | 'categoryId'>;

/** `categories` have their display names, because default names are translated and not stored. */
export function parseEntrySearch(
  text: string,
  categories: readonly { id: string; label: string }[],
  format: MoneyFormat
): EntrySearch | undefined {
  const words = normalizeSearchText(text).match(/\S+/g);
  if (!words) return undefined;

  const terms = words.map((word) => ({
    word,
    categoryIds: categories.filter(({ label }) => normalizeSearchText(label).includes(word)).map(({ id }) => id),
  }));
  const amount = parseAmount(text, format);
  return { terms, amountMinor: amount.ok ? amount.amountMinor : undefined };
}

/** Positive for income and negative for an expense. */
export function getSignedAmount({ type, amountMinor }: Pick<Entry, 'type' | 'amountMinor'>): number {
  return type === 'income' ? amountMinor : -amountMinor;
}

export function pickChangedFields(originalFields: EntryFields, editedFields: EntryFields): Partial<EntryFields> {
  const changedNames = EDITABLE_FIELD_NAMES.filter((name) => editedFields[name] !== originalFields[name]);
  // A category belongs to one type, so the two are saved together.
  if (changedNames.includes('categoryId')) changedNames.push('type');
  return Object.fromEntries(changedNames.map((name) => [name, editedFields[name]]));
}

/** Returns the day of a filter that covers exactly one day. */
export function getSingleDay({ startDay, endDay }: EntryFilter): LocalDay | undefined {
  return startDay === endDay ? startDay : undefined;
}
