import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Box, Button, Notice } from '@/src/components/ui';
import { useBillingActions } from '@/src/hooks/useBilling';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';
import type { Billing } from '@/src/services/billing';
import { navigateBack, type PaywallReason, type VipRoute } from '@/src/utils/navigation';

import { PaywallLayout } from './PaywallLayout';

/** Restoring renews the proof of a VIP whom the server refuses. */
function RestoreSection({ billing }: { billing: Billing }): ReactNode {
  const { t } = useLocale();
  const { status, startRestore } = useBillingActions(billing);
  return (
    <Box gap="sm">
      {status === 'activated' && <Notice color="positive" message={t('paywall.restored')} />}
      {status === 'nothingToRestore' && <Notice message={t('paywall.nothingToRestore')} />}
      {status === 'failed' && <Notice color="danger" message={t('paywall.failed')} />}
      <Button label={t('paywall.restore')} variant="plain" onPress={startRestore} />
    </Box>
  );
}

export function ActiveSubscription({ reason, nextRoute }: { reason?: PaywallReason; nextRoute?: VipRoute }): ReactNode {
  const { t } = useLocale();
  const { billing } = useServices();

  function leavePaywall(): void {
    if (nextRoute) router.replace(nextRoute);
    else navigateBack();
  }

  return (
    <PaywallLayout reason={reason} footer={<Button label={t('common.continue')} onPress={leavePaywall} />}>
      {billing && <RestoreSection billing={billing} />}
    </PaywallLayout>
  );
}
