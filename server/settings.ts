import { createPublicKey } from 'node:crypto';

import { identityProviderSchema } from '@/core/api/auth';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const countSchema = z.coerce.number().int().min(1);

const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

/** Creates a schema from a parser that throws on invalid input. */
function createParsedSchema<Value>(parseText: (text: string) => Value, message: string): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch {
      context.addIssue(message);
      return z.NEVER;
    }
  });
}

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  HASH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),

  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  CORS_ORIGINS: listSchema.default([]),
  TRUSTED_PROXIES: listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),

  SESSION_LIFETIME_DAYS: countSchema.default(90),
  OIDC_PROVIDERS: createParsedSchema<unknown>(JSON.parse, 'must be JSON')
    .pipe(z.array(identityProviderSchema))
    .default([]),

  HOURLY_CODES_PER_ADDRESS: countSchema.default(5),
  HOURLY_CODES_PER_CALLER: countSchema.default(30),
  HOURLY_SIGN_INS_PER_CALLER: countSchema.default(100),
  DAILY_PHOTOS_PER_USER: countSchema.default(2000),
  DAILY_SMART_REQUESTS_PER_SUBSCRIBER: countSchema.default(200),

  ENTITLEMENT_PUBLIC_KEY: createParsedSchema(createPublicKey, 'must be a public key in PEM format').optional(),
  RATES_SOURCE: z.string().optional(),
  PARSER_WORKER_COUNT: countSchema.default(2),
  PARSER_QUEUE_LENGTH: countSchema.default(16),
  PARSER_TIMEOUT_SECONDS: countSchema.default(180),
  PARSER_MEMORY_MB: countSchema.default(2048),
});

export type Settings = z.output<typeof settingsSchema>;

/** A line such as `PORT=` in an .env file means that the variable is not set. */
export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(omitEmptyVariables(environment), {
    error: ({ input }) => (input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(['Invalid settings:', ...lines].join('\n'));
}

/** Throws an error that names every missing or invalid variable, without its value. */
export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(settingsSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
