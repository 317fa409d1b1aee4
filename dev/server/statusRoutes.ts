import type { ErrorResponse } from '@/core/api/errors';
import { createApp } from '@/server/http/createApp';
import type { Settings } from '@/server/settings';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';

type DevStatus = { isReady: true; message: null } | { isReady: false; message: string };

export const statusRoutes: FastifyPluginAsync<{ status: DevStatus }> = async (app, { status }) => {
  app.get('/dev/status', async () => status);
};

/** Listens in place of the dev server while PostgreSQL is unavailable, so that the app can show `message`. */
export async function startStatusServer(settings: Settings, message: string): Promise<FastifyInstance> {
  const app = await createApp(settings);
  const errorResponse: ErrorResponse = { code: 'database_unavailable', message };
  app.register(statusRoutes, { status: { isReady: false, message } });
  app.route({
    method: ['GET', 'POST', 'DELETE'],
    url: '/*',
    handler: (_request, reply) => reply.code(503).send(errorResponse),
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
  return app;
}
