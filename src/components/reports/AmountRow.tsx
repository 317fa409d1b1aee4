import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AmountChange } from '@/core/reports/comparison';
import { Box, Icon, Text, type IconName } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';

import { ChangeLabel } from './ChangeLabel';

interface AmountRowProps {
  leading: ReactNode;
  label: string;
  caption?: string;
  amountText: string;
  change: AmountChange | null;
  isIncreaseFavorable: boolean;
  trailingIcon?: IconName;
}

/** A label with an amount and its change. The amount moves below the label when both do not fit on one line. */
export function AmountRow({
  leading,
  label,
  caption,
  amountText,
  change,
  isIncreaseFavorable,
  trailingIcon,
}: AmountRowProps): ReactNode {
  return (
    <Box row gap="md" paddingHorizontal="lg" paddingVertical="md">
      {leading}
      <Box fill row wrap style={styles.columns}>
        <Box shrink>
          <Text variant="label">{label}</Text>
          {caption ? (
            <Text variant="caption" color="muted" tabular>
              {caption}
            </Text>
          ) : null}
        </Box>
        <Box shrink align="flex-end" style={styles.amount}>
          <Text variant="label" align="right" bold tabular>
            {amountText}
          </Text>
          {change && <ChangeLabel change={change} isIncreaseFavorable={isIncreaseFavorable} />}
        </Box>
      </Box>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color="muted" />}
    </Box>
  );
}

const styles = StyleSheet.create({ columns: { columnGap: SPACE.sm }, amount: { flexGrow: 1 } });
