import type { Habit } from '@moonlap/api-client';
import { getCurrentBreak, isHabitDue, type LocalDate } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/data/useToday';
import { useBreakActions } from '../../hooks/habits/useBreakActions';
import { useDoneCount } from '../../hooks/habits/useDoneCount';
import { useHabitList } from '../../hooks/habits/useHabitList';
import { SPACING } from '../../theme';
import { Banner, EmptyState, SectionHeader } from '../common';
import { FirstHabitPrompt } from './FirstHabitPrompt';
import { HabitRow } from './HabitRow';
import { ReadOnlyBanner } from './ReadOnlyBanner';

/** Fills a phone's screen. The rows below follow in a render that a tap can interrupt. */
const INITIAL_ROW_COUNT = 8;

export function TodayHabits(): ReactElement {
  const today = useToday();
  const { habits, activeHabits, readOnlyIds } = useHabitList();
  const { endCurrentBreaks } = useBreakActions();
  const maxRowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  if (habits.length === 0) {
    return <FirstHabitPrompt />;
  }
  const dueHabits = activeHabits.filter((habit) => isHabitDue(habit, today));
  const pausedHabits = activeHabits.filter((habit) => getCurrentBreak(habit, today) !== null);

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <HabitsHeader
          habits={dueHabits.filter((habit) => !readOnlyIds.has(habit.id))}
          today={today}
        />
      </View>
      {dueHabits.length === 0 && (
        <EmptyState
          emoji="🌤️"
          title="Nothing due today"
          message="Enjoy the rest. Your streaks are safe."
        />
      )}
      {dueHabits.slice(0, maxRowCount).map((habit) => (
        <HabitRow key={habit.id} habit={habit} isReadOnly={readOnlyIds.has(habit.id)} />
      ))}
      {dueHabits.some((habit) => readOnlyIds.has(habit.id)) && <ReadOnlyBanner />}
      {pausedHabits.length > 0 && (
        <Banner
          icon="pause-circle-outline"
          message={
            pausedHabits.length === 1
              ? `“${pausedHabits[0]?.name}” is on a break.`
              : `${pausedHabits.length} habits are on a break.`
          }
          action={{ title: 'Resume', onPress: () => endCurrentBreaks(pausedHabits) }}
        />
      )}
    </View>
  );
}

function HabitsHeader({ habits, today }: { habits: Habit[]; today: LocalDate }): ReactElement {
  const navigation = useNavigation();
  const doneCount = useDoneCount(habits, today);
  const progress = `${doneCount} of ${habits.length} done${doneCount === habits.length ? ' · Perfect day' : ''}`;
  return (
    <SectionHeader
      title="Habits"
      detail={habits.length > 0 ? progress : undefined}
      action={{ title: 'All habits', onPress: () => navigation.navigate('AllHabits') }}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  header: { paddingVertical: 2 },
});
