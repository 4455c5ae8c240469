import { isHabitDue } from '../habits';
import { getCurrentSprint } from '../sprints';
import { listRemindedHabits } from './habitReminders';
import type { ReminderRecords, ReminderSubject } from './reminder';
import { isWaterGoalMetOn } from './waterReminders';

/** Returns whether a reminder whose time has passed still asks for something that is left to do. */
export function isReminderRelevant(records: ReminderRecords, subject: ReminderSubject): boolean {
  switch (subject.kind) {
    case 'habit': {
      const habit = listRemindedHabits(records).find(({ id }) => id === subject.habitId);
      return (
        habit !== undefined &&
        isHabitDue(habit, subject.date) &&
        !records.hasCheckIn(habit.id, subject.date)
      );
    }
    case 'water':
      return (
        records.waterSettings.remindersEnabled &&
        subject.date >= records.plan.today &&
        !isWaterGoalMetOn(records, subject.date)
      );
    case 'sprint':
      return getCurrentSprint(records.sprints)?.id === subject.sprintId;
  }
}
