import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import Libsql from 'libsql';

import { Database } from '@/db/database';
import type { SqlDriver, SqlValue } from '@/db/driver';

const MIGRATIONS_DIRECTORY = path.resolve('db/migrations');

export function readMigrationScripts(): string[] {
  return readdirSync(MIGRATIONS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort()
    .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8'));
}

/** Real SQLite under Node. Like expo-sqlite, it yields to the event loop on every call. */
export function openNodeDriver(filePath = ':memory:'): SqlDriver {
  const connection = new Libsql(filePath);
  const statementCache = new Map<string, (parameters: SqlValue[]) => SqlValue[][]>();

  function prepareStatement(sql: string): (parameters: SqlValue[]) => SqlValue[][] {
    const statement = connection.prepare(sql);
    if (statement.columns().length > 0) return (parameters) => statement.raw().all(parameters) as SqlValue[][];
    return (parameters) => {
      statement.run(parameters);
      return [];
    };
  }

  return {
    async executeScript(script) {
      await setImmediate();
      connection.exec(script);
    },
    async executeStatement(sql, parameters) {
      await setImmediate();
      const runStatement = statementCache.get(sql) ?? prepareStatement(sql);
      statementCache.set(sql, runStatement);
      return runStatement(parameters);
    },
    async close() {
      connection.close();
    },
  };
}

export function openNodeDatabase(filePath?: string): Promise<Database> {
  return Database.open(openNodeDriver(filePath), readMigrationScripts());
}
