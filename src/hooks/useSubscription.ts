import { useEffect } from 'react';
import { AppState } from 'react-native';

import { toLocalDay } from '@/core/calendar/day';
import { refreshEntitlement } from '@/src/services/subscription';
import { useEntitlementStore } from '@/src/store/entitlementStore';

import { useLocale } from './useLocale';
import { usePlan } from './usePlan';
import { useServices } from './useServices';

/** The formatted date on which VIP ends or ended. Null for a user who never subscribed. */
export function useVipExpiryText(): string | null {
  const { formatDay } = useLocale();
  const vipExpiresAt = useEntitlementStore((entitlement) => entitlement.vipExpiresAt);
  return vipExpiresAt === null ? null : formatDay(toLocalDay(Date.parse(vipExpiresAt)));
}

/** Refreshes at start, in the foreground, and when the plan changes: the store may have renewed an expiring one. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const plan = usePlan();

  useEffect(() => {
    refreshEntitlement(billing);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshEntitlement(billing);
    });
    return () => subscription.remove();
  }, [billing, plan]);
}
