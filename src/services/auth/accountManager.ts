import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/core/api/auth';
import type { Clock } from '@/core/clock';
import type { Database } from '@/db/database';
import { claimDatabase, eraseDatabase, moveDatabaseContent, releaseDatabase } from '@/db/sync/ownership';
import { findSyncState } from '@/db/sync/state';
import type { ApiClient } from '@/src/services/api/apiClient';
import { runSync } from '@/src/services/sync/runSync';
import { SyncScheduler, type SyncActivity } from '@/src/services/sync/syncScheduler';

import { requestAccountDeletion, revokeSession } from './authRequests';
import type { DatabaseFiles } from './databaseFiles';
import type { KeyValueStorage } from './keyValueStorage';
import { loadSession, removeSession, saveSession } from './storedSession';

interface AccountManagerOptions {
  /** Without it, the device stays signed out. */
  api: ApiClient | undefined;
  clock: Clock;
  files: DatabaseFiles;
  secureStorage: KeyValueStorage;
  reportError: (error: unknown) => void;
}

export interface AccountState {
  /** The data that the screens show. It belongs to the account of `session`, or to the last account that signed in. */
  database: Database;
  session: Session | null;
  /** True after the server ended the session, until the next sign-in. */
  isSessionExpired: boolean;
  /** Files of another user id with the session's address: the account was deleted, or lost in a server restore. */
  earlierFileIndexes: number[];
  syncActivity: SyncActivity;
  pulledRecordCount: number;
}

/** Owns the open database, the session and its sync. Account operations run one at a time. */
export class AccountManager {
  readonly store: StoreApi<AccountState>;

  private readonly mutex = new Mutex();
  private sync?: { scheduler: SyncScheduler; unsubscribe: () => void };

  private constructor(
    private readonly options: AccountManagerOptions,
    database: Database,
    session: Session | null
  ) {
    this.store = createStore<AccountState>(() => ({
      database,
      session,
      isSessionExpired: false,
      earlierFileIndexes: [],
      syncActivity: 'running',
      pulledRecordCount: 0,
    }));
  }

  /** Opens the active database and resumes the stored session. Sync starts in the background. */
  static async open(options: AccountManagerOptions): Promise<AccountManager> {
    const { api, files, secureStorage, reportError } = options;
    const database = await files.openActiveFile();
    // An unreadable keychain must not keep the user from their data.
    const session = api && (await loadSession(secureStorage, database).catch(reportError));
    const manager = new AccountManager(options, database, session ?? null);
    if (session) manager.mutex.runExclusive(() => manager.startSession(session));
    return manager;
  }

  /** Data that belongs to no account becomes this account's. Another account's data stays in its own file. */
  signIn(session: Session): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.stopSync();
      const previousDatabase = this.state.database;
      const previousOwner = await findSyncState(previousDatabase.db);
      const isOtherAccount = previousOwner !== null && previousOwner.userId !== session.userId;
      const database = isOtherAccount ? await this.options.files.activateFileOfUser(session.userId) : previousDatabase;
      try {
        if (!(await findSyncState(database.db)))
          await database.runTransaction((transaction) => claimDatabase(transaction, session));
        await saveSession(this.options.secureStorage, session);
        this.store.setState({ database, session, isSessionExpired: false, syncActivity: 'running' });
      } finally {
        // The screens must use the active file, also if the sign-in failed after the switch.
        this.store.setState({ database });
        if (isOtherAccount) await previousDatabase.close();
      }
      await this.startSession(session);
    });
  }

  /** Keeps the data and the queue. It also works offline, in which case the token expires on the server. */
  signOut(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { api, token } = this.getCredentials();
      await this.endSession({ isSessionExpired: false });
      revokeSession(api, token).catch(() => undefined);
    });
  }

  /** Keeps the device's data, which then belongs to no account. */
  deleteAccount(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { api, token } = this.getCredentials();
      await this.stopSync();
      try {
        await requestAccountDeletion(api, token);
        await this.state.database.runTransaction(releaseDatabase);
      } catch (error) {
        this.startSync();
        throw error;
      }
      await this.endSession({ isSessionExpired: false });
    });
  }

  /** Erases the data that a deleted account left. The files of other accounts are kept. */
  eraseUnownedData(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (await findSyncState(this.state.database.db)) throw new Error('the active database belongs to an account');
      await eraseDatabase(this.state.database);
    });
  }

  resolveEarlierData(action: 'add' | 'erase'): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.stopSync();
      try {
        for (const index of this.state.earlierFileIndexes) {
          await (action === 'add' ? this.importFile(index) : this.options.files.runWithFile(index, eraseDatabase));
        }
        this.store.setState({ earlierFileIndexes: [] });
      } finally {
        if (this.state.session) this.startSync();
      }
    });
  }

  /** Resolves when the run has ended. `syncActivity` has its outcome. */
  async syncNow(): Promise<void> {
    await this.mutex.waitForUnlock();
    await this.sync?.scheduler.syncNow();
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.stopSync();
      await this.state.database.close();
    });
  }

  private get state(): AccountState {
    return this.store.getState();
  }

  private getCredentials(): { api: ApiClient; token: string } {
    const { api } = this.options;
    const { session } = this.state;
    if (!api || !session) throw new Error('the device is not signed in');
    return { api, token: session.token };
  }

  private importFile(index: number): Promise<void> {
    return this.options.files.runWithFile(index, (source) => moveDatabaseContent(source, this.state.database));
  }

  private async checkInactiveFiles({ userId, email }: Session): Promise<void> {
    const earlierFileIndexes: number[] = [];
    for (const { index, owner } of await this.options.files.listInactiveFiles()) {
      // An account has a second file if it signed in while the active file belonged to no account.
      if (owner?.userId === userId) await this.importFile(index);
      else if (email !== null && owner?.email === email) earlierFileIndexes.push(index);
    }
    this.store.setState({ earlierFileIndexes });
  }

  private async startSession(session: Session): Promise<void> {
    await this.checkInactiveFiles(session).catch(this.options.reportError);
    this.startSync();
  }

  private async endSession({ isSessionExpired }: Pick<AccountState, 'isSessionExpired'>): Promise<void> {
    await removeSession(this.options.secureStorage);
    await this.stopSync();
    this.store.setState({ session: null, isSessionExpired, earlierFileIndexes: [] });
  }

  private startSync(): void {
    const { clock, reportError } = this.options;
    const { database, session } = this.state;
    const onPullProgress = (pulledRecordCount: number): void => this.store.setState({ pulledRecordCount });
    const context = { ...this.getCredentials(), database, clock, onPullProgress };
    const expireSession = async (): Promise<void> => {
      if (this.state.session === session) await this.endSession({ isSessionExpired: true });
    };

    const scheduler = new SyncScheduler({
      runSync: (signal, timeoutCount) => runSync({ ...context, signal, timeoutCount }),
      onActivityChange: (syncActivity) => this.store.setState({ syncActivity, pulledRecordCount: 0 }),
      onUnauthorized: () => this.mutex.runExclusive(expireSession).catch(reportError),
      reportError,
    });
    const unsubscribe = database.subscribe((topics) => {
      if (topics.has('syncQueue')) scheduler.syncSoon();
    });
    this.sync = { scheduler, unsubscribe };
    scheduler.syncNow();
  }

  private async stopSync(): Promise<void> {
    this.sync?.unsubscribe();
    await this.sync?.scheduler.stop();
    this.sync = undefined;
  }
}
