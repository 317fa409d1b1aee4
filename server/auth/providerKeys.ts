import { createRemoteJWKSet, errors, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '@/server/http/ApiError';

const FETCH_TIMEOUT_MS = 4000;

async function discoverKeySet(issuer: string): Promise<JWTVerifyGetKey> {
  const discoveryUrl = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(discoveryUrl, { signal: AbortSignal.timeout(FETCH_TIMEOUT_MS) });
  const document = z.object({ issuer: z.literal(issuer), jwks_uri: z.url() }).parse(await response.json());
  return createRemoteJWKSet(new URL(document.jwks_uri), { timeoutDuration: FETCH_TIMEOUT_MS });
}

/** True if the token's header selects no key, as opposed to a failure to load the keys. */
function isKeySelectionError(error: unknown): boolean {
  return (
    error instanceof errors.JWKSNoMatchingKey ||
    error instanceof errors.JWKSMultipleMatchingKeys ||
    error instanceof errors.JOSENotSupported
  );
}

/** Discovery runs on first use, so the server starts and e-mail sign-in works while a provider is down. */
export function createProviderKeyResolver(issuer: string): JWTVerifyGetKey {
  let getKey: JWTVerifyGetKey | undefined;

  return async (header, token) => {
    try {
      getKey ??= await discoverKeySet(issuer);
      return await getKey(header, token);
    } catch (error) {
      if (isKeySelectionError(error)) throw error;
      throw new ApiError('provider_unavailable', `failed to load the signing keys of ${issuer}`, { cause: error });
    }
  };
}
