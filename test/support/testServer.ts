import { randomUUID } from 'node:crypto';

import { signProof } from '@/dev/server/entitlementProofs';
import { DEV_ENVIRONMENT, WORKER_SOURCE_PATH } from '@/dev/server/environment';
import { type Mailbox, startMailbox } from '@/dev/server/mailbox';
import { findOrCreateUserByEmail } from '@/server/account/users';
import { createSession } from '@/server/auth/sessions';
import type { ServerServices } from '@/server/context';
import { createServices } from '@/server/createServices';
import { openDatabase } from '@/server/db/database';
import { DAY_MS } from '@/server/durations';
import { purgeExpiredData } from '@/server/maintenance/purgeExpiredData';
import { type Environment, parseSettings } from '@/server/settings';
import { startServer } from '@/server/startServer';
import { renewAllEpochs } from '@/server/sync/epochs';

import { createApiClient, createEmail, type SignedInClient, signInWithCode } from './apiClient';
import { createBackup, createPostgresDatabase, loadBackup } from './postgresDatabase';
import { createServerClock } from './serverClock';

interface TestServerOptions {
  /** Overrides settings, such as `{ SESSION_LIFETIME_DAYS: '3650' }`. */
  environment?: Environment;
  /** Replaces services, such as the parser pool. */
  services?: Partial<Omit<ServerServices, 'clock'>>;
  /** Fixes the clock at this time before the server starts. */
  now?: number | string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

function readLatestCode(mailbox: Mailbox, email: string) {
  const code = mailbox.listMessages(email.trim())[0]?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`the mailbox has no code for ${email}`);
  return code;
}

/** Starts the real server in this process, on a free port, with its own PostgreSQL database and SMTP mailbox. */
export async function startTestServer({ environment, services, now }: TestServerOptions = {}) {
  const ownDatabase = environment?.DATABASE_URL ? undefined : await createPostgresDatabase();
  const mailbox = await startMailbox();
  const clock = createServerClock();
  if (now !== undefined) clock.set(now);
  const logLines: string[] = [];
  const settings = parseSettings({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: ownDatabase?.url,
    DATABASE_POOL_SIZE: '4',
    SMTP_URL: mailbox.smtpUrl,
    PORT: '0',
    ...environment,
  });

  const app = await startServer({
    settings,
    services: { ...createServices(settings, WORKER_SOURCE_PATH), ...services, clock },
    logStream: { write: (line) => logLines.push(line) },
  });
  const database = openDatabase({ url: settings.DATABASE_URL, poolSize: 2, onConnectionError: () => {} });
  const url = app.listeningOrigin;
  const readCode = (email: string) => readLatestCode(mailbox, email);

  return {
    url,
    clock,
    mailbox,
    logLines,
    /** A separate connection pool for assertions. */
    database,
    databaseUrl: settings.DATABASE_URL,
    /** A client without a session. */
    client: createApiClient({ url }),
    readCode,
    /** Signs in through SMTP, as a new user if `email` is omitted. */
    signIn: (email?: string) => signInWithCode({ url, readCode }, email),
    /** Like `signIn` for a new user, but without the SMTP exchange, which takes over 100 ms. */
    async createUser(): Promise<SignedInClient> {
      const user = await findOrCreateUserByEmail(database, createEmail(), clock.now());
      const session = await createSession({ database, clock, settings }, user);
      return { ...session, ...createApiClient({ url, token: session.token }) };
    },
    /** Returns a value for the X-Entitlement header that is valid for 30 days. */
    createProof: (subject: string = randomUUID()) => signProof(subject, new Date(clock.now() + 30 * DAY_MS)),
    /** Runs the 30-day purge at the time of `clock`. */
    purge: () => purgeExpiredData(database, clock.now()),
    createBackup: () => createBackup(database),
    /** With `renewEpoch: false`, simulates an operator who restores without the restore command. */
    async restoreBackup(backup: string, { renewEpoch = true } = {}) {
      await loadBackup(database, backup);
      if (renewEpoch) await renewAllEpochs(database);
    },
    async close() {
      await Promise.all([app.close(), mailbox.close(), database.$client.end()]);
      await ownDatabase?.drop();
    },
  };
}
