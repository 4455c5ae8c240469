import { zodResolver } from '@hookform/resolvers/zod';
import type { Habit } from '@moonlap/api-client';
import { getCheckInId, INPUT_LIMITS, type LocalDate } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { buildTextField } from '../../formatting/fieldSchemas';
import { useRecord } from '../../hooks/data/useRecord';
import { useSaveNote } from '../../hooks/habits/useHabitNotes';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Button, FormTextField, Sheet, useSheetDraftGuard } from '../common';

const noteFormSchema = z.object({
  text: buildTextField(INPUT_LIMITS.noteText, 'Write a few words first.'),
});

interface NoteSheetProps {
  habit: Habit;
  date: LocalDate;
  onClose(): void;
}

export function NoteSheet(props: NoteSheetProps): ReactElement {
  return (
    <Sheet title="Your note" onClose={props.onClose}>
      <NoteForm {...props} />
    </Sheet>
  );
}

function NoteForm({ habit, date, onClose }: NoteSheetProps): ReactElement {
  const { formatDate } = useFormatter();
  const note = useRecord('checkInNotes', getCheckInId(habit.id, date));
  const saveNote = useSaveNote();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: note?.text ?? '' },
  });
  useSheetDraftGuard(formState.isDirty);

  function saveAndClose(text: string): void {
    saveNote(habit.id, date, text);
    onClose();
  }

  return (
    <>
      <AppText variant="label" colour="textSecondary">
        {habit.name} · {formatDate(date, 'weekdayDayMonth')}
      </AppText>
      <FormTextField
        control={control}
        name="text"
        label="Note"
        isLabelHidden
        multiline
        autoFocus={!note}
        placeholder="How did it go?"
        maxGraphemes={INPUT_LIMITS.noteText.max}
      />
      <Button title="Save note" onPress={handleSubmit(({ text }) => saveAndClose(text))} />
      {note && (
        <Button
          title="Delete note"
          variant="dangerText"
          size="small"
          onPress={() => saveAndClose('')}
        />
      )}
    </>
  );
}
