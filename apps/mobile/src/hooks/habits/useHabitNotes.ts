import type { CheckInNote } from '@moonlap/api-client';
import { getCheckInId, normaliseText, type LocalDate } from '@moonlap/domain';
import { useMemo } from 'react';
import { useRecords } from '../data/useRecords';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';

/** Returns the habit's notes, newest first, including those whose check-in was undone. */
export function useHabitNotes(habitId: string): CheckInNote[] {
  const notes = useRecords('checkInNotes');
  return useMemo(
    () =>
      notes
        .filter((note) => note.habitId === habitId)
        .sort((first, second) => (first.date < second.date ? 1 : -1)),
    [habitId, notes],
  );
}

/** Returns a function that saves a check-in's note. Blank text deletes it, with an offer to undo. */
export function useSaveNote(): (habitId: string, date: LocalDate, text: string) => void {
  const store = useRecordStore();
  const { showToast } = useOverlays();

  return (habitId, date, typedText) => {
    const id = getCheckInId(habitId, date);
    const text = normaliseText(typedText);
    const previousNote = store.getRecord('checkInNotes', id);
    if (text !== '') {
      store.saveRecord('checkInNotes', { id, habitId, date, text });
    } else if (previousNote) {
      store.deleteRecord('checkInNotes', id);
      showToast({
        message: 'Note deleted.',
        action: { title: 'Undo', onPress: () => store.saveRecord('checkInNotes', previousNote) },
      });
    }
  };
}
