import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from './driver';

const MAX_CACHED_SQL_COUNT = 200;

async function finalizeStatement(statement: SQLiteStatement): Promise<void> {
  // SQLite reports a failed statement's error again when it is finalized; the caller has already received it.
  await statement.finalizeAsync().catch(() => undefined);
}

/**
 * On Android, Expo looks up a statement on a worker thread without locking its registry, so a call can fail or crash
 * while another statement is being prepared (https://github.com/expo/expo/issues/48995).
 */
function serializeCalls(executeStatement: SqlDriver['executeStatement']): SqlDriver['executeStatement'] {
  const mutex = new Mutex();
  return (sql, parameters) => mutex.runExclusive(() => executeStatement(sql, parameters));
}

export async function openExpoDriver(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  // Without shared memory, which the browser build lacks, SQLite uses a write-ahead log only in this mode.
  if (process.env.EXPO_OS === 'web') await connection.execAsync('pragma locking_mode = exclusive');
  // A statement has one cursor, so it is removed from this cache while it runs.
  const idleStatementsBySql = new Map<string, SQLiteStatement[]>();

  async function finalizeIdleStatements(): Promise<void> {
    const statements = [...idleStatementsBySql.values()].flat();
    idleStatementsBySql.clear();
    for (const statement of statements) await finalizeStatement(statement);
  }

  async function executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    if (idleStatementsBySql.size >= MAX_CACHED_SQL_COUNT) await finalizeIdleStatements();
    const statement = idleStatementsBySql.get(sql)?.pop() ?? (await connection.prepareAsync(sql));
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      const rows = await result.getAllAsync();
      idleStatementsBySql.set(sql, [...(idleStatementsBySql.get(sql) ?? []), statement]);
      return rows;
    } catch (error) {
      await finalizeStatement(statement);
      throw error;
    }
  }

  return {
    executeScript: (script) => connection.execAsync(script),
    executeStatement: process.env.EXPO_OS === 'android' ? serializeCalls(executeStatement) : executeStatement,
    async close() {
      await finalizeIdleStatements();
      await connection.closeAsync();
    },
  };
}
