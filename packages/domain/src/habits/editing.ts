import type { Habit, Schedule } from '@moonlap/api-client';
import { addDays, normaliseText, type LocalDate } from '../common';
import { isTodayCounted } from './pauses';
import {
  buildScheduleHistory,
  isSameRecurrence,
  isScheduledDate,
  listSchedules,
  type Recurrence,
  type ScheduleHistory,
} from './schedules';

type HabitDetails = Pick<Habit, 'name' | 'icon' | 'colour' | 'reminderTime' | 'sphere'>;
/** The fields that the user sets in the habit editor. */
export type HabitInput = HabitDetails & Recurrence;

function normaliseDetails({ name, icon, colour, reminderTime, sphere }: HabitInput): HabitDetails {
  return { name: normaliseText(name), icon, colour, reminderTime, sphere };
}

function buildSchedule(recurrence: Recurrence, startDate: LocalDate): Schedule {
  const { scheduleType, intervalDays } = recurrence;
  const weekdays = [...new Set(recurrence.weekdays)].sort((first, second) => first - second);
  return { scheduleType, weekdays, intervalDays, startDate };
}

export function createHabit(
  input: HabitInput,
  { id, today, now }: { id: string; today: LocalDate; now: Date },
): Omit<Habit, 'updatedAt'> {
  return {
    id,
    ...normaliseDetails(input),
    ...buildSchedule(input, today),
    endDate: null,
    previousSchedules: [],
    pauseDateRanges: [],
    challengeId: null,
    archived: false,
    importedThroughDate: null,
    createdAt: now.toISOString(),
  };
}

export function isScheduleEditable(habit: Pick<Habit, 'challengeId'>): boolean {
  return habit.challengeId === null;
}

function changeSchedule(
  habit: Habit,
  recurrence: Recurrence,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): ScheduleHistory {
  const isTodayRequired = isTodayCounted(habit, checkInDates, today);
  const canStartToday = (schedule: Schedule): boolean =>
    !isTodayRequired || isScheduledDate(schedule, today);

  const startDate = canStartToday(buildSchedule(recurrence, today)) ? today : addDays(today, 1);
  const pastSchedules = listSchedules(habit).filter((schedule) => schedule.startDate < startDate);
  const previous = pastSchedules[pastSchedules.length - 1];
  // An edit that is reverted on the same day resumes the previous schedule, with its phase.
  if (previous && isSameRecurrence(previous, recurrence) && canStartToday(previous)) {
    return buildScheduleHistory(pastSchedules);
  }
  return buildScheduleHistory([...pastSchedules, buildSchedule(recurrence, startDate)]);
}

/**
 * Applies `input` to `habit`. A new schedule starts today, or tomorrow if it would stop today's
 * check-in from counting. A challenge habit keeps its schedule.
 */
export function editHabit(
  habit: Habit,
  input: HabitInput,
  checkInDates: ReadonlySet<LocalDate>,
  today: LocalDate,
): Habit {
  const editedHabit = { ...habit, ...normaliseDetails(input) };
  if (!isScheduleEditable(habit) || isSameRecurrence(habit, input)) {
    return editedHabit;
  }
  return { ...editedHabit, ...changeSchedule(habit, input, checkInDates, today) };
}
