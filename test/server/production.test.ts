import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { DEV_ENVIRONMENT } from '@/dev/server/environment';
import type { Environment } from '@/server/settings';
import { createApiClient } from '@/test/support/apiClient';
import { startBlockedPush } from '@/test/support/blockedPush';
import { sendParseRequest } from '@/test/support/parseRequests';
import { BUILT_SERVER_ARGUMENTS, startServerProcess } from '@/test/support/serverProcess';
import { createEntryRecords } from '@/test/support/syncRecords';
import { startTestServer } from '@/test/support/testServer';

const runProgram = promisify(execFile);

// The built programs share this server's database.
const server = await startTestServer();
afterAll(server.close);
beforeAll(async () => void (await runNode(['--import', 'tsx', 'server/build.ts'])));

function runNode(nodeArguments: string[], environment: Environment = {}) {
  return runProgram(process.execPath, nodeArguments, { env: { ...process.env, ...environment } });
}

const runRestore = (...restoreArguments: string[]) =>
  runNode(['server/dist/restore.js', ...restoreArguments], { DATABASE_URL: server.databaseUrl });

async function startBuiltServer() {
  const environment = { ...DEV_ENVIRONMENT, DATABASE_URL: server.databaseUrl, SMTP_URL: server.mailbox.smtpUrl };
  const builtServer = await startServerProcess(BUILT_SERVER_ARGUMENTS, environment);
  onTestFinished(async () => void (await builtServer.stop()));
  return builtServer;
}

it('exits with the name of a missing setting', async () => {
  await expect(runNode(BUILT_SERVER_ARGUMENTS, { SMTP_URL: '' })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('SMTP_URL: is missing'),
  });
});

it('has no dev routes', async () => {
  const { send } = createApiClient(await startBuiltServer());
  const responses = await Promise.all([send('GET', '/dev/mail'), send('POST', '/dev/billing/grant', {})]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

it('parses a statement in the built worker', async () => {
  const client = createApiClient(await startBuiltServer());
  const file = Buffer.from('Date,Description,Amount\n2026-03-01,Bakery,-12.50\n2026-03-02,Pay,100.00\n');
  const response = await sendParseRequest(client, await server.createProof(), { source: 'statement' }, file);
  expect(response).toMatchObject({ status: 200, drafts: [{ amountMinor: 1250 }, { amountMinor: 10_000 }] });
});

it('finishes a push in flight before it exits on SIGTERM', async () => {
  const builtServer = await startBuiltServer();
  const client = createApiClient({ url: builtServer.url, token: (await server.createUser()).token });
  const push = await startBlockedPush(server.databaseUrl, client, createEntryRecords(10, 1));

  const exitCode = builtServer.stop('SIGTERM');
  await vi.waitFor(() => expect(client.send('GET', '/health')).rejects.toThrow(), { timeout: 10_000 });
  await push.unblock();

  expect({ status: await push.status, exitCode: await exitCode }).toEqual({ status: 200, exitCode: 0 });
});

it('restores a dump and renews the epoch', async () => {
  const dumpDirectory = await mkdtemp(path.join(tmpdir(), 'dreamward-dump-'));
  onTestFinished(() => rm(dumpDirectory, { recursive: true }));
  const dumpPath = path.join(dumpDirectory, 'backup.dump');
  const user = await server.createUser();
  const records = createEntryRecords(2, 1);
  await user.push(records);
  const { cursor } = await user.pull();
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, server.databaseUrl]);
  await user.push(createEntryRecords(3, 1));

  await runRestore(dumpPath);

  expect(await user.pull(cursor)).toMatchObject({ records, isReset: true });
});

it('renews the epoch of a database that was restored by other means', async () => {
  const user = await server.createUser();
  const { cursor } = await user.pull();
  await runRestore('--already-restored');
  expect(await user.pull(cursor)).toMatchObject({ isReset: true });
});
