import { format } from 'date-fns/format';
import { addDays, getLocalDate, getLocalInstant, type LocalDate } from '../common';
import { getWaterProgress, isWaterGoalMet, listWaterReminderTimes } from '../water';
import type { Reminder, ReminderRecords } from './reminder';

type WaterRecords = Pick<ReminderRecords, 'waterSettings' | 'plan' | 'getWaterDay'>;

export function isWaterGoalMetOn(
  { waterSettings, plan, getWaterDay }: WaterRecords,
  date: LocalDate,
): boolean {
  return isWaterGoalMet(
    getWaterProgress({ today: plan.today, goal: waterSettings.goal, getWaterDay }, date),
  );
}

function findReminderOnDate(date: LocalDate, sortedTimes: string[], after: Date): Reminder | null {
  for (const timeOfDay of sortedTimes) {
    const instant = getLocalInstant(date, timeOfDay);
    // A time that a clock change skips resolves to a later one, which may be in quiet hours.
    if (instant > after && format(instant, 'HH:mm') === timeOfDay) {
      return {
        id: `water:${date}:${timeOfDay}`,
        subject: { kind: 'water', date },
        triggerAt: instant.getTime(),
      };
    }
  }
  return null;
}

/** Returns the first reminder later than `after` on a day whose goal is not met. */
export function getNextWaterReminder(records: WaterRecords, after: Date): Reminder | null {
  if (!records.waterSettings.remindersEnabled) {
    return null;
  }
  const sortedTimes = listWaterReminderTimes(records.waterSettings).sort();
  // `sortedTimes` always holds quietEnd, so the loop ends after the last day that has a record.
  for (let date = getLocalDate(after); ; date = addDays(date, 1)) {
    const reminder = isWaterGoalMetOn(records, date)
      ? null
      : findReminderOnDate(date, sortedTimes, after);
    if (reminder) {
      return reminder;
    }
  }
}
