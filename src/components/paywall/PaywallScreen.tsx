import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Notice } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { useServices } from '@/src/hooks/useServices';
import { navigateBack, PAYWALL_REASONS } from '@/src/utils/navigation';

import { PaywallLayout } from './PaywallLayout';
import { SubscriptionOffer } from './SubscriptionOffer';

export function PaywallScreen(): ReactNode {
  const { t } = useLocale();
  const { billing } = useServices();
  const plan = usePlan();
  const params = useLocalSearchParams();
  const reason = PAYWALL_REASONS.find((candidate) => candidate === params.reason);

  if (plan === 'vip') {
    return <PaywallLayout reason={reason} footer={<Button label={t('common.continue')} onPress={navigateBack} />} />;
  }
  if (!billing) {
    return (
      <PaywallLayout
        reason={reason}
        footer={<Notice message={t('paywall.unavailable')} detail={t('paywall.freeForever')} />}
      />
    );
  }
  return <SubscriptionOffer billing={billing} reason={reason} />;
}
