import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box, Card, Icon, Text, type IconName } from '@/src/components/ui';
import { GOAL_SIZES, LONG_AMOUNT_LENGTH } from '@/src/constants/goals.config';
import type { ColorToken } from '@/src/constants/theme';

export interface Stat {
  icon: IconName;
  color: ColorToken;
  label: string;
  value: string;
}

/** Tiles of equal width. They stack when enlarged text leaves no room for two columns. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const valueLength = Math.max(LONG_AMOUNT_LENGTH, ...stats.map(({ value }) => value.length));
  const flexBasis = (GOAL_SIZES.statTileWidth * fontScale * valueLength) / LONG_AMOUNT_LENGTH;

  return (
    <Box row wrap align="stretch" gap="md">
      {stats.map(({ icon, color, label, value }) => (
        <Card
          key={label}
          accessible
          shrink
          justify="space-between"
          gap="xs"
          padding="md"
          style={{ flexGrow: 1, flexBasis }}
        >
          <Box row gap="xs">
            <Icon name={icon} size="sm" color={color} />
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Box>
          <Text variant="section" tabular>
            {value}
          </Text>
        </Card>
      ))}
    </Box>
  );
}
