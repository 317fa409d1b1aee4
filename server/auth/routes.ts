import {
  codeRequestSchema,
  codeResponseSchema,
  codeSignInRequestSchema,
  providerSignInRequestSchema,
  providersResponseSchema,
  sessionSchema,
  SIGN_IN_CODE,
} from '@/core/api/auth';
import { resolveLanguage } from '@/core/languages';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { findOrCreateUserByEmail, findOrCreateUserByIdentity } from '@/server/account/users';
import type { ServerContext } from '@/server/context';
import { ApiError } from '@/server/http/ApiError';
import { getCallerKey } from '@/server/http/rateLimiters';

import { consumeIdToken } from './idTokens';
import { createProviderKeyResolver } from './providerKeys';
import { createSession } from './sessions';
import { consumeSignInCode, sendSignInCode } from './signInCodes';

export const authRoutes: FastifyPluginAsyncZod<ServerContext> = async (app, context) => {
  const { database, clock, rateLimiters, settings } = context;
  const trustedProviders = settings.OIDC_PROVIDERS.map((provider) => ({
    ...provider,
    getKey: createProviderKeyResolver(provider.issuer),
  }));

  async function limitSignIns(request: FastifyRequest): Promise<void> {
    await rateLimiters.signInsPerCaller.consume(getCallerKey(request.ip));
  }

  app.post(
    '/auth/otp/request',
    { schema: { body: codeRequestSchema, response: { 200: codeResponseSchema } } },
    async ({ body, headers, ip }) => {
      await rateLimiters.codesPerCaller.consume(getCallerKey(ip));
      await rateLimiters.codesPerAddress.consume(body.email);

      const localeTags = (body.language ?? headers['accept-language'] ?? '').split(/[,;\s]+/);
      await sendSignInCode(context, body.email, resolveLanguage(localeTags));
      return { expiresInSeconds: SIGN_IN_CODE.lifetimeMinutes * 60 };
    }
  );

  app.post(
    '/auth/otp/verify',
    { onRequest: limitSignIns, schema: { body: codeSignInRequestSchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      await consumeSignInCode(context, body.email, body.code);
      return createSession(context, await findOrCreateUserByEmail(database, body.email, clock.now()));
    }
  );

  app.get('/auth/providers', { schema: { response: { 200: providersResponseSchema } } }, async () => ({
    providers: settings.OIDC_PROVIDERS,
  }));

  app.post(
    '/auth/oauth',
    { onRequest: limitSignIns, schema: { body: providerSignInRequestSchema, response: { 200: sessionSchema } } },
    async ({ body }) => {
      const provider = trustedProviders.find(({ id }) => id === body.provider);
      if (!provider) throw new ApiError('unknown_provider', 'provider is not listed by GET /auth/providers');

      const identity = await consumeIdToken(context, provider, body.idToken);
      return createSession(context, await findOrCreateUserByIdentity(database, identity, clock.now()));
    }
  );
};
