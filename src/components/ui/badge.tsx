import type { ReactNode } from 'react';

import type { ColorToken } from '@/src/constants/theme';

import { Box } from './box';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: Extract<ColorToken, 'primary' | 'positive' | 'warning' | 'danger' | 'muted' | 'onGradient'>;
}

export function Badge({ label, icon, color = 'primary' }: BadgeProps): ReactNode {
  const fill = color === 'onGradient' ? ({ background: 'gradientInset' } as const) : { tint: color };
  return (
    <Box row shrink gap="xs" paddingHorizontal="sm" paddingVertical="xs" radius="card" {...fill}>
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="caption" color={color} bold>
        {label}
      </Text>
    </Box>
  );
}
