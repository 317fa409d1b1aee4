import { generateKeyPairSync, type KeyObject } from 'node:crypto';

import { type JWTPayload, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { ENTITLEMENT_HEADER, SMART_LIMITS } from '@/core/api/smart';
import { DEV_BILLING_PRIVATE_KEY, DEV_BILLING_PUBLIC_KEY_PEM } from '@/dev/server/entitlementProofs';
import { InputError } from '@/server/smart/common/InputError';
import { type ParserPool, QueueFullError } from '@/server/smart/pool/parserPool';
import { createFormData } from '@/test/support/apiClient';
import { PARSE_OPTIONS, sendParseRequest } from '@/test/support/parseRequests';
import { startTestServer } from '@/test/support/testServer';

const parse = vi.fn<ParserPool['parse']>();
const server = await startTestServer({
  environment: { DAILY_SMART_REQUESTS_PER_SUBSCRIBER: '1' },
  services: { parserPool: { parse, close: async () => {} } },
});
const { client, createProof } = server;

beforeEach(() => void parse.mockReset().mockResolvedValue({ drafts: [], skipped: [] }));
afterAll(server.close);

describe('proof', () => {
  const claims = { sub: 'subscriber', plan: 'vip', exp: 32_000_000_000 };
  const signClaims = (payload: JWTPayload, key: KeyObject | Uint8Array = DEV_BILLING_PRIVATE_KEY, alg = 'EdDSA') =>
    new SignJWT(payload).setProtectedHeader({ alg }).sign(key);

  it('is accepted with a subject, an expiry and the VIP plan', async () => {
    expect(await sendParseRequest(client, await signClaims(claims))).toMatchObject({ status: 200 });
  });

  it.each([
    ['has expired', () => signClaims({ ...claims, exp: 1 })],
    ['has no expiry', () => signClaims({ ...claims, exp: undefined })],
    ['has no subject', () => signClaims({ ...claims, sub: undefined })],
    ['states the free plan', () => signClaims({ ...claims, plan: 'free' })],
    ['is signed by another key', () => signClaims(claims, generateKeyPairSync('ed25519').privateKey)],
    ['uses the public key as an HMAC key', () => signClaims(claims, Buffer.from(DEV_BILLING_PUBLIC_KEY_PEM), 'HS256')],
    ['is unsigned', () => new UnsecuredJWT(claims).encode()],
  ])('is rejected if it %s', async (_description, createInvalidProof) => {
    const response = await sendParseRequest(client, await createInvalidProof());
    expect(response).toMatchObject({ status: 403, code: 'entitlement_required' });
  });

  it('is rejected by a server without a public key', async () => {
    const serverWithoutKey = await startTestServer({ environment: { ENTITLEMENT_PUBLIC_KEY: '' } });
    onTestFinished(serverWithoutKey.close);
    const response = await sendParseRequest(serverWithoutKey.client, await createProof());
    expect(response).toMatchObject({ status: 503, code: 'smart_entry_unavailable' });
  });
});

describe('quota', () => {
  it('is shared by all proofs of one subject', async () => {
    await sendParseRequest(client, await createProof('kim'));
    server.clock.advance(1000);
    const response = await sendParseRequest(client, await createProof('kim'));
    expect(response).toMatchObject({ status: 429, code: 'quota_exceeded' });
  });

  it('is not consumed by a request that found the queue full', async () => {
    const proof = await createProof();
    parse.mockRejectedValueOnce(new QueueFullError());
    expect(await sendParseRequest(client, proof)).toMatchObject({ status: 503, code: 'server_busy' });
    expect(await sendParseRequest(client, proof)).toMatchObject({ status: 200 });
  });
});

describe('input', () => {
  const sendInput = async (fields?: Record<string, string>, file?: Uint8Array) =>
    sendParseRequest(client, await createProof(), fields, file);

  it('passes the options and the file to the parser', async () => {
    const options = { ...PARSE_OPTIONS, source: 'statement', password: 'pässword', dateOrder: 'dayFirst' };
    const file = Buffer.from([0, 13, 10, 255]);
    await sendInput(options, file);
    expect(parse).toHaveBeenCalledWith({ options, file }, expect.any(AbortSignal));
  });

  it('counts a line break and an emoji as one character each', async () => {
    expect(await sendInput({ text: '🍜\n'.repeat(SMART_LIMITS.maxTextLength / 2) })).toMatchObject({ status: 200 });
  });

  it.each([SMART_LIMITS.maxTextLength + 1, 1_000_000])('rejects a text of %i characters', async (length) => {
    expect(await sendInput({ text: 'x'.repeat(length) })).toMatchObject({ status: 413, code: 'text_too_long' });
  });

  it.each([1, 1_000_000])('rejects a file that is %i bytes over the limit', async (excessBytes) => {
    const file = Buffer.alloc(SMART_LIMITS.maxFileBytes + excessBytes);
    expect(await sendInput({}, file)).toMatchObject({ status: 413, code: 'file_too_large' });
  });

  it.each([
    ['too_many_rows', 413],
    ['password_required', 422],
  ] as const)("returns the parser's error %s with status %i", async (code, status) => {
    parse.mockRejectedValue(new InputError(code, 'the cause'));
    expect(await sendInput()).toEqual({ status, code, message: 'the cause' });
  });
});

it('aborts the parser when the client disconnects', async () => {
  const parserSignal = new Promise<AbortSignal | undefined>((resolve) => {
    parse.mockImplementation((_request, signal) => new Promise(() => resolve(signal)));
  });
  const controller = new AbortController();
  const response = fetch(`${server.url}/smart/parse`, {
    method: 'POST',
    headers: { [ENTITLEMENT_HEADER]: await createProof() },
    body: createFormData({ ...PARSE_OPTIONS, text: 'lunch 12.50' }),
    signal: controller.signal,
  });
  const signal = await parserSignal;
  expect(signal?.aborted).toBe(false);

  controller.abort();

  await expect(response).rejects.toThrow();
  await expect.poll(() => signal?.aborted, { timeout: 10_000 }).toBe(true);
});
