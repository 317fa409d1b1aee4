import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { getTint, RADII, SPACE, type ColorToken, type RadiusToken, type SpaceToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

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
  return (
    <View
      {...viewProps}
      style={[
        row && { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        fill && { flex: 1 },
        shrink && { flexShrink: 1 },
        align && { alignItems: align },
        justify && { justifyContent: justify },
        gap && { gap: SPACE[gap] },
        paddingHorizontal && { paddingHorizontal: SPACE[paddingHorizontal] },
        paddingVertical && { paddingVertical: SPACE[paddingVertical] },
        background && { backgroundColor: colors[background] },
        tint && { backgroundColor: getTint(colors[tint]) },
        radius && { borderRadius: RADII[radius] },
        style,
      ]}
    />
  );
}
