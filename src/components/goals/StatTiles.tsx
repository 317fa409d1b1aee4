import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Card, Icon, Text, type IconName } from '@/src/components/ui';
import { SPACE, type ColorToken } from '@/src/constants/theme';

interface Stat {
  icon: IconName;
  color: ColorToken;
  label: string;
  value: string;
}

/** Two columns of equal width. The tiles stack when the content of one needs more than half of the row. */
export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <Box row wrap align="stretch" style={styles.grid}>
      {stats.map(({ icon, color, label, value }) => (
        <Box key={label} shrink style={styles.cell}>
          <Card accessible gap="xs" padding="md">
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
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACE.md / 2 },
  // Slightly less than half, so that rounding cannot wrap the row.
  cell: { flexGrow: 1, minWidth: '49.9%', padding: SPACE.md / 2 },
});
