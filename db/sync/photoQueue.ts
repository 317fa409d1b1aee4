import { and, desc, eq, isNotNull, isNull, max, notExists } from 'drizzle-orm';

import type { QueryBuilder, Transaction } from '../database';
import { attachments } from '../schema/attachments';
import { entries } from '../schema/records';

export async function listKeysToUpload(db: QueryBuilder): Promise<string[]> {
  const rows = await db.select({ key: attachments.key }).from(attachments).where(eq(attachments.isUploaded, false));
  return rows.map(({ key }) => key);
}

/** Returns the photos that undeleted entries refer to and the device lacks, those of the newest entries first. */
export async function listKeysToDownload(db: QueryBuilder): Promise<string[]> {
  const storedPhoto = db
    .select({ key: attachments.key })
    .from(attachments)
    .where(eq(attachments.key, entries.attachmentKey));
  const rows = await db
    .select({ key: entries.attachmentKey })
    .from(entries)
    .where(and(isNotNull(entries.attachmentKey), notExists(storedPhoto), isNull(entries.deletedAt)))
    .groupBy(entries.attachmentKey)
    .orderBy(desc(max(entries.occurredAt)));
  return rows.flatMap(({ key }) => key ?? []);
}

export async function markPhotoUploaded(transaction: Transaction, key: string): Promise<void> {
  await transaction.db.update(attachments).set({ isUploaded: true }).where(eq(attachments.key, key));
  transaction.markChanged('syncState');
}

export async function insertPhoto(transaction: Transaction, photo: typeof attachments.$inferInsert): Promise<void> {
  await transaction.db.insert(attachments).values(photo).onConflictDoNothing();
  transaction.markChanged('attachment');
}
