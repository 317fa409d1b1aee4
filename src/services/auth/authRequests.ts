import {
  codeResponseSchema,
  providersResponseSchema,
  sessionSchema,
  type CodeRequest,
  type CodeSignInRequest,
  type IdentityProvider,
  type ProviderSignInRequest,
  type Session,
} from '@/core/api/auth';
import type { ApiClient } from '@/src/services/api/apiClient';

export async function requestSignInCode(api: ApiClient, json: CodeRequest): Promise<void> {
  await api.requestJson({ method: 'POST', path: '/auth/otp/request', json }, codeResponseSchema);
}

export function verifySignInCode(api: ApiClient, json: CodeSignInRequest): Promise<Session> {
  return api.requestJson({ method: 'POST', path: '/auth/otp/verify', json }, sessionSchema);
}

export async function fetchProviders(api: ApiClient): Promise<IdentityProvider[]> {
  return (await api.requestJson({ method: 'GET', path: '/auth/providers' }, providersResponseSchema)).providers;
}

export function verifyIdToken(api: ApiClient, json: ProviderSignInRequest): Promise<Session> {
  return api.requestJson({ method: 'POST', path: '/auth/oauth', json }, sessionSchema);
}

export function revokeSession(api: ApiClient, token: string): Promise<void> {
  return api.requestEmpty({ method: 'POST', path: '/auth/sign-out', token });
}

export function requestAccountDeletion(api: ApiClient, token: string): Promise<void> {
  return api.requestEmpty({ method: 'DELETE', path: '/account', token });
}
