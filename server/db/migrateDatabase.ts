import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { CONNECTION_TIMEOUT_MS } from './database';

// The build copies this directory next to the bundles, so the same relative path is valid there.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes processes that start at the same time. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query("select pg_advisory_lock(hashtext('dreamward migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (error) {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause: error });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}
