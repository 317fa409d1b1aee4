import { z } from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The lowercase hex SHA-256 of a photo's bytes, so a device can compute the key before the upload. */
export const attachmentKeySchema = z.string().regex(/^[0-9a-f]{64}$/);

/** POST /media, whose multipart body has one part named `file`. */
export const uploadResponseSchema = z.object({ attachmentKey: attachmentKeySchema });
