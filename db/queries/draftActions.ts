import { and, eq, isNotNull, ne, notExists, sql, type SQL } from 'drizzle-orm';

import { OPPOSITE_DATE_ORDERS } from '@/core/api/smart';
import { composeEntryNote, convertMoney, type ExchangeRates } from '@/core/drafts/conversion';
import type { DraftBatch } from '@/core/drafts/draft';
import { applyDraftEdit, type DraftEdit } from '@/core/drafts/edits';
import { findBlocker } from '@/core/drafts/review';

import { isInList, upsertRows } from '../bulk';
import { draftBatches, drafts } from '../schema/drafts';
import { assertLedgersWritable } from '../write/planRules';
import type { RecordInput, Writer } from '../write/writer';

import { storeAttachment } from './attachments';
import { listCategories } from './categories';
import { findBatchPhoto, findDraftBatch } from './draftBatches';
import { listDrafts } from './draftReview';
import { findRecords } from './records';

export interface DraftSelection {
  batchId: string;
  draftIds: readonly string[];
}

export interface DraftUpdate {
  draftId: string;
  edit: DraftEdit;
  /** Other drafts of the batch that get the same category. */
  recategorizedIds?: readonly string[];
}

function isInSelection({ batchId, draftIds }: DraftSelection): SQL | undefined {
  return and(eq(drafts.batchId, batchId), isInList(drafts.id, draftIds));
}

/** Checks that the batch's ledger is writable and reports the change. Returns undefined if no draft of it is left. */
async function beginBatchChange(writer: Writer, batchId: string): Promise<DraftBatch | undefined> {
  const batch = await findDraftBatch(writer.db, batchId);
  if (batch) await assertLedgersWritable(writer.db, [batch.ledgerId], writer.plan);
  writer.markChanged('draft');
  return batch;
}

/** It reports no change, because that would reload the whole batch for every press of a checkbox. */
export async function setDraftsSelected(
  writer: Writer,
  draftIds: readonly string[],
  isSelected: boolean
): Promise<void> {
  await writer.db.update(drafts).set({ selectionOverride: isSelected }).where(isInList(drafts.id, draftIds));
}

/** Changes only the drafts that have the category's type. */
export async function setDraftCategory(
  writer: Writer,
  selection: DraftSelection & { categoryId: string }
): Promise<void> {
  const { batchId, categoryId } = selection;
  await beginBatchChange(writer, batchId);
  const category = (await findRecords(writer.db, 'category', [categoryId])).get(categoryId);
  if (!category) throw new Error(`category ${categoryId} does not exist`);
  await writer.db
    .update(drafts)
    .set({ categoryId })
    .where(and(isInSelection(selection), eq(drafts.type, category.type)));
}

export async function updateDraft(writer: Writer, { draftId, edit, recategorizedIds }: DraftUpdate): Promise<void> {
  const [draft] = await listDrafts(writer.db, eq(drafts.id, draftId));
  if (!draft) throw new Error(`draft ${draftId} does not exist`);
  const { batchId } = draft;
  await beginBatchChange(writer, batchId);
  await upsertRows(writer.db, drafts, [applyDraftEdit(draft, edit)]);
  if (recategorizedIds)
    await setDraftCategory(writer, { batchId, draftIds: recategorizedIds, categoryId: edit.categoryId });
}

/** Switches every ambiguous date of the batch to its other reading. That confirms it, so its date warning is removed. */
export async function swapDateOrder(writer: Writer, batchId: string): Promise<void> {
  const batch = await beginBatchChange(writer, batchId);
  if (!batch?.assumedDateOrder) return;
  const warnings = sql`(select json_group_array(value) from json_each(${drafts.warnings}) where value != 'date')`;
  await writer.db
    .update(drafts)
    .set({ occurredAt: drafts.alternativeOccurredAt, alternativeOccurredAt: drafts.occurredAt, warnings })
    .where(and(eq(drafts.batchId, batchId), isNotNull(drafts.alternativeOccurredAt)));
  await writer.db
    .update(draftBatches)
    .set({ assumedDateOrder: OPPOSITE_DATE_ORDERS[batch.assumedDateOrder] })
    .where(eq(draftBatches.id, batchId));
}

/** Converts the batch's foreign drafts. Returns the number that still have no rate. */
export async function convertDrafts(
  writer: Writer,
  { batchId, exchangeRates }: { batchId: string; exchangeRates: ExchangeRates }
): Promise<number> {
  await beginBatchChange(writer, batchId);
  const foreignDrafts = await listDrafts(
    writer.db,
    and(eq(drafts.batchId, batchId), ne(drafts.currency, exchangeRates.base))
  );
  const convertedDrafts = foreignDrafts.map((draft) => ({ ...draft, ...convertMoney(draft, exchangeRates) }));
  await upsertRows(writer.db, drafts, convertedDrafts);
  return convertedDrafts.filter(({ currency }) => currency !== exchangeRates.base).length;
}

/** The batch, with its photo and skipped rows, is deleted together with its last draft. */
export async function discardDrafts(writer: Writer, selection: DraftSelection): Promise<void> {
  const { db } = writer;
  await beginBatchChange(writer, selection.batchId);
  await db.delete(drafts).where(isInSelection(selection));
  const remainingDrafts = db.select({ id: drafts.id }).from(drafts).where(eq(drafts.batchId, selection.batchId));
  await db.delete(draftBatches).where(and(eq(draftBatches.id, selection.batchId), notExists(remainingDrafts)));
}

/**
 * Replaces drafts with entries and returns them. It throws if any draft is blocked. A second call finds no drafts and
 * saves nothing. `locale` formats the original amount in a converted draft's note.
 */
export async function saveDrafts(
  writer: Writer,
  selection: DraftSelection & { locale: string }
): Promise<RecordInput<'entry'>[]> {
  const { db, nowMs } = writer;
  const batch = await beginBatchChange(writer, selection.batchId);
  const ledger = batch && (await findRecords(db, 'ledger', [batch.ledgerId])).get(batch.ledgerId);
  if (!batch || !ledger) return [];

  const context = { currency: ledger.currency, categories: await listCategories(db, ledger.id), nowMs };
  const savedEntries = (await listDrafts(db, isInSelection(selection))).map((draft): RecordInput<'entry'> => {
    const { id, type, amountMinor, categoryId, occurredAt } = draft;
    const blocker = findBlocker(draft, context);
    if (blocker || categoryId === null) throw new Error(`draft ${id} cannot be saved: ${blocker}`);
    return {
      id,
      ledgerId: ledger.id,
      type,
      amountMinor,
      categoryId,
      occurredAt,
      note: composeEntryNote(draft, selection.locale),
      source: batch.source,
      attachmentKey: batch.photoKey,
      repeatRuleId: null,
      isAutomatic: false,
    };
  });
  if (savedEntries.length === 0) return [];

  await writer.saveRecords('entry', savedEntries);
  const photo = await findBatchPhoto(db, batch.id);
  if (photo) await storeAttachment(writer, photo);
  await discardDrafts(writer, selection);
  return savedEntries;
}
