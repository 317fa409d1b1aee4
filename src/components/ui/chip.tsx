import type { ReactNode } from 'react';

import { SIZES, type ColorToken } from '@/src/constants/theme';

import { Box } from './box';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: ColorToken;
  selected?: boolean;
  disabled?: boolean;
  /** Shares the spare width of its row. */
  grow?: boolean;
  /** "radio" for one of several choices, "button" for an action. */
  role?: 'radio' | 'button';
}

export function Chip({
  label,
  onPress,
  icon,
  iconColor = 'primary',
  selected = false,
  disabled,
  grow,
  role = 'radio',
}: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'radio' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ maxWidth: '100%', flexGrow: grow ? 1 : 0 }}
    >
      <Box
        row
        gap="sm"
        justify="center"
        paddingHorizontal="md"
        paddingVertical="xs"
        radius="card"
        background={selected ? 'primary' : 'inset'}
        style={{ minHeight: SIZES.touchTarget }}
      >
        {icon && <Icon name={icon} color={selected ? 'onFill' : iconColor} />}
        <Text color={selected ? 'onFill' : 'text'}>{label}</Text>
      </Box>
    </Touchable>
  );
}
