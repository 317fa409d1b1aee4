import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { sumAmounts } from '@/core/money/amount';
import { Box, Text } from '@/src/components/ui';
import { DONUT_CHART } from '@/src/constants/charts.config';
import { SPACE, type ColorToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

interface DonutChartProps {
  /** The text equivalent that screen readers announce in place of the chart. */
  description: string;
  slices: readonly { totalMinor: number; color: ColorToken }[];
  centerCaption: string;
  centerValue: string;
}

/** A longer value needs a smaller text style to fit inside the ring. */
const MAX_LARGE_VALUE_LENGTH = 11;

const NORMALIZED_TOTAL = 10_000;

/** Scales the slices to a constant sum, because the library mounts its SVG a second time whenever the sum changes. */
function normalizeSlices(slices: DonutChartProps['slices']): { value: number; color: ColorToken }[] {
  const amountsMinor = slices.map(({ totalMinor }) => totalMinor);
  const getOffset = (index: number): number =>
    Math.round((sumAmounts(amountsMinor.slice(0, index)) / sumAmounts(amountsMinor)) * NORMALIZED_TOTAL);
  return slices.map(({ color }, index) => ({ color, value: getOffset(index + 1) - getOffset(index) }));
}

export function DonutChart({ description, slices, centerCaption, centerValue }: DonutChartProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Box accessible role="img" aria-label={description} align="center" justify="center" style={styles.chart}>
      <PieChart
        donut
        data={normalizeSlices(slices).map(({ value, color }) => ({ value, color: colors[color] }))}
        radius={DONUT_CHART.radius}
        innerRadius={DONUT_CHART.innerRadius}
        innerCircleColor={colors.card}
        strokeWidth={DONUT_CHART.gapWidth}
        strokeColor={colors.card}
        innerCircleBorderWidth={0}
      />
      <Box style={styles.center}>
        <Text variant="caption" color="muted" align="center" allowFontScaling={false}>
          {centerCaption}
        </Text>
        <Text
          variant={centerValue.length > MAX_LARGE_VALUE_LENGTH ? 'caption' : 'section'}
          align="center"
          allowFontScaling={false}
          bold
          tabular
        >
          {centerValue}
        </Text>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  chart: { pointerEvents: 'none' },
  center: { position: 'absolute', width: 2 * DONUT_CHART.innerRadius - SPACE.sm },
});
