import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { BUNDLED_MIGRATIONS } from '@/db/bundledMigrations';
import { Database } from '@/db/database';
import { NewerDatabaseError } from '@/db/migrate';
import type { WriteContext } from '@/db/write/writer';
import { reportError } from '@/src/services/crashReports';
import { acquireInstanceLock } from '@/src/services/instanceLock';
import { createQueryClient } from '@/src/services/queryClient';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { loadPersistedStores } from '@/src/store/loadPersistedStores';

import { useServices } from './useServices';

const DATABASE_FILE_NAME = 'dreamward.db';

type StorageState =
  | { status: 'opening' | 'otherTab' | 'openFailed' | 'newerData' }
  | { status: 'ready'; context: WriteContext; queryClient: QueryClient };

// A connection must finish closing before the next one opens the same file.
let previousClose: Promise<void> = Promise.resolve();

/** Loads the saved settings, then opens and migrates the database. The database closes on unmount. */
export function useStorageStartup(): { state: StorageState; retryStartup: () => void } {
  const { clock, openSqlDriver } = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    async function openStorage(): Promise<Database | undefined> {
      try {
        await previousClose;
        await acquireInstanceLock(() => setState({ status: 'otherTab' }));
        await loadPersistedStores();
        const database = await Database.open(await openSqlDriver(DATABASE_FILE_NAME), BUNDLED_MIGRATIONS);
        const context = { database, clock, createId: randomUUID, getEntitlement: useEntitlementStore.getState };
        setState({ status: 'ready', context, queryClient: createQueryClient(database) });
        return database;
      } catch (error) {
        reportError(error);
        setState({ status: error instanceof NewerDatabaseError ? 'newerData' : 'openFailed' });
        return undefined;
      }
    }

    const opening = openStorage();
    return () => {
      previousClose = opening.then((database) => database?.close()).catch(reportError);
    };
  }, [clock, openSqlDriver, attemptCount]);

  return { state, retryStartup: () => setAttemptCount((count) => count + 1) };
}
