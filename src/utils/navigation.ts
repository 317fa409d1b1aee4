import { router } from 'expo-router';

export const PAYWALL_REASONS = ['ledger', 'smartEntry', 'tips', 'theme', 'lapsed'] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export const VIP_ROUTES = ['/smart/receipt', '/smart/paste', '/smart/statement', '/smart/voice', '/tips'] as const;

export type VipRoute = (typeof VIP_ROUTES)[number];

/** Falls back to Home for a screen that a deep link opened without a history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openHistory(): void {
  router.navigate('/history');
}

/** After a purchase, the Paywall continues to `nextRoute`, or else returns to the current screen. */
export function openPaywall(reason?: PaywallReason, nextRoute?: VipRoute): void {
  router.navigate({ pathname: '/paywall', params: { reason, nextRoute } });
}
