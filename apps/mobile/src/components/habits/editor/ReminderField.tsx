import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { HabitFormControl } from '../../../hooks/habits/useHabitForm';
import { useNotificationPermission } from '../../../hooks/reminders/useNotificationPermission';
import { useFormatter } from '../../../hooks/useFormatter';
import { Button, DateTimeSheet, ListGroup, ListRow, Toggle } from '../../common';
import { PermissionBanner } from '../../reminders/PermissionBanner';

const DEFAULT_REMINDER_TIME = '09:00';

export function ReminderField({ control }: { control: HabitFormControl }): ReactElement {
  const { formatTime } = useFormatter();
  const { requestPermission } = useNotificationPermission();
  const { value: reminderTime, onChange } = useController({ control, name: 'reminderTime' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleReminder(isOn: boolean): void {
    onChange(isOn ? DEFAULT_REMINDER_TIME : null);
    if (isOn) {
      void requestPermission();
    }
  }

  const controls = (
    <>
      {reminderTime !== null && (
        <Button
          title={formatTime(reminderTime)}
          accessibilityLabel={`Reminder time, ${formatTime(reminderTime)}`}
          variant="text"
          size="small"
          onPress={() => setIsPickerOpen(true)}
          style={styles.time}
        />
      )}
      <Toggle
        accessibilityLabel="Reminder"
        isOn={reminderTime !== null}
        onChange={toggleReminder}
      />
    </>
  );

  return (
    <>
      <ListGroup>
        <ListRow icon="notifications-outline" title="Reminder" trailing={controls} />
      </ListGroup>
      {reminderTime !== null && <PermissionBanner />}
      {reminderTime !== null && isPickerOpen && (
        <DateTimeSheet
          title="Remind me at"
          mode="time"
          value={reminderTime}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { marginVertical: -6 } });
