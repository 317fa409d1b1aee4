import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import { ICON_SIZES, type ColorToken, type IconSizeToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: IconSizeToken;
  color?: ColorToken;
}

/** Hidden from screen readers: the adjacent text or the enclosing control provides the label. */
export const Icon = memo(function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  return <Ionicons name={name} size={ICON_SIZES[size]} color={colors[color]} aria-hidden />;
});
