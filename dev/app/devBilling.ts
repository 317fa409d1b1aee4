import { MILLISECONDS_PER_DAY } from '@/core/calendar/day';
import { getActivePlan, type Entitlement } from '@/core/plans';
import type { Billing } from '@/src/services/billing';

import { listDevPlans, PLAN_DURATION_DAYS } from './devPlans';
import { fetchProof } from './devServer';
import { devClock, useDevSettings } from './devSettings';

function updateSubscription(changes: Partial<Entitlement>): Entitlement {
  const subscription = { ...useDevSettings.getState().subscription, ...changes };
  useDevSettings.setState({ subscription });
  return subscription;
}

export function startSubscription(planId: string): Entitlement {
  const durationDays = PLAN_DURATION_DAYS[planId];
  if (durationDays === undefined) throw new Error(`planId "${planId}" does not exist`);
  const vipExpiresAt = new Date(devClock.now() + durationDays * MILLISECONDS_PER_DAY).toISOString();
  return updateSubscription({ plan: 'vip', vipExpiresAt });
}

export function expireSubscription(): Entitlement {
  return updateSubscription({ plan: 'free', vipExpiresAt: new Date(devClock.now()).toISOString(), proof: null });
}

/** Rejects or never settles, if the dev panel has selected that mode. */
async function applyBillingMode(): Promise<void> {
  const { billingMode } = useDevSettings.getState();
  if (billingMode === 'fail') throw new Error('billingMode is "fail"');
  if (billingMode === 'hang') await new Promise(() => undefined);
}

async function getEntitlement(): Promise<Entitlement> {
  await applyBillingMode();
  const { subscription, subscriberId } = useDevSettings.getState();
  if (getActivePlan(subscription, devClock.now()) === 'free') return subscription;
  // Only smart entry needs the proof, so VIP works while the dev server is down.
  return updateSubscription({ proof: await fetchProof(subscriberId).catch(() => subscription.proof) });
}

/** A store with fixed plans that charges nothing. */
export const devBilling: Billing = {
  async getPlans(locale) {
    await applyBillingMode();
    return listDevPlans(locale);
  },
  async purchase(planId) {
    await applyBillingMode();
    if (useDevSettings.getState().billingMode === 'cancel') return { status: 'cancelled' };
    return { status: 'purchased', entitlement: startSubscription(planId) };
  },
  restore: getEntitlement,
  getEntitlement,
};
