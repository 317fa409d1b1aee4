import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { getTint, RADII, SPACE, type ColorToken, type RadiusToken, type SpaceToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

import { createStyleCache } from './cached-style';

const getCachedStyle = createStyleCache<ViewStyle>();

export interface BoxProps extends ViewProps {
  /** Lays children out horizontally, centered vertically unless `align` is set. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  shrink?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  gap?: SpaceToken;
  padding?: SpaceToken;
  paddingHorizontal?: SpaceToken;
  paddingVertical?: SpaceToken;
  background?: ColorToken;
  /** A translucent background of this color. */
  tint?: ColorToken;
  radius?: RadiusToken;
}

export function Box({
  row,
  wrap,
  fill,
  shrink,
  align,
  justify,
  gap,
  padding,
  paddingHorizontal = padding,
  paddingVertical = padding,
  background,
  tint,
  radius,
  style,
  ...viewProps
}: BoxProps): ReactNode {
  const { colors } = useAppTheme();
  const backgroundColor = tint ? getTint(colors[tint]) : background && colors[background];
  const tokenStyle = getCachedStyle(
    [row, wrap, fill, shrink, align, justify, gap, paddingHorizontal, paddingVertical, backgroundColor, radius],
    () => ({
      ...(row && { flexDirection: 'row', alignItems: 'center' }),
      ...(wrap && { flexWrap: 'wrap' }),
      ...(fill && { flex: 1 }),
      ...(shrink && { flexShrink: 1 }),
      ...(align && { alignItems: align }),
      ...(justify && { justifyContent: justify }),
      ...(gap && { gap: SPACE[gap] }),
      ...(paddingHorizontal && { paddingHorizontal: SPACE[paddingHorizontal] }),
      ...(paddingVertical && { paddingVertical: SPACE[paddingVertical] }),
      ...(backgroundColor && { backgroundColor }),
      ...(radius && { borderRadius: RADII[radius] }),
    })
  );
  return <View {...viewProps} style={style ? [tokenStyle, style] : tokenStyle} />;
}
