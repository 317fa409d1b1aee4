export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection. Calls of `executeStatement` can overlap, also with the same `sql`. */
export interface SqlDriver {
  /** Runs one or more statements that have no parameters. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Commits if `work` resolves, and rolls back if it rejects. */
export async function runInTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await driver.executeScript('begin immediate');
  try {
    const result = await work();
    await driver.executeScript('commit');
    return result;
  } catch (error) {
    // After some errors (a full disk) SQLite has already rolled back, and this failure would hide the cause.
    await driver.executeScript('rollback').catch(() => undefined);
    throw error;
  }
}
