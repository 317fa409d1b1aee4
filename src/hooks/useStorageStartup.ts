import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import type { Clock } from '@/core/clock';
import { createTimeOrderedId } from '@/core/records/timeOrderedIds';
import { NewerDatabaseError } from '@/db/migrate';
import type { WriteContext } from '@/db/write/writer';
import type { AccountManager } from '@/src/services/auth/accountManager';
import { openAccountManager } from '@/src/services/auth/openAccountManager';
import { reportError } from '@/src/services/crashReports';
import { acquireInstanceLock } from '@/src/services/instanceLock';
import { createQueryClient } from '@/src/services/queryClient';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { loadPersistedStores } from '@/src/store/loadPersistedStores';

import { useServices } from './useServices';

type StorageState =
  | { status: 'opening' | 'otherTab' | 'openFailed' | 'newerData' }
  | {
      status: 'ready';
      accountManager: AccountManager;
      context: WriteContext;
      queryClient: QueryClient;
      /** A React key that changes with the database, so that no screen keeps state from another account. */
      databaseKey: string;
    };

// A connection must finish closing before the next one opens the same file.
let previousClose: Promise<void> = Promise.resolve();

function createReadyState(accountManager: AccountManager, clock: Clock): StorageState {
  const { database } = accountManager.store.getState();
  const context: WriteContext = {
    database,
    clock,
    createId: () => createTimeOrderedId(randomUUID()),
    getEntitlement: useEntitlementStore.getState,
  };
  return {
    status: 'ready',
    accountManager,
    context,
    queryClient: createQueryClient(database),
    databaseKey: randomUUID(),
  };
}

/** Loads the saved settings, then opens and migrates the active account's database. It closes on unmount. */
export function useStorageStartup(): { state: StorageState; retryStartup: () => void } {
  const services = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    async function openStorage(): Promise<AccountManager | undefined> {
      try {
        await previousClose;
        await acquireInstanceLock(() => setState({ status: 'otherTab' }));
        await loadPersistedStores();
        const accountManager = await openAccountManager(services);
        setState(createReadyState(accountManager, services.clock));
        accountManager.store.subscribe(({ database }, previousState) => {
          if (database !== previousState.database) setState(createReadyState(accountManager, services.clock));
        });
        return accountManager;
      } catch (error) {
        reportError(error);
        setState({ status: error instanceof NewerDatabaseError ? 'newerData' : 'openFailed' });
        return undefined;
      }
    }

    const opening = openStorage();
    return () => {
      previousClose = opening.then((accountManager) => accountManager?.close()).catch(reportError);
    };
  }, [services, attemptCount]);

  return { state, retryStartup: () => setAttemptCount((count) => count + 1) };
}
