import { randomInt, randomUUID } from 'node:crypto';

import {
  codeRequestSchema,
  codeSignInRequestSchema,
  emailSchema,
  providerSignInRequestSchema,
  type Session,
  SIGN_IN_CODE,
} from '@/core/api/auth';
import { MINUTE_MS } from '@/server/durations';
import { ApiError } from '@/server/http/ApiError';

import { type FakeRoutes, parseJsonBody } from './fakeHttp';
import { type FakeAccount, type FakeState, requireAccount } from './fakeState';
import { FAKE_PROVIDER } from './fixedData';

function createAccount(state: FakeState, email: string) {
  const account: FakeAccount = {
    userId: randomUUID(),
    email,
    tokens: [],
    syncEpoch: randomUUID(),
    syncCounter: 0,
    versionsByKey: {},
    restamps: [],
    photosByKey: {},
  };
  state.accounts.push(account);
  return account;
}

function createSession(state: FakeState, email: string): Session {
  const account = state.accounts.find((candidate) => candidate.email === email) ?? createAccount(state, email);
  const token = randomUUID();
  account.tokens.push(token);
  return { token, userId: account.userId, email };
}

export function createAuthRoutes(state: FakeState): FakeRoutes {
  const { clock, codesByEmail } = state;
  return {
    'POST /auth/otp/request'(request) {
      const { email } = parseJsonBody(codeRequestSchema, request);
      const expiresAtMs = clock.now() + SIGN_IN_CODE.lifetimeMinutes * MINUTE_MS;
      codesByEmail.set(email, { code: String(randomInt(100_000, 1_000_000)), attemptCount: 0, expiresAtMs });
      return { expiresInSeconds: SIGN_IN_CODE.lifetimeMinutes * 60 };
    },

    'POST /auth/otp/verify'(request) {
      const { email, code } = parseJsonBody(codeSignInRequestSchema, request);
      const pending = codesByEmail.get(email);
      if (!pending || pending.attemptCount >= SIGN_IN_CODE.maxAttemptCount || pending.expiresAtMs <= clock.now()) {
        throw new ApiError('code_expired', 'the code has expired');
      }
      pending.attemptCount += 1;
      if (pending.code !== code) throw new ApiError('code_incorrect', 'the code is incorrect');
      codesByEmail.delete(email);
      return createSession(state, email);
    },

    'GET /auth/providers': () => ({ providers: [FAKE_PROVIDER] }),

    // The fake provider's id token is the user's e-mail address.
    'POST /auth/oauth'(request) {
      const { provider, idToken } = parseJsonBody(providerSignInRequestSchema, request);
      if (provider !== FAKE_PROVIDER.id) throw new ApiError('unknown_provider', 'provider is not configured');
      const { data: email } = emailSchema.safeParse(idToken);
      if (!email) throw new ApiError('invalid_id_token', 'idToken must be an e-mail address');
      return createSession(state, email);
    },

    'POST /auth/sign-out'(request) {
      const { account, token } = requireAccount(state, request);
      account.tokens = account.tokens.filter((candidate) => candidate !== token);
    },

    'DELETE /account'(request) {
      const { account } = requireAccount(state, request);
      state.accounts = state.accounts.filter((candidate) => candidate !== account);
    },
  };
}
