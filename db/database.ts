import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { RECORD_KINDS } from '@/core/records/kinds';

import { runInTransaction, type SqlDriver } from './driver';
import { applyMigrations } from './migrate';

/** Drizzle's own `transaction` is omitted because it would bypass the lock. */
export type QueryBuilder = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

export const DATA_TOPICS = [...RECORD_KINDS, 'attachment', 'draft', 'tip', 'syncQueue', 'syncState'] as const;

/** A group of tables. Transactions report the topics that they change, and queries name the topics that they read. */
export type DataTopic = (typeof DATA_TOPICS)[number];

export type ChangeListener = (changedTopics: ReadonlySet<DataTopic>) => void;

export interface Transaction {
  db: QueryBuilder;
  /** Listeners receive the topic after the commit. */
  markChanged(topic: DataTopic): void;
}

function createQueryBuilder(executeStatement: SqlDriver['executeStatement']): QueryBuilder {
  return drizzle(async (sql, parameters, method) => {
    const rows = await executeStatement(sql, parameters);
    // For `get`, Drizzle expects one row, or undefined for no match, although its callback type requires an array.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}

/** A read takes one permit of the lock, and a transaction takes all of them. */
const LOCK_PERMIT_COUNT = 16;

/**
 * Puts a read-write lock around one connection. Without it, a statement issued during another caller's transaction
 * would become part of it and be rolled back with it. Reads overlap, so that a screen's queries share their latency.
 */
export class Database {
  /** For reads. Inside a transaction use `Transaction.db`: this builder would wait for that transaction to end. */
  readonly db: QueryBuilder;

  private readonly transactionDb: QueryBuilder;
  private readonly lock = new Semaphore(LOCK_PERMIT_COUNT);
  private readonly listeners = new Set<ChangeListener>();

  private constructor(private readonly driver: SqlDriver) {
    this.transactionDb = createQueryBuilder((sql, parameters) => driver.executeStatement(sql, parameters));
    this.db = createQueryBuilder((sql, parameters) =>
      this.lock.runExclusive(() => driver.executeStatement(sql, parameters))
    );
  }

  /** Migrates the database. On failure it closes `driver` and leaves the stored data unchanged. */
  static async open(driver: SqlDriver, migrationScripts: readonly string[]): Promise<Database> {
    try {
      // `synchronous = full` makes each commit durable across a power loss.
      // The cache grows only as pages are read. Its limit holds the pages that a search of 100,000 entries scans.
      await driver.executeScript('pragma journal_mode = wal; pragma synchronous = full; pragma cache_size = -64000;');
      // Otherwise each multi-row statement copies the pages that it changes to a temporary file.
      await driver.executeScript('pragma temp_store = memory');
      // A checkpoint every 32 MB, not 4 MB, copies a page once for several sync pages. The log then shrinks to 4 MB.
      await driver.executeScript('pragma wal_autocheckpoint = 8000; pragma journal_size_limit = 4000000;');
      await applyMigrations(driver, migrationScripts);
    } catch (error) {
      await driver.close();
      throw error;
    }
    return new Database(driver);
  }

  /** Runs `work` atomically, with no plan check or stamping. User edits go through `runWrite` instead. */
  async runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const changedTopics = new Set<DataTopic>();
    const transaction: Transaction = { db: this.transactionDb, markChanged: (topic) => changedTopics.add(topic) };
    const result = await this.runWithWriteLock(() => runInTransaction(this.driver, () => work(transaction)));
    this.notifyListeners(changedTopics);
    return result;
  }

  /** For a caller that collects the topics of several commits. `runTransaction` reports its own. */
  notifyListeners(changedTopics: ReadonlySet<DataTopic>): void {
    if (changedTopics.size > 0) this.listeners.forEach((listener) => listener(changedTopics));
  }

  /** Calls `listener` after each commit that changed data. Returns a function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Rewrites the file and empties the write-ahead log, so that neither keeps the content of deleted rows. */
  vacuum(): Promise<void> {
    return this.runWithWriteLock(() => this.driver.executeScript('vacuum; pragma wal_checkpoint(truncate);'));
  }

  close(): Promise<void> {
    return this.runWithWriteLock(() => this.driver.close());
  }

  private runWithWriteLock<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.lock.runExclusive(work, LOCK_PERMIT_COUNT);
  }
}
