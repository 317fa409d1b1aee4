import { userInfo } from 'node:os';

import { CONNECTION_TIMEOUT_MS } from '@/server/db/database';
import { formatStartupError } from '@/server/lifecycle';
import type { Environment } from '@/server/settings';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/dreamward_dev';

const UNDEFINED_DATABASE = '3D000';
const DUPLICATE_DATABASE = '42P04';
const UNIQUE_VIOLATION = '23505';

export function getDatabaseUrl({ DATABASE_URL, PGUSER }: Environment): string {
  const databaseUrl = DATABASE_URL || DEFAULT_DATABASE_URL;
  // pg also accepts socket addresses that are not valid URLs.
  if (!URL.canParse(databaseUrl)) return databaseUrl;

  // pg would default to $USER, which containers often do not set.
  const url = new URL(databaseUrl);
  url.username ||= PGUSER || userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function hasSqlState(error: unknown, ...sqlStates: string[]): boolean {
  return error instanceof DatabaseError && sqlStates.some((sqlState) => sqlState === error.code);
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  const statement = `create database ${databaseName} template template0 encoding 'UTF8'`;
  try {
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  } catch (error) {
    // Another process can create the database at the same time.
    if (!hasSqlState(error, DUPLICATE_DATABASE, UNIQUE_VIOLATION)) throw error;
  }
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!hasSqlState(error, UNDEFINED_DATABASE)) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Its message tells a developer why PostgreSQL cannot be used and what to set. */
export class DatabaseSetupError extends Error {
  override readonly name = 'DatabaseSetupError';

  constructor(databaseUrl: string, cause: unknown) {
    const redactedUrl = databaseUrl.replace(/^([^:]+:\/\/[^:@]*):.*@/, '$1:***@');
    super(
      `The dev server cannot use PostgreSQL at ${redactedUrl}: ${formatStartupError(cause)}.\n` +
        'Start PostgreSQL, or set DATABASE_URL in .env to a role that may create databases and start again, such as ' +
        'DATABASE_URL=postgres://postgres:password@localhost:5432/dreamward_dev'
    );
  }
}
