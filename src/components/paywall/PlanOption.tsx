import type { ReactNode } from 'react';

import { Badge, Box, Card, Icon, Text, Touchable } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import type { BillingPlan } from '@/src/services/billing';

const BORDER_WIDTH = 2;

interface PlanOptionProps {
  plan: BillingPlan;
  selected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, selected, onPress }: PlanOptionProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable role="radio" aria-checked={selected} onPress={onPress}>
      <Card
        row
        padding="md"
        style={{ borderWidth: BORDER_WIDTH, borderColor: selected ? colors.primary : colors.card }}
      >
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size="lg"
          color={selected ? 'primary' : 'outline'}
        />
        <Box fill gap="xs">
          <Box row wrap justify="space-between" style={{ columnGap: SPACE.sm }}>
            <Text variant="label">{plan.title}</Text>
            <Text variant="label" bold tabular>
              {plan.priceText}
            </Text>
          </Box>
          <Box row wrap justify="space-between" gap="xs">
            <Text color="muted">{plan.description}</Text>
            {plan.badge ? <Badge label={plan.badge} color="positive" /> : null}
          </Box>
        </Box>
      </Card>
    </Touchable>
  );
}
