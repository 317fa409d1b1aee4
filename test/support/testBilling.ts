import { FREE_ENTITLEMENT } from '@/core/plans';
import type { Billing } from '@/src/services/billing';

import { VIP_ENTITLEMENT } from './testDevice';

/** A store with one plan, whose customer has not subscribed yet. */
export function createTestBilling(overrides: Partial<Billing> = {}): Billing {
  let entitlement = FREE_ENTITLEMENT;
  return {
    getPlans: async () => [{ id: 'monthly', title: 'Monthly', priceText: '$3.99 / month', description: 'Flexible' }],
    async purchase() {
      entitlement = VIP_ENTITLEMENT;
      return { status: 'purchased', entitlement };
    },
    restore: async () => entitlement,
    getEntitlement: async () => entitlement,
    ...overrides,
  };
}
