import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Icon, IconTile, RowLayout, Text, Touchable, type IconName } from '@/src/components/ui';
import { MAX_AMOUNT_FONT_SCALE, SPACE } from '@/src/constants/theme';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import type { CategoryAppearance } from '@/src/utils/categoryList';

export interface RowMark {
  icon: IconName;
  /** The text that screen readers announce for the icon. */
  label: string;
}

interface PaymentRowProps {
  category: CategoryAppearance;
  /** Replaces the category's name as the label, which then moves to the caption. */
  note: string;
  detail: string;
  signedAmountMinor: number;
  marks?: RowMark[];
  /** A line below the caption. */
  footnote?: string;
  onPress: () => void;
}

/** The layout that entries and repeat rules share. */
export function PaymentRow({
  category,
  note,
  detail,
  signedAmountMinor,
  marks = [],
  footnote,
  onPress,
}: PaymentRowProps): ReactNode {
  const amountText = useMoneyFormat().formatSignedMoney(signedAmountMinor);
  const isTextLarge = useIsTextLarge();
  const lineCount = isTextLarge ? 2 : 1;
  const label = note || category.label;
  const caption = note ? `${detail} · ${category.label}` : detail;

  return (
    <Touchable
      aria-label={[label, amountText, caption, footnote, ...marks.map((mark) => mark.label)].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <RowLayout
        leading={<IconTile name={category.icon} color={category.color} />}
        paddingHorizontal="lg"
        paddingVertical="md"
      >
        <Box row wrap style={styles.content}>
          <Box style={isTextLarge ? styles.fullWidthDescription : styles.description}>
            <Text variant="label" numberOfLines={lineCount}>
              {label}
            </Text>
            <Box row gap="xs">
              <Text variant="caption" color="muted" numberOfLines={lineCount}>
                {caption}
              </Text>
              {marks.map(({ icon }) => (
                <Icon key={icon} name={icon} size="sm" color="muted" />
              ))}
            </Box>
            {footnote && (
              <Text variant="caption" color="primary">
                {footnote}
              </Text>
            )}
          </Box>
          <Text
            variant="label"
            color={signedAmountMinor > 0 ? 'positive' : 'text'}
            bold
            tabular
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            style={styles.amount}
          >
            {amountText}
          </Text>
        </Box>
      </RowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { columnGap: SPACE.sm },
  // An amount that would leave the description less than its basis wraps below it.
  description: { flexGrow: 1, flexBasis: '40%', minWidth: 0 },
  fullWidthDescription: { width: '100%' },
  amount: { maxWidth: '100%' },
});
