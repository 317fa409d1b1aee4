import { randomBytes } from 'node:crypto';

import { getTableName, sql } from 'drizzle-orm';

import { ensureDatabase, getDatabaseUrl, replaceDatabaseName, runStatement } from '@/dev/server/databaseSetup';
import { loadEnvironment } from '@/dev/server/environment';
import { type Database, runTransaction } from '@/server/db/database';
import * as schema from '@/server/db/schema';

/** The rows of each table as JSON, by table name. */
export type DatabaseBackup = Record<string, string>;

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

/** Copies all rows into memory, which is much faster than pg_dump. */
export async function createBackup(database: Database): Promise<DatabaseBackup> {
  const columns = TABLES.map(
    (table) => sql`(select json_agg(t)::text from ${table} t) as ${sql.identifier(getTableName(table))}`
  );
  const { rows } = await database.execute<DatabaseBackup>(sql`select ${sql.join(columns, sql`, `)}`);
  return { ...rows[0] };
}

export function loadBackup(database: Database, backup: DatabaseBackup) {
  return runTransaction(database, async (transaction) => {
    for (const table of TABLES) {
      await transaction.delete(table);
      await transaction.execute(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${backup[getTableName(table)]})`
      );
    }
  });
}
