import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LimitProgress } from '@/core/budgets/monthBudget';
import { Text } from '@/src/components/ui';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

export function SpentOfLimit({ progress, large }: { progress: LimitProgress; large?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  return (
    <Text variant={large ? 'headline' : 'body'} color={large ? 'text' : 'muted'} tabular>
      {t('budgets.spentOfLimit', { spent: formatMoney(progress.spentMinor), limit: formatMoney(progress.limitMinor) })}
    </Text>
  );
}
