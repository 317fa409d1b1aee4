import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { Tip, TipKind, TipTarget } from '@/core/api/tips';
import { formatAmountInput, type MoneyFormat } from '@/core/money/formatMoney';
import { openGoalDetail } from '@/src/components/goals/goalNavigation';
import { Box, Card, Icon, IconTile, Text, Touchable, type IconName } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

const APPEARANCES: Record<TipKind, { icon: IconName; color: ColorToken }> = {
  risingCategory: { icon: 'trending-up-outline', color: 'warning' },
  budgetRunningOut: { icon: 'hourglass-outline', color: 'warning' },
  budgetExceeded: { icon: 'alert-circle-outline', color: 'danger' },
  repeatingCharge: { icon: 'repeat-outline', color: 'primary' },
  smallPurchases: { icon: 'cafe-outline', color: 'positive' },
  missedDays: { icon: 'calendar-outline', color: 'primary' },
};

function openTarget(target: TipTarget, format: MoneyFormat): void {
  if (target.screen === 'goal') return openGoalDetail(target.goalId);
  // `navigate` would push a second set of tabs on top of this screen.
  if (target.screen === 'budgets') return router.dismissTo('/budgets');
  const { categoryId, startDay, endDay, amountMinor } = target;
  const search = amountMinor === undefined ? undefined : formatAmountInput(amountMinor, format);
  router.navigate({ pathname: '/history', params: { type: 'expense', categoryId, startDay, endDay, search } });
}

export function TipCard({ tip: { kind, text, target } }: { tip: Tip }): ReactNode {
  const { t } = useLocale();
  const format = useMoneyFormat();
  const { icon, color } = APPEARANCES[kind];
  return (
    <Touchable onPress={() => openTarget(target, format)}>
      <Card>
        <Box row gap="md">
          <IconTile name={icon} color={color} />
          <Text variant="label" bold>
            {t(`tips.kinds.${kind}`)}
          </Text>
        </Box>
        <Text>{text}</Text>
        <Box row gap="xs">
          <Text color="primary" bold>
            {t(`tips.targets.${target.screen}`)}
          </Text>
          <Icon name="chevron-forward" size="sm" color="primary" />
        </Box>
      </Card>
    </Touchable>
  );
}
