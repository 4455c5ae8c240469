import type { PauseDateRange, Schedule } from '@moonlap/api-client';
import {
  addDays,
  getDateOfEpochDay,
  getEpochDay,
  getWeekdayOfEpochDay,
  listWeekdays,
  type LocalDate,
} from '../../common';
import { mergePauses, type HabitTimeline, type Recurrence } from '../../habits';
import {
  buildScheduleHistory,
  getScheduleCycle,
  isSameRecurrence,
  isScheduledDate,
} from '../../habits/schedules';
import { MAX_PAUSE_COUNT, MAX_SCHEDULE_COUNT } from '../recordLimits';
import { buildWeekdayRecurrence } from './recurrence';

/** Both leave room below the server's limits for the user's later edits and breaks. */
const MAX_IMPORTED_SCHEDULE_COUNT = MAX_SCHEDULE_COUNT - 100;
const MAX_IMPORTED_PAUSE_COUNT = MAX_PAUSE_COUNT / 2;

/** Each list is in date order, and ends no later than today. */
export interface HabitPast {
  checkInDates: readonly LocalDate[];
  skippedDates: readonly LocalDate[];
  restDates: readonly LocalDate[];
}

export interface ImportedTimeline {
  timeline: HabitTimeline;
  /** True when the oldest check-ins lie before the first schedule, and so count in no streak. */
  isTruncated: boolean;
}

/**
 * Returns whether each day from the first check-in to the last was due. Check-ins were, rest days
 * and skipped days were not. Of several missed days in a row the first was due, so that the streak
 * ends there; the others were due if `schedule` includes them.
 */
function listPastDueFlags(past: HabitPast, schedule: Schedule): boolean[] {
  const checkInDays = past.checkInDates.map(getEpochDay);
  const doneDays = new Set(checkInDays);
  const excusedDays = new Set([...past.restDates, ...past.skippedDates].map(getEpochDay));
  const skippedDays = new Set(past.skippedDates.map(getEpochDay));
  const cycle = getScheduleCycle(schedule);
  const cycleStartDay = getEpochDay(schedule.startDate);

  const dueFlags: boolean[] = [];
  for (let day = checkInDays[0]!; day <= checkInDays.at(-1)!; day += 1) {
    const isScheduled = cycle.at((day - cycleStartDay) % cycle.length) === true;
    const followsStreak = doneDays.has(day - 1) || excusedDays.has(day - 1);
    if (skippedDays.has(day)) {
      dueFlags.push(isScheduled);
    } else {
      dueFlags.push(doneDays.has(day) || (!excusedDays.has(day) && (followsStreak || isScheduled)));
    }
  }
  return dueFlags;
}

/**
 * Encodes one flag for each day from `startDate` as weekday schedules. A new schedule starts on the
 * first day that contradicts the current one, so each lasts at least a week.
 */
function encodeAsSchedules(startDate: LocalDate, dueFlags: readonly boolean[]): Schedule[] {
  const startDay = getEpochDay(startDate);
  const spans: { firstDay: number; flagsByWeekday: boolean[] }[] = [];
  dueFlags.forEach((isDue, index) => {
    const weekday = getWeekdayOfEpochDay(startDay + index);
    if (index === 0 || spans.at(-1)!.flagsByWeekday[weekday] === !isDue) {
      spans.push({ firstDay: startDay + index, flagsByWeekday: [] });
    }
    spans.at(-1)!.flagsByWeekday[weekday] = isDue;
  });
  return spans.map(({ firstDay, flagsByWeekday }) => ({
    ...buildWeekdayRecurrence(listWeekdays(0).filter((day) => flagsByWeekday[day] !== false)),
    startDate: getDateOfEpochDay(firstDay),
  }));
}

function buildPauses(dates: readonly LocalDate[]): PauseDateRange[] {
  return mergePauses(dates.map((date) => ({ startDate: date, endDate: date })));
}

function listSchedulesOfPast(past: HabitPast, current: Schedule): Schedule[] {
  const [firstDate] = past.checkInDates;
  if (firstDate === undefined) {
    return [current];
  }
  const pastSchedules = encodeAsSchedules(firstDate, listPastDueFlags(past, current)).filter(
    ({ startDate }) => startDate < current.startDate,
  );
  const lastSchedule = pastSchedules.at(-1);
  return lastSchedule && isSameRecurrence(lastSchedule, current)
    ? pastSchedules
    : [...pastSchedules, current];
}

/** An interval counts from the last check-in. Weekdays apply from the day after it. */
function startSchedule(recurrence: Recurrence, past: HabitPast, today: LocalDate): Schedule {
  const lastDate = past.checkInDates.at(-1);
  if (lastDate === undefined) {
    return { ...recurrence, startDate: today };
  }
  const startDate = recurrence.scheduleType === 'interval' ? lastDate : addDays(lastDate, 1);
  return { ...recurrence, startDate };
}

/**
 * Returns schedules and pauses under which `past` has the streaks that the other app showed, and
 * which follow `recurrence` after the last check-in.
 */
export function buildImportedTimeline(
  past: HabitPast,
  recurrence: Recurrence,
  today: LocalDate,
): ImportedTimeline {
  const current = startSchedule(recurrence, past, today);
  const pendingRestDates = past.restDates.filter(
    (date) => date >= current.startDate && date < today && isScheduledDate(current, date),
  );
  const pauses = buildPauses([...past.skippedDates, ...pendingRestDates]).slice(
    -MAX_IMPORTED_PAUSE_COUNT,
  );
  // Skipped days beyond the limit on pauses become rest days, which keep a streak too.
  const firstPauseDate = pauses[0]?.startDate ?? today;
  const schedules = listSchedulesOfPast(
    {
      checkInDates: past.checkInDates,
      skippedDates: past.skippedDates.filter((date) => date >= firstPauseDate),
      restDates: [...past.restDates, ...past.skippedDates.filter((date) => date < firstPauseDate)],
    },
    current,
  );
  return {
    timeline: {
      ...buildScheduleHistory(schedules.slice(-MAX_IMPORTED_SCHEDULE_COUNT)),
      endDate: null,
      pauseDateRanges: pauses,
    },
    isTruncated: schedules.length > MAX_IMPORTED_SCHEDULE_COUNT,
  };
}
