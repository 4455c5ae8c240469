import type { Habit } from '@moonlap/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { describeHabitStatus, describeSchedule } from '../../../formatting/habitText';
import { useToday } from '../../../hooks/data/useToday';
import { useFormatter } from '../../../hooks/useFormatter';
import { Icon, ItemCard, type ItemCardProps } from '../../common';

interface HabitListItemProps extends Pick<
  ItemCardProps,
  'trailing' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  habit: Habit;
  isReadOnly?: boolean;
}

export function HabitListItem({
  habit,
  isReadOnly,
  trailing,
  ...actionProps
}: HabitListItemProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();

  return (
    <ItemCard
      {...actionProps}
      emoji={habit.icon}
      colour={habit.colour}
      title={habit.name}
      details={[
        describeSchedule(habit, formatter),
        isReadOnly ? 'Read-only' : describeHabitStatus(habit, today, formatter),
      ]}
      trailing={
        <>
          {isReadOnly && <Icon name="lock-closed" size={15} />}
          {trailing}
        </>
      }
      onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
    />
  );
}
