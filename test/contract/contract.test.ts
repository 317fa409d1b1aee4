import { afterAll, beforeEach, describe } from 'vitest';

import { createFakeServer } from '@/test/fakeServer/createFakeServer';
import { createFixedParseResult } from '@/test/fakeServer/fixedData';
import { startTestServer } from '@/test/support/testServer';

import { defineAccountTests } from './accountContract';
import { defineClockSkewTests } from './clockSkewContract';
import { NOW_MS } from './contractServer';
import { defineMediaTests } from './mediaContract';
import { definePullTests } from './pullContract';
import { definePushTests } from './pushContract';
import { defineSignInTests } from './signInContract';
import { defineSmartEntryTests } from './smartEntryContract';
import { defineTipsTests } from './tipsContract';

const realServer = await startTestServer({
  services: { parserPool: { parse: async ({ options }) => createFixedParseResult(options), close: async () => {} } },
});
afterAll(() => realServer.close());

describe.each([
  { name: 'real server', server: realServer },
  { name: 'fake server', server: createFakeServer() },
])('$name', ({ server }) => {
  beforeEach(() => server.clock.set(NOW_MS));

  describe('sign-in', () => defineSignInTests(server));
  describe('account', () => defineAccountTests(server));
  describe('push', () => definePushTests(server));
  describe('clock skew', () => defineClockSkewTests(server));
  describe('pull', () => definePullTests(server));
  describe('media', () => defineMediaTests(server));
  describe('smart entry', () => defineSmartEntryTests(server));
  describe('tips', () => defineTipsTests(server));
});
