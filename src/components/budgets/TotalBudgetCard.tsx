import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthBudget } from '@/core/budgets/monthBudget';
import { Box, Button, Card, IconButton, Text } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { BudgetNote, RunOutNote } from './BudgetNote';
import { LimitBar } from './LimitBar';
import { SafeToSpend } from './SafeToSpend';
import { SpentOfLimit } from './SpentOfLimit';

interface TotalBudgetCardProps {
  budget: MonthBudget;
  onEdit: () => void;
}

export function TotalBudgetCard({ budget: { total, spentMinor }, onEdit }: TotalBudgetCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormat();
  const isReadOnly = useIsLedgerReadOnly();

  if (!total) {
    return (
      <Card>
        <Box gap="xs">
          <Text variant="headline" tabular>
            {t('budgets.spent', { amount: formatMoney(spentMinor) })}
          </Text>
          <Text color="muted">{t('budgets.noTotal')}</Text>
        </Box>
        <Button label={t('budgets.setBudget')} variant="secondary" disabled={isReadOnly} onPress={onEdit} />
      </Card>
    );
  }

  const { pace } = total;
  return (
    <Card>
      <Box row align="flex-start">
        <Box fill gap="xs">
          <Text color="muted" role="heading">
            {t('budgets.total')}
          </Text>
          <SpentOfLimit progress={total} large />
        </Box>
        <IconButton icon="create-outline" label={t('budgets.editTotal')} disabled={isReadOnly} onPress={onEdit} />
      </Box>
      <LimitBar label={t('budgets.total')} progress={total} />
      <RunOutNote progress={total} />
      {pace && <SafeToSpend pace={pace} />}
      {pace && pace.upcomingRepeatMinor > 0 && (
        <BudgetNote
          icon="repeat"
          text={t('budgets.upcomingRepeats', { amount: formatMoney(pace.upcomingRepeatMinor) })}
        />
      )}
    </Card>
  );
}
