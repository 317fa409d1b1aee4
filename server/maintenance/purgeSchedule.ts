import type { FastifyPluginAsync } from 'fastify';

import type { ServerContext } from '@/server/context';
import { HOUR_MS } from '@/server/durations';

import { purgeExpiredData } from './purgeExpiredData';

/** Runs the purge when the server starts listening, and then every hour. */
export const purgeSchedule: FastifyPluginAsync<ServerContext> = async (app, { database, clock }) => {
  let timer: NodeJS.Timeout | undefined;
  let latestRun: Promise<void> | undefined;

  function startPurge(): void {
    latestRun = purgeExpiredData(database, clock.now()).catch((error: unknown) => {
      app.log.error({ err: error }, 'purge failed');
    });
  }

  app.addHook('onListen', async () => {
    startPurge();
    timer = setInterval(startPurge, HOUR_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await latestRun;
  });
};
