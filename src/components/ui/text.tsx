import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES, type ColorToken, type TextStyleToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

import { createStyleCache } from './cached-style';

const getCachedStyle = createStyleCache<TextStyle>();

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
  const tokenStyle = getCachedStyle([variant, colors[color], align, bold, tabular], () => ({
    ...TEXT_STYLES[variant],
    color: colors[color],
    // Yoga does not shrink text by default, so a long text in a row would overflow instead of wrapping.
    // In a browser, `minWidth` also lets it become narrower than its longest word.
    flexShrink: 1,
    minWidth: 0,
    ...(align && { textAlign: align }),
    ...(bold && { fontWeight: '700' }),
    ...(tabular && { fontVariant: ['tabular-nums'] }),
  }));
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={style ? [tokenStyle, style] : tokenStyle}
    />
  );
}
