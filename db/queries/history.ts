import { and, eq, gte, lt, or, sql, type SQL } from 'drizzle-orm';

import { getDay } from '@/core/calendar/dateTime';
import { addDays } from '@/core/calendar/day';
import type { EntryFilter, EntrySearch, EntrySummary, HistoryPage } from '@/core/entries';

import { isInList } from '../bulk';
import type { QueryBuilder } from '../database';
import { entries } from '../schema/records';

import { ENTRY_SUMMARY_COLUMNS, NEWEST_FIRST } from './entries';
import { isEntryInLedger } from './entryConditions';
import { containsText } from './textSearch';

export const HISTORY_PAGE_SIZE = 200;

export interface HistoryQuery extends EntryFilter {
  ledgerId: string;
  search?: EntrySearch;
}

/** The last entry of the previous page. */
export type HistoryCursor = Pick<EntrySummary, 'occurredAt' | 'id'>;

function matchesSearch({ terms, amountMinor }: EntrySearch): SQL | undefined {
  const termConditions = terms.map(({ word, categoryIds }) =>
    or(categoryIds.length > 0 ? isInList(entries.categoryId, categoryIds) : undefined, containsText(entries.note, word))
  );
  return or(amountMinor === undefined ? undefined : eq(entries.amountMinor, amountMinor), and(...termConditions));
}

function matchesQuery({ ledgerId, type, categoryId, startDay, endDay, search }: HistoryQuery): SQL | undefined {
  return and(
    isEntryInLedger(ledgerId),
    type ? eq(entries.type, type) : undefined,
    categoryId ? eq(entries.categoryId, categoryId) : undefined,
    startDay ? gte(entries.occurredAt, startDay) : undefined,
    endDay ? lt(entries.occurredAt, addDays(endDay, 1)) : undefined,
    search ? matchesSearch(search) : undefined
  );
}

function isOlderThan({ occurredAt, id }: HistoryCursor): SQL {
  return sql`(${entries.occurredAt}, ${entries.id}) < (${occurredAt}, ${id})`;
}

async function sumRestOfDay(db: QueryBuilder, query: HistoryQuery, cursor: HistoryCursor): Promise<number> {
  const day = getDay(cursor.occurredAt);
  const row = await db
    .select({ netMinor: sql<number | null>`sum(iif(${entries.type} = 'income', 1, -1) * ${entries.amountMinor})` })
    .from(entries)
    .where(and(isOlderThan(cursor), matchesQuery({ ...query, startDay: day, endDay: day })))
    .get();
  return row?.netMinor ?? 0;
}

/** Pages by key instead of by offset, so a page costs the same at any depth. */
export async function listHistoryPage(
  db: QueryBuilder,
  query: HistoryQuery,
  cursor?: HistoryCursor
): Promise<HistoryPage> {
  const pageEntries = await db
    .select(ENTRY_SUMMARY_COLUMNS)
    .from(entries)
    .where(and(cursor && isOlderThan(cursor), matchesQuery(query)))
    .orderBy(...NEWEST_FIRST)
    .limit(HISTORY_PAGE_SIZE);
  const nextCursor = pageEntries[HISTORY_PAGE_SIZE - 1];
  const remainingNetMinor = nextCursor ? await sumRestOfDay(db, query, nextCursor) : 0;
  return { entries: pageEntries, remainingNetMinor, hasMore: nextCursor !== undefined };
}
