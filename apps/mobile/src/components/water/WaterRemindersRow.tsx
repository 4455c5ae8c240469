import { getNextWaterReminder } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { formatNextReminder } from '../../formatting/reminderText';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useReminderRecords } from '../../hooks/reminders/useReminderRecords';
import { useFormatter } from '../../hooks/useFormatter';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { ListRow, Toggle } from '../common';

export function WaterRemindersRow(): ReactElement {
  const formatter = useFormatter();
  const { records, now } = useReminderRecords();
  const { updateSettings } = useWaterActions();
  const { status, requestPermission } = useNotificationPermission();
  const nextReminder = status === 'granted' ? getNextWaterReminder(records, now) : null;

  function setRemindersEnabled(remindersEnabled: boolean): void {
    if (remindersEnabled) {
      void requestPermission();
    }
    updateSettings({ remindersEnabled });
  }

  return (
    <ListRow
      title="Reminders"
      subtitle={
        nextReminder
          ? formatNextReminder(formatter, nextReminder, records.plan.today)
          : 'Until you reach your goal'
      }
      trailing={
        <Toggle
          accessibilityLabel="Water reminders"
          isOn={records.waterSettings.remindersEnabled}
          onChange={setRemindersEnabled}
        />
      }
    />
  );
}
