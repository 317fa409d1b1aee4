import { useEntitlementRefresh } from '@/src/hooks/useSubscription';

export function EntitlementRefresher(): null {
  useEntitlementRefresh();
  return null;
}
