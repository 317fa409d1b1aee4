import { randomBytes } from 'node:crypto';

import { getTableName, sql } from 'drizzle-orm';

import { ensureDatabase, getDatabaseUrl, replaceDatabaseName, runStatement } from '@/dev/server/databaseSetup';
import { loadEnvironment } from '@/dev/server/environment';
import { type Database, runTransaction } from '@/server/db/database';
import * as schema from '@/server/db/schema';

// Other tables refer to `users`, so it is first.
const TABLES = [...new Set([schema.users, ...Object.values(schema)])];

/** Returns the URL of a database that does not exist yet, on the server that DATABASE_URL names. */
export function reservePostgresDatabase() {
  const serverUrl = getDatabaseUrl(loadEnvironment());
  const name = `dreamward_test_${randomBytes(6).toString('hex')}`;
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () =>
      runStatement(replaceDatabaseName(serverUrl, 'postgres'), `drop database if exists ${name} with (force)`),
  };
}

export async function createPostgresDatabase() {
  const database = reservePostgresDatabase();
  await ensureDatabase(database.url);
  return database;
}

/** Returns the rows of all tables as JSON, which is much faster than pg_dump. */
export async function createBackup(database: Database) {
  const entries = TABLES.map((table) => sql`${getTableName(table)}::text, (select json_agg(${table}) from ${table})`);
  const { rows } = await database.execute(sql`select json_build_object(${sql.join(entries, sql`, `)})::text as backup`);
  return String(rows[0]?.backup);
}

export function loadBackup(database: Database, backup: string) {
  return runTransaction(database, async (transaction) => {
    for (const table of TABLES) {
      const rows = sql`(${backup}::json ->> ${getTableName(table)}::text)::json`;
      await transaction.delete(table);
      await transaction.execute(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows})`
      );
    }
  });
}
