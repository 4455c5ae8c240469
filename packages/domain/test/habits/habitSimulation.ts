import fc from 'fast-check';
import {
  addBreak,
  addDays,
  archiveHabit,
  editHabit,
  endBreak,
  getCurrentBreak,
  listDates,
  restoreHabit,
} from '../../src';
import { buildHabit, buildHabitInput, EVERY_WEEKDAY } from '../builders/habits';

export const FIRST_DATE = '2026-10-20';
const DAY_COUNT = 45;
export const DATES = listDates(FIRST_DATE, addDays(FIRST_DATE, DAY_COUNT - 1));
export const LAST_DATE = DATES[DAY_COUNT - 1]!;

const inputArbitrary = fc
  .record({
    scheduleType: fc.constantFrom('weekdays', 'interval'),
    weekdays: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }),
    intervalDays: fc.integer({ min: 1, max: 4 }),
  })
  .map(buildHabitInput);

const actionArbitrary = fc.oneof(
  { weight: 12, arbitrary: fc.record({ type: fc.constant('checkIn') }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('edit'), input: inputArbitrary }) },
  fc.record({ type: fc.constant('addBreak'), delay: fc.nat(3), duration: fc.nat(4) }),
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('archive', 'restore', 'endBreak') }) },
);

/** A habit's first schedule, and what the user does to it on each of `DATES`. */
export const scriptArbitrary = fc.record({
  input: inputArbitrary,
  endDate: fc.option(fc.constantFrom(...DATES), { freq: 2 }),
  actionsByDay: fc.array(fc.array(actionArbitrary, { maxLength: 3 }), {
    minLength: DAY_COUNT,
    maxLength: DAY_COUNT,
  }),
});

function applyAction(habit, action, dates, today) {
  switch (action.type) {
    case 'edit':
      return editHabit(habit, action.input, dates, today);
    case 'addBreak': {
      const startDate = addDays(today, action.delay);
      const endDate = addDays(startDate, action.duration);
      return addBreak(habit, { startDate, endDate }, dates, today);
    }
    case 'endBreak': {
      const currentBreak = getCurrentBreak(habit, today);
      return currentBreak ? endBreak(habit, currentBreak, today) : habit;
    }
    case 'archive':
      return archiveHabit(habit, dates, today);
    case 'restore':
      return restoreHabit(habit, today);
    default:
      dates.add(today);
      return habit;
  }
}

/** Runs `script`, and records the habit before and after each action, and at the end of each day. */
export function runScript({ input, endDate, actionsByDay }, id) {
  let habit = buildHabit({ ...input, id, startDate: FIRST_DATE, endDate });
  const dates = new Set<string>();
  const steps = [];
  const habitsByDay = DATES.map((today, dayIndex) => {
    for (const action of actionsByDay[dayIndex]) {
      const before = habit;
      habit = applyAction(habit, action, dates, today);
      steps.push({ today, before, after: habit, isCheckedIn: dates.has(today) });
    }
    return habit;
  });
  return { habit, dates, steps, habitsByDay };
}

/** The rule of the product, written for one date and without the code under test. */
export function isDueByReference(habit, date) {
  const schedule = [...habit.previousSchedules, habit].findLast((item) => item.startDate <= date);
  const isPaused = habit.pauseDateRanges.some(
    (pause) => pause.startDate <= date && date <= (pause.endDate ?? date),
  );
  if (!schedule || isPaused || date > (habit.endDate ?? date)) {
    return false;
  }
  const elapsedDayCount = (Date.parse(date) - Date.parse(schedule.startDate)) / 86_400_000;
  return schedule.scheduleType === 'weekdays'
    ? schedule.weekdays.includes(new Date(date).getUTCDay())
    : elapsedDayCount % schedule.intervalDays === 0;
}
