import {
  getCurrentSprint,
  getNextSprintReminder,
  getNextWaterReminder,
  SPRINT_REMINDER_TIME,
  type ReminderRecords,
} from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatNextReminder, formatReminderDay } from '../../formatting/reminderText';
import { useFormatter } from '../../hooks/useFormatter';
import { ACCENT_COLOURS } from '../../theme';
import { IconBadge, ListGroup, ListRow } from '../common';

/** The rows for water and for the running sprint. */
export function OtherReminders({
  records,
  now,
}: {
  records: ReminderRecords;
  now: Date;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { today } = records.plan;
  const waterReminder = getNextWaterReminder(records, now);
  const sprint = getCurrentSprint(records.sprints);
  const sprintReminder = sprint && getNextSprintReminder(sprint, now);

  return (
    <ListGroup>
      <ListRow
        leading={<IconBadge icon="water" colour={ACCENT_COLOURS.water} size={40} />}
        title="Water"
        subtitle={waterReminder ? formatNextReminder(formatter, waterReminder, today) : undefined}
        value={waterReminder ? `Every ${records.waterSettings.intervalHours} h` : 'Off'}
        onPress={() => navigation.navigate('Water')}
      />
      {sprintReminder && (
        <ListRow
          leading={<IconBadge icon="moon" size={40} />}
          title="Reflection week"
          subtitle={`Starts ${formatReminderDay(formatter, sprintReminder, today)}`}
          value={formatter.formatTime(SPRINT_REMINDER_TIME)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Sprint' }, { pop: true })}
        />
      )}
    </ListGroup>
  );
}
