import type { Habit } from '@moonlap/api-client';
import { addDays, getLocalDate, getLocalInstant } from '../common';
import { getNextDueDate, getReadOnlyHabitIds, isHabitActive } from '../habits';
import type { Reminder, ReminderRecords } from './reminder';

export type RemindedHabit = Habit & { reminderTime: string };

/** Returns the habits that have a reminder time and are not archived, ended or read-only. */
export function listRemindedHabits({
  habits,
  plan,
}: Pick<ReminderRecords, 'habits' | 'plan'>): RemindedHabit[] {
  const readOnlyHabitIds = getReadOnlyHabitIds(habits, plan);
  return habits.filter(
    (habit): habit is RemindedHabit =>
      habit.reminderTime !== null &&
      isHabitActive(habit, plan.today) &&
      !readOnlyHabitIds.has(habit.id),
  );
}

/** Returns the first reminder later than `after` on a due day without a check-in. */
export function getNextHabitReminder(
  records: Pick<ReminderRecords, 'hasCheckIn'>,
  habit: RemindedHabit,
  after: Date,
): Reminder | null {
  const firstDate = getLocalDate(after);
  // `getNextDueDate` parses every pause, and those that are over cannot affect the result.
  const pauseDateRanges = habit.pauseDateRanges.filter(
    ({ endDate }) => endDate === null || endDate >= firstDate,
  );
  const timeline = { ...habit, pauseDateRanges };
  let date = getNextDueDate(timeline, firstDate);
  while (date !== null) {
    const triggerAt = getLocalInstant(date, habit.reminderTime).getTime();
    if (triggerAt > after.getTime() && !records.hasCheckIn(habit.id, date)) {
      return {
        id: `habit:${habit.id}:${date}`,
        subject: { kind: 'habit', habitId: habit.id, date },
        triggerAt,
      };
    }
    date = getNextDueDate(timeline, addDays(date, 1));
  }
  return null;
}
