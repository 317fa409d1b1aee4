import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Billing, BillingPlan } from '@/src/services/billing';
import { applyBillingTimeout, purchasePlan, restorePurchases, type BillingOutcome } from '@/src/services/subscription';

import { useLocale } from './useLocale';
import { useServices } from './useServices';

export function useBillingPlans(billing: Billing): UseQueryResult<BillingPlan[]> {
  // `dateLocale` combines the app's language with the device's region.
  const { dateLocale } = useLocale();
  return useQuery({
    queryKey: ['billingPlans', dateLocale],
    queryFn: () => applyBillingTimeout(billing.getPlans(dateLocale)),
    // Prices can change, so each visit loads them again.
    gcTime: 0,
  });
}

export interface BillingActions {
  status: BillingOutcome | 'idle' | 'purchasing' | 'restoring' | 'failed';
  startPurchase(planId: string): Promise<void>;
  startRestore(): Promise<void>;
}

export function useBillingActions(billing: Billing): BillingActions {
  const { clock } = useServices();
  const [status, setStatus] = useState<BillingActions['status']>('idle');

  /** A request that completes after the timeout still takes effect, and its outcome replaces "failed". */
  function trackRequest(pendingStatus: 'purchasing' | 'restoring', request: Promise<BillingOutcome>): Promise<void> {
    setStatus(pendingStatus);
    return applyBillingTimeout(request.then(setStatus)).catch(() => setStatus('failed'));
  }

  return {
    status,
    startPurchase: (planId) => trackRequest('purchasing', purchasePlan(billing, planId)),
    startRestore: () => trackRequest('restoring', restorePurchases(billing, clock.now())),
  };
}
