import { sql } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ServerContext } from '@/server/context';

import { ApiError } from './ApiError';

export const healthRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, { database }) => {
  app.get('/health', async () => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      throw new ApiError('database_unavailable', 'PostgreSQL is not reachable', { cause: error });
    }
    return { status: 'ok' };
  });
};
