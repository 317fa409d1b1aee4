import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MonthBudget } from '@/core/budgets/monthBudget';
import { Box, Button, Card, IconButton, Text } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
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
  const { t } = useLocale();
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
      <Box>
        <Box row justify="space-between" style={styles.titleRow}>
          <Text variant="label" role="heading">
            {t('budgets.total')}
          </Text>
          <IconButton icon="create-outline" label={t('budgets.editTotal')} disabled={isReadOnly} onPress={onEdit} />
        </Box>
        <SpentOfLimit progress={total} large />
      </Box>
      <LimitBar label={t('budgets.total')} progress={total} showsLegend />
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

// The button's touch target extends into the card's padding, which aligns its icon with the content.
const styles = StyleSheet.create({ titleRow: { marginTop: -SPACE.md, marginRight: -SPACE.md } });
