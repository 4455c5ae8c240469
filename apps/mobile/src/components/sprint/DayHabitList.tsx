import {
  getHabitDayStatus,
  HABIT_ORDER_ID,
  sortHabits,
  type HabitDayStatus,
  type LocalDate,
} from '@moonlap/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAllCheckInDates } from '../../hooks/data/useAllCheckInDates';
import { useRecord } from '../../hooks/data/useRecord';
import { useRecords } from '../../hooks/data/useRecords';
import { useToday } from '../../hooks/data/useToday';
import { useTheme } from '../../theme';
import { AppText, EmojiBadge, Icon, ListRow, SectionHeader, type IconName } from '../common';

const NO_DATES: ReadonlySet<LocalDate> = new Set();

const STATUS_MARKS: Record<Exclude<HabitDayStatus, 'notDue'>, { text: string; icon: IconName }> = {
  done: { text: 'Done', icon: 'checkmark-circle' },
  extra: { text: 'Extra', icon: 'checkmark-circle' },
  missed: { text: 'Not done', icon: 'remove-circle-outline' },
  pending: { text: 'To do', icon: 'ellipse-outline' },
  upcoming: { text: 'Planned', icon: 'ellipse-outline' },
  paused: { text: 'On a break', icon: 'pause-circle-outline' },
};

export function DayHabitList({ date }: { date: LocalDate }): ReactElement {
  const { colours } = useTheme();
  const today = useToday();
  const checkInDatesByHabitId = useAllCheckInDates();
  const rows = sortHabits(useRecords('habits'), useRecord('habitOrders', HABIT_ORDER_ID)).flatMap(
    (habit) => {
      const status = getHabitDayStatus(
        habit,
        checkInDatesByHabitId.get(habit.id) ?? NO_DATES,
        date,
        today,
      );
      return status === 'notDue' || (status === 'paused' && habit.archived)
        ? []
        : [{ habit, ...STATUS_MARKS[status] }];
    },
  );

  return (
    <View>
      <SectionHeader title="Habits" />
      {rows.map(({ habit, text, icon }) => (
        <ListRow
          key={habit.id}
          leading={<EmojiBadge emoji={habit.icon} colour={habit.colour} size={36} />}
          title={habit.name}
          value={text}
          trailing={
            <Icon
              name={icon}
              size={22}
              colour={icon === 'checkmark-circle' ? habit.colour : colours.textSecondary}
            />
          }
        />
      ))}
      {rows.length === 0 && <AppText colour="textSecondary">No habits on this day.</AppText>}
    </View>
  );
}
