import { asc, isNull } from 'drizzle-orm';

import { createLedger, listLedgers } from '@/db/queries/ledgers';
import { entries } from '@/db/schema/records';
import type { RecordInput } from '@/db/write/writer';
import { syncDevice, type Interceptor } from '@/test/support/syncDevice';
import { buildEntry, createTestDevice, TEST_NOW_MS, type TestDevice } from '@/test/support/testDevice';
import type { TestServer } from '@/test/support/testServer';

export const isPush = (url: string) => url.endsWith('/sync/push');

/** Runs `work` once, while the first push is on its way to the server. */
export function runDuringFirstPush(work: () => Promise<unknown>): Interceptor {
  let hasRun = false;
  return async (url, send) => {
    if (isPush(url) && !hasRun) {
      hasRun = true;
      await work();
    }
    return send();
  };
}

/** A new account. The server's clock and its devices' clocks start equal. */
export async function createAccount(server: TestServer) {
  server.clock.set(TEST_NOW_MS);
  const user = await server.createUser();
  const devices: TestDevice[] = [];

  function connectDevice(device: TestDevice) {
    devices.push(device);
    device.state.nowMs = server.clock.now();
    const getLedgerId = async () => (await listLedgers(device.db))[0]!.id;
    const listEntries = () =>
      device.db.select().from(entries).where(isNull(entries.deletedAt)).orderBy(asc(entries.note));

    async function addEntries(count: number, fields?: Partial<RecordInput<'entry'>>) {
      const ledgerId = await getLedgerId();
      const newEntries = Array.from({ length: count }, () => buildEntry(ledgerId, fields));
      await device.write((writer) => writer.saveRecords('entry', newEntries));
      return newEntries.map(({ id }) => id);
    }

    return {
      ...device,
      getLedgerId,
      listEntries,
      addEntries,
      listNotes: async () => (await listEntries()).map(({ note }) => note),
      addEntry: async (fields?: Partial<RecordInput<'entry'>>) => (await addEntries(1, fields))[0]!,
      editNote: (id: string, note: string) => device.write((writer) => writer.updateRecord('entry', id, { note })),
      deleteEntry: (id: string) => device.write((writer) => writer.deleteRecord('entry', id)),
      runSync: (intercept?: Interceptor) => syncDevice(device, { url: server.url, session: user, intercept }),
    };
  }

  return {
    /** A client that is independent of the app. */
    user,
    async addOnboardedDevice(currency = 'USD') {
      const device = connectDevice(await createTestDevice());
      await device.write((writer) => createLedger(writer, { name: 'Personal', currency }));
      return device;
    },
    addEmptyDevice: async () => connectDevice(await createTestDevice()),
    advanceTime(durationMs: number) {
      server.clock.advance(durationMs);
      for (const { state } of devices) state.nowMs += durationMs;
    },
  };
}

/** Two devices that have synced one ledger with one entry. */
export async function createSyncedPair(server: TestServer) {
  const account = await createAccount(server);
  const phone = await account.addOnboardedDevice();
  const tablet = await account.addEmptyDevice();
  const entryId = await phone.addEntry({ note: 'original' });
  await phone.runSync();
  await tablet.runSync();
  return { ...account, phone, tablet, entryId };
}

export async function syncInOrder(...devices: { runSync(): Promise<void> }[]) {
  for (const device of devices) await device.runSync();
}
