import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { useServices } from '@/src/hooks/useServices';
import { PAYWALL_REASONS, VIP_ROUTES } from '@/src/utils/navigation';

import { ActiveSubscription } from './ActiveSubscription';
import { PaywallLayout } from './PaywallLayout';
import { SubscriptionOffer } from './SubscriptionOffer';

export function PaywallScreen(): ReactNode {
  const { t } = useLocale();
  const { billing } = useServices();
  const plan = usePlan();
  const params = useLocalSearchParams();
  const reason = PAYWALL_REASONS.find((candidate) => candidate === params.reason);
  const nextRoute = VIP_ROUTES.find((candidate) => candidate === params.nextRoute);

  if (plan === 'vip') return <ActiveSubscription reason={reason} nextRoute={nextRoute} />;
  if (!billing) {
    return (
      <PaywallLayout reason={reason} footer={<Notice message={t('paywall.unavailable')} />}>
        <Text variant="caption" color="muted" align="center">
          {t('paywall.freeForever')}
        </Text>
      </PaywallLayout>
    );
  }
  return <SubscriptionOffer billing={billing} reason={reason} />;
}
