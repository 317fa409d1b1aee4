import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AmountChange } from '@/core/reports/comparison';
import { Box, Icon, RowLayout, Text, type IconName } from '@/src/components/ui';
import { MAX_AMOUNT_FONT_SCALE, SPACE } from '@/src/constants/theme';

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
    <RowLayout
      leading={leading}
      trailing={trailingIcon && <Icon name={trailingIcon} size="sm" color="muted" />}
      paddingHorizontal="lg"
      paddingVertical="md"
    >
      <Box row wrap style={styles.columns}>
        <Box shrink>
          <Text variant="label">{label}</Text>
          {caption ? (
            <Text variant="caption" color="muted" tabular>
              {caption}
            </Text>
          ) : null}
        </Box>
        <Box shrink align="flex-end" style={styles.amount}>
          <Text variant="label" align="right" bold tabular maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}>
            {amountText}
          </Text>
          {change && <ChangeLabel change={change} isIncreaseFavorable={isIncreaseFavorable} />}
        </Box>
      </Box>
    </RowLayout>
  );
}

const styles = StyleSheet.create({ columns: { columnGap: SPACE.sm }, amount: { flexGrow: 1 } });
