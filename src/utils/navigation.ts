import { router } from 'expo-router';

export const PAYWALL_REASONS = ['ledger', 'smartEntry', 'tips', 'theme', 'lapsed'] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** Falls back to Home for a screen that a deep link opened without a history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openHistory(): void {
  router.navigate('/history');
}

export function openPaywall(reason?: PaywallReason): void {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
