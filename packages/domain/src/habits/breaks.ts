import type { Habit, PauseDateRange } from '@moonlap/api-client';
import { addDays, type LocalDate } from '../common';
import { isDateInPause } from './dueDates';
import { getEarliestPauseDate, mergePauses } from './pauses';
import type { HabitTimeline } from './schedules';

/** A pause with an end date. Both dates are included. */
export interface HabitBreak {
  startDate: LocalDate;
  endDate: LocalDate;
}

function isBreak(pause: PauseDateRange): pause is HabitBreak {
  return pause.endDate !== null;
}

/** Keeps the open pause of an archived habit apart from `breaks`, so that restoring ends only it. */
function replaceBreaks(habit: Habit, breaks: readonly HabitBreak[]): Habit {
  const openPauses = habit.pauseDateRanges.filter((pause) => !isBreak(pause));
  return { ...habit, pauseDateRanges: [...mergePauses(breaks), ...openPauses] };
}

/** Returns the break that includes `today` and those that start later, in date order. */
export function listRemainingBreaks(habit: HabitTimeline, today: LocalDate): HabitBreak[] {
  return mergePauses(habit.pauseDateRanges.filter(isBreak))
    .filter(isBreak)
    .filter(({ endDate }) => endDate >= today);
}

export function getCurrentBreak(habit: HabitTimeline, today: LocalDate): HabitBreak | null {
  return listRemainingBreaks(habit, today).find((pause) => isDateInPause(pause, today)) ?? null;
}

/** Adds the part of `habitBreak` that lies neither in the past nor on a completed today. */
export function addBreak(
  habit: Habit,
  habitBreak: HabitBreak,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): Habit {
  const earliestDate = getEarliestPauseDate(habit, checkInDates, today);
  const startDate = habitBreak.startDate > earliestDate ? habitBreak.startDate : earliestDate;
  if (habitBreak.endDate < startDate) {
    return habit;
  }
  const breaks = habit.pauseDateRanges.filter(isBreak);
  return replaceBreaks(habit, [...breaks, { startDate, endDate: habitBreak.endDate }]);
}

/** Removes the days of `habitBreak` from `today` on. Its past days stay not due. */
export function endBreak(habit: Habit, habitBreak: HabitBreak, today: LocalDate): Habit {
  const firstRemovedDate = habitBreak.startDate > today ? habitBreak.startDate : today;
  const breaks = habit.pauseDateRanges.filter(isBreak).flatMap((pause) => {
    if (pause.endDate < firstRemovedDate || pause.startDate > habitBreak.endDate) {
      return [pause];
    }
    return [
      { startDate: pause.startDate, endDate: addDays(firstRemovedDate, -1) },
      { startDate: addDays(habitBreak.endDate, 1), endDate: pause.endDate },
    ];
  });
  return replaceBreaks(habit, breaks);
}
