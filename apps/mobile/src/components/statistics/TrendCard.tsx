import { FREE_TREND_WEEK_COUNT, type WeeklyCompletion } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { describeWeek, formatWeekName, summariseTrend } from '../../formatting/statisticsText';
import { useChartSelection } from '../../hooks/charts/useChartSelection';
import { useChartWidth } from '../../hooks/charts/useChartWidth';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { applyOpacity, useTheme } from '../../theme';
import { AxisLabels } from '../charts/AxisLabels';
import { buildAxisProps, Y_AXIS_WIDTH } from '../charts/axisProps';
import { ChartReadout } from '../charts/ChartReadout';
import { ChartSurface } from '../charts/ChartSurface';
import { Card, SectionHeader } from '../common';
import { listMonthLabels, listWeekLabels } from './weekLabels';

const PLOT_HEIGHT = 92;
const MAX_BAR_WIDTH = 40;
const MAX_BAR_RADIUS = 10;
/** A week with nothing done still shows a mark. */
const MIN_BAR_HEIGHT = 4;
const PERCENT_LABELS = ['0', '50%', '100%'];

export function TrendCard({ weeks }: { weeks: readonly WeeklyCompletion[] }): ReactElement {
  const { colours } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const selection = useChartSelection(weeks.map(({ startDate }) => startDate));
  const plotWidth = useChartWidth() - Y_AXIS_WIDTH;
  const columnWidth = plotWidth / weeks.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.72);
  const barGap = columnWidth - barWidth;
  const listLabels = weeks.length > FREE_TREND_WEEK_COUNT ? listMonthLabels : listWeekLabels;
  const selectedWeek = weeks[selection.index]!;
  const title = formatWeekName(selectedWeek, today, formatter);
  const detail = describeWeek(selectedWeek, formatter);

  const bars = weeks.map(({ percent }, index) => {
    const unselectedColour =
      percent === null ? colours.border : applyOpacity(colours.primary, 0.36);
    return {
      value: percent ?? 0,
      frontColor: index === selection.index ? colours.primary : unselectedColour,
    };
  });

  return (
    <Card>
      <SectionHeader title="Week by week" detail={`${weeks.length} weeks`} />
      <ChartSurface
        summary={summariseTrend(weeks)}
        valueText={`${title}, ${detail}`}
        onTap={(x) => selection.selectIndex(Math.floor(x / columnWidth))}
        onStep={selection.moveSelection}
      >
        <BarChart
          {...buildAxisProps(colours, plotWidth)}
          data={bars}
          height={PLOT_HEIGHT}
          maxValue={100}
          noOfSections={PERCENT_LABELS.length - 1}
          yAxisLabelTexts={PERCENT_LABELS}
          hideRules
          xAxisThickness={0}
          barWidth={barWidth}
          barBorderRadius={Math.min(MAX_BAR_RADIUS, barWidth / 2)}
          minHeight={MIN_BAR_HEIGHT}
          spacing={barGap}
          initialSpacing={0}
          yAxisLabelWidth={Y_AXIS_WIDTH + barGap / 2}
          disablePress
        />
        <AxisLabels labels={listLabels(weeks, columnWidth, formatter)} plotWidth={plotWidth} />
      </ChartSurface>
      <ChartReadout title={title} detail={detail} itemName="week" selection={selection} />
    </Card>
  );
}
