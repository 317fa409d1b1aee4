import { and, eq, gt, isNull, notExists, or } from 'drizzle-orm';

import { MILLISECONDS_PER_DAY } from '@/core/calendar/day';

import { isInList } from '../bulk';
import type { QueryBuilder } from '../database';
import { attachments } from '../schema/attachments';
import { entries } from '../schema/records';
import type { Writer } from '../write/writer';

/** A deleted entry keeps its photo for as long as the server does, so that the entry can be restored with it. */
const DELETED_ENTRY_RETENTION_MS = 30 * MILLISECONDS_PER_DAY;

export type AttachmentInput = Pick<typeof attachments.$inferInsert, 'key' | 'bytes'>;

/** Returns null for a photo that sync has not downloaded yet. */
export async function findAttachmentBytes(db: QueryBuilder, key: string): Promise<Uint8Array | null> {
  const row = await db.select({ bytes: attachments.bytes }).from(attachments).where(eq(attachments.key, key)).get();
  return row?.bytes ?? null;
}

/** Call it in the transaction that saves the photo's entry. A known photo is queued again, as the server may have purged it. */
export async function storeAttachment(writer: Writer, { key, bytes }: AttachmentInput): Promise<void> {
  await writer.db
    .insert(attachments)
    .values({ key, bytes, isUploaded: false })
    .onConflictDoUpdate({ target: attachments.key, set: { isUploaded: false } });
  writer.markChanged('attachment');
}

export async function deleteUnreferencedAttachments(writer: Writer): Promise<void> {
  const { db } = writer;
  const isRetained = or(
    isNull(entries.deletedAt),
    gt(entries.deletedAt, writer.serverNowMs - DELETED_ENTRY_RETENTION_MS)
  );
  const referencingEntries = db
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.attachmentKey, attachments.key), isRetained));
  const rows = await db.select({ key: attachments.key }).from(attachments).where(notExists(referencingEntries));
  if (rows.length === 0) return;

  const unreferencedKeys = rows.map(({ key }) => key);
  await db.delete(attachments).where(isInList(attachments.key, unreferencedKeys));
  writer.markChanged('attachment');
}
