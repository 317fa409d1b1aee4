import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { Database } from '@/db/database';
import { createLedger } from '@/db/queries/ledgers';
import { runWrite, type Writer } from '@/db/write/writer';
import { ServicesContext } from '@/src/hooks/useServices';
import type { AppServices } from '@/src/services/appServices';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { PERSISTED_STORES } from '@/src/store/loadPersistedStores';
import { openNodeDriver, readMigrationScripts } from '@/test/support/nodeDriver';
import { TEST_NOW_MS, VIP_ENTITLEMENT } from '@/test/support/testDevice';

interface RenderAppOptions {
  initialUrl?: string;
  /** Set to false for a fresh install. */
  isOnboarded?: boolean;
  isVip?: boolean;
  services?: Partial<AppServices>;
  /** Writes records, or sets stores, before the app starts. */
  seedData?: (writer: Writer, ledgerId: string) => Promise<unknown>;
}

function resetStores() {
  PERSISTED_STORES.forEach((store) => store.setState(store.getInitialState(), true));
}

function renderRoutes(services: AppServices, initialUrl: string) {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
}

/** Starts the app again with only its database and AsyncStorage, as after the end of its process. */
async function restartApp(services: AppServices) {
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  resetStores();
  await AsyncStorage.multiSet([...storedItems]);
  renderRoutes(services, '/');
}

/** Renders the whole app with its real routes on an in-memory SQLite database. Jest's timers are fake. */
export async function renderApp({
  initialUrl = '/',
  isOnboarded = true,
  isVip,
  services,
  seedData,
}: RenderAppOptions = {}) {
  resetStores();
  if (isVip) useEntitlementStore.setState(VIP_ENTITLEMENT);

  const driver = openNodeDriver();
  const appServices: AppServices = {
    clock: { now: () => TEST_NOW_MS },
    // Closing an in-memory database would lose the data that `restartApp` needs.
    openSqlDriver: async () => ({ ...driver, close: async () => undefined }),
    ...services,
  };
  const database = await Database.open(driver, readMigrationScripts());
  const context = { database, clock: appServices.clock, createId: randomUUID, getEntitlement: () => VIP_ENTITLEMENT };

  const ledgerId = await runWrite(context, async (writer) => {
    if (!isOnboarded) return undefined;
    const id = await createLedger(writer, { name: 'Personal', currency: 'USD' });
    await seedData?.(writer, id);
    return id;
  });

  renderRoutes(appServices, initialUrl);
  return { db: database.db, ledgerId, restartApp: () => restartApp(appServices) };
}
