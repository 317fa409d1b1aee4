import { readFile } from 'node:fs/promises';

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { runStatement } from '@/dev/server/databaseSetup';
import { migrateDatabase } from '@/server/db/migrateDatabase';
import { createApiClient } from '@/test/support/apiClient';
import { createPostgresDatabase } from '@/test/support/postgresDatabase';
import { createEntryRecord, createPng } from '@/test/support/syncRecords';
import { startTestServer } from '@/test/support/testServer';

it('migrates an empty database from several connections at once', async () => {
  const database = await createPostgresDatabase();
  onTestFinished(database.drop);
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(database.url)));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

describe('a dump of the first schema', async () => {
  // The session and the cursor that a device held when the dump was made.
  const token = 'fixture-token';
  const cursor = 'be0ce669-c5d0-494a-8a53-73210637091c.4.4';

  const database = await createPostgresDatabase();
  await runStatement(database.url, await readFile(new URL('../fixtures/server-v1.sql', import.meta.url), 'utf8'));
  const server = await startTestServer({ environment: { DATABASE_URL: database.url }, now: '2027-01-05T00:00:00Z' });
  const client = createApiClient({ url: server.url, token });

  afterAll(async () => {
    await server.close();
    await database.drop();
  });

  it('keeps its records', async () => {
    const user = await server.signIn('kim@example.com');
    expect((await user.pullAll()).slice(0, 4)).toMatchObject([
      { kind: 'ledger', data: { name: 'Personal', currency: 'USD' } },
      { kind: 'entry', data: { note: "Kim's 昼食", amountMinor: 9_999_999_999 } },
      { kind: 'entry', deletedAt: '2027-01-04T12:00:00.000Z', data: null },
      { kind: 'entry', updatedAt: '2027-01-04T12:00:00.000Z', data: { note: 'Restamped' } },
    ]);
  });

  it('keeps its photo', async () => {
    const [, entry] = await client.pullAll();
    const response = await client.send('GET', `/media/${entry?.data?.attachmentKey}`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(createPng());
  });

  it("continues from a device's cursor", async () => {
    const record = createEntryRecord(server.clock.now());
    await client.push([record]);
    expect(await client.pull(cursor)).toMatchObject({ records: [record], isReset: false });
  });
});
