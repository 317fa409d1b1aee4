import { randomUUID } from 'node:crypto';

import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, expect, it } from 'vitest';

import { findFreePort } from '@/dev/server/ports';
import { createEmail, readResponse } from '@/test/support/apiClient';
import { startTestServer } from '@/test/support/testServer';

const INVALID_TOKEN_RESPONSE = { status: 400, code: 'invalid_id_token' };

const identityServer = new OAuth2Server();
await identityServer.issuer.keys.generate('RS256');
await identityServer.start(0, '127.0.0.1');

const clientIds = { ios: 'ios-client', web: 'web-client' };
const providers = [
  { id: 'example', name: 'Example', issuer: identityServer.issuer.url, clientIds },
  { id: 'unreachable', name: 'Unreachable', issuer: `http://127.0.0.1:${await findFreePort()}`, clientIds },
];
const server = await startTestServer({ environment: { OIDC_PROVIDERS: JSON.stringify(providers) } });

afterAll(async () => {
  await server.close();
  await identityServer.stop();
});

function createIdToken(claims: Record<string, unknown> = {}) {
  const defaults = { sub: randomUUID(), aud: clientIds.ios, email: createEmail(), email_verified: true };
  return identityServer.issuer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, defaults, { jti: randomUUID() }, claims),
  });
}

const sendIdToken = (idToken: string, provider = 'example') =>
  readResponse(server.client.send('POST', '/auth/oauth', { provider, idToken }));

const signInWithClaims = async (claims: Record<string, unknown>) => sendIdToken(await createIdToken(claims));

it('lists the configured providers', async () => {
  expect(await readResponse(server.client.send('GET', '/auth/providers'))).toEqual({ status: 200, providers });
});

it.each(Object.values(clientIds))('accepts a token for the audience %s', async (aud) => {
  expect(await signInWithClaims({ aud })).toMatchObject({ status: 200, token: expect.any(String) });
});

it.each([
  ['another audience', { aud: 'other-app' }],
  ['no audience', { aud: undefined }],
  ['another issuer', { iss: 'https://other.example' }],
  ['an expiry in the past', { exp: 1_000_000 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('rejects a token with %s', async (_description, claims) => {
  expect(await signInWithClaims(claims)).toMatchObject(INVALID_TOKEN_RESPONSE);
});

it('rejects a token signed by another key', async () => {
  const validToken = await createIdToken();
  const { privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: decodeProtectedHeader(validToken).kid };
  const idToken = await new SignJWT(decodeJwt(validToken)).setProtectedHeader(header).sign(privateKey);
  expect(await sendIdToken(idToken)).toMatchObject(INVALID_TOKEN_RESPONSE);
});

it('rejects an unsigned token', async () => {
  const idToken = new UnsecuredJWT(decodeJwt(await createIdToken())).encode();
  expect(await sendIdToken(idToken)).toMatchObject(INVALID_TOKEN_RESPONSE);
});

it.each(['text', 'a.b.c', '..', 'e30.e30.', 'é.é.é'])('rejects the malformed token %j', async (idToken) => {
  expect(await sendIdToken(idToken)).toMatchObject(INVALID_TOKEN_RESPONSE);
});

it('rejects a token whose payload is not ASCII', async () => {
  const [header, , signature] = (await createIdToken()).split('.');
  expect(await sendIdToken(`${header}.é.${signature}`)).toMatchObject(INVALID_TOKEN_RESPONSE);
});

it.each(['', '=='])('rejects a used token with the suffix %j, also after a purge', async (suffix) => {
  const idToken = await createIdToken();
  await sendIdToken(idToken);
  await server.purge();
  expect(await sendIdToken(`${idToken}${suffix}`)).toMatchObject(INVALID_TOKEN_RESPONSE);
});

it.each([true, 'true'])('joins an existing account if email_verified is %j', async (isVerified) => {
  const { userId, email } = await server.createUser();
  expect(await signInWithClaims({ email: email?.toUpperCase(), email_verified: isVerified })).toMatchObject({ userId });
});

it.each([false, 'false', undefined])('creates a separate account if email_verified is %j', async (isVerified) => {
  const { email } = await server.createUser();
  expect(await signInWithClaims({ email, email_verified: isVerified })).toMatchObject({ status: 200, email: null });
});

it('keeps the account of a subject whose address changes', async () => {
  const sub = randomUUID();
  const { userId } = await signInWithClaims({ sub });
  expect(await signInWithClaims({ sub })).toMatchObject({ status: 200, userId });
});

it('creates one account for concurrent first sign-ins', async () => {
  const claims = { sub: randomUUID(), email: undefined };
  const [first, second] = await Promise.all([signInWithClaims(claims), signInWithClaims(claims)]);
  expect(second).toMatchObject({ status: 200, userId: first.userId });
});

it('reports a provider that is unreachable', async () => {
  const response = await sendIdToken(await createIdToken(), 'unreachable');
  expect(response).toMatchObject({ status: 503, code: 'provider_unavailable' });
});
