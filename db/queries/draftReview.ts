import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Draft, DraftBatch } from '@/core/drafts/draft';
import type { EditableDraft } from '@/core/drafts/edits';
import { getMerchantKeys } from '@/core/drafts/merchantKeys';
import type { DraftReview, MatchingEntry } from '@/core/drafts/review';

import type { QueryBuilder } from '../database';
import { drafts } from '../schema/drafts';
import { entries } from '../schema/records';

import { findDraftBatch } from './draftBatches';
import { isEntryInLedger } from './entryConditions';

export function listDrafts(db: QueryBuilder, condition: SQL | undefined): Promise<Draft[]> {
  return db.select().from(drafts).where(condition).orderBy(drafts.rowIndex);
}

/** Returns the entries that share a type, amount and day with a draft. It reads the time index once for each day. */
function listMatchingEntries(db: QueryBuilder, batch: DraftBatch): Promise<MatchingEntry[]> {
  const { id, type, amountMinor, occurredAt, categoryId, note } = entries;
  const isInBatch = eq(drafts.batchId, batch.id);
  const day = sql<string>`substr(${drafts.occurredAt}, 1, 10)`.as('day');
  const draftDays = db.selectDistinct({ day }).from(drafts).where(isInBatch).as('draft_days');
  const draftKeys = db
    .select({ amountMinor: drafts.amountMinor, day, type: drafts.type })
    .from(drafts)
    .where(isInBatch);

  // A day's times sort between "<day>T" and "<day>U". The cross join makes the days the outer loop.
  const isOnDraftDay = sql`${occurredAt} between ${draftDays.day} || 'T' and ${draftDays.day} || 'U'`;
  return db
    .select({ id, type, amountMinor, occurredAt, categoryId, note })
    .from(draftDays)
    .crossJoin(entries)
    .where(
      and(
        isEntryInLedger(batch.ledgerId),
        isOnDraftDay,
        sql`(${amountMinor}, ${draftDays.day}, ${type}) in ${draftKeys}`
      )
    )
    .orderBy(occurredAt, id);
}

/** Returns null if the ledger has no such batch. */
export async function loadDraftReview(
  db: QueryBuilder,
  ledgerId: string,
  batchId: string
): Promise<DraftReview | null> {
  const batch = await findDraftBatch(db, batchId);
  if (batch?.ledgerId !== ledgerId) return null;
  return {
    batch,
    drafts: await listDrafts(db, eq(drafts.batchId, batchId)),
    matchingEntries: await listMatchingEntries(db, batch),
  };
}

async function listSameMerchantIds(db: QueryBuilder, draft: Draft): Promise<string[]> {
  const { nameKey } = getMerchantKeys(draft.note);
  if (nameKey === '') return [];
  const rows = await db
    .select({ id: drafts.id, note: drafts.note })
    .from(drafts)
    .where(and(eq(drafts.batchId, draft.batchId), eq(drafts.type, draft.type)));
  return rows
    .filter(({ id, note }) => id !== draft.id && getMerchantKeys(note).nameKey === nameKey)
    .map(({ id }) => id);
}

/** Returns null if the ledger has no such draft. */
export async function findEditableDraft(
  db: QueryBuilder,
  ledgerId: string,
  draftId: string
): Promise<EditableDraft | null> {
  const [draft] = await listDrafts(db, eq(drafts.id, draftId));
  const batch = draft && (await findDraftBatch(db, draft.batchId));
  if (!draft || batch?.ledgerId !== ledgerId) return null;
  return { batch, draft, sameMerchantIds: await listSameMerchantIds(db, draft) };
}
