import type { Habit } from '@moonlap/api-client';
import { isHabitActive, isHabitRestorable, type LocalDate } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton, ListGroup, ListRow, Screen, StackHeader } from '../../components/common';
import { BreakSheet } from '../../components/habits/BreakSheet';
import { HabitBanners } from '../../components/habits/detail/HabitBanners';
import { HabitCalendar } from '../../components/habits/detail/HabitCalendar';
import { HabitHeading } from '../../components/habits/detail/HabitHeading';
import { HabitNotes } from '../../components/habits/detail/HabitNotes';
import { HabitStats } from '../../components/habits/detail/HabitStats';
import { NoteSheet } from '../../components/habits/NoteSheet';
import { useCheckInDates } from '../../hooks/data/useCheckInDates';
import { useToday } from '../../hooks/data/useToday';
import { useHabitActions } from '../../hooks/habits/useHabitActions';
import { useHabitList } from '../../hooks/habits/useHabitList';
import { useHabitNotes } from '../../hooks/habits/useHabitNotes';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingHabitScreen } from './MissingHabitScreen';

export function HabitDetailScreen({ route }: RootScreenProps<'HabitDetail'>): ReactElement {
  const { habits, readOnlyIds } = useHabitList();
  const habit = habits.find(({ id }) => id === route.params.habitId);
  return habit ? (
    <HabitDetail habit={habit} isReadOnly={readOnlyIds.has(habit.id)} />
  ) : (
    <MissingHabitScreen />
  );
}

function HabitDetail({ habit, isReadOnly }: { habit: Habit; isReadOnly: boolean }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const checkInDates = useCheckInDates(habit.id);
  const notes = useHabitNotes(habit.id);
  const { deleteHabit, moveToArchive, restoreFromArchive } = useHabitActions();
  const [noteDate, setNoteDate] = useState<LocalDate | null>(null);
  const [isBreakOpen, setIsBreakOpen] = useState(false);

  const isActive = isHabitActive(habit, today);
  const isEditable = isActive && !isReadOnly;
  const noteDates = new Set(notes.map(({ date }) => date));
  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel="Edit habit"
      onPress={() => navigation.navigate('HabitEditor', { habitId: habit.id })}
    />
  );

  async function deleteAndLeave(): Promise<void> {
    if (await deleteHabit(habit)) {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<StackHeader action={isEditable && editButton} />}>
      <HabitHeading habit={habit} />
      <HabitBanners habit={habit} isReadOnly={isReadOnly} />
      <HabitStats habit={habit} />
      <HabitCalendar habit={habit} noteDates={noteDates} onOpenNote={setNoteDate} />
      <ListGroup>
        {checkInDates.has(today) && !noteDates.has(today) && (
          <ListRow
            icon="document-text-outline"
            title="Add a note for today"
            onPress={() => setNoteDate(today)}
          />
        )}
        {isEditable && (
          <ListRow
            icon="pause-circle-outline"
            title="Take a break"
            onPress={() => setIsBreakOpen(true)}
          />
        )}
        {isActive && (
          <ListRow icon="archive-outline" title="Archive" onPress={() => moveToArchive(habit)} />
        )}
        {!isActive && isHabitRestorable(habit, today) && (
          <ListRow
            icon="arrow-undo-outline"
            title="Restore"
            onPress={() => restoreFromArchive(habit)}
          />
        )}
        <ListRow icon="trash-outline" title="Delete habit" isDestructive onPress={deleteAndLeave} />
      </ListGroup>
      <HabitNotes notes={notes} onOpenNote={setNoteDate} />
      {noteDate !== null && (
        <NoteSheet habit={habit} date={noteDate} onClose={() => setNoteDate(null)} />
      )}
      {isBreakOpen && <BreakSheet habits={[habit]} onClose={() => setIsBreakOpen(false)} />}
    </Screen>
  );
}
