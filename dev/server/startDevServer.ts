import { createServices } from '@/server/createServices';
import { migrateDatabase } from '@/server/db/migrateDatabase';
import { type Environment, parseSettings, type Settings } from '@/server/settings';
import { startServer } from '@/server/startServer';
import type { FastifyInstance } from 'fastify';

import { billingRoutes } from './billingRoutes';
import { DatabaseSetupError, ensureDatabase, getDatabaseUrl } from './databaseSetup';
import { DEV_ENVIRONMENT, WORKER_SOURCE_PATH } from './environment';
import { createProviderSettings, identityProviderRoutes } from './identityProviderRoutes';
import { startMailbox } from './mailbox';
import { INBOX_PATH, mailRoutes } from './mailRoutes';
import { statusRoutes } from './statusRoutes';

/** The URL at which the app reaches this server. Its host differs from localhost for a phone on the local network. */
function getServerUrl({ EXPO_PUBLIC_API_URL = 'http://localhost' }: Environment, port: number): string {
  return `http://${new URL(EXPO_PUBLIC_API_URL).hostname}:${port}`;
}

export function parseDevSettings(environment: Environment): Settings {
  return parseSettings({
    ...DEV_ENVIRONMENT,
    ...environment,
    DATABASE_URL: getDatabaseUrl(environment),
    // startDevServer replaces this value when the mailbox has a port.
    SMTP_URL: 'smtp://127.0.0.1',
  });
}

/** Creates and migrates the database. Rejects with a DatabaseSetupError. */
export async function prepareDatabase({ DATABASE_URL }: Settings): Promise<void> {
  try {
    await ensureDatabase(DATABASE_URL);
    await migrateDatabase(DATABASE_URL);
  } catch (error) {
    throw new DatabaseSetupError(DATABASE_URL, error);
  }
}

/** Starts the real server with a local mailbox, identity provider and billing service. */
export async function startDevServer(environment: Environment): Promise<FastifyInstance> {
  const baseSettings = parseDevSettings(environment);
  await prepareDatabase(baseSettings);

  const serverUrl = getServerUrl(environment, baseSettings.PORT);
  const provider = createProviderSettings(serverUrl);
  const mailbox = await startMailbox();
  const settings = {
    ...baseSettings,
    SMTP_URL: mailbox.smtpUrl,
    OIDC_PROVIDERS: [...baseSettings.OIDC_PROVIDERS, provider],
  };
  const services = createServices(settings, WORKER_SOURCE_PATH);

  async function registerDevRoutes(app: FastifyInstance): Promise<void> {
    app.register(statusRoutes, { status: { isReady: true, message: null } });
    app.register(mailRoutes, { mailbox });
    app.register(billingRoutes, { clock: services.clock });
    app.register(identityProviderRoutes, { issuer: provider.issuer });
    app.addHook('onClose', () => mailbox.close());
  }

  const app = await startServer({ settings, services, plugins: [registerDevRoutes] });
  console.log(`Dev server:    ${serverUrl}\nSign-in codes: ${serverUrl}${INBOX_PATH}`);
  return app;
}
