import type { Session } from '@/core/api/auth';
import type { Clock } from '@/core/clock';
import type { Database } from '@/db/database';
import { claimDatabase } from '@/db/sync/ownership';
import { findSyncState } from '@/db/sync/state';
import { createApiClient } from '@/src/services/api/apiClient';
import { runSync } from '@/src/services/sync/runSync';

/** Receives each request's URL and a function that sends it, so it can drop, delay or observe the request. */
export type Interceptor = (url: string, send: () => Promise<Response>) => Promise<Response>;

interface SyncOptions {
  url: string;
  session: Session;
  intercept?: Interceptor;
}

/** Runs the app's sync once. The first call assigns the device's database to the account. */
export async function syncDevice(
  { database, clock }: { database: Database; clock: Clock },
  { url: baseUrl, session, intercept = (_, send) => send() }: SyncOptions
) {
  if (!(await findSyncState(database.db)))
    await database.runTransaction((transaction) => claimDatabase(transaction, session));
  const api = createApiClient({ baseUrl, fetch: (url, options) => intercept(url, () => fetch(url, options)) });
  await runSync({ database, clock, api, token: session.token });
}
