import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { SYNC_LIMITS } from '@/core/api/sync';
import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { entries } from '@/db/schema/records';
import { listRejections } from '@/db/sync/pushResults';
import { countPendingChanges, getSyncState } from '@/db/sync/state';
import { DAY_MS, MINUTE_MS } from '@/server/durations';
import { RequestError } from '@/src/services/api/requestError';
import { TEST_NOW_MS } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { createAccount, createSyncedPair, isPush, runDuringFirstPush, syncInOrder } from './syncedAccount';

const YEAR_MS = 365 * DAY_MS;

const server = await startTestServer({ now: TEST_NOW_MS });
afterAll(() => server.close());

describe('transfer', () => {
  it('delivers all of 10 entries that were saved together', async () => {
    const { phone, tablet } = await createSyncedPair(server);
    await phone.addEntries(10, { source: 'statement' });
    await syncInOrder(phone, tablet);
    expect((await tablet.listEntries()).filter(({ source }) => source === 'statement')).toHaveLength(10);
  });

  it('delivers the largest amount exactly', async () => {
    const { phone, tablet } = await createSyncedPair(server);
    await phone.addEntry({ note: 'house', amountMinor: MAX_AMOUNT_MINOR });
    await syncInOrder(phone, tablet);
    expect((await tablet.listEntries())[0]).toMatchObject({ note: 'house', amountMinor: 9_999_999_999 });
  });

  it('keeps an edit that is made during the push', async () => {
    const { phone, tablet, entryId } = await createSyncedPair(server);
    await phone.editNote(entryId, 'first');
    await phone.runSync(runDuringFirstPush(() => phone.editNote(entryId, 'second')));
    await tablet.runSync();
    expect(await tablet.listNotes()).toEqual(['second']);
  });

  it('adopts a later version that reaches the server between the pull and the push', async () => {
    const { phone, tablet, entryId, advanceTime } = await createSyncedPair(server);
    await phone.editNote(entryId, 'earlier');
    advanceTime(MINUTE_MS);
    await tablet.editNote(entryId, 'later');
    await phone.runSync(runDuringFirstPush(tablet.runSync));
    expect(await phone.listNotes()).toEqual(['later']);
  });

  it('pushes smaller batches after a timeout', async () => {
    const { phone } = await createSyncedPair(server);
    await phone.addEntries(400);
    await phone.runSync(runDuringFirstPush(() => Promise.reject(new RequestError('timeout', 'no response'))));
    expect(await countPendingChanges(phone.db)).toMatchObject({ pendingCount: 0 });
  });

  it('does not download its own push', async () => {
    const { phone } = await createSyncedPair(server);
    const pulledRecords: unknown[] = [];
    await phone.addEntries(5);
    await phone.runSync(async (url, send) => {
      const response = await send();
      if (!isPush(url)) pulledRecords.push(...(await response.clone().json()).records);
      return response;
    });
    expect(pulledRecords).toEqual([]);
  });

  it('gives a restored server the entries that it lost', async () => {
    const { phone, tablet } = await createSyncedPair(server);
    const backup = await server.createBackup();
    await phone.addEntry({ note: 'after the backup' });
    await phone.runSync();
    await server.restoreBackup(backup);

    await syncInOrder(phone, tablet);
    expect(await tablet.listNotes()).toEqual(['after the backup', 'original']);
  });
});

describe('a record that the server rejects', () => {
  async function pushInvalidEntry() {
    const { phone, tablet, entryId } = await createSyncedPair(server);
    await phone.editNote(entryId, 'invalid');
    await phone.db.update(entries).set({ amountMinor: 0 });
    await phone.addEntry({ note: 'valid' });
    await syncInOrder(phone, tablet);
    return { phone, tablet };
  }

  it('blocks no other record', async () => {
    const { tablet } = await pushInvalidEntry();
    expect(await tablet.listNotes()).toEqual(['original', 'valid']);
  });

  it('is kept and listed with the reason', async () => {
    const { phone } = await pushInvalidEntry();
    expect(await listRejections(phone.db, 10)).toMatchObject([
      { title: 'invalid', reason: expect.stringContaining('amountMinor') },
    ]);
  });
});

