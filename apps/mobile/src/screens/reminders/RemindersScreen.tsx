import type { Habit } from '@moonlap/api-client';
import { getReadOnlyHabitIds, isHabitActive, sortHabitsByCreation } from '@moonlap/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AppText,
  EmptyState,
  ListGroup,
  Screen,
  SectionHeader,
  StackHeader,
} from '../../components/common';
import { HabitReminderRow } from '../../components/reminders/HabitReminderRow';
import { NextReminderCard } from '../../components/reminders/NextReminderCard';
import { OtherReminders } from '../../components/reminders/OtherReminders';
import { PermissionBanner } from '../../components/reminders/PermissionBanner';
import { useReminderCount } from '../../hooks/reminders/useReminderCount';
import { useReminderRecords } from '../../hooks/reminders/useReminderRecords';

/** Habits without a reminder come last. */
function sortByReminderTime(habits: Habit[]): Habit[] {
  const getSortKey = (habit: Habit): number => Number(habit.reminderTime?.replace(':', '') ?? 2400);
  return sortHabitsByCreation(habits).sort((left, right) => getSortKey(left) - getSortKey(right));
}

export function RemindersScreen(): ReactElement {
  const navigation = useNavigation();
  const { records, now } = useReminderRecords();
  const hasReminders = useReminderCount() > 0;
  const habits = sortByReminderTime(
    records.habits.filter((habit) => isHabitActive(habit, records.plan.today)),
  );
  const readOnlyHabitIds = getReadOnlyHabitIds(records.habits, records.plan);
  const hasHabits = habits.length > 0;

  return (
    <Screen header={<StackHeader title="Reminders" />}>
      <PermissionBanner hasReminders={hasReminders} />
      <NextReminderCard records={records} now={now} />
      {!hasReminders && (
        <EmptyState
          emoji="🔔"
          title="No reminders yet"
          message={
            hasHabits
              ? 'Choose a habit or water below to get a nudge at the right time.'
              : 'Give a habit a time to get a nudge when it’s due.'
          }
          action={
            hasHabits
              ? undefined
              : { title: 'New habit', onPress: () => navigation.navigate('HabitEditor') }
          }
        />
      )}
      <OtherReminders records={records} now={now} />
      {hasHabits && (
        <>
          <SectionHeader title="Habits" />
          <ListGroup>
            {habits.map((habit) => (
              <HabitReminderRow
                key={habit.id}
                habit={habit}
                isReadOnly={readOnlyHabitIds.has(habit.id)}
                records={records}
                now={now}
              />
            ))}
          </ListGroup>
        </>
      )}
      {hasReminders && (
        <AppText variant="caption" colour="textSecondary" align="center">
          No reminder comes for what you’ve already done.
        </AppText>
      )}
    </Screen>
  );
}
