import { format } from 'date-fns';
import { planReminders } from '../../src';
import { buildReminderRecords } from '../builders/reminders';

/** A Wednesday, in the local time zone. */
export const NOON = '2027-01-13T12:00';

export function planAt(time, options) {
  const now = new Date(time);
  return planReminders(buildReminderRecords(now, options), now);
}

export function listLocalTimes(reminders, count = reminders.length) {
  return reminders.slice(0, count).map(({ triggerAt }) => format(triggerAt, 'yyyy-MM-dd HH:mm'));
}
