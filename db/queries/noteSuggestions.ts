import { and, count, desc, eq, max, sql } from 'drizzle-orm';

import type { NoteSuggestion } from '@/core/entries';
import type { EntryType } from '@/core/records/fields';

import type { QueryBuilder } from '../database';
import { entries } from '../schema/records';

import { isEntryInLedger } from './entryConditions';
import { containsText } from './textSearch';

/** Only this many of the latest entries are searched, because the query runs on every keystroke. */
const SAMPLE_SIZE = 2000;
const SUGGESTION_COUNT = 4;

/**
 * Returns earlier notes that contain `text`, each with the category that it last had.
 * Notes that start with `text` come first, then the most frequent.
 */
export function listNoteSuggestions(
  db: QueryBuilder,
  ledgerId: string,
  type: EntryType,
  text: string
): Promise<NoteSuggestion[]> {
  const latestEntries = db
    .select({ type: entries.type, note: entries.note, categoryId: entries.categoryId, occurredAt: entries.occurredAt })
    .from(entries)
    .where(isEntryInLedger(ledgerId))
    .orderBy(desc(entries.occurredAt))
    .limit(SAMPLE_SIZE)
    .as('latest_entries');
  const startsWithText = sql`instr(lower(${latestEntries.note}), lower(${text})) = 1`;
  // In a query with max(), SQLite takes ungrouped columns from the row that has the maximum.
  const lastUsedAt = max(latestEntries.occurredAt);
  return db
    .select({ note: latestEntries.note, categoryId: latestEntries.categoryId, lastUsedAt })
    .from(latestEntries)
    .where(and(eq(latestEntries.type, type), containsText(latestEntries.note, text)))
    .groupBy(latestEntries.note)
    .orderBy(desc(startsWithText), desc(count()), desc(lastUsedAt))
    .limit(SUGGESTION_COUNT);
}
