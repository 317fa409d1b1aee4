import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { FREE_ENTITLEMENT } from '@/core/plans';
import { BILLING_TIMEOUT_MS, purchasePlan, refreshEntitlement, restorePurchases } from '@/src/services/subscription';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { createTestBilling } from '@/test/support/testBilling';
import { TEST_NOW_MS, VIP_ENTITLEMENT } from '@/test/support/testDevice';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: { setItem: vi.fn() } }));

beforeEach(() => {
  vi.useFakeTimers();
  useEntitlementStore.setState(FREE_ENTITLEMENT);
});

afterEach(() => {
  vi.useRealTimers();
});

test('a refresh applies the end of a subscription', async () => {
  useEntitlementStore.setState(VIP_ENTITLEMENT);

  await refreshEntitlement(createTestBilling());

  expect(useEntitlementStore.getState()).toEqual(FREE_ENTITLEMENT);
});

test.each([
  ['fails', () => Promise.reject(new Error('offline'))],
  ['times out', () => new Promise<never>(() => undefined)],
])('a refresh that %s keeps VIP', async (_failure, getEntitlement) => {
  useEntitlementStore.setState(VIP_ENTITLEMENT);

  const refresh = refreshEntitlement(createTestBilling({ getEntitlement }));
  await vi.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS);

  expect(await refresh).toEqual(VIP_ENTITLEMENT);
});

test('a slow refresh does not undo a purchase that completed meanwhile', async () => {
  const billing = createTestBilling({
    getEntitlement: () => new Promise((resolve) => setTimeout(resolve, 1000, FREE_ENTITLEMENT)),
  });

  const refresh = refreshEntitlement(billing);
  await purchasePlan(billing, 'monthly');
  await vi.advanceTimersByTimeAsync(1000);

  expect(await refresh).toEqual(VIP_ENTITLEMENT);
});

test('restoring finds a subscription that was bought on another device', async () => {
  const billing = createTestBilling();
  await billing.purchase('monthly');

  expect(await restorePurchases(billing, TEST_NOW_MS)).toBe('activated');
  expect(useEntitlementStore.getState()).toEqual(VIP_ENTITLEMENT);
});

test('an expired subscription is nothing to restore', async () => {
  const billing = createTestBilling();
  await billing.purchase('monthly');

  expect(await restorePurchases(billing, Date.parse(VIP_ENTITLEMENT.vipExpiresAt))).toBe('nothingToRestore');
});
