import type { ReactNode } from 'react';

import type { ColorToken } from '@/src/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'primary', disabled }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={{ alignItems: 'center' }}>
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}
