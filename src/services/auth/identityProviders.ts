import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
  type DiscoveryDocument,
} from 'expo-auth-session';
import { Platform } from 'react-native';

import type { ApiClient } from '@/src/services/api/apiClient';

import { fetchProviders } from './authRequests';

/** Google requires the app's id as the scheme. On Android the router also opens this link, so it names Sign In. */
const NATIVE_REDIRECT_URI = 'app.dreamward:/sign-in';

export interface SignInProvider {
  id: string;
  name: string;
  clientId: string;
  discovery: DiscoveryDocument;
}

/**
 * Returns the reachable providers that have a client for this platform. Discovery happens here, because a browser
 * blocks a popup that opens long after the press.
 */
export async function loadSignInProviders(api: ApiClient): Promise<SignInProvider[]> {
  const providerLists = await Promise.all(
    (await fetchProviders(api)).map(async ({ id, name, issuer, clientIds }) => {
      const clientId = Platform.select(clientIds);
      const discovery = clientId && (await fetchDiscoveryAsync(issuer).catch(() => undefined));
      return clientId && discovery ? [{ id, name, clientId, discovery }] : [];
    })
  );
  return providerLists.flat();
}

/** Runs the authorization code flow with PKCE. Returns null if the user cancels. */
export async function promptForIdToken({ clientId, discovery }: SignInProvider): Promise<string | null> {
  const redirectUri = makeRedirectUri({ native: NATIVE_REDIRECT_URI, path: 'sign-in' });
  const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid', 'email'], prompt: Prompt.SelectAccount });
  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success' || !result.params.code) return null;

  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams },
    discovery
  );
  if (!idToken) throw new Error('the token response has no id_token');
  return idToken;
}
