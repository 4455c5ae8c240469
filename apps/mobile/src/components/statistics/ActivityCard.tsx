import {
  ACTIVITY_LEVELS,
  clampToRange,
  DAYS_PER_WEEK,
  getActivityLevel,
  listWeekdays,
  type WeeklyCompletion,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeDay, summariseActivity } from '../../formatting/statisticsText';
import { useChartSelection } from '../../hooks/charts/useChartSelection';
import { useChartWidth } from '../../hooks/charts/useChartWidth';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING, useTheme } from '../../theme';
import { AXIS_LABELS_HEIGHT, AxisLabels } from '../charts/AxisLabels';
import { AXIS_TEXT_STYLE, Y_AXIS_WIDTH } from '../charts/axisProps';
import { ChartReadout } from '../charts/ChartReadout';
import { ChartSurface } from '../charts/ChartSurface';
import { AppText, Card, SectionHeader } from '../common';
import { ActivityGrid, getActivityColours } from './ActivityGrid';
import { listMonthLabels } from './weekLabels';

const LABELLED_ROWS = [0, 2, 4, 6];

export function ActivityCard({ weeks }: { weeks: readonly WeeklyCompletion[] }): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const days = weeks.flatMap((week) => week.days);
  const selection = useChartSelection(days.map(({ date }) => date));
  const plotWidth = useChartWidth() - Y_AXIS_WIDTH;
  const cellSize = plotWidth / weeks.length;
  const weekdays = listWeekdays(formatter.firstWeekday);
  const selectedDay = days[selection.index]!;
  const title =
    selectedDay.date === today
      ? 'Today'
      : formatter.formatDate(selectedDay.date, 'weekdayDayMonth');
  const detail = describeDay(selectedDay, today);

  function selectCell(x: number, y: number): void {
    const column = clampToRange(Math.floor(x / cellSize), { min: 0, max: weeks.length - 1 });
    const row = clampToRange(Math.floor((y - AXIS_LABELS_HEIGHT) / cellSize), {
      min: 0,
      max: DAYS_PER_WEEK - 1,
    });
    selection.selectIndex(column * DAYS_PER_WEEK + row);
  }

  return (
    <Card>
      <SectionHeader title="Activity" detail="Last 6 months" />
      <ChartSurface
        summary={summariseActivity(days, formatter)}
        valueText={`${title}, ${detail}`}
        onTap={selectCell}
        onStep={selection.moveSelection}
      >
        <AxisLabels labels={listMonthLabels(weeks, cellSize, formatter)} plotWidth={plotWidth} />
        <View style={styles.plot}>
          {LABELLED_ROWS.map((row) => (
            <AppText
              key={row}
              allowFontScaling={false}
              colour="textSecondary"
              style={[
                styles.weekday,
                { top: (row + 0.5) * cellSize - AXIS_TEXT_STYLE.lineHeight / 2 },
              ]}
            >
              {formatter.formatWeekday(weekdays[row]!, 'short')}
            </AppText>
          ))}
          <ActivityGrid
            levels={days.map(getActivityLevel)}
            cellSize={cellSize}
            selectedIndex={selection.isUserSelected ? selection.index : undefined}
          />
        </View>
      </ChartSurface>
      {selection.isUserSelected ? (
        <ChartReadout title={title} detail={detail} itemName="day" selection={selection} />
      ) : (
        <ActivityLegend />
      )}
    </Card>
  );
}

function ActivityLegend(): ReactElement {
  const levelColours = getActivityColours(useTheme().colours);
  return (
    <View aria-hidden style={styles.legend}>
      <AppText variant="caption" colour="textSecondary">
        Tap a day
      </AppText>
      <View style={styles.scale}>
        <AppText variant="caption" colour="textSecondary">
          None
        </AppText>
        <View style={styles.swatches}>
          {ACTIVITY_LEVELS.map((level) => (
            <View key={level} style={[styles.swatch, { backgroundColor: levelColours[level] }]} />
          ))}
        </View>
        <AppText variant="caption" colour="textSecondary">
          Perfect
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { paddingLeft: Y_AXIS_WIDTH },
  weekday: { ...AXIS_TEXT_STYLE, position: 'absolute', left: 0 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm - 2 },
  swatches: { flexDirection: 'row', gap: 2 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
