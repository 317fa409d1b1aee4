import type { ReactNode } from 'react';

import type { AmountChange } from '@/core/reports/comparison';
import { Box, Icon, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

interface ChangeLabelProps {
  change: AmountChange;
  isIncreaseFavorable: boolean;
}

/** The change from the previous period. A favorable change is green; an unfavorable one is neutral, not an alarm. */
export function ChangeLabel({
  change: { differenceMinor, percent },
  isIncreaseFavorable,
}: ChangeLabelProps): ReactNode {
  const { t, formatPercent } = useLocale();
  const { formatMoney } = useMoneyFormat();

  if (differenceMinor === 0) {
    return (
      <Text variant="caption" color="muted">
        {t('reports.comparison.unchanged')}
      </Text>
    );
  }

  const isIncrease = differenceMinor > 0;
  const color = isIncrease === isIncreaseFavorable ? 'positive' : 'muted';
  const change = percent === null ? formatMoney(Math.abs(differenceMinor)) : formatPercent(percent / 100);
  return (
    <Box row gap="xs">
      <Icon name={isIncrease ? 'arrow-up' : 'arrow-down'} size="sm" color={color} />
      <Text variant="caption" color={color} tabular>
        {t(isIncrease ? 'reports.comparison.increase' : 'reports.comparison.decrease', { change })}
      </Text>
    </Box>
  );
}
