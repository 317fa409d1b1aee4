import { fileURLToPath } from 'node:url';

import { type Environment, omitEmptyVariables } from '@/server/settings';
import { config } from 'dotenv';

import { DEV_BILLING_PUBLIC_KEY_PEM } from './entitlementProofs';

const DEV_RATE_LIMIT = '1000000';

export const WORKER_SOURCE_PATH = fileURLToPath(new URL('../../server/smart/pool/worker.ts', import.meta.url));

/** The settings of the dev server and of test servers, unless the environment overrides them. */
export const DEV_ENVIRONMENT: Environment = {
  HASH_SECRET: 'a public value for development only',
  MAIL_FROM: 'Dreamward <sign-in@dreamward.example>',
  CORS_ORIGINS: '*',
  LOG_LEVEL: 'warn',
  ENTITLEMENT_PUBLIC_KEY: DEV_BILLING_PUBLIC_KEY_PEM,
  RATES_SOURCE: fileURLToPath(new URL('rates.xml', import.meta.url)),
  HOURLY_CODES_PER_ADDRESS: DEV_RATE_LIMIT,
  HOURLY_CODES_PER_CALLER: DEV_RATE_LIMIT,
  HOURLY_SIGN_INS_PER_CALLER: DEV_RATE_LIMIT,
  DAILY_PHOTOS_PER_USER: DEV_RATE_LIMIT,
  DAILY_SMART_REQUESTS_PER_SUBSCRIBER: DEV_RATE_LIMIT,
};

/** Returns the process's variables, with those of .env added where the process has none. */
export function loadEnvironment(): Environment {
  config({ path: new URL('../../.env', import.meta.url), quiet: true });
  return omitEmptyVariables(process.env);
}
