import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Text } from '@/src/components/ui';
import { LINE_CHART } from '@/src/constants/charts.config';
import { SPACE, TEXT_STYLES } from '@/src/constants/theme';

import { LinePlot, type LinePlotProps, type LineSeries } from './LinePlot';

interface LineChartProps extends Omit<LinePlotProps, 'width'> {
  /** The text equivalent that screen readers announce in place of the plot. */
  description: string;
}

function LegendItem({ label, color, isDashed }: LineSeries): ReactNode {
  return (
    <Box row shrink gap="sm">
      <Box row align="stretch" gap="xs" style={styles.swatch}>
        <Box fill background={color} radius="pill" />
        {isDashed && <Box fill background={color} radius="pill" />}
      </Box>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Box>
  );
}

/** Plots amounts of the current ledger's currency at the width of its container. */
export function LineChart({ description, xLabels, series }: LineChartProps): ReactNode {
  const [width, setWidth] = useState(0);

  // A hidden screen reports a width of 0. Keeping the last width avoids mounting the plot again.
  function updateWidth(layoutWidth: number): void {
    if (layoutWidth > 0) setWidth(layoutWidth);
  }

  return (
    <Box gap="md">
      <Box
        accessible
        role="img"
        aria-label={description}
        onLayout={(event) => updateWidth(event.nativeEvent.layout.width)}
      >
        <Box aria-hidden style={styles.plot}>
          {width > 0 && <LinePlot xLabels={xLabels} series={series} width={width} />}
        </Box>
      </Box>
      <Box row wrap justify="center" gap="lg" style={styles.legend}>
        {series.map((line) => (
          <LegendItem key={line.label} {...line} />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  plot: { height: LINE_CHART.frameHeight + TEXT_STYLES.caption.lineHeight, pointerEvents: 'none' },
  legend: { rowGap: SPACE.xs },
  swatch: { width: SPACE.lg, height: LINE_CHART.lineThickness },
});
