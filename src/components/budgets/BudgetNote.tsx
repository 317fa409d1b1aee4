import type { ReactNode } from 'react';

import type { LimitProgress } from '@/core/budgets/monthBudget';
import { Box, Icon, Text, type IconName } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

interface BudgetNoteProps {
  icon: IconName;
  text: string;
  color?: ColorToken;
}

export function BudgetNote({ icon, text, color = 'muted' }: BudgetNoteProps): ReactNode {
  return (
    <Box row align="flex-start" gap="xs">
      <Icon name={icon} size="sm" color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Box>
  );
}

interface RunOutNoteProps {
  progress: LimitProgress;
  /** Omit it for the monthly total. */
  categoryName?: string;
}

/** Renders nothing unless the limit is forecast to run out before the month ends. */
export function RunOutNote({ progress: { pace }, categoryName }: RunOutNoteProps): ReactNode {
  const { t } = useLocale();
  if (!pace?.runOutDay) return null;

  const day = t('budgets.dayOfMonth', { count: Number(pace.runOutDay.slice(-2)), ordinal: true });
  const text = categoryName
    ? t('budgets.categoryRunsOut', { name: categoryName, day })
    : t('budgets.totalRunsOut', { day });
  return <BudgetNote icon="trending-up" color="warning" text={text} />;
}
