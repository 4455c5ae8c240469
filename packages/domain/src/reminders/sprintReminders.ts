import type { Sprint } from '@moonlap/api-client';
import { getLocalInstant } from '../common';
import { SPRINT_ACTION_DAYS, getSprintDate } from '../sprints';
import type { Reminder } from './reminder';

export const SPRINT_REMINDER_TIME = '09:00';

/** Returns the reminder on the morning of day 22, if it is later than `after`. */
export function getNextSprintReminder(sprint: Sprint, after: Date): Reminder | null {
  const date = getSprintDate(sprint.startDate, SPRINT_ACTION_DAYS + 1);
  const triggerAt = getLocalInstant(date, SPRINT_REMINDER_TIME).getTime();
  return triggerAt > after.getTime()
    ? {
        id: `sprint:${sprint.id}`,
        subject: { kind: 'sprint', sprintId: sprint.id, date },
        triggerAt,
      }
    : null;
}
