import { createHash } from 'node:crypto';

import { afterAll, expect, it, onTestFinished } from 'vitest';

import { findFreePort } from '@/dev/server/ports';
import { parseDevSettings, prepareDatabase, startDevServer } from '@/dev/server/startDevServer';
import { startStatusServer } from '@/dev/server/statusRoutes';
import { createApiClient, readResponse } from '@/test/support/apiClient';
import { sendParseRequest } from '@/test/support/parseRequests';
import { reservePostgresDatabase } from '@/test/support/postgresDatabase';

const database = reservePostgresDatabase();
const app = await startDevServer({ DATABASE_URL: database.url, PORT: String(await findFreePort()) });
const client = createApiClient({ url: app.listeningOrigin });

afterAll(async () => {
  await app.close();
  await database.drop();
});

const grantVip = (body: object) => readResponse(client.send('POST', '/dev/billing/grant', body));

it('lists the mail of one address, newest first', async () => {
  await client.send('POST', '/auth/otp/request', { email: 'kim@example.com', language: 'en' });
  await client.send('POST', '/auth/otp/request', { email: 'lee@example.com', language: 'en' });
  await client.send('POST', '/auth/otp/request', { email: 'kim@example.com', language: 'de' });

  expect(await (await client.send('GET', '/dev/mail?to=Kim@example.com')).json()).toEqual([
    { to: 'kim@example.com', subject: 'Dein Anmeldecode für Dreamward', text: expect.stringMatching(/\d{6}/) },
    { to: 'kim@example.com', subject: 'Your Dreamward sign-in code', text: expect.stringMatching(/\d{6}/) },
  ]);
});

it('shows the code on the inbox page', async () => {
  await client.send('POST', '/auth/otp/request', { email: "o'neil@example.com" });
  expect(await (await client.send('GET', '/dev/inbox')).text()).toMatch(/o&#39;neil@example\.com.*\d{6}/);
});

it('grants a proof that passes the entitlement check', async () => {
  const { proof } = await grantVip({});
  expect(await sendParseRequest(client, proof, {})).toMatchObject({ code: 'invalid_request' });
});

it('grants a proof with the requested expiry', async () => {
  const { proof } = await grantVip({ vipExpiresAt: '2020-01-01T00:00:00Z' });
  expect(await sendParseRequest(client, proof)).toMatchObject({ code: 'entitlement_required' });
});

it('serves an account chooser that a popup can use', async () => {
  const response = await client.send('GET', '/dev/oidc/authorize?state=%22%3E');
  expect(response.headers.has('cross-origin-opener-policy')).toBe(false);
  expect(await response.text()).toContain('name="state" value="&#34;&#62;"');
});

it('signs in through the local provider with the authorization code flow', async () => {
  const [{ id, issuer, clientIds }] = (await readResponse(client.send('GET', '/auth/providers'))).providers;
  const codeVerifier = 'v'.repeat(43);
  const authorizationQuery = new URLSearchParams({
    response_type: 'code',
    client_id: clientIds.ios,
    redirect_uri: 'dreamward://sign-in',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    account: 'alex@example.com',
  });
  const redirect = await fetch(`${issuer}/authorize?${authorizationQuery}`, { redirect: 'manual' });
  const tokenRequest = new URLSearchParams({
    grant_type: 'authorization_code',
    client_id: clientIds.ios,
    code: new URL(redirect.headers.get('location') ?? '').searchParams.get('code') ?? '',
    code_verifier: codeVerifier,
  });
  const tokens = await readResponse(fetch(`${issuer}/token`, { method: 'POST', body: tokenRequest }));

  const session = await readResponse(client.send('POST', '/auth/oauth', { provider: id, idToken: tokens.id_token }));
  expect(session).toMatchObject({ status: 200, email: 'alex@example.com' });
});

it('explains an unreachable database without its password', async () => {
  const settings = parseDevSettings({ DATABASE_URL: `postgres://kim:s3cret@127.0.0.1:${await findFreePort()}/money` });
  await expect(prepareDatabase(settings)).rejects.toThrow(/kim:\*\*\*@127.*ECONNREFUSED.*set DATABASE_URL in \.env/s);
});

it('serves the reason for a missing database to any origin', async () => {
  const statusServer = await startStatusServer(parseDevSettings({ PORT: '0' }), 'PostgreSQL is down');
  onTestFinished(() => statusServer.close());

  const response = await fetch(`${statusServer.listeningOrigin}/dev/status`, {
    headers: { origin: 'http://localhost:8081' },
  });
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  expect(await response.json()).toEqual({ isReady: false, message: 'PostgreSQL is down' });
});
