import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from './driver';

const MAX_CACHED_STATEMENTS = 200;

export async function openExpoDriver(fileName: string): Promise<SqlDriver> {
  const connection = await openDatabaseAsync(fileName);
  // Without shared memory, which the browser build lacks, SQLite uses a write-ahead log only in this mode.
  if (process.env.EXPO_OS === 'web') await connection.execAsync('pragma locking_mode = exclusive');
  const statementCache = new Map<string, SQLiteStatement>();

  async function clearStatementCache(): Promise<void> {
    for (const statement of statementCache.values()) {
      // SQLite reports a failed statement's error again when it is finalized; the caller has already received it.
      await statement.finalizeAsync().catch(() => undefined);
    }
    statementCache.clear();
  }

  return {
    executeScript: (script) => connection.execAsync(script),

    async executeStatement(sql, parameters) {
      if (statementCache.size >= MAX_CACHED_STATEMENTS) await clearStatementCache();
      const statement = statementCache.get(sql) ?? (await connection.prepareAsync(sql));
      statementCache.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        await clearStatementCache();
        throw error;
      }
    },

    async close() {
      await clearStatementCache();
      await connection.closeAsync();
    },
  };
}
