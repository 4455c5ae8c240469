import type { Sprint } from '@moonlap/api-client';
import { getSprintDayNumber, listSprintNotes } from '@moonlap/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme';
import { AppText, EmojiBadge, ListGroup, ListRow, Sheet } from '../common';

/** A row that opens the check-in notes of the action days, if there are any. */
export function SprintNotes({ sprint }: { sprint: Sprint }): ReactElement | null {
  const today = useToday();
  const allNotes = useRecords('checkInNotes');
  const habits = useRecords('habits');
  const { formatCount, formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const entries = useMemo(
    () =>
      listSprintNotes(sprint, allNotes, today).flatMap((note) => {
        const habit = habits.find(({ id }) => id === note.habitId);
        return habit ? [{ note, habit }] : [];
      }),
    [allNotes, habits, sprint, today],
  );
  if (entries.length === 0) {
    return null;
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="document-text-outline"
          title="Read your notes"
          value={formatCount(entries.length, 'note')}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <Sheet title="Your notes" onClose={() => setIsOpen(false)}>
          {entries.map(({ note, habit }) => (
            <View key={note.id} accessible style={styles.note}>
              <EmojiBadge emoji={habit.icon} colour={habit.colour} size={36} />
              <View style={styles.texts}>
                <AppText variant="caption" colour="textSecondary">
                  Day {getSprintDayNumber(sprint.startDate, note.date)} ·{' '}
                  {formatDate(note.date, 'shortWeekdayDayMonth')} · {habit.name}
                </AppText>
                <AppText>{note.text}</AppText>
              </View>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
