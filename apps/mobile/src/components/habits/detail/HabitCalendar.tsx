import type { Habit } from '@moonlap/api-client';
import {
  getLocalDate,
  getLocalInstant,
  listHabitDays,
  listWeekdays,
  type LocalDate,
} from '@moonlap/domain';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { useCheckInDates } from '../../../hooks/data/useCheckInDates';
import { useIsHistoryLoaded } from '../../../hooks/data/useIsHistoryLoaded';
import { useToday } from '../../../hooks/data/useToday';
import { useToggleCheckIn } from '../../../hooks/habits/useToggleCheckIn';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme';
import { AppText, Card, IconButton, Skeleton } from '../../common';
import { CalendarDay, CalendarMonthContext, type CalendarMonth } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const GRID_HEIGHT = 220;

interface HabitCalendarProps {
  habit: Habit;
  noteDates: ReadonlySet<LocalDate>;
  onOpenNote(date: LocalDate): void;
}

/** A month of the habit, with its chain. A tap toggles a day; a long press opens a done day's note. */
export function HabitCalendar({ habit, noteDates, onOpenNote }: HabitCalendarProps): ReactElement {
  const { firstWeekday, formatDate, formatWeekday } = useFormatter();
  const today = useToday();
  const checkInDates = useCheckInDates(habit.id);
  const isHistoryLoaded = useIsHistoryLoaded();
  const toggleCheckIn = useToggleCheckIn();
  const [monthOffset, setMonthOffset] = useState(0);

  const monthInstant = addMonths(getLocalInstant(today), monthOffset);
  const startDate = getLocalDate(startOfMonth(monthInstant));
  const endDate = getLocalDate(endOfMonth(monthInstant));
  const hasLaterDays =
    monthOffset < 0 || habit.pauseDateRanges.some((pause) => (pause.endDate ?? '') > endDate);
  const month: CalendarMonth = {
    daysByDate: new Map(
      listHabitDays(habit, checkInDates, { startDate, endDate }, today).map((day) => [
        day.date,
        day,
      ]),
    ),
    noteDates,
    colour: habit.colour,
    today,
    onPressDay: (date) => toggleCheckIn(habit, date),
    onLongPressDay: (date) => checkInDates.has(date) && onOpenNote(date),
  };

  function changeMonth(monthCount: number): void {
    setMonthOffset(monthOffset + monthCount);
    const date = getLocalDate(addMonths(monthInstant, monthCount));
    AccessibilityInfo.announceForAccessibility(formatDate(date, 'monthYear'));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          accessibilityLabel="Previous month"
          onPress={() => changeMonth(-1)}
        />
        <AppText role="heading" variant="heading" align="center" style={styles.column}>
          {formatDate(startDate, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          accessibilityLabel="Next month"
          isDisabled={!hasLaterDays}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            colour="textSecondary"
            align="center"
            style={styles.column}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {isHistoryLoaded ? (
        <CalendarMonthContext value={month}>
          <Calendar
            key={startDate}
            initialDate={startDate}
            firstDay={firstWeekday}
            hideExtraDays
            customHeader={EmptyHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </CalendarMonthContext>
      ) : (
        <Skeleton height={GRID_HEIGHT} />
      )}
    </Card>
  );
}

function EmptyHeader(): null {
  return null;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingTop: SPACING.sm - 2,
    paddingHorizontal: SPACING.lg - 2,
    paddingBottom: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
