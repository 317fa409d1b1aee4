import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, vi } from 'vitest';

import type { Session } from '@/core/api/auth';
import { systemClock } from '@/core/clock';
import { FREE_ENTITLEMENT } from '@/core/plans';
import { listRecentEntries } from '@/db/queries/entries';
import { createLedger, listLedgers } from '@/db/queries/ledgers';
import { runWrite } from '@/db/write/writer';
import { createApiClient } from '@/src/services/api/apiClient';
import { AccountManager } from '@/src/services/auth/accountManager';
import { DatabaseFiles } from '@/src/services/auth/databaseFiles';
import type { KeyValueStorage } from '@/src/services/auth/keyValueStorage';
import { openNodeDatabase } from '@/test/support/nodeDriver';
import { buildEntry } from '@/test/support/testDevice';

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** The app's account services on database files in a temporary directory. */
export async function installApp(baseUrl: string, secureStorage = createMemoryStorage()) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dreamward-accounts-'));
  const network = { isOnline: true };
  const options = {
    api: createApiClient({
      baseUrl,
      fetch: (url, init) => (network.isOnline ? fetch(url, init) : Promise.reject(new Error('offline'))),
    }),
    clock: systemClock,
    files: new DatabaseFiles(createMemoryStorage(), (fileName) => openNodeDatabase(path.join(directory, fileName))),
    secureStorage,
    reportError: vi.fn(),
  };

  const app = {
    directory,
    network,
    secureStorage,
    manager: await AccountManager.open(options),
    getState: () => app.manager.store.getState(),
    async restart() {
      await app.manager.close();
      app.manager = await AccountManager.open(options);
    },
    async signInAndSync({ token, userId, email }: Session) {
      await app.manager.signIn({ token, userId, email });
      await app.manager.syncNow();
    },
    /** Completes onboarding first if there is no ledger. */
    addEntry(note: string): Promise<void> {
      const context = {
        ...app.getState(),
        clock: systemClock,
        createId: randomUUID,
        getEntitlement: () => FREE_ENTITLEMENT,
      };
      return runWrite(context, async (writer) => {
        const [ledger] = await listLedgers(writer.db);
        const ledgerId = ledger?.id ?? (await createLedger(writer, { name: 'Personal', currency: 'USD' }));
        await writer.saveRecords('entry', [buildEntry(ledgerId, { note })]);
      });
    },
    async listVisibleNotes(): Promise<string[]> {
      const { db } = app.getState().database;
      const [ledger] = await listLedgers(db);
      return ledger ? (await listRecentEntries(db, ledger.id)).map(({ note }) => note).sort() : [];
    },
  };

  onTestFinished(async () => {
    await app.manager.close();
    await rm(directory, { recursive: true });
    expect(options.reportError).not.toHaveBeenCalled();
  });
  return app;
}
