import { emailSchema, type IdentityProvider } from '@/core/api/auth';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { ProviderIdentity } from '@/server/account/users';
import type { ServerContext } from '@/server/context';
import { usedIdTokens } from '@/server/db/schema';
import { SECOND_MS } from '@/server/durations';
import { computeSha256 } from '@/server/hashes';
import { ApiError } from '@/server/http/ApiError';

export interface TrustedProvider extends IdentityProvider {
  getKey: JWTVerifyGetKey;
}

const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  exp: z.number(),
  email: emailSchema.nullable().catch(null),
  // Some providers, such as Apple, send the string "true".
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
});

type Claims = z.output<typeof claimsSchema>;

async function verifyIdToken(provider: TrustedProvider, idToken: string, nowMs: number): Promise<Claims> {
  try {
    const { payload } = await jwtVerify(idToken, provider.getKey, {
      issuer: provider.issuer,
      audience: Object.values(provider.clientIds),
      currentDate: new Date(nowMs),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new ApiError('invalid_id_token', `idToken: ${error.message}`);
    if (error instanceof z.ZodError) throw new ApiError('invalid_id_token', 'idToken lacks a "sub" or "exp" claim');
    throw error;
  }
}

/** Verifies the signature, issuer, audience and expiry of `idToken`, and accepts each token only once. */
export async function consumeIdToken(
  { database, clock }: ServerContext,
  provider: TrustedProvider,
  idToken: string
): Promise<ProviderIdentity> {
  const claims = await verifyIdToken(provider, idToken, clock.now());

  // The signature is excluded because one signature has several valid encodings.
  const tokenHash = computeSha256(idToken.slice(0, idToken.lastIndexOf('.')));
  const expiresAt = new Date((claims.exp + CLOCK_TOLERANCE_SECONDS) * SECOND_MS);
  const insertion = await database.insert(usedIdTokens).values({ tokenHash, expiresAt }).onConflictDoNothing();
  if (insertion.rowCount === 0) throw new ApiError('invalid_id_token', 'idToken was already used');

  return { issuer: provider.issuer, subject: claims.sub, verifiedEmail: claims.email_verified ? claims.email : null };
}
