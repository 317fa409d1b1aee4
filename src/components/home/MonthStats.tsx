import type { ReactNode } from 'react';

import { StatTiles } from '@/src/components/goals/StatTiles';
import { QueryFallback } from '@/src/components/ui';
import { useCurrentMonthTotals } from '@/src/hooks/useCurrentMonthTotals';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

export function MonthStats(): ReactNode {
  const { t } = useLocale();
  const { formatMoney, formatSignedMoney } = useMoneyFormat();
  const query = useCurrentMonthTotals();
  if (!query.data) return <QueryFallback query={query} />;

  const { incomeMinor, expenseMinor } = query.data;
  return (
    <StatTiles
      stats={[
        {
          icon: 'trending-up-outline',
          color: 'positive',
          label: t('home.monthIncome'),
          value: formatMoney(incomeMinor),
        },
        {
          icon: 'wallet-outline',
          color: 'primary',
          label: t('home.monthNet'),
          value: formatSignedMoney(incomeMinor - expenseMinor),
        },
      ]}
    />
  );
}
