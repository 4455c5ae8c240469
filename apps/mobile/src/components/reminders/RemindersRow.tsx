import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useNotificationPermission } from '../../hooks/reminders/useNotificationPermission';
import { useReminderCount } from '../../hooks/reminders/useReminderCount';
import { ListRow } from '../common';

export function RemindersRow(): ReactElement {
  const navigation = useNavigation();
  const reminderCount = useReminderCount();
  const { status } = useNotificationPermission();
  const isBlocked = status === 'denied' || status === 'undetermined';
  const summary = isBlocked ? 'Notifications off' : `${reminderCount} on`;

  return (
    <ListRow
      icon="notifications-outline"
      title="Reminders"
      value={reminderCount === 0 ? 'None' : summary}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
