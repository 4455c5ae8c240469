import type { CheckIn, CheckInNote, Habit } from '@moonlap/api-client';
import { getLocalInstant, type LocalDate } from '../../src/common';
import { getCheckInId, type HabitInput } from '../../src/habits';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5];

const DEFAULT_START_DATE = '2026-11-01';
const HABIT_NAMES = ['Read', 'Run', 'Meditate', 'Journal', 'Practise guitar'];

/** Returns a valid UUID. Ids sort in the order of their `index`. */
export function buildHabitId(index: number): string {
  return `00000000-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
}

export function buildHabitInput(overrides: Partial<HabitInput> = {}): HabitInput {
  return {
    name: 'Read',
    icon: '📚',
    colour: '#6C63FF',
    scheduleType: 'weekdays',
    weekdays: EVERY_WEEKDAY,
    intervalDays: 1,
    reminderTime: null,
    sphere: null,
    ...overrides,
  };
}

/** Returns a daily habit that was created at local midnight on its `startDate`. */
export function buildHabit(overrides: Partial<Habit> = {}): Habit {
  const startDate = overrides.startDate ?? DEFAULT_START_DATE;
  const firstDate = overrides.previousSchedules?.[0]?.startDate ?? startDate;
  const createdAt = overrides.createdAt ?? getLocalInstant(firstDate, '00:00').toISOString();
  return {
    id: buildHabitId(0),
    ...buildHabitInput(),
    startDate,
    endDate: null,
    previousSchedules: [],
    pauseDateRanges: overrides.archived ? [{ startDate, endDate: null }] : [],
    challengeId: null,
    archived: false,
    importedThroughDate: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Returns `count` habits with distinct ids and names, in creation order. */
export function buildHabits(count: number, overrides: Partial<Habit> = {}): Habit[] {
  return Array.from({ length: count }, (_, index) =>
    buildHabit({
      id: buildHabitId(index),
      name: HABIT_NAMES[index] ?? `Habit ${index + 1}`,
      ...overrides,
    }),
  );
}

/** Returns a check-in that was made at local midnight on its `date`. */
export function buildCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  const { habitId = buildHabitId(0), date = DEFAULT_START_DATE } = overrides;
  const createdAt = overrides.createdAt ?? getLocalInstant(date, '00:00').toISOString();
  const id = getCheckInId(habitId, date);
  return { id, habitId, date, backdated: false, createdAt, updatedAt: createdAt, ...overrides };
}

export function buildCheckIns(habit: Pick<Habit, 'id'>, dates: Iterable<LocalDate>): CheckIn[] {
  return Array.from(dates, (date) => buildCheckIn({ habitId: habit.id, date }));
}

export function buildCheckInNote(overrides: Partial<CheckInNote> = {}): CheckInNote {
  const { id, habitId, date, updatedAt } = buildCheckIn(overrides);
  return { id, habitId, date, text: 'Felt easy today', updatedAt, ...overrides };
}
