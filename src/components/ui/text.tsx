import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES, type ColorToken, type TextStyleToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextStyleToken;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  bold?: boolean;
  /** Uses digits of equal width. Set it for money. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  bold,
  tabular,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // Yoga does not shrink text by default, so a long text in a row would overflow instead of wrapping.
  // In a browser, `minWidth` also lets it become narrower than its longest word.
  base: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
});
