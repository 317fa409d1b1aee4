import { desc, sql } from 'drizzle-orm';

import type { EntryFields, EntrySummary } from '@/core/entries';
import type { Entry } from '@/core/records/kinds';
import type { RepeatSchedule } from '@/core/repeats';

import type { QueryBuilder } from '../database';
import { definePreparedQuery } from '../preparedQuery';
import { entries } from '../schema/records';
import type { Writer } from '../write/writer';

import { deleteUnreferencedAttachments, storeAttachment, type AttachmentInput } from './attachments';
import { isEntryInLedger } from './entryConditions';
import { alignFormAmounts } from './ledgerAmounts';
import { findRecords } from './records';

const RECENT_ENTRY_COUNT = 20;

export interface EntryChanges {
  id: string;
  fields: Partial<EntryFields>;
  /** The photo that `fields.attachmentKey` names, unless it is already stored. */
  photo?: AttachmentInput;
  /** Starts a rule that repeats the entry. */
  schedule?: RepeatSchedule;
}

export interface EntryInput extends EntryChanges {
  ledgerId: string;
  fields: EntryFields;
}

export const ENTRY_SUMMARY_COLUMNS = {
  id: entries.id,
  type: entries.type,
  amountMinor: entries.amountMinor,
  categoryId: entries.categoryId,
  occurredAt: entries.occurredAt,
  note: entries.note,
  attachmentKey: entries.attachmentKey,
  repeatRuleId: entries.repeatRuleId,
};

/** The order of the `entries_by_time` index, reversed. */
export const NEWEST_FIRST = [desc(entries.occurredAt), desc(entries.id)];

const getRecentEntriesQuery = definePreparedQuery((db) =>
  db
    .select(ENTRY_SUMMARY_COLUMNS)
    .from(entries)
    .where(isEntryInLedger(sql.placeholder('ledgerId')))
    .orderBy(...NEWEST_FIRST)
    .limit(RECENT_ENTRY_COUNT)
);

export function listRecentEntries(db: QueryBuilder, ledgerId: string): Promise<EntrySummary[]> {
  return getRecentEntriesQuery(db).all({ ledgerId });
}

/** Returns null for an entry that is deleted or belongs to another ledger. */
export async function findEntry(db: QueryBuilder, ledgerId: string, id: string): Promise<Entry | null> {
  const entry = (await findRecords(db, 'entry', [id])).get(id);
  return entry?.ledgerId === ledgerId && entry.deletedAt === null ? entry : null;
}

async function getStoredEntry(db: QueryBuilder, id: string): Promise<Entry> {
  const entry = (await findRecords(db, 'entry', [id])).get(id);
  if (!entry) throw new Error(`entry ${id} does not exist`);
  return entry;
}

/** Returns the id of the new rule. */
async function createRepeatRule(
  writer: Writer,
  ledgerId: string,
  { type, amountMinor, categoryId, note }: EntryFields,
  schedule: RepeatSchedule
): Promise<string> {
  const id = writer.createId();
  await writer.saveRecords('repeatRule', [{ id, ledgerId, type, amountMinor, categoryId, note, ...schedule }]);
  return id;
}

/** Idempotent: a second call with the same `id` changes nothing. */
export async function createEntry(
  writer: Writer,
  { id, ledgerId, fields, photo, schedule }: EntryInput
): Promise<void> {
  if (await findEntry(writer.db, ledgerId, id)) return;

  const repeatRuleId = schedule ? await createRepeatRule(writer, ledgerId, fields, schedule) : null;
  await writer.saveRecords('entry', [{ ...fields, id, ledgerId, source: 'manual', repeatRuleId, isAutomatic: false }]);
  if (photo) await storeAttachment(writer, photo);
}

/**
 * Changes only the given fields, and marks an occurrence as confirmed. It restores an entry that sync has deleted since
 * the editor opened.
 */
export async function updateEntry(
  writer: Writer,
  { id, fields, photo, schedule }: EntryChanges,
  formCurrency?: string
): Promise<void> {
  const { ledgerId } = await getStoredEntry(writer.db, id);
  const alignedFields = await alignFormAmounts(writer.db, fields, { ledgerId, formCurrency });
  await writer.updateRecord('entry', id, { ...alignedFields, isAutomatic: false, deletedAt: null });
  if (photo) await storeAttachment(writer, photo);
  if (fields.attachmentKey !== undefined) await deleteUnreferencedAttachments(writer);
  if (!schedule) return;

  const entry = await getStoredEntry(writer.db, id);
  if (entry.repeatRuleId === null) {
    await writer.updateRecord('entry', id, {
      repeatRuleId: await createRepeatRule(writer, entry.ledgerId, entry, schedule),
    });
  }
}
