import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { and, asc, eq, isNull } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { toSyncRecord } from '@/core/api/sync';
import { toLocalDay } from '@/core/calendar/day';
import { deriveOccurrenceId } from '@/core/records/derivedIds';
import { listDueDays } from '@/core/repeats';
import type { QueryBuilder } from '@/db/database';
import { listLedgers } from '@/db/queries/ledgers';
import { categories, entries, repeatRules } from '@/db/schema/records';
import { countPendingChanges } from '@/db/sync/state';
import { findVersions, toVersion } from '@/db/sync/versions';
import { TEST_NOW_MS } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { commandsArbitrary, type Command } from './simulation/commands';
import { runSimulation } from './simulation/runSimulation';
import { readVisibleValues } from './simulation/userActions';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 24);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 20_000;

const server = await startTestServer({
  now: TEST_NOW_MS,
  environment: { SESSION_LIFETIME_DAYS: '3650', LOG_LEVEL: 'error' },
});
afterAll(() => server.close());

async function readDeviceData(db: QueryBuilder) {
  const ledgers = await listLedgers(db);
  const isVisibleCategory = and(eq(categories.ledgerId, ledgers[0]!.id), isNull(categories.deletedAt));
  return {
    ledgers,
    categories: await db.select().from(categories).where(isVisibleCategory).orderBy(asc(categories.id)),
    entries: await db.select().from(entries).where(isNull(entries.deletedAt)).orderBy(asc(entries.id)),
    rules: await db.select().from(repeatRules).orderBy(asc(repeatRules.id)),
    ...(await countPendingChanges(db)),
  };
}

async function checkRun(commands: Command[], directory: string) {
  server.clock.set(TEST_NOW_MS);
  const user = await server.createUser();
  const { devices, writeLog } = await runSimulation(server, user, directory, commands);
  const [data, ...otherDevicesData] = await Promise.all(devices.map(({ database }) => readDeviceData(database.db)));
  const dueIds = data!.rules.flatMap((rule) =>
    listDueDays(rule, toLocalDay(server.clock.now())).map((day) => deriveOccurrenceId(rule.id, day))
  );
  const occurrences = await findVersions(devices[0]!.database.db, 'entry', dueIds);
  const serverEntries = (await user.pullAll()).filter(({ kind, deletedAt }) => kind === 'entry' && !deletedAt);
  const lostWrites = writeLog.listLostWrites(await readVisibleValues(devices[0]!.database));
  await user.send('DELETE', '/account');
  await Promise.all(devices.map(({ database }) => database.close()));

  const { ledgers, categories, entries, pendingCount } = data!;
  expect(otherDevicesData, 'the devices are equal').toEqual([data, data]);
  expect(pendingCount, 'nothing stays queued').toBe(0);
  expect(
    serverEntries.sort((first, second) => (first.id < second.id ? -1 : 1)),
    'the server has the same entries'
  ).toEqual(entries.map((entry) => toSyncRecord(toVersion('entry', entry))));
  expect(ledgers, 'one ledger remains').toMatchObject([{ isDefault: true }]);
  const strandedEntries = entries.filter(
    ({ ledgerId, categoryId }) => ledgerId !== ledgers[0]!.id || !categories.some(({ id }) => id === categoryId)
  );
  expect(strandedEntries, 'every entry is in that ledger and one of its categories').toEqual([]);
  expect(occurrences.size, 'every due occurrence was generated').toBe(dueIds.length);
  expect(lostWrites, 'each record has the value of its latest edit').toEqual([]);
}

it(
  'three devices end equal, and lose no write except to a later one',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const property = fc.asyncProperty(commandsArbitrary, async (commands) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'dreamward-sync-'));
      await checkRun(commands, directory).finally(() => rm(directory, { recursive: true }));
    });
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  }
);
