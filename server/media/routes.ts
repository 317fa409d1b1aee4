import { attachmentKeySchema, MAX_PHOTO_BYTES, uploadResponseSchema } from '@/core/api/media';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { getSession, requireSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { readMultipart } from '@/server/http/readMultipart';

import { findPhoto, savePhoto } from './photos';

const UPLOAD_LIMITS = { maxFileBytes: MAX_PHOTO_BYTES, maxFieldBytes: 1024 };

export const mediaRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const { database, clock, rateLimiters } = context;
  requireSession(app, context);

  app.post('/media', { schema: { response: { 200: uploadResponseSchema } } }, async (request) => {
    const { userId } = getSession(request);
    await rateLimiters.photosPerUser.consume(userId);

    const { file } = await readMultipart(request, UPLOAD_LIMITS);
    if (!file) throw new ApiError('invalid_request', 'the multipart body has no file');
    return { attachmentKey: await savePhoto(database, userId, file, clock.now()) };
  });

  app.get('/media/:key', { schema: { params: z.object({ key: z.string() }) } }, async (request, reply) => {
    const { data: key } = attachmentKeySchema.safeParse(request.params.key);
    const photo = key && (await findPhoto(database, getSession(request).userId, key));
    if (!photo) throw new ApiError('not_found', 'this account has no photo with that key');
    return reply.type(photo.contentType).send(photo.content);
  });
};
