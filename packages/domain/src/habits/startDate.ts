import type { Habit, Schedule } from '@moonlap/api-client';
import { addDays, getLocalDate, type LocalDate } from '../common';
import { isScheduleEditable } from './editing';
import {
  buildScheduleHistory,
  getEarliestSchedule,
  getScheduleCycle,
  isScheduledDate,
  listSchedules,
} from './schedules';

function moveStartDate(habit: Habit, startDate: LocalDate): Habit {
  const schedules = listSchedules(habit).map((schedule, index) =>
    index === 0 ? { ...schedule, startDate } : schedule,
  );
  return { ...habit, ...buildScheduleHistory(schedules) };
}

function getScheduledDateBeforeStart(schedule: Schedule): LocalDate {
  const cycle = getScheduleCycle(schedule);
  return addDays(schedule.startDate, cycle.lastIndexOf(true) - cycle.length);
}

/** Returns `habit` starting on `date` if that is the scheduled day just before its start, else null. */
export function moveStartForCheckIn(habit: Habit, date: LocalDate): Habit | null {
  const isJustBeforeStart = date === getScheduledDateBeforeStart(getEarliestSchedule(habit));
  return isJustBeforeStart && isScheduleEditable(habit) ? moveStartDate(habit, date) : null;
}

/**
 * Reverses `moveStartForCheckIn` when the check-in on `date` is undone: the start advances to the
 * next check-in, or to the day on which the habit was created. Returns null if it does not move.
 */
export function moveStartForUndo(
  habit: Habit,
  date: LocalDate,
  checkInDates: ReadonlySet<LocalDate>,
): Habit | null {
  const schedule = getEarliestSchedule(habit);
  const creationDate = getLocalDate(new Date(habit.createdAt));
  if (date !== schedule.startDate || date >= creationDate || !isScheduleEditable(habit)) {
    return null;
  }
  // An interval schedule must start on a scheduled day to keep its phase.
  const canStartOn = (candidate: LocalDate): boolean =>
    isScheduledDate(schedule, candidate)
      ? candidate >= creationDate || checkInDates.has(candidate)
      : candidate >= creationDate && schedule.scheduleType === 'weekdays';

  const [, ...laterSchedules] = listSchedules(habit);
  let startDate = addDays(date, 1);
  while (!canStartOn(startDate)) {
    startDate = addDays(startDate, 1);
  }
  if (laterSchedules[0] && startDate >= laterSchedules[0].startDate) {
    return { ...habit, ...buildScheduleHistory(laterSchedules) };
  }
  return moveStartDate(habit, startDate);
}
