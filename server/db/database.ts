import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

/** The database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

export const CONNECTION_TIMEOUT_MS = 5000;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

interface DatabaseOptions {
  url: string;
  poolSize: number;
  onConnectionError: (error: Error) => void;
}

export function openDatabase({ url, poolSize, onConnectionError }: DatabaseOptions): Database {
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Releases a user's lock if the host that holds it disappears without closing its connection.
    idle_in_transaction_session_timeout: 30_000,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle clients only.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Use this instead of `database.transaction`, which never releases its pooled connection if BEGIN fails. */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: QueryExecutor) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(runQueries);
  } finally {
    client.release();
  }
}
