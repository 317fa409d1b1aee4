import { Box, Card, Chip, SegmentedControl, Text } from '@/src/components/ui';
import { refreshEntitlement } from '@/src/services/subscription';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import type { ReactNode } from 'react';

import { devBilling, expireSubscription, startSubscription } from '../devBilling';
import { useDevSettings, type BillingMode } from '../devSettings';

const BILLING_MODE_OPTIONS: { value: BillingMode; label: string }[] = [
  { value: 'succeed', label: 'Succeeds' },
  { value: 'fail', label: 'Fails' },
  { value: 'hang', label: 'Hangs' },
  { value: 'cancel', label: 'Cancels' },
];

// Both actions update the app's cache directly, so that they also work while billing fails or hangs.
function grantVip(): void {
  useEntitlementStore.setState(startSubscription('monthly'));
  refreshEntitlement(devBilling);
}

function expireVip(): void {
  useEntitlementStore.setState(expireSubscription());
}

export function BillingControls(): ReactNode {
  const billingMode = useDevSettings((settings) => settings.billingMode);
  return (
    <Card>
      <Text variant="label">Billing</Text>
      <Box row wrap gap="sm">
        <Chip role="button" label="Grant VIP" icon="diamond-outline" onPress={grantVip} />
        <Chip role="button" label="Expire VIP" icon="hourglass-outline" onPress={expireVip} />
      </Box>
      <SegmentedControl
        label="Billing mode"
        options={BILLING_MODE_OPTIONS}
        value={billingMode}
        onChange={(value) => useDevSettings.setState({ billingMode: value })}
      />
    </Card>
  );
}
