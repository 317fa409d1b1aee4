import { afterAll, beforeEach, expect, it } from 'vitest';

import { rateLimits } from '@/server/db/schema';
import { createEmail, createFormData } from '@/test/support/apiClient';
import { createPng } from '@/test/support/syncRecords';
import { startTestServer, type TestServer } from '@/test/support/testServer';

const services = { mailer: { sendMail: async () => {} } };
const limits = {
  HOURLY_CODES_PER_ADDRESS: '1',
  HOURLY_CODES_PER_CALLER: '1',
  HOURLY_SIGN_INS_PER_CALLER: '1',
  DAILY_PHOTOS_PER_USER: '1',
};

// Two servers on one database. Only the first is configured to be behind a proxy.
const proxiedServer = await startTestServer({ services, environment: { ...limits, TRUSTED_PROXIES: '127.0.0.1' } });
const directServer = await startTestServer({
  services,
  environment: { ...limits, DATABASE_URL: proxiedServer.databaseUrl },
});

beforeEach(async () => void (await proxiedServer.database.delete(rateLimits)));
afterAll(async () => {
  await directServer.close();
  await proxiedServer.close();
});

function requestCode({ client }: TestServer, forwardedFor: string, email = createEmail()) {
  return client.send('POST', '/auth/otp/request', { email }, { 'x-forwarded-for': forwardedFor });
}

it('limits the codes for one address across callers and servers', async () => {
  await requestCode(proxiedServer, '192.0.2.1', 'kim@example.com');
  const response = await requestCode(directServer, '192.0.2.2', 'KIM@example.com');
  expect(await response.json()).toMatchObject({ code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

it.each([
  { first: '192.0.2.1', second: '192.0.2.1', expectedStatus: 429 },
  { first: '192.0.2.1', second: '192.0.2.2', expectedStatus: 200 },
  { first: '192.0.2.1', second: '192.0.2.2, 192.0.2.1', expectedStatus: 429 },
  { first: '::ffff:192.0.2.1', second: '::ffff:192.0.2.2', expectedStatus: 200 },
  { first: '2001:db8::1', second: '2001:db8::ffff:2', expectedStatus: 429 },
  { first: '2001:db8::1', second: '2001:db8:0:1::1', expectedStatus: 200 },
])(
  'responds with $expectedStatus to $second after a request from $first',
  async ({ first, second, expectedStatus }) => {
    await requestCode(proxiedServer, first);
    expect((await requestCode(proxiedServer, second)).status).toBe(expectedStatus);
  }
);

it('ignores X-Forwarded-For unless the peer is a trusted proxy', async () => {
  await requestCode(directServer, '192.0.2.1');
  expect((await requestCode(directServer, '192.0.2.2')).status).toBe(429);
});

it.each(['/auth/otp/verify', '/auth/oauth'])('limits the attempts of one caller at %s', async (path) => {
  await directServer.client.send('POST', path, {});
  expect((await directServer.client.send('POST', path, {})).status).toBe(429);
});

it('limits the photo uploads of one user', async () => {
  const user = await directServer.createUser();
  await user.uploadPhoto(createPng());
  expect((await user.send('POST', '/media', createFormData({}, createPng()))).status).toBe(429);
});
