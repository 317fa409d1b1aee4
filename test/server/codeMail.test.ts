import { afterAll, expect, it, onTestFinished } from 'vitest';

import { findFreePort } from '@/dev/server/ports';
import { createEmail, readResponse } from '@/test/support/apiClient';
import { startTestServer } from '@/test/support/testServer';

const server = await startTestServer();
afterAll(server.close);

async function requestMailText(body: object, headers?: Record<string, string>) {
  const email = createEmail();
  await server.client.send('POST', '/auth/otp/request', { email, ...body }, headers);
  return server.mailbox.listMessages(email)[0]?.text;
}

it.each([
  ['en', /sign-in code is \d{6}/],
  ['es-MX', /código de acceso es \d{6}/],
  ['de', /Anmeldecode lautet \d{6}/],
  ['fr', /code de connexion est \d{6}/],
  ['ja', /サインインコードは \d{6}/],
  ['zh-Hans-CN', /验证码是 \d{6}/],
  ['fi', /sign-in code is \d{6}/],
])('writes the e-mail for the language %s', async (language, expectedText) => {
  expect(await requestMailText({ language })).toMatch(expectedText);
});

it('uses Accept-Language if the body has no language', async () => {
  expect(await requestMailText({}, { 'accept-language': 'fi, de;q=0.8, en;q=0.5' })).toMatch(/Anmeldecode/);
});

it('reports an SMTP server that is unreachable', async () => {
  const environment = { SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` };
  const { client, close } = await startTestServer({ environment });
  onTestFinished(close);
  const response = await readResponse(client.send('POST', '/auth/otp/request', { email: createEmail() }));
  expect(response).toMatchObject({ status: 503, code: 'mail_unavailable' });
});
