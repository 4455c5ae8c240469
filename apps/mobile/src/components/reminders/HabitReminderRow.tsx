import type { Habit } from '@moonlap/api-client';
import { getNextHabitReminder, type ReminderRecords } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatReminderDay } from '../../formatting/reminderText';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme';
import { EmojiBadge, Icon, ListRow } from '../common';

interface HabitReminderRowProps {
  habit: Habit;
  isReadOnly: boolean;
  records: ReminderRecords;
  now: Date;
}

export function HabitReminderRow({
  habit,
  isReadOnly,
  records,
  now,
}: HabitReminderRowProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { colours } = useTheme();
  const { id: habitId, reminderTime } = habit;
  const row = {
    title: habit.name,
    leading: <EmojiBadge emoji={habit.icon} colour={habit.colour} size={40} />,
  };
  const openEditor = (): void => navigation.navigate('HabitEditor', { habitId });

  if (isReadOnly) {
    return (
      <ListRow
        {...row}
        subtitle="Off: read-only on the free plan"
        trailing={<Icon name="lock-closed" size={16} colour={colours.textSecondary} />}
        onPress={() => navigation.navigate('HabitDetail', { habitId })}
      />
    );
  }
  if (reminderTime === null) {
    return <ListRow {...row} value="Off" onPress={openEditor} />;
  }
  const nextReminder = getNextHabitReminder(records, { ...habit, reminderTime }, now);
  const subtitle = nextReminder
    ? `Next: ${formatReminderDay(formatter, nextReminder, records.plan.today)}`
    : 'No reminders left';
  return (
    <ListRow
      {...row}
      subtitle={subtitle}
      value={formatter.formatTime(reminderTime)}
      onPress={openEditor}
    />
  );
}
