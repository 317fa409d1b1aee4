import { and, eq, inArray } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';

import { lockUser } from '@/server/account/users';
import { type Database, type QueryExecutor, runTransaction } from '@/server/db/database';
import { photos } from '@/server/db/schema';
import { computeSha256 } from '@/server/hashes';
import { ApiError } from '@/server/http/ApiError';

type Photo = typeof photos.$inferSelect;

/** Raster formats only: SVG can contain scripts. */
const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/heic', 'image/avif'];

/** The content determines the type. The file name and the declared type are ignored. */
async function detectContentType(content: Buffer): Promise<string> {
  // file-type rejects on some truncated containers, which are not usable images either.
  const fileType = await fileTypeFromBuffer(content).catch(() => undefined);
  if (!fileType || !PHOTO_CONTENT_TYPES.includes(fileType.mime)) {
    throw new ApiError('unsupported_media_type', `the file must be one of ${PHOTO_CONTENT_TYPES.join(', ')}`);
  }
  return fileType.mime;
}

/** Stores a photo once for each user, and returns its key. */
export async function savePhoto(database: Database, userId: string, content: Buffer, nowMs: number): Promise<string> {
  const contentType = await detectContentType(content);
  const key = computeSha256(content);
  const lastUsedAt = new Date(nowMs);

  await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insert(photos)
      .values({ userId, key, contentType, content, lastUsedAt })
      .onConflictDoUpdate({ target: [photos.userId, photos.key], set: { lastUsedAt } });
  });
  return key;
}

export async function findPhoto(executor: QueryExecutor, userId: string, key: string): Promise<Photo | undefined> {
  const [photo] = await executor
    .select()
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.key, key)));
  return photo;
}

/** Restarts the retention period, because a later edit from an offline device can refer to these photos again. */
export async function markPhotosUsed(
  executor: QueryExecutor,
  userId: string,
  keys: string[],
  nowMs: number
): Promise<void> {
  if (keys.length === 0) return;
  await executor
    .update(photos)
    .set({ lastUsedAt: new Date(nowMs) })
    .where(and(eq(photos.userId, userId), inArray(photos.key, keys)));
}
