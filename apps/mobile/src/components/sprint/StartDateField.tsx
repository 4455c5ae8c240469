import {
  getSprintDate,
  getSprintDayNumber,
  getStartDateRange,
  SPRINT_ACTION_DAYS,
  type LocalDate,
} from '@moonlap/domain';
import { useState, type ReactElement } from 'react';
import { useToday } from '../../hooks/data/useToday';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { DateTimeSheet, FieldError, ListGroup, ListRow } from '../common';

interface StartDateFieldProps {
  value: LocalDate;
  error: string | undefined;
  onChange(date: LocalDate): void;
}

export function StartDateField({ value, error, onChange }: StartDateFieldProps): ReactElement {
  const today = useToday();
  const { formatDate, formatDay } = useSprintFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayNumber = getSprintDayNumber(value, today);
  const reflectionDate = getSprintDate(value, SPRINT_ACTION_DAYS + 1);
  const subtitle =
    dayNumber > 1
      ? `Today will be day ${dayNumber}`
      : `Reflection from ${formatDate(reflectionDate, 'shortDayMonth')}`;

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Starts"
          subtitle={subtitle}
          value={formatDay(value)}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      <FieldError message={error} />
      {isPickerOpen && (
        <DateTimeSheet
          title="Start date"
          mode="date"
          value={value}
          {...getStartDateRange(today)}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
