import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import type { CodeSignInRequest } from '@/core/api/auth';
import type { ApiClient } from '@/src/services/api/apiClient';
import { requestSignInCode, verifyIdToken, verifySignInCode } from '@/src/services/auth/authRequests';
import { loadSignInProviders, promptForIdToken, type SignInProvider } from '@/src/services/auth/identityProviders';

import { useAccountManager } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

function useRequiredApi(): ApiClient {
  const { api } = useServices();
  if (!api) throw new Error('signing in requires AppServices.api');
  return api;
}

/** The variable is the e-mail address. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const api = useRequiredApi();
  const { language } = useLocale();
  return useMutation({ mutationFn: (email) => requestSignInCode(api, { email, language }) });
}

export function useCodeSignIn(): UseMutationResult<void, Error, CodeSignInRequest> {
  const api = useRequiredApi();
  const accountManager = useAccountManager();
  return useMutation({ mutationFn: async (request) => accountManager.signIn(await verifySignInCode(api, request)) });
}

/** Empty while it loads or if it fails, since sign-in by e-mail does not depend on it. */
export function useSignInProviders(): SignInProvider[] {
  const api = useRequiredApi();
  const { data = [] } = useQuery({
    queryKey: ['signInProviders'],
    queryFn: () => loadSignInProviders(api),
    enabled: useIsOnline(),
    staleTime: 0,
  });
  return data;
}

export function useProviderSignIn(): UseMutationResult<void, Error, SignInProvider> {
  const api = useRequiredApi();
  const accountManager = useAccountManager();
  return useMutation({
    mutationFn: async (provider) => {
      const idToken = await promptForIdToken(provider);
      if (idToken) await accountManager.signIn(await verifyIdToken(api, { provider: provider.id, idToken }));
    },
  });
}
