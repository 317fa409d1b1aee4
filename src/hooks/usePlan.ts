import { getActivePlan, type Plan } from '@/core/plans';
import { useEntitlementStore } from '@/src/store/entitlementStore';

import { useClockValue } from './useClock';

/** The plan in force. It changes to "free" at `vipExpiresAt`, with or without a connection. */
export function usePlan(): Plan {
  const entitlement = useEntitlementStore();
  return useClockValue((nowMs) => getActivePlan(entitlement, nowMs));
}
