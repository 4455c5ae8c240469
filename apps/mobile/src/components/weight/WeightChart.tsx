import {
  getDatePosition,
  getPointPosition,
  getWeightScale,
  listTimeTicks,
  type WeightSeries,
} from '@moonlap/domain';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import {
  describeWeightPoint,
  formatTimeTick,
  summariseWeightSeries,
} from '../../formatting/weightText';
import { useChartSelection } from '../../hooks/charts/useChartSelection';
import { useChartWidth } from '../../hooks/charts/useChartWidth';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { applyOpacity, createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AXIS_LABELS_HEIGHT, AxisLabels } from '../charts/AxisLabels';
import { buildAxisProps, Y_AXIS_WIDTH } from '../charts/axisProps';
import { ChartSurface } from '../charts/ChartSurface';
import { AppText } from '../common';

const POINT_RADIUS = 5;
/** Keeps the points at both ends of the line inside the plot. */
const PLOT_INSET = POINT_RADIUS + 1;
const MIN_TICK_DISTANCE = 56;

function findNearestIndex(offsets: readonly number[], x: number): number {
  const distances = offsets.map((offset) => Math.abs(offset - x));
  return distances.indexOf(Math.min(...distances));
}

export function WeightChart({
  series,
  height,
}: {
  series: WeightSeries;
  height: number;
}): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const gradientId = useId();
  const { points } = series;
  const selection = useChartSelection(points.map(({ startDate }) => startDate));
  const chartWidth = useChartWidth();
  const plotWidth = chartWidth - Y_AXIS_WIDTH;
  const { minKg, stepKg, sectionCount } = getWeightScale(points);
  const getX = (position: number): number => PLOT_INSET + position * (plotWidth - 2 * PLOT_INSET);
  const offsets = points.map((point) => getX(getPointPosition(series, point)));
  const selectedX = Y_AXIS_WIDTH + offsets[selection.index]!;
  const valueText = describeWeightPoint(points[selection.index]!, today, formatter);

  // `spacing` is the distance to the next point, which gives the line a true time axis.
  const data = points.map(({ kg }, index) => ({
    value: kg - minKg,
    spacing: (offsets[index + 1] ?? plotWidth) - offsets[index]!,
    hideDataPoint: index !== selection.index,
  }));
  // The library ends the shaded area by the chart's own `spacing`, ignoring that of the points.
  const meanSpacing = (offsets.at(-1)! - offsets[0]!) / Math.max(1, offsets.length - 1);
  const weightLabels = Array.from({ length: sectionCount + 1 }, (_, index) =>
    formatter.formatNumber(minKg + index * stepKg, 1),
  );
  const timeLabels = listTimeTicks(series, Math.floor(plotWidth / MIN_TICK_DISTANCE)).map(
    (tick) => ({
      text: formatTimeTick(tick, formatter),
      x: getX(getDatePosition(series, tick.date)),
    }),
  );

  return (
    <ChartSurface
      summary={summariseWeightSeries(series, formatter)}
      valueText={valueText}
      onTap={(x) => selection.selectIndex(findNearestIndex(offsets, x))}
      onStep={selection.moveSelection}
    >
      {selection.isUserSelected && <View style={[styles.marker, { left: selectedX - 0.5 }]} />}
      <LineChart
        {...buildAxisProps(colours, plotWidth)}
        data={data}
        height={height}
        initialSpacing={offsets[0]}
        spacing={meanSpacing}
        maxValue={sectionCount * stepKg}
        noOfSections={sectionCount}
        yAxisLabelTexts={weightLabels}
        yAxisExtraHeight={SPACING.xl}
        color={colours.primary}
        thickness={2.5}
        strokeLinecap="round"
        areaChart
        areaGradientId={gradientId}
        areaGradientComponent={() => (
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colours.primary} stopOpacity={0.26} />
            <Stop offset="1" stopColor={colours.primary} stopOpacity={0} />
          </LinearGradient>
        )}
        dataPointsColor={colours.primary}
        dataPointsRadius={POINT_RADIUS}
      />
      <AxisLabels labels={timeLabels} plotWidth={plotWidth} />
      {selection.isUserSelected && (
        <View style={styles.tooltipRow}>
          <View style={{ flex: selectedX }} />
          <View style={styles.tooltip}>
            <AppText
              variant="caption"
              weight="bold"
              colour="background"
              maxFontSizeMultiplier={1.4}
            >
              {valueText}
            </AppText>
          </View>
          <View style={{ flex: chartWidth - selectedX }} />
        </View>
      )}
    </ChartSurface>
  );
}

const useStyles = createThemedStyles((colours) => ({
  marker: {
    position: 'absolute',
    top: 0,
    bottom: AXIS_LABELS_HEIGHT + SPACING.xs,
    width: 1,
    backgroundColor: applyOpacity(colours.textSecondary, 0.5),
  },
  tooltipRow: { position: 'absolute', top: -SPACING.sm, left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingVertical: 3,
    paddingHorizontal: SPACING.md - 2,
    borderRadius: RADIUS.round,
    backgroundColor: colours.text,
  },
}));
