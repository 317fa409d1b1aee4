import { uploadResponseSchema } from '@/core/api/media';
import { findAttachmentBytes } from '@/db/queries/attachments';
import { insertPhoto, markPhotoUploaded } from '@/db/sync/photoQueue';
import { hasErrorCode, RequestError } from '@/src/services/api/requestError';

import type { SyncContext } from './syncContext';

const PHOTO_TIMEOUT_MS = 60_000;

async function isPhotoOnServer({ api, token, signal }: SyncContext, key: string): Promise<boolean> {
  try {
    await api.requestEmpty({ method: 'HEAD', path: `/media/${key}`, token, signal });
    return true;
  } catch (error) {
    // A HEAD response has no error code. For a status other than 404, the upload then fails with the right code.
    if (error instanceof RequestError && error.status !== undefined) return false;
    throw error;
  }
}

/** A photo that the server refuses stays queued and blocks no other. */
export async function uploadPhoto(context: SyncContext, key: string): Promise<void> {
  const { api, database, token, signal } = context;
  try {
    if (!(await isPhotoOnServer(context, key))) {
      const file = await findAttachmentBytes(database.db, key);
      if (!file) return;
      await api.requestJson(
        { method: 'POST', path: '/media', form: { file }, token, signal, timeoutMs: PHOTO_TIMEOUT_MS },
        uploadResponseSchema
      );
    }
    await database.runTransaction((transaction) => markPhotoUploaded(transaction, key));
  } catch (error) {
    if (!hasErrorCode(error, 'file_too_large', 'unsupported_media_type')) throw error;
  }
}

/** A photo that the other device has not uploaded yet is left to a later run. */
export async function downloadPhoto({ api, database, token, signal }: SyncContext, key: string): Promise<void> {
  try {
    const bytes = await api.requestBytes({
      method: 'GET',
      path: `/media/${key}`,
      token,
      signal,
      timeoutMs: PHOTO_TIMEOUT_MS,
    });
    await database.runTransaction((transaction) => insertPhoto(transaction, { key, bytes, isUploaded: true }));
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
