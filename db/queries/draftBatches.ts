import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { ParseResult, SkippedRow, SmartSource } from '@/core/api/smart';
import { toOffsetDateTime } from '@/core/calendar/dateTime';
import { createCategorySuggester, type CategoryChoice } from '@/core/drafts/categorySuggestions';
import { convertMoney, type ExchangeRates } from '@/core/drafts/conversion';
import type { Draft, DraftBatch, DraftBatchSummary } from '@/core/drafts/draft';
import { MAX_LENGTHS, truncateText } from '@/core/records/fields';

import { upsertRows } from '../bulk';
import type { QueryBuilder } from '../database';
import { draftBatches, drafts } from '../schema/drafts';
import { entries } from '../schema/records';
import { assertLedgersWritable } from '../write/planRules';
import type { Writer } from '../write/writer';

import type { AttachmentInput } from './attachments';
import { listCategories } from './categories';

/** Bounds the work in JavaScript for a ledger whose notes are all different. */
const MAX_DISTINCT_CHOICE_COUNT = 10_000;
const RECENT_CHOICE_COUNT = 500;

const { skippedRows, photoBytes, ...batchColumns } = getTableColumns(draftBatches);

export interface DraftBatchInput {
  ledgerId: string;
  source: SmartSource;
  result: ParseResult;
  /** Their base is the ledger's currency. A draft whose rate is missing stays unconverted. */
  exchangeRates: ExchangeRates;
  fileName?: string;
  photo?: AttachmentInput;
}

/**
 * Returns pairs of note and category, newest first. Recent entries are ordered by their last edit, so that a correction
 * comes first. The others keep their insertion order, because sorting a large ledger would triple the time.
 */
async function listCategoryChoices(db: QueryBuilder, ledgerId: string): Promise<CategoryChoice[]> {
  const { note, categoryId, updatedAt } = entries;
  // The unary plus keeps SQLite off the time index, so it reads the table backward and stops at the limit.
  const hasNote = sql`+${entries.ledgerId} = ${ledgerId} and +${entries.deletedAt} is null and ${note} != ''`;
  const newestFirst = sql`rowid desc`;

  const recentChoices = await db
    .select({ note, categoryId, updatedAt })
    .from(entries)
    .where(hasNote)
    .orderBy(newestFirst)
    .limit(RECENT_CHOICE_COUNT);
  const distinctChoices = await db
    .selectDistinct({ note, categoryId })
    .from(entries)
    .where(hasNote)
    .orderBy(newestFirst)
    .limit(MAX_DISTINCT_CHOICE_COUNT);
  return [...recentChoices.sort((first, second) => second.updatedAt - first.updatedAt), ...distinctChoices];
}

/** Stores a parse result as converted and categorized drafts. Returns the batch's id. */
export async function createDraftBatch(writer: Writer, input: DraftBatchInput): Promise<string> {
  const { ledgerId, source, result, exchangeRates, fileName, photo } = input;
  const { db } = writer;
  await assertLedgersWritable(db, [ledgerId], writer.plan);

  const batchId = writer.createId();
  const suggestCategory = createCategorySuggester(
    await listCategories(db, ledgerId),
    await listCategoryChoices(db, ledgerId)
  );
  const rows = result.drafts.map((parsedDraft, rowIndex): Draft => ({
    id: writer.createId(),
    batchId,
    rowIndex,
    type: parsedDraft.type,
    ...convertMoney(parsedDraft, exchangeRates),
    originalAmountMinor: parsedDraft.amountMinor,
    originalCurrency: parsedDraft.currency,
    occurredAt: parsedDraft.occurredAt,
    alternativeOccurredAt: parsedDraft.alternativeOccurredAt ?? null,
    note: truncateText(parsedDraft.merchant.normalize(), MAX_LENGTHS.note),
    categoryId: suggestCategory(parsedDraft),
    warnings: parsedDraft.warnings,
    isTransfer: parsedDraft.isTransfer,
    selectionOverride: null,
  }));

  await db.insert(draftBatches).values({
    id: batchId,
    ledgerId,
    source,
    createdAt: toOffsetDateTime(writer.nowMs),
    fileName,
    transcript: result.transcript,
    assumedDateOrder: result.assumedDateOrder,
    skippedCount: result.skipped.length,
    skippedRows: result.skipped,
    photoKey: photo?.key,
    photoBytes: photo?.bytes,
  });
  await upsertRows(db, drafts, rows);
  writer.markChanged('draft');
  return batchId;
}

/** Newest first. */
export function listDraftBatches(db: QueryBuilder, ledgerId: string): Promise<DraftBatchSummary[]> {
  return db
    .select({ ...batchColumns, draftCount: db.$count(drafts, eq(drafts.batchId, draftBatches.id)) })
    .from(draftBatches)
    .where(eq(draftBatches.ledgerId, ledgerId))
    .orderBy(sql`rowid desc`);
}

export function findDraftBatch(db: QueryBuilder, batchId: string): Promise<DraftBatch | undefined> {
  return db.select(batchColumns).from(draftBatches).where(eq(draftBatches.id, batchId)).get();
}

export async function listSkippedRows(db: QueryBuilder, batchId: string): Promise<SkippedRow[]> {
  const row = await db.select({ skippedRows }).from(draftBatches).where(eq(draftBatches.id, batchId)).get();
  return row?.skippedRows ?? [];
}

export async function findBatchPhoto(db: QueryBuilder, batchId: string): Promise<AttachmentInput | null> {
  const row = await db
    .select({ key: draftBatches.photoKey, bytes: photoBytes })
    .from(draftBatches)
    .where(eq(draftBatches.id, batchId))
    .get();
  return row?.key && row.bytes ? { key: row.key, bytes: row.bytes } : null;
}
