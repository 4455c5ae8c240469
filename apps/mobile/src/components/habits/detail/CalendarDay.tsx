import {
  addDays,
  getWeekday,
  type HabitDay,
  type HabitDayStatus,
  type LocalDate,
} from '@moonlap/domain';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { useFormatter } from '../../../hooks/useFormatter';
import { applyOpacity, getTextFill, MIN_TARGET_SIZE, useTheme } from '../../../theme';
import { AppText, Icon, Touchable } from '../../common';

const DAY_SIZE = 36;
/** A screen reader's alternative to the long press. */
const NOTE_ACTIONS = [{ name: 'openNote', label: 'Open the note' }];
const STATUS_NAMES: Record<HabitDayStatus, string> = {
  done: 'done',
  extra: 'done, not due',
  missed: 'missed',
  pending: 'not done yet',
  upcoming: 'due',
  paused: 'on a break',
  notDue: 'not due',
};

export interface CalendarMonth {
  daysByDate: ReadonlyMap<LocalDate, HabitDay>;
  noteDates: ReadonlySet<LocalDate>;
  colour: string;
  today: LocalDate;
  onPressDay(date: LocalDate): void;
  onLongPressDay(date: LocalDate): void;
}

/** The calendar library passes a day only its date, so the rest comes through this context. */
export const CalendarMonthContext = createContext<CalendarMonth | null>(null);

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { colours } = useTheme();
  const { firstWeekday, formatDate } = useFormatter();
  const month = useContext(CalendarMonthContext);
  const day = dateData && month?.daysByDate.get(dateData.dateString);
  if (!dateData || !month || !day) {
    return null;
  }

  const { date, status, isLinkedToPrevious, isLinkedToNext } = day;
  const fill = getTextFill(month.colour);
  const hasNote = month.noteDates.has(date);
  const isInChain = status === 'done' || isLinkedToPrevious;
  const circleStyles: Partial<Record<HabitDayStatus, ViewStyle>> = {
    done: { backgroundColor: fill.background },
    extra: { borderWidth: 2, borderStyle: 'dashed', borderColor: month.colour },
    missed: { backgroundColor: colours.surfaceMuted },
    pending: { borderWidth: 2, borderColor: month.colour },
  };
  const isEmphasised = isInChain || status === 'extra' || date === month.today;
  const plainTextColour = isEmphasised ? colours.text : colours.textSecondary;
  const textColour = status === 'done' ? fill.foreground : plainTextColour;

  /** Two done days merge into one bar. Over days that are not due, the chain runs on as a tint. */
  function renderLink(side: 'previous' | 'next'): ReactElement {
    const neighbour = month?.daysByDate.get(addDays(date, side === 'next' ? 1 : -1));
    const isRowEnd =
      !neighbour || getWeekday(side === 'next' ? neighbour.date : date) === firstWeekday;
    const isSolid = status === 'done' && (!neighbour || neighbour.status === 'done');
    const backgroundColor = isSolid ? fill.background : applyOpacity(fill.background, 0.2);
    return (
      <View
        style={[styles.link, styles[side], isRowEnd && styles[`${side}End`], { backgroundColor }]}
      />
    );
  }

  return (
    <Touchable
      accessibilityLabel={[
        formatDate(date, 'weekdayDayMonth'),
        STATUS_NAMES[status],
        hasNote && 'has a note',
      ]
        .filter(Boolean)
        .join(', ')}
      disabled={date > month.today}
      onPress={() => month.onPressDay(date)}
      onLongPress={() => month.onLongPressDay(date)}
      accessibilityActions={status === 'done' || status === 'extra' ? NOTE_ACTIONS : undefined}
      onAccessibilityAction={() => month.onLongPressDay(date)}
      style={styles.day}
    >
      {isLinkedToPrevious && renderLink('previous')}
      {isLinkedToNext && renderLink('next')}
      <View style={[styles.circle, circleStyles[status]]}>
        {status === 'paused' ? (
          <Icon name="pause" size={14} colour={colours.textSecondary} />
        ) : (
          <AppText
            variant="label"
            weight={isEmphasised ? 'bold' : 'semiBold'}
            maxFontSizeMultiplier={1.3}
            style={{ color: textColour }}
          >
            {dateData.day}
          </AppText>
        )}
        {hasNote && <View style={[styles.noteMark, { backgroundColor: textColour }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_SIZE / 2,
  },
  link: { position: 'absolute', height: DAY_SIZE },
  previous: { left: 0, right: '50%' },
  next: { left: '50%', right: 0 },
  previousEnd: { borderTopLeftRadius: DAY_SIZE / 2, borderBottomLeftRadius: DAY_SIZE / 2 },
  nextEnd: { borderTopRightRadius: DAY_SIZE / 2, borderBottomRightRadius: DAY_SIZE / 2 },
  noteMark: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: 2 },
});
