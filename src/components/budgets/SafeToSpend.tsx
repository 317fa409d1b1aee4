import type { ReactNode } from 'react';

import type { Pace } from '@/core/budgets/pace';
import { Box, Divider, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

export function SafeToSpend({ pace }: { pace: Pace }): ReactNode {
  const { t } = useLocale();
  const { formatMoney } = useMoneyFormat();
  return (
    <>
      <Divider />
      <Box row wrap justify="space-between" gap="xs">
        <Text color="muted">{t('budgets.safeToSpend')}</Text>
        <Text variant="label" bold tabular>
          {formatMoney(pace.safeToSpendMinor)}
        </Text>
      </Box>
    </>
  );
}
