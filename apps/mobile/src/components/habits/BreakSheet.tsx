import type { Habit } from '@moonlap/api-client';
import { addDays, countDaysBetween, type HabitBreak } from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeBreak } from '../../formatting/habitText';
import { useToday } from '../../hooks/data/useToday';
import { useBreakActions } from '../../hooks/habits/useBreakActions';
import { useOverlays } from '../../hooks/ui/useOverlays';
import { useFormatter } from '../../hooks/useFormatter';
import {
  AppText,
  Button,
  Chip,
  ChipRow,
  DateTimeSheet,
  ListGroup,
  ListRow,
  Sheet,
} from '../common';

const MAX_DAYS_AHEAD = 365;
const DURATIONS = [
  { title: '1 day', dayCount: 1 },
  { title: '3 days', dayCount: 3 },
  { title: '1 week', dayCount: 7 },
  { title: '2 weeks', dayCount: 14 },
];

interface BreakSheetProps {
  habits: readonly Habit[];
  onClose(): void;
}

export function BreakSheet({ habits, onClose }: BreakSheetProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { getEarliestBreakDate, startBreak } = useBreakActions();
  const { showToast } = useOverlays();
  const [earliestDate] = useState(() => getEarliestBreakDate(habits));
  const [habitBreak, setHabitBreak] = useState<HabitBreak>({
    startDate: earliestDate,
    endDate: earliestDate,
  });
  const [pickedField, setPickedField] = useState<keyof HabitBreak | null>(null);

  const { startDate, endDate } = habitBreak;
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const subject = habits.length === 1 ? `“${habits[0]?.name}”` : 'Your habits';
  const describeDate = (date: string): string =>
    date === today ? 'Today' : formatter.formatDate(date, 'shortWeekdayDayMonth');

  function pickDate(date: string): void {
    setHabitBreak(
      pickedField === 'startDate'
        ? { startDate: date, endDate: addDays(date, dayCount - 1) }
        : { startDate, endDate: date },
    );
  }

  function confirmBreak(): void {
    startBreak(habits, habitBreak);
    showToast({
      message: `${describeBreak(habitBreak, today, formatter)}. Your streaks are safe.`,
    });
    onClose();
  }

  return (
    <>
      <Sheet title={habits.length === 1 ? 'Take a break' : 'Pause all habits'} onClose={onClose}>
        <AppText colour="textSecondary">
          {subject} won’t be due on these days. Streaks wait for you, and reminders stay silent.
        </AppText>
        <ChipRow>
          {DURATIONS.map((duration) => (
            <Chip
              key={duration.title}
              title={duration.title}
              isSelected={duration.dayCount === dayCount}
              onPress={() =>
                setHabitBreak({ startDate, endDate: addDays(startDate, duration.dayCount - 1) })
              }
              style={styles.chip}
            />
          ))}
        </ChipRow>
        <ListGroup>
          <ListRow
            title="First day"
            value={describeDate(startDate)}
            onPress={() => setPickedField('startDate')}
          />
          <ListRow
            title="Last day"
            value={describeDate(endDate)}
            onPress={() => setPickedField('endDate')}
          />
        </ListGroup>
        <Button
          title={
            endDate === today ? 'Skip today' : `Pause for ${formatter.formatCount(dayCount, 'day')}`
          }
          onPress={confirmBreak}
        />
      </Sheet>
      {pickedField && (
        <DateTimeSheet
          title={pickedField === 'startDate' ? 'First day of the break' : 'Last day of the break'}
          mode="date"
          value={habitBreak[pickedField]}
          minDate={pickedField === 'startDate' ? earliestDate : startDate}
          maxDate={addDays(pickedField === 'startDate' ? today : startDate, MAX_DAYS_AHEAD)}
          onConfirm={pickDate}
          onClose={() => setPickedField(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: 6 } });
