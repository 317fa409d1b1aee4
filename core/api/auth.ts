import { z } from 'zod';

export const SIGN_IN_CODE = { length: 6, lifetimeMinutes: 10, maxAttemptCount: 5 } as const;

/** Addresses are compared without regard to letter case. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.length}}$`), `must be ${SIGN_IN_CODE.length} digits`);

/** POST /auth/otp/request */
export const codeRequestSchema = z.object({
  email: emailSchema,
  /** A BCP 47 tag that selects the language of the e-mail. It defaults to the Accept-Language header. */
  language: z.string().max(64).optional(),
});

export const codeResponseSchema = z.object({ expiresInSeconds: z.int() });

/** POST /auth/otp/verify */
export const codeSignInRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

/** POST /auth/oauth */
export const providerSignInRequestSchema = z.object({
  provider: z.string().min(1).max(64),
  idToken: z.string().min(1).max(16_384),
});

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
  /** Null if the account was created through a provider that had not verified the address. */
  email: z.string().nullable(),
});

const clientIdSchema = z.string().min(1).optional();

export const identityProviderSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  /** The display name, such as "Google". */
  name: z.string().min(1),
  /** The OpenID Connect issuer, under which the discovery document is published. */
  issuer: z.url({ protocol: /^https?$/ }),
  clientIds: z.object({ ios: clientIdSchema, android: clientIdSchema, web: clientIdSchema }),
});

/** GET /auth/providers */
export const providersResponseSchema = z.object({ providers: z.array(identityProviderSchema) });

export type CodeRequest = z.output<typeof codeRequestSchema>;
export type CodeSignInRequest = z.output<typeof codeSignInRequestSchema>;
export type ProviderSignInRequest = z.output<typeof providerSignInRequestSchema>;
export type Session = z.output<typeof sessionSchema>;
export type IdentityProvider = z.output<typeof identityProviderSchema>;
