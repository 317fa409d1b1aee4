import { getActivePlan, type Entitlement } from '@/core/plans';
import { useEntitlementStore } from '@/src/store/entitlementStore';

import type { Billing } from './billing';

export const BILLING_TIMEOUT_MS = 10_000;

export type BillingOutcome = 'activated' | 'cancelled' | 'nothingToRestore';

/** Rejects after `BILLING_TIMEOUT_MS`. A store request cannot be aborted, so `request` continues. */
export function applyBillingTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutError = new Error(`Billing did not respond within ${BILLING_TIMEOUT_MS} ms`);
    const timer = setTimeout(() => reject(timeoutError), BILLING_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Updates the cached entitlement and returns it. It never rejects: on a failure the cache stays as it was. */
export async function refreshEntitlement(billing: Billing | undefined): Promise<Entitlement> {
  const cachedEntitlement = useEntitlementStore.getState();
  if (!billing) return cachedEntitlement;

  const entitlement = await applyBillingTimeout(billing.getEntitlement()).catch(() => undefined);
  // A purchase that completed during the request is newer than the response.
  const isStale = useEntitlementStore.getState() !== cachedEntitlement;
  if (entitlement && !isStale) useEntitlementStore.setState(entitlement);
  return useEntitlementStore.getState();
}

export async function purchasePlan(billing: Billing, planId: string): Promise<BillingOutcome> {
  const result = await billing.purchase(planId);
  if (result.status === 'cancelled') return 'cancelled';
  useEntitlementStore.setState(result.entitlement);
  return 'activated';
}

export async function restorePurchases(billing: Billing, nowMs: number): Promise<BillingOutcome> {
  const entitlement = await billing.restore();
  if (getActivePlan(entitlement, nowMs) === 'free') return 'nothingToRestore';
  useEntitlementStore.setState(entitlement);
  return 'activated';
}
