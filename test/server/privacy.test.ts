import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';

import { findOrCreateUserByIdentity } from '@/server/account/users';
import { signInCodes } from '@/server/db/schema';
import { DAY_MS } from '@/server/durations';
import { sendParseRequest } from '@/test/support/parseRequests';
import { createEntryRecord, createPng } from '@/test/support/syncRecords';
import { startTestServer } from '@/test/support/testServer';

const AMOUNT_MINOR = 8_675_309_123;
const NOTE = 'Anniversary present';
const USER_DATA_PATTERN = new RegExp(`${AMOUNT_MINOR}|${NOTE}`);

const server = await startTestServer({
  environment: { LOG_LEVEL: 'info' },
  services: {
    parserPool: { parse: ({ text }) => Promise.reject(new RangeError(`cannot parse ${text}`)), close: async () => {} },
  },
});
afterAll(server.close);

const readLog = () => server.logLines.join('');

it('logs no token, code, address or entry of successful requests', async () => {
  const user = await server.signIn('kim@example.com');
  await user.push([createEntryRecord(1, { amountMinor: AMOUNT_MINOR, note: NOTE })]);
  await user.send('GET', `/sync/pull?token=${user.token}`);

  expect(readLog()).toContain('/sync/push');
  expect(readLog()).not.toMatch(new RegExp(`${user.token}|kim@|\\b${server.readCode('kim@example.com')}\\b`));
  expect(readLog()).not.toMatch(USER_DATA_PATTERN);
});

it('logs the SQLSTATE of a failed query without its parameters', async () => {
  const user = await server.createUser();
  await server.database.execute(sql`alter table records add check (id <> 'failing')`);
  const record = { ...createEntryRecord(1, { amountMinor: AMOUNT_MINOR, note: NOTE }), id: 'failing' };
  const response = await user.send('POST', '/sync/push', { records: [record] });

  expect(readLog()).toContain('"code":"23514"');
  expect(readLog() + (await response.text())).not.toMatch(USER_DATA_PATTERN);
});

it("logs the type of a parser's error without the input or the proof", async () => {
  const proof = await server.createProof();
  await sendParseRequest(server.client, proof, { text: `${AMOUNT_MINOR}\n    at ${NOTE}` });

  expect(readLog()).toContain('RangeError');
  expect(readLog()).not.toMatch(USER_DATA_PATTERN);
  expect(readLog()).not.toContain(proof);
});

it('stores no token in plain text', async () => {
  const { token } = await server.createUser();
  expect(await server.createBackup()).not.toContain(token);
});

it('stores a code only as a hash', async () => {
  await server.client.send('POST', '/auth/otp/request', { email: 'lee@example.com' });
  expect(await server.database.select().from(signInCodes)).toContainEqual({
    email: 'lee@example.com',
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.any(Date),
  });
});

it('leaves no row with the id or address of a deleted account', async () => {
  const user = await server.createUser();
  const identity = { issuer: 'https://id.example', subject: '1', verifiedEmail: user.email };
  await findOrCreateUserByIdentity(server.database, identity, Date.now());
  await user.push([createEntryRecord(Date.now() + DAY_MS, { attachmentKey: await user.uploadPhoto(createPng()) })]);
  await user.send('POST', '/auth/otp/request', { email: user.email });
  const userPattern = new RegExp(`${user.userId}|${user.email}`);
  expect(await server.createBackup()).toMatch(userPattern);

  await user.send('DELETE', '/account');

  expect(await server.createBackup()).not.toMatch(userPattern);
});
