import { memo, type ReactNode } from 'react';

import { SIZES, type ColorToken } from '@/src/constants/theme';

import { Box } from './box';
import { Icon, type IconName } from './icon';

interface IconTileProps {
  name: IconName;
  color?: ColorToken;
  large?: boolean;
}

export const IconTile = memo(function IconTile({ name, color = 'primary', large }: IconTileProps): ReactNode {
  const size = large ? SIZES.largeIconTile : SIZES.iconTile;
  return (
    <Box
      tint={color}
      radius={large ? 'hero' : 'card'}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Icon name={name} color={color} size={large ? 'xl' : 'md'} />
    </Box>
  );
});
