import type { ReactNode } from 'react';

import type { ColorToken } from '@/src/constants/theme';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { RowLayout } from './row-layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'disabled'> {
  label: string;
  caption?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  label,
  caption,
  icon,
  iconColor,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactNode {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <RowLayout
      leading={icon && <IconTile name={icon} color={iconColor} />}
      trailing={hasChevron ? <Icon name="chevron-forward" size="sm" color="muted" /> : trailing}
      paddingHorizontal="lg"
      paddingVertical="md"
    >
      <Text variant="label">{label}</Text>
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </RowLayout>
  );

  if (!onPress) return content;
  return (
    <Touchable onPress={() => onPress()} {...touchableProps}>
      {content}
    </Touchable>
  );
}
