import { expect, it } from 'vitest';

import { parseSettings } from '@/server/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://db.example/dreamward',
  HASH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'sign-in@dreamward.example',
};

it('names every missing setting', () => {
  const expectedLines = Object.keys(REQUIRED_VARIABLES).map((name) => `  ${name}: is missing`);
  expect(() => parseSettings({})).toThrow(expectedLines.join('\n'));
});

it.each([
  ['DATABASE_URL', 'mysql://db.example'],
  ['HASH_SECRET', 'short'],
  ['SMTP_URL', 'https://mail.example'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['OIDC_PROVIDERS', '[{'],
  ['OIDC_PROVIDERS', '[{"id": "google"}]'],
  ['ENTITLEMENT_PUBLIC_KEY', 'not a key'],
])('names %s if it is %j', (name, value) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
});

it('treats an empty variable as unset', () => {
  expect(parseSettings({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(4000);
});

it('listens on loopback and trusts no origin, proxy or provider by default', () => {
  expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({
    HOST: '127.0.0.1',
    CORS_ORIGINS: [],
    TRUSTED_PROXIES: [],
    OIDC_PROVIDERS: [],
  });
});
