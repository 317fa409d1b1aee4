import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, type ColorToken } from '@/src/constants/theme';

import { Box } from './box';
import { Icon, type IconName } from './icon';

interface IconTileProps {
  name: IconName;
  color?: ColorToken;
  large?: boolean;
}

export const IconTile = memo(function IconTile({ name, color = 'primary', large }: IconTileProps): ReactNode {
  return (
    <Box
      tint={color}
      radius={large ? 'hero' : 'card'}
      align="center"
      justify="center"
      style={large ? styles.large : styles.regular}
    >
      <Icon name={name} color={color} size={large ? 'xl' : 'md'} />
    </Box>
  );
});

const styles = StyleSheet.create({
  regular: { width: SIZES.iconTile, height: SIZES.iconTile },
  large: { width: SIZES.largeIconTile, height: SIZES.largeIconTile },
});
