import type { FastifyInstance, FastifyPluginAsync } from 'fastify';

import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import type { ServerContext, ServerServices } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { createApp, type LogStream } from './http/createApp';
import { healthRoutes } from './http/healthRoutes';
import { createRateLimiters } from './http/rateLimiters';
import { purgeSchedule } from './maintenance/purgeSchedule';
import { mediaRoutes } from './media/routes';
import { ratesRoutes } from './rates/routes';
import type { Settings } from './settings';
import { smartRoutes } from './smart/routes';
import { syncRoutes } from './sync/routes';

interface StartOptions {
  settings: Settings;
  services: ServerServices;
  /** Plugins to register in addition to the server's own. */
  plugins?: FastifyPluginAsync[];
  /** Defaults to standard output. */
  logStream?: LogStream;
}

const ROUTE_PLUGINS = [healthRoutes, authRoutes, accountRoutes, syncRoutes, mediaRoutes, ratesRoutes, smartRoutes];

/** Migrates the database and starts listening. Closing the returned instance also closes the pools. */
export async function startServer(options: StartOptions): Promise<FastifyInstance> {
  const { settings, services, plugins = [], logStream } = options;
  await migrateDatabase(settings.DATABASE_URL);

  const app = await createApp(settings, logStream);
  const database = openDatabase({
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
    onConnectionError: (error) => app.log.error({ err: error }, 'lost a connection to PostgreSQL'),
  });
  app.addHook('onClose', async () => {
    await Promise.all([services.parserPool.close(), database.$client.end()]);
  });

  const rateLimiters = createRateLimiters(database, settings);
  const context: ServerContext = { ...services, settings, database, rateLimiters };
  for (const routes of ROUTE_PLUGINS) app.register(routes, context);
  for (const plugin of plugins) app.register(plugin);
  app.register(purgeSchedule, context);

  await app.listen({ host: settings.HOST, port: settings.PORT });
  return app;
}
