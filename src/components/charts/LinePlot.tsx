import type { ReactNode } from 'react';
import { LineChart as GiftedLineChart, type lineDataItem } from 'react-native-gifted-charts';

import { toMajorUnits } from '@/core/money/amount';
import { Box, Text } from '@/src/components/ui';
import { LINE_CHART } from '@/src/constants/charts.config';
import { SPACE, TEXT_STYLES, type ColorToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { estimateLabelWidth, formatAxisTick, listAxisTicks } from '@/src/utils/chartAxis';

export interface LineSeries {
  label: string;
  color: ColorToken;
  /** One amount of 0 or more per entry of `xLabels`. A shorter list ends the line early. */
  valuesMinor: readonly number[];
  isDashed?: boolean;
}

export interface LinePlotProps {
  /** One label per evenly spaced point. Only as many as fit are shown. */
  xLabels: readonly string[];
  /** One or two series. */
  series: readonly LineSeries[];
  width: number;
}

interface XAxisLabelsProps {
  labels: readonly string[];
  firstPointX: number;
  pointSpacing: number;
  width: number;
}

function XAxisLabels({ labels, firstPointX, pointSpacing, width }: XAxisLabelsProps): ReactNode {
  const labelWidth = estimateLabelWidth(labels) + SPACE.sm;
  const labelInterval = Math.ceil((labelWidth + SPACE.xs) / pointSpacing);

  return (
    <Box style={{ height: TEXT_STYLES.caption.lineHeight }}>
      {labels.map((label, index) => {
        const left = firstPointX + index * pointSpacing - labelWidth / 2;
        if (index % labelInterval !== 0 || left + labelWidth > width + SPACE.md) return null;
        return (
          <Text
            key={index}
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ position: 'absolute', left, width: labelWidth }}
          >
            {label}
          </Text>
        );
      })}
    </Box>
  );
}

/** A solid line ends in a dot, which also makes a series of one point visible. */
function toDataItems({ valuesMinor, isDashed }: LineSeries, currency: string): lineDataItem[] {
  return valuesMinor.map((valueMinor, index) => ({
    value: toMajorUnits(valueMinor, currency),
    hideDataPoint: isDashed || index < valuesMinor.length - 1,
    // Replaces the empty Text that the library would mount for each point.
    labelComponent: () => null,
  }));
}

export function LinePlot({ xLabels, series, width }: LinePlotProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { colors } = useAppTheme();
  const { currency } = useCurrentLedger();

  const ticks = listAxisTicks(toMajorUnits(Math.max(0, ...series.flatMap(({ valuesMinor }) => valuesMinor)), currency));
  const tickLabels = ticks.map((tick) => formatAxisTick(tick, locale, t));
  const yAxisWidth = estimateLabelWidth(tickLabels) + SPACE.sm;
  const plotWidth = width - yAxisWidth;
  const pointSpacing = (plotWidth - 2 * SPACE.sm) / Math.max(1, xLabels.length - 1);

  const [firstLine, secondLine] = series.map((line) => ({
    data: toDataItems(line, currency),
    color: colors[line.color],
    thickness: line.isDashed ? LINE_CHART.dashedLineThickness : LINE_CHART.lineThickness,
    dashPattern: line.isDashed ? LINE_CHART.dashPattern : undefined,
    zIndex: line.isDashed ? 1 : 2,
  }));

  return (
    <>
      <Box style={{ height: LINE_CHART.frameHeight }}>
        <GiftedLineChart
          data={firstLine?.data}
          color1={firstLine?.color}
          dataPointsColor1={firstLine?.color}
          thickness1={firstLine?.thickness}
          strokeDashArray1={firstLine?.dashPattern}
          zIndex1={firstLine?.zIndex}
          areaChart1={firstLine?.dashPattern === undefined}
          startFillColor1={firstLine?.color}
          endFillColor1={firstLine?.color}
          startOpacity1={LINE_CHART.areaOpacity}
          endOpacity1={0}
          data2={secondLine?.data}
          color2={secondLine?.color}
          dataPointsColor2={secondLine?.color}
          thickness2={secondLine?.thickness}
          strokeDashArray2={secondLine?.dashPattern}
          zIndex2={secondLine?.zIndex}
          dataPointsRadius={LINE_CHART.endPointRadius}
          width={plotWidth}
          height={LINE_CHART.plotHeight}
          spacing={pointSpacing}
          initialSpacing={SPACE.sm}
          endSpacing={0}
          disableScroll
          maxValue={ticks.at(-1)}
          noOfSections={ticks.length - 1}
          yAxisLabelTexts={tickLabels}
          yAxisLabelWidth={yAxisWidth}
          yAxisTextStyle={{ color: colors.muted, fontSize: TEXT_STYLES.caption.fontSize }}
          yAxisThickness={0}
          allowFontScaling={false}
          xAxisColor={colors.divider}
          rulesColor={colors.divider}
          rulesType="solid"
        />
      </Box>
      <XAxisLabels labels={xLabels} firstPointX={yAxisWidth + SPACE.sm} pointSpacing={pointSpacing} width={width} />
    </>
  );
}
