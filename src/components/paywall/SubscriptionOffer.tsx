import { useState, type ReactNode } from 'react';

import { Box, Button, Notice, QueryFallback, Text } from '@/src/components/ui';
import { useBillingActions, useBillingPlans } from '@/src/hooks/useBilling';
import { useLocale } from '@/src/hooks/useLocale';
import type { Billing } from '@/src/services/billing';
import type { PaywallReason } from '@/src/utils/navigation';

import { PaywallLayout } from './PaywallLayout';
import { PlanOption } from './PlanOption';

export function SubscriptionOffer({ billing, reason }: { billing: Billing; reason?: PaywallReason }): ReactNode {
  const { t } = useLocale();
  const plansQuery = useBillingPlans(billing);
  const { status, startPurchase, startRestore } = useBillingActions(billing);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const hasNoPlans = !plansQuery.isPending && plans.length === 0;

  const footer = (
    <>
      {(hasNoPlans || status === 'failed') && <Notice color="danger" message={t('paywall.failed')} />}
      {status === 'nothingToRestore' && <Notice message={t('paywall.nothingToRestore')} />}
      {hasNoPlans ? (
        <Button label={t('common.retry')} onPress={plansQuery.refetch} />
      ) : (
        <Button
          label={t('paywall.subscribe')}
          disabled={!selectedPlan || status === 'restoring'}
          onPress={() => selectedPlan && startPurchase(selectedPlan.id)}
        />
      )}
      {selectedPlan && (
        <Text variant="caption" color="muted" align="center">
          {t('paywall.renewal', { price: selectedPlan.priceText })}
        </Text>
      )}
    </>
  );

  return (
    <PaywallLayout reason={reason} footer={footer}>
      {plansQuery.isPending && <QueryFallback query={plansQuery} />}
      {plans.length > 0 && (
        <Box role="radiogroup" aria-label={t('paywall.plans')} gap="md">
          {plans.map((plan) => (
            <PlanOption
              key={plan.id}
              plan={plan}
              selected={plan === selectedPlan}
              onPress={() => setSelectedPlanId(plan.id)}
            />
          ))}
        </Box>
      )}
      <Box>
        <Text variant="caption" color="muted" align="center">
          {t('paywall.freeForever')}
        </Text>
        <Button
          label={t('paywall.restore')}
          variant="plain"
          disabled={status === 'purchasing'}
          onPress={startRestore}
        />
      </Box>
    </PaywallLayout>
  );
}
