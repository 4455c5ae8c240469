import type { WeightEntry } from '@moonlap/api-client';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formatEntryDay, formatWeight } from '../../formatting/weightText';
import { useGetToday } from '../../hooks/data/useGetToday';
import { useRecord } from '../../hooks/data/useRecord';
import { useToday } from '../../hooks/data/useToday';
import { useFormatter } from '../../hooks/useFormatter';
import { useWeightActions } from '../../hooks/weight/useWeightActions';
import { useWeightForm } from '../../hooks/weight/useWeightForm';
import {
  Banner,
  Button,
  DateTimeSheet,
  ListGroup,
  ListRow,
  Sheet,
  useSheetDraftGuard,
} from '../common';
import { WeightInput } from './WeightInput';

const EARLIEST_DATE = '1970-01-01';

interface WeightSheetProps {
  /** The entry to correct. Without it the sheet adds one. */
  entry?: WeightEntry;
  onClose(): void;
}

export function WeightSheet(props: WeightSheetProps): ReactElement {
  return (
    <Sheet title={props.entry ? 'Edit weight' : 'Log weight'} onClose={props.onClose}>
      <WeightForm {...props} />
    </Sheet>
  );
}

function WeightForm({ entry, onClose }: WeightSheetProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const getToday = useGetToday();
  const { saveWeight, deleteWeight } = useWeightActions();
  const { control, handleSubmit, formState } = useWeightForm(entry);
  const { field: kgField, fieldState: kgState } = useController({ control, name: 'kg' });
  const { field: dateField } = useController({ control, name: 'date' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = dateField.value ?? today;
  const existingEntry = useRecord('weightEntries', date);
  useSheetDraftGuard(formState.isDirty);

  const submitForm = handleSubmit((values) => {
    saveWeight({ kg: values.kg, date: values.date ?? getToday() }, entry);
    onClose();
  });

  return (
    <>
      <WeightInput
        value={kgField.value}
        error={kgState.error?.message}
        onChange={kgField.onChange}
      />
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Day"
          value={formatEntryDay(date, today, formatter)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {existingEntry && date !== entry?.date && (
        <Banner
          icon="information-circle-outline"
          message={`This replaces the ${formatWeight(existingEntry.kg, formatter)} logged for that day.`}
        />
      )}
      <Button title="Save weight" onPress={submitForm} />
      {entry && (
        <Button
          title="Delete entry"
          variant="dangerText"
          size="small"
          onPress={() => {
            deleteWeight(entry);
            onClose();
          }}
        />
      )}
      {isPickerOpen && (
        <DateTimeSheet
          title="Day"
          mode="date"
          value={date}
          minDate={EARLIEST_DATE}
          maxDate={today}
          onConfirm={dateField.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
