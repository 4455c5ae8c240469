import type { Habit } from '@moonlap/api-client';
import {
  addDays,
  DAYS_PER_WEEK,
  getHabitDayStatus,
  listDates,
  type HabitDayStatus,
  type LocalDate,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { applyOpacity, useTheme } from '../../theme';

interface WeekDotsProps {
  habit: Habit;
  checkInDates: ReadonlySet<LocalDate>;
  today: LocalDate;
}

/** The last seven days: filled when done, hollow when open, grey when missed, small when not due. */
export function WeekDots({ habit, checkInDates, today }: WeekDotsProps): ReactElement {
  const { colours } = useTheme();
  const notDueStyle = {
    backgroundColor: applyOpacity(colours.textSecondary, 0.22),
    ...styles.small,
  };
  const stylesByStatus: Record<HabitDayStatus, ViewStyle> = {
    done: { backgroundColor: habit.colour },
    extra: { backgroundColor: habit.colour, ...styles.small },
    pending: { borderWidth: 1.5, borderColor: habit.colour },
    missed: { backgroundColor: applyOpacity(colours.textSecondary, 0.3) },
    paused: notDueStyle,
    notDue: notDueStyle,
    upcoming: notDueStyle,
  };

  return (
    <View style={styles.row}>
      {listDates(addDays(today, 1 - DAYS_PER_WEEK), today).map((date) => (
        <View
          key={date}
          style={[styles.dot, stylesByStatus[getHabitDayStatus(habit, checkInDates, date, today)]]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3.5 },
  dot: { width: 9, height: 9, borderRadius: 5 },
  small: { transform: [{ scale: 0.5 }] },
});
