import type { Habit, Schedule } from '@moonlap/api-client';
import { countDaysBetween, getWeekday, listWeekdays, type LocalDate } from '../common';

/** A schedule without its start date. */
export type Recurrence = Omit<Schedule, 'startDate'>;
export type ScheduleHistory = Schedule & Pick<Habit, 'previousSchedules'>;
/** The fields that decide when a habit is due. */
export type HabitTimeline = ScheduleHistory & Pick<Habit, 'endDate' | 'pauseDateRanges'>;

/** Returns every schedule of `habit`, oldest first. Each applies until the next one starts. */
export function listSchedules(habit: ScheduleHistory): Schedule[] {
  const { scheduleType, weekdays, intervalDays, startDate } = habit;
  return [...habit.previousSchedules, { scheduleType, weekdays, intervalDays, startDate }];
}

/** The inverse of `listSchedules`. `schedules` must not be empty. */
export function buildScheduleHistory(schedules: readonly Schedule[]): ScheduleHistory {
  return { ...schedules[schedules.length - 1]!, previousSchedules: schedules.slice(0, -1) };
}

export function getEarliestSchedule(habit: ScheduleHistory): Schedule {
  return listSchedules(habit)[0]!;
}

/** Returns the first date on which `habit` can be due. */
export function getHabitStartDate(habit: ScheduleHistory): LocalDate {
  return getEarliestSchedule(habit).startDate;
}

/** Returns one cycle of `schedule` from its start date, with true for each scheduled day. */
export function getScheduleCycle(schedule: Schedule): boolean[] {
  if (schedule.scheduleType === 'interval') {
    return Array.from({ length: schedule.intervalDays }, (_, index) => index === 0);
  }
  return listWeekdays(getWeekday(schedule.startDate)).map((weekday) =>
    schedule.weekdays.includes(weekday),
  );
}

/** Extends the cycle of `schedule` in both directions, so `date` may precede its start date. */
export function isScheduledDate(schedule: Schedule, date: LocalDate): boolean {
  const cycle = getScheduleCycle(schedule);
  const offset = countDaysBetween(schedule.startDate, date) % cycle.length;
  return cycle[(offset + cycle.length) % cycle.length] === true;
}

/** Ignores the field that the schedule type does not use, and the order of the weekdays. */
export function isSameRecurrence(first: Recurrence, second: Recurrence): boolean {
  if (first.scheduleType !== second.scheduleType) {
    return false;
  }
  if (first.scheduleType === 'interval') {
    return first.intervalDays === second.intervalDays;
  }
  return listWeekdays(0).every(
    (weekday) => first.weekdays.includes(weekday) === second.weekdays.includes(weekday),
  );
}