describe('wrong clocks', () => {
  it('lets a later edit replace a synced edit from a clock that is a year ahead', async () => {
    const { phone, tablet, entryId, advanceTime } = await createSyncedPair(server);
    phone.state.nowMs += YEAR_MS;
    await phone.editNote(entryId, 'earlier');
    await syncInOrder(phone, tablet);
    advanceTime(1000);
    await tablet.editNote(entryId, 'later');

    await syncInOrder(tablet, phone);
    expect([await phone.listNotes(), await tablet.listNotes()]).toEqual([['later'], ['later']]);
  });

  it.each([
    { wrongDevice: 'phone', errorMs: YEAR_MS },
    { wrongDevice: 'tablet', errorMs: -YEAR_MS },
  ] as const)(
    'orders offline edits by true time if the $wrongDevice is off by $errorMs ms',
    async ({ wrongDevice, errorMs }) => {
      const pair = await createSyncedPair(server);
      const { phone, tablet, entryId, advanceTime } = pair;
      pair[wrongDevice].state.nowMs += errorMs;
      advanceTime(MINUTE_MS);
      await phone.editNote(entryId, 'earlier');
      advanceTime(MINUTE_MS);
      await tablet.editNote(entryId, 'later');
      advanceTime(MINUTE_MS);

      await syncInOrder(tablet, phone, tablet);
      expect([await phone.listNotes(), await tablet.listNotes()]).toEqual([['later'], ['later']]);
    }
  );

  it("takes the server's stamp for an edit whose clock jumped during a sync", async () => {
    const { phone, entryId, advanceTime } = await createSyncedPair(server);
    await phone.editNote(entryId, 'first');
    advanceTime(MINUTE_MS);
    await phone.runSync(
      runDuringFirstPush(() => {
        phone.state.nowMs += YEAR_MS;
        return phone.editNote(entryId, 'second');
      })
    );
    expect(await phone.listEntries()).toMatchObject([{ note: 'second', updatedAt: server.clock.now() }]);
  });
});

describe('a push of two batches', () => {
  async function queueTwoBatches() {
    const pair = await createSyncedPair(server);
    await pair.phone.addEntries(SYNC_LIMITS.maxPushRecordCount);
    await pair.phone.editNote(pair.entryId, 'first');
    return pair;
  }

  it('keeps an edit of a record that was already read for the second batch', async () => {
    const { phone, tablet, entryId } = await queueTwoBatches();
    let pushCount = 0;
    await phone.runSync(async (url, send) => {
      const response = await send();
      if (isPush(url)) pushCount += 1;
      if (isPush(url) && pushCount === 1) await phone.editNote(entryId, 'second');
      return response;
    });
    await tablet.runSync();
    expect(await tablet.listNotes()).toContain('second');
    expect(pushCount, 'the second batch had the earlier version').toBe(3);
  });

  it('skips no record if the first batch times out', async () => {
    const { phone } = await queueTwoBatches();
    await phone.runSync(runDuringFirstPush(() => Promise.reject(new RequestError('timeout', 'no response'))));
    expect(await countPendingChanges(phone.db)).toMatchObject({ pendingCount: 0 });
  });
});

describe('a pull of three pages', () => {
  async function createDeviceBehind() {
    const account = await createAccount(server);
    const phone = await account.addOnboardedDevice();
    await phone.addEntries(2100);
    await phone.runSync();
    return account.addEmptyDevice();
  }

  async function createInterruptedDevice() {
    const tablet = await createDeviceBehind();
    const interruptedSync = tablet.runSync((url, send) =>
      new URL(url).searchParams.get('since') === '' ? send() : Promise.reject(new Error('killed'))
    );
    await expect(interruptedSync).rejects.toThrow();
    return tablet;
  }

  it('does not count as a sync if it stops after the first page', async () => {
    const tablet = await createInterruptedDevice();
    expect(await getSyncState(tablet.db)).toMatchObject({ lastSyncAt: null });
  });

  it('resumes at the second page', async () => {
    const tablet = await createInterruptedDevice();
    const intercept = vi.fn((_, send) => send());
    await tablet.runSync(intercept);

    expect(intercept).toHaveBeenCalledTimes(2);
    expect(await tablet.db.$count(entries)).toBe(2100);
  });

  it('requests only the second page while the first waits to be stored', async () => {
    const tablet = await createDeviceBehind();
    let requestCount = 0;
    let requestCountWhileLocked;
    await tablet.runSync((_, send) => {
      requestCount += 1;
      if (requestCount === 1) {
        tablet.database.runTransaction(async () => {
          requestCountWhileLocked = await vi.waitUntil(() => requestCount > 1 && requestCount, { timeout: 10_000 });
        });
      }
      return send();
    });
    expect(requestCountWhileLocked).toBe(2);
  });

  it('skips no page if storing one fails while the next one downloads', async () => {
    const tablet = await createDeviceBehind();
    await tablet.db.run(sql`create trigger fail before insert on ledgers begin select raise(abort, 'disk full'); end`);
    await expect(tablet.runSync()).rejects.toThrow();
    await tablet.db.run(sql`drop trigger fail`);

    await tablet.runSync();
    expect(await tablet.db.$count(entries)).toBe(2100);
  });

  it('refreshes the screens once', async () => {
    const tablet = await createDeviceBehind();
    const listener = vi.fn();
    tablet.database.subscribe((topics) => topics.has('entry') && listener());
    await tablet.runSync();
    expect(listener).toHaveBeenCalledOnce();
  });
});
