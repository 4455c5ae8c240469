import type { Habit } from '@moonlap/api-client';
import { getCheckInId } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeStreak } from '../../formatting/habitText';
import { useCheckInDates } from '../../hooks/data/useCheckInDates';
import { useRecord } from '../../hooks/data/useRecord';
import { useToday } from '../../hooks/data/useToday';
import { useCurrentStreak } from '../../hooks/habits/useCurrentStreak';
import { useToggleCheckIn } from '../../hooks/habits/useToggleCheckIn';
import { useFormatter } from '../../hooks/useFormatter';
import { ACCENT_COLOURS, MIN_TARGET_SIZE, SPACING, useTheme } from '../../theme';
import { AppText, Card, EmojiBadge, Icon, Touchable } from '../common';
import { BreakSheet } from './BreakSheet';
import { CheckCircle } from './CheckCircle';
import { NoteSheet } from './NoteSheet';
import { WeekDots } from './WeekDots';

/** A screen reader's alternative to the long press. */
const BREAK_ACTIONS = [{ name: 'takeBreak', label: 'Take a break' }];

interface HabitRowProps {
  habit: Habit;
  isReadOnly: boolean;
}

/** A habit on Today. It subscribes to its own check-ins, so that a tap renders no other row. */
export const HabitRow = memo(function HabitRow({ habit, isReadOnly }: HabitRowProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { colours } = useTheme();
  const today = useToday();
  const checkInDates = useCheckInDates(habit.id);
  const streak = useCurrentStreak(habit);
  const hasNote = useRecord('checkInNotes', getCheckInId(habit.id, today)) !== undefined;
  const toggleCheckIn = useToggleCheckIn();
  const [noteDate, setNoteDate] = useState<string | null>(null);
  const [isBreakOpen, setIsBreakOpen] = useState(false);

  const isDone = checkInDates.has(today);
  const streakText = streak === undefined ? undefined : describeStreak(streak, formatter);
  const checkLabel = [
    habit.name,
    isDone ? 'done' : 'not done',
    streakText,
    isReadOnly && 'read-only',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityLabel={`Open ${habit.name}`}
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        onLongPress={isReadOnly ? undefined : () => setIsBreakOpen(true)}
        accessibilityActions={isReadOnly ? undefined : BREAK_ACTIONS}
        onAccessibilityAction={() => setIsBreakOpen(true)}
        style={styles.summary}
      >
        <EmojiBadge emoji={habit.icon} colour={habit.colour} />
        <View style={styles.texts}>
          <AppText weight="bold">{habit.name}</AppText>
          <View style={styles.progress}>
            <WeekDots habit={habit} checkInDates={checkInDates} today={today} />
            <View style={styles.streak}>
              {Boolean(streak) && <Icon name="flame" size={13} colour={ACCENT_COLOURS.flame} />}
              <AppText variant="caption" colour="textSecondary" style={styles.streakText}>
                {streakText ?? ' '}
              </AppText>
            </View>
          </View>
        </View>
      </Touchable>
      {isDone && (
        <Touchable
          accessibilityLabel={`${hasNote ? 'Edit the' : 'Add a'} note for ${habit.name}`}
          onPress={() => setNoteDate(today)}
          style={styles.noteButton}
        >
          <Icon
            name={hasNote ? 'document-text' : 'create-outline'}
            size={18}
            colour={hasNote ? habit.colour : colours.textSecondary}
          />
        </Touchable>
      )}
      <CheckCircle
        accessibilityLabel={checkLabel}
        colour={habit.colour}
        isChecked={isDone}
        isLocked={isReadOnly}
        onPress={() => toggleCheckIn(habit)}
      />
      {noteDate !== null && (
        <NoteSheet habit={habit} date={noteDate} onClose={() => setNoteDate(null)} />
      )}
      {isBreakOpen && <BreakSheet habits={[habit]} onClose={() => setIsBreakOpen(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.md - 2,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md - 1,
    paddingLeft: SPACING.md + 1,
  },
  texts: { flex: 1, gap: 3 },
  progress: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  streak: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
  streakText: { flexShrink: 1 },
  noteButton: {
    width: MIN_TARGET_SIZE,
    marginLeft: -10,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
