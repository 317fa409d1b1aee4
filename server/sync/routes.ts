import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
  SYNC_LIMITS,
} from '@/core/api/sync';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { getSession, requireSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';

import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

export const syncRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  requireSession(app, context);

  app.post(
    '/sync/push',
    { bodyLimit: SYNC_LIMITS.maxPushBytes, schema: { body: pushRequestSchema, response: { 200: pushResponseSchema } } },
    async (request) => pushRecords(context, getSession(request).userId, request.body)
  );

  app.get(
    '/sync/pull',
    { schema: { querystring: pullQuerySchema, response: { 200: pullResponseSchema } } },
    async (request) => pullRecords(context, getSession(request).userId, request.query)
  );
};
