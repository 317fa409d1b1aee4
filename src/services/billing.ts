import type { Entitlement } from '@/core/plans';

/** A subscription as the store offers it. Its texts are in the locale passed to `getPlans`. */
export interface BillingPlan {
  id: string;
  title: string;
  /** The price with its billing period, such as "$29.99 / year". */
  priceText: string;
  description: string;
  /** A short highlight, such as "Save 37%". */
  badge?: string;
}

export type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** The subscription store. An entry point passes an adapter to `startApp`. Methods reject when the store fails. */
export interface Billing {
  getPlans(locale: string): Promise<BillingPlan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
