import { beforeEach, expect, test, vi } from 'vitest';

import { canRefreshTips, needsAutomaticUpdate } from '@/core/tips/tipSet';
import { findTipSet } from '@/db/queries/tips';
import { createApiClient } from '@/src/services/api/apiClient';
import { updateTips, type TipsContext, type TipsTrigger } from '@/src/services/tips';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { createFakeServer, type FakeServer } from '@/test/fakeServer/createFakeServer';
import { FAKE_PROOF } from '@/test/fakeServer/fixedData';
import { VIP_ENTITLEMENT } from '@/test/support/testDevice';
import { ENGLISH_LOCALE, GERMAN_LOCALE } from '@/test/support/tips';

import { createTipsDevice, TODAY, type TipsDevice } from './tipsDevice';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { setItem: vi.fn() } }));

const TOMORROW = '2026-03-16';

let device: TipsDevice;
let server: FakeServer;

beforeEach(async () => {
  device = await createTipsDevice();
  server = createFakeServer();
  useEntitlementStore.setState({ ...VIP_ENTITLEMENT, proof: FAKE_PROOF });
});

function saveExpenses(entryCount: number) {
  return device.saveEntries(Array(entryCount).fill({ occurredAt: `${TODAY}T08:00:00+00:00` }));
}

function runUpdate(trigger: TipsTrigger, overrides: Partial<TipsContext> = {}) {
  const api = createApiClient({ baseUrl: server.url, fetch: server.fetch });
  return updateTips(
    { ...device.summaryOptions, api, database: device.database, locale: ENGLISH_LOCALE, ...overrides },
    trigger
  );
}

/** Stores tips about 10 purchases, and then adds an 11th. */
async function storeOutdatedTips() {
  await saveExpenses(10);
  await runUpdate('automatic');
  await saveExpenses(1);
}

function loadTipSet(currency = 'USD') {
  return findTipSet(device.db, device.ledgerId, currency);
}

async function loadTipText() {
  return (await loadTipSet())?.tips[0].text;
}

test('a second refresh on the same day keeps the figures', async () => {
  await storeOutdatedTips();
  await runUpdate('refresh');
  expect(await loadTipText()).toContain('10 purchases');
});

test('a refresh on the next day updates the figures', async () => {
  await storeOutdatedTips();
  await runUpdate('refresh', { today: TOMORROW });
  expect(await loadTipText()).toContain('11 purchases');
});

test("a failed refresh keeps the tips and the day's refresh", async () => {
  await storeOutdatedTips();
  server.setFailure('offline');

  await expect(runUpdate('refresh', { today: TOMORROW })).rejects.toMatchObject({ code: 'network_error' });

  expect(await loadTipText()).toContain('10 purchases');
  expect(canRefreshTips(await loadTipSet(), TOMORROW)).toBe(true);
});

test("too little data does not use the day's refresh", async () => {
  await saveExpenses(9);
  await runUpdate('refresh');
  await saveExpenses(1);

  await runUpdate('refresh');

  expect(await loadTipText()).toContain('10 purchases');
});

test('stored tips are requested again only for another locale', async () => {
  await storeOutdatedTips();
  expect(needsAutomaticUpdate(await loadTipSet(), ENGLISH_LOCALE)).toBe(false);
  expect(needsAutomaticUpdate(await loadTipSet(), GERMAN_LOCALE)).toBe(true);
});

test("a language change translates the tips without using the day's refresh", async () => {
  await storeOutdatedTips();

  await runUpdate('automatic', { today: TOMORROW, locale: GERMAN_LOCALE });

  expect(await loadTipText()).toContain('10 Käufe');
  expect(canRefreshTips(await loadTipSet(), TOMORROW)).toBe(true);
});

test('a language change translates the names of categories', async () => {
  await device.setLimit('2026-03', device.foodId, 5000);
  await device.saveRule({ note: '' });
  await storeOutdatedTips();

  await runUpdate('automatic', { locale: GERMAN_LOCALE, getCategoryName: () => 'Essen' });

  expect((await loadTipSet())?.tips).toMatchObject(Array(3).fill({ text: expect.stringContaining('Essen') }));
});

test('tips are discarded when the currency changes', async () => {
  await storeOutdatedTips();
  expect(await loadTipSet('EUR')).toBeNull();
});

test('tips belong to one ledger', async () => {
  await storeOutdatedTips();
  expect(await findTipSet(device.db, 'other-ledger', 'USD')).toBeNull();
});
