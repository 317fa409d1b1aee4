import { Client } from 'pg';
import { vi } from 'vitest';

import type { ApiClient } from './apiClient';

/** Starts a push and blocks it inside its transaction: the records are written, but the counter is not yet raised. */
export async function startBlockedPush(databaseUrl: string, client: ApiClient, records: unknown[]) {
  const lockHolder = new Client(databaseUrl);
  // The connection fails when a test crashes PostgreSQL.
  lockHolder.on('error', () => {});
  await lockHolder.connect();
  await lockHolder.query('begin; lock table users in share mode');

  const status = client.send('POST', '/sync/push', { records }).then(
    (response) => response.status,
    () => 'disconnected'
  );
  const blockedLocksQuery = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await vi.waitUntil(async () => (await lockHolder.query(blockedLocksQuery)).rowCount, { timeout: 30_000 });

  return { status, unblock: () => lockHolder.end() };
}
