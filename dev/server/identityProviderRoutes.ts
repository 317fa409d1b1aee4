import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import type { IdentityProvider } from '@/core/api/auth';
import type { FastifyPluginAsync } from 'fastify';
import {
  Events,
  type MutableRedirectUri,
  type MutableToken,
  OAuth2Issuer,
  OAuth2Service,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

import { ACCOUNT_PARAMETER, renderAccountChooser } from './accountChooser';
import { HTML_CONTENT_TYPE } from './html';

// The provider shares the dev server's port, so a phone that reaches the API also reaches the provider.
const MOUNT_PATH = '/dev/oidc';

export function createProviderSettings(serverUrl: string): IdentityProvider {
  return {
    id: 'dev',
    name: 'Dev ID',
    issuer: `${serverUrl}${MOUNT_PATH}`,
    clientIds: { ios: 'dreamward-ios', android: 'dreamward-android', web: 'dreamward-web' },
  };
}

function getQuery({ url = '' }: IncomingMessage): URLSearchParams {
  return new URL(url, 'http://localhost').searchParams;
}

async function createProviderService(issuerUrl: string): Promise<OAuth2Service> {
  const issuer = new OAuth2Issuer();
  issuer.url = issuerUrl;
  await issuer.keys.generate('RS256');

  const service = new OAuth2Service(issuer);
  const emailsByCode = new Map<unknown, string | null>();
  service.on(Events.BeforeAuthorizeRedirect, ({ url }: MutableRedirectUri, request: IncomingMessage) => {
    emailsByCode.set(url.searchParams.get('code'), getQuery(request).get(ACCOUNT_PARAMETER));
  });
  service.on(Events.BeforeTokenSigning, ({ payload }: MutableToken, request: TokenRequestIncomingMessage) => {
    const email = emailsByCode.get(request.body.code);
    // Without `jti`, two tokens issued in the same second would be identical, and the second would count as a replay.
    Object.assign(payload, { sub: email, email, email_verified: true, jti: randomUUID() });
  });
  return service;
}

/** An OpenID Connect provider for the authorization code flow with PKCE. It signs in any address without a password. */
export const identityProviderRoutes: FastifyPluginAsync<{ issuer: string }> = async (app, { issuer }) => {
  const service = await createProviderService(issuer);

  // The provider reads request bodies itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));

  // Helmet's Cross-Origin-Opener-Policy would disconnect the sign-in popup from the app's window.
  app.all(`${MOUNT_PATH}/*`, { helmet: false }, (request, reply) => {
    const path = request.url.slice(MOUNT_PATH.length);
    const query = getQuery(request.raw);
    if (path.startsWith('/authorize') && !query.has(ACCOUNT_PARAMETER)) {
      reply.type(HTML_CONTENT_TYPE).send(renderAccountChooser(query));
      return;
    }
    reply.hijack();
    request.raw.url = path;
    service.requestHandler(request.raw, reply.raw);
  });
};
