import { buildSprintReport, getSprintDate, listDates } from '../../src';
import { buildHabit, buildHabitId } from '../builders/habits';
import { buildEnergyLogs, buildSprint } from '../builders/sprints';

/** A Friday, so days 1, 8 and 15 are Fridays. */
export const START_DATE = '2027-01-01';

/** Each of `habits` is checked in on days 1 to 28, except on its `missedDays`. */
export function buildReport({
  sprint = buildSprint({ startDate: START_DATE }),
  habits = [],
  entries = [],
  today = '2027-01-23',
} = {}) {
  const cycleDates = listDates(START_DATE, getSprintDate(START_DATE, 28));
  const checkInDatesByHabitId = new Map();
  const habitRecords = habits.map(({ missedDays = [], ...overrides }, index) => {
    const habit = buildHabit({ id: buildHabitId(index), ...overrides });
    checkInDatesByHabitId.set(
      habit.id,
      new Set(cycleDates.filter((_, dayIndex) => !missedDays.includes(dayIndex + 1))),
    );
    return habit;
  });
  return buildSprintReport(sprint, buildEnergyLogs(sprint, entries), {
    habits: habitRecords,
    checkInDatesByHabitId,
    today,
  });
}
