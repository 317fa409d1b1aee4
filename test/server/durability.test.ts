import { expect, it, onTestFinished } from 'vitest';

import { createApiClient, readResponse } from '@/test/support/apiClient';
import { startBlockedPush } from '@/test/support/blockedPush';
import { startPostgresCluster } from '@/test/support/postgresCluster';
import { DEV_SERVER_ARGUMENTS, startServerProcess } from '@/test/support/serverProcess';
import { createEntryRecords } from '@/test/support/syncRecords';
import { startTestServer } from '@/test/support/testServer';

const acknowledgedRecords = createEntryRecords(200, 1);
const interruptedRecords = createEntryRecords(200, 1);

it('keeps every acknowledged record and no partial push when the server is killed', async () => {
  const survivingServer = await startTestServer();
  onTestFinished(survivingServer.close);
  const { databaseUrl } = survivingServer;
  const serverProcess = await startServerProcess(DEV_SERVER_ARGUMENTS, { DATABASE_URL: databaseUrl });
  onTestFinished(async () => void (await serverProcess.stop()));
  const user = await survivingServer.createUser();
  const client = createApiClient({ url: serverProcess.url, token: user.token });

  await client.push(acknowledgedRecords);
  const push = await startBlockedPush(databaseUrl, client, interruptedRecords);
  await serverProcess.stop('SIGKILL');
  await push.unblock();

  expect(await push.status).toBe('disconnected');
  const { records, cursor } = await user.pull();
  expect(records).toEqual(acknowledgedRecords);
  await user.push(interruptedRecords);
  expect(await user.pullAll(cursor)).toEqual(interruptedRecords);
});

it('keeps every acknowledged record and recovers without a restart when PostgreSQL crashes', async () => {
  const cluster = await startPostgresCluster();
  onTestFinished(cluster.removeCluster);
  const server = await startTestServer({ environment: { DATABASE_URL: cluster.url } });
  onTestFinished(server.close);
  const user = await server.createUser();

  await user.push(acknowledgedRecords);
  const push = await startBlockedPush(cluster.url, user, interruptedRecords);
  await cluster.killPostmaster();

  expect(await push.status).toBe(500);
  expect(await readResponse(user.send('GET', '/health'))).toMatchObject({ status: 503, code: 'database_unavailable' });

  await cluster.startPostmaster();
  const { records, cursor } = await user.pull();
  expect(records).toEqual(acknowledgedRecords);
  await user.push(interruptedRecords);
  expect(await user.pullAll(cursor)).toEqual(interruptedRecords);
});

it('skips no record for a device that pulls during concurrent pushes', async () => {
  const server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '8' } });
  onTestFinished(server.close);
  const user = await server.createUser();
  const batches = [900, 1, 600, 1, 300, 1].map((count) => createEntryRecords(count, 1));

  let isPushing = true;
  const pushes = Promise.all(batches.map((batch) => user.push(batch))).finally(() => (isPushing = false));
  const pulledRecords = [];
  let cursor = '';
  while (isPushing) {
    const page = await user.pull(cursor);
    pulledRecords.push(...page.records);
    cursor = page.cursor;
  }
  await pushes;
  pulledRecords.push(...(await user.pullAll(cursor)));

  const getSortedIds = (records: { id: string }[]) => records.map(({ id }) => id).sort();
  expect(getSortedIds(pulledRecords)).toEqual(getSortedIds(batches.flat()));
});
