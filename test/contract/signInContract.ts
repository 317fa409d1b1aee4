import { expect, it } from 'vitest';

import { MINUTE_MS } from '@/server/durations';
import { createEmail, readResponse } from '@/test/support/apiClient';

import type { ContractServer } from './contractServer';

export function defineSignInTests(server: ContractServer) {
  const postJson = (path: string, body: unknown) => readResponse(server.client.send('POST', path, body));
  const verifyCode = (email: string, code: string) => postJson('/auth/otp/verify', { email, code });

  async function requestCode(email = createEmail()) {
    await postJson('/auth/otp/request', { email });
    const code = server.readCode(email);
    return { email, code, incorrectCode: code === '000000' ? '000001' : '000000' };
  }

  function verifyConcurrently(count: number, email: string, code: string) {
    return Promise.all(Array.from({ length: count }, () => verifyCode(email, code)));
  }

  it('returns a session for a correct code', async () => {
    const { email, code } = await requestCode();
    expect(await verifyCode(email, code)).toEqual({
      status: 200,
      token: expect.any(String),
      userId: expect.any(String),
      email,
    });
  });

  it('ignores letter case and surrounding spaces in an address', async () => {
    const user = await server.createUser();
    expect((await server.signIn(` ${user.email?.toUpperCase()} `)).userId).toBe(user.userId);
  });

  it('responds identically whether or not the account exists', async () => {
    const { email } = await server.createUser();
    expect(await postJson('/auth/otp/request', { email })).toEqual(
      await postJson('/auth/otp/request', { email: createEmail() })
    );
  });

  it('accepts a code once, also in concurrent requests', async () => {
    const { email, code } = await requestCode();
    const responses = await verifyConcurrently(4, email, code);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('accepts a code on the fifth attempt', async () => {
    const { email, code, incorrectCode } = await requestCode();
    await verifyConcurrently(4, email, incorrectCode);
    expect(await verifyCode(email, code)).toMatchObject({ status: 200 });
  });

  it('rejects the correct code after five incorrect attempts', async () => {
    const { email, code, incorrectCode } = await requestCode();
    await verifyConcurrently(5, email, incorrectCode);
    expect(await verifyCode(email, code)).toMatchObject({ status: 400, code: 'code_expired' });
  });

  it('evaluates only five of many concurrent attempts', async () => {
    const { email, incorrectCode } = await requestCode();
    const responses = await verifyConcurrently(12, email, incorrectCode);
    expect(responses.filter(({ code }) => code === 'code_incorrect')).toHaveLength(5);
  });

  it('accepts a new code after the attempts are exhausted', async () => {
    const { email, incorrectCode } = await requestCode();
    await verifyConcurrently(5, email, incorrectCode);
    const { code } = await requestCode(email);
    expect(await verifyCode(email, code)).toMatchObject({ status: 200 });
  });

  it.each([
    { elapsedMs: 10 * MINUTE_MS - 1, expected: { status: 200 } },
    { elapsedMs: 10 * MINUTE_MS, expected: { status: 400, code: 'code_expired' } },
  ])('responds with $expected.status to a code after $elapsedMs ms', async ({ elapsedMs, expected }) => {
    const { email, code } = await requestCode();
    server.clock.advance(elapsedMs);
    expect(await verifyCode(email, code)).toMatchObject(expected);
  });

  it('rejects the code of another address', async () => {
    const { code } = await requestCode();
    expect(await verifyCode(createEmail(), code)).toMatchObject({ status: 400 });
  });

  it.each(['', 'no-at-sign', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 42])(
    'rejects the address %j',
    async (email) => {
      expect(await postJson('/auth/otp/request', { email })).toMatchObject({ status: 400, code: 'invalid_request' });
    }
  );

  it('rejects a provider that is not configured', async () => {
    const response = await postJson('/auth/oauth', { provider: 'unlisted', idToken: 'a.b.c' });
    expect(response).toMatchObject({ status: 400, code: 'unknown_provider' });
  });
}
