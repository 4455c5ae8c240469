import type { EnergyLog, Sprint } from '@moonlap/api-client';
import {
  getSprintDate,
  getSprintDayNumber,
  listDates,
  SPHERES,
  SPRINT_ACTION_DAYS,
  SPRINT_CYCLE_DAYS,
  sumLogMinutes,
  type LocalDate,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/data/useToday';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { applyOpacity, createThemedStyles, RADIUS, SPHERE_COLOURS } from '../../theme';
import { AppText, Card, SectionHeader, Touchable } from '../common';
import { SphereDot } from './SphereDot';

const CELL_INSET = 3;

interface CycleMapProps {
  sprint: Sprint;
  logs: readonly EnergyLog[];
  onSelectDate(date: LocalDate): void;
}

function describePosition(dayNumber: number): string {
  if (dayNumber < 1) {
    return 'Not started yet';
  }
  if (dayNumber <= SPRINT_ACTION_DAYS) {
    return dayNumber === SPRINT_ACTION_DAYS
      ? 'Reflection tomorrow'
      : `Reflection in ${SPRINT_ACTION_DAYS + 1 - dayNumber} days`;
  }
  return dayNumber <= SPRINT_CYCLE_DAYS
    ? `Day ${dayNumber} of ${SPRINT_CYCLE_DAYS}`
    : 'Only reflection is left';
}

/** The 28 days of the cycle. A day has a dot for each sphere that got time on it. */
export function CycleMap({
  sprint: { startDate },
  logs,
  onSelectDate,
}: CycleMapProps): ReactElement {
  const styles = useStyles();
  const todayNumber = getSprintDayNumber(startDate, useToday());

  return (
    <Card>
      <SectionHeader title="Cycle map" detail={describePosition(todayNumber)} />
      <View style={styles.grid}>
        {listDates(startDate, getSprintDate(startDate, SPRINT_CYCLE_DAYS)).map((date, index) => (
          <DayCell
            key={date}
            date={date}
            dayNumber={index + 1}
            todayNumber={todayNumber}
            logs={logs.filter((log) => log.date === date)}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
    </Card>
  );
}

interface DayCellProps {
  date: LocalDate;
  dayNumber: number;
  todayNumber: number;
  logs: readonly EnergyLog[];
  onPress(): void;
}

function DayCell({ date, dayNumber, todayNumber, logs, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const { formatDay, formatDuration } = useSprintFormatter();
  const isToday = dayNumber === todayNumber;
  const isPast = dayNumber < todayNumber;
  const isReflection = dayNumber > SPRINT_ACTION_DAYS;
  const pastStyle = isReflection ? styles.pastReflection : styles.pastAction;
  const pastColour = isReflection ? 'text' : 'primary';
  const loggedSpheres = SPHERES.filter((sphere) => logs.some((log) => log.sphere === sphere));
  const labelParts = [
    `Day ${dayNumber}`,
    formatDay(date),
    isReflection && 'reflection',
    logs.length > 0 && `${formatDuration(sumLogMinutes(logs))} logged`,
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          isReflection && styles.reflection,
          isPast && pastStyle,
          isToday && styles.today,
        ]}
      >
        <AppText
          variant="label"
          weight="bold"
          colour={isToday ? 'onPrimary' : isPast ? pastColour : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
        >
          {dayNumber}
        </AppText>
        <View style={styles.dots}>
          {loggedSpheres.map((sphere) =>
            isToday ? (
              <View key={sphere} style={styles.todayDot} />
            ) : (
              <SphereDot key={sphere} sphere={sphere} size={5} />
            ),
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_INSET },
  // Just under a seventh, so that rounding never wraps the seventh cell.
  target: { width: '14.28%', padding: CELL_INSET },
  cell: {
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colours.background,
  },
  reflection: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: SPHERE_COLOURS.joy,
    backgroundColor: colours.surface,
  },
  pastAction: { backgroundColor: colours.primaryMuted },
  pastReflection: { backgroundColor: applyOpacity(SPHERE_COLOURS.joy, 0.16) },
  today: {
    borderWidth: 0,
    backgroundColor: colours.primary,
    boxShadow: `0 0 0 2.5px ${applyOpacity(colours.primary, 0.25)}`,
  },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 2 },
  todayDot: { width: 5, height: 5, borderRadius: RADIUS.round, backgroundColor: colours.onPrimary },
}));
