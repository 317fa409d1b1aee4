import { randomUUID } from 'node:crypto';

import type { ErrorCode } from '@/core/api/errors';
import { ApiError } from '@/server/http/ApiError';
import { createApiClient, signInWithCode } from '@/test/support/apiClient';
import { createServerClock } from '@/test/support/serverClock';

import { createAuthRoutes } from './authRoutes';
import { createErrorResponse, type FakeRequest, routeRequest } from './fakeHttp';
import type { FakeState } from './fakeState';
import { createFixedParseResult, FAKE_PROOF } from './fixedData';
import { createMediaRoutes } from './mediaRoutes';
import { createSmartRoutes } from './smartRoutes';
import { createSyncRoutes, purgeTombstones } from './syncRoutes';

interface FakeServerOptions {
  /** Produces the response of POST /smart/parse. It can throw an ApiError. */
  createParseResult?: typeof createFixedParseResult;
}

/** `offline` makes `fetch` reject as it does without a network. A code makes it return that error response. */
type Failure = 'offline' | ErrorCode;

export type FakeServer = ReturnType<typeof createFakeServer>;

const FAKE_SERVER_URL = 'https://api.dreamward.example';

/** Creates an in-memory backend behind a `fetch` function. It opens no socket and runs under both Jest and Vitest. */
export function createFakeServer(options: FakeServerOptions = {}) {
  const { createParseResult = createFixedParseResult } = options;
  const clock = createServerClock();
  const state: FakeState = { clock, accounts: [], codesByEmail: new Map() };
  const routes = {
    ...createAuthRoutes(state),
    ...createSyncRoutes(state),
    ...createMediaRoutes(state),
    ...createSmartRoutes(createParseResult),
  };
  const requests: FakeRequest[] = [];
  let failure: Failure | undefined;

  const fetch: typeof globalThis.fetch = async (url, { method = 'GET', headers, body, signal } = {}) => {
    if (signal?.aborted) throw new DOMException('The operation was aborted', 'AbortError');
    if (failure === 'offline') throw new TypeError('Network request failed');

    const { pathname: path, searchParams } = new URL(String(url));
    const request = { method, path, query: Object.fromEntries(searchParams), headers: new Headers(headers), body };
    requests.push(request);
    return failure ? createErrorResponse(new ApiError(failure, 'simulated failure')) : routeRequest(routes, request);
  };

  function readCode(email: string) {
    const pending = state.codesByEmail.get(email.trim().toLowerCase());
    if (!pending) throw new Error(`no code is pending for ${email}`);
    return pending.code;
  }

  const endpoint = { url: FAKE_SERVER_URL, fetch, readCode };
  return {
    ...endpoint,
    clock,
    /** Every request received, oldest first. */
    requests,
    client: createApiClient(endpoint),
    signIn: (email?: string) => signInWithCode(endpoint, email),
    createUser: () => signInWithCode(endpoint),
    createProof: async () => FAKE_PROOF,
    /** Fails every request until it is called with undefined. */
    setFailure(nextFailure: Failure | undefined) {
      failure = nextFailure;
    },
    purge: async () => purgeTombstones(state),
    createBackup: async () => JSON.stringify(state.accounts),
    async restoreBackup(backup: string, { renewEpoch = true } = {}) {
      state.accounts = JSON.parse(backup);
      if (renewEpoch) for (const account of state.accounts) account.syncEpoch = randomUUID();
    },
  };
}
