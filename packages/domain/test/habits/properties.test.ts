import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  countPerfectDays,
  getCompletion,
  getCurrentStreak,
  getNextDueDate,
  getStreakSummary,
  isHabitDue,
  listDates,
} from '../../src';
import { buildHabitId } from '../builders/habits';
import {
  DATES,
  FIRST_DATE,
  isDueByReference,
  LAST_DATE,
  runScript,
  scriptArbitrary,
} from './habitSimulation';

const OPTIONS = { seed: 21, numRuns: 120 };
const runArbitrary = scriptArbitrary.map((script) => runScript(script, buildHabitId(0)));
const todayArbitrary = fc.constantFrom(...DATES);

describe('on random schedules, edits and pauses', { timeout: 60_000 }, () => {
  it('due dates agree with the reference', () => {
    const property = fc.property(runArbitrary, todayArbitrary, ({ habit }, today) => {
      const dates = listDates('2026-10-10', '2026-12-31');
      const expectedDates = dates.filter((date) => isDueByReference(habit, date));

      expect(dates.filter((date) => isHabitDue(habit, date))).toEqual(expectedDates);
      expect(getNextDueDate(habit, today)).toBe(
        expectedDates.find((date) => date >= today) ?? null,
      );
    });

    fc.assert(property, OPTIONS);
  });

  it('streaks agree with the reference', () => {
    const property = fc.property(runArbitrary, todayArbitrary, ({ habit, dates }, today) => {
      let currentStreak = 0;
      let bestStreak = 0;
      for (const date of listDates(FIRST_DATE, today)) {
        if (isDueByReference(habit, date) && (dates.has(date) || date < today)) {
          currentStreak = dates.has(date) ? currentStreak + 1 : 0;
          bestStreak = Math.max(bestStreak, currentStreak);
        }
      }

      expect(getStreakSummary(habit, dates, today)).toEqual({ currentStreak, bestStreak });
      expect(getCurrentStreak(habit, dates, today)).toBe(currentStreak);
    });

    fc.assert(property, OPTIONS);
  });

  it('perfect days and completion agree with the reference', () => {
    const scriptsArbitrary = fc.array(scriptArbitrary, { maxLength: 3 });
    const property = fc.property(scriptsArbitrary, todayArbitrary, (scripts, today) => {
      const runs = scripts.map((script, index) => runScript(script, buildHabitId(index)));
      const history = {
        habits: runs.map(({ habit }) => habit),
        checkInDatesByHabitId: new Map(runs.map(({ habit, dates }) => [habit.id, dates])),
        today,
      };
      const days = listDates(FIRST_DATE, today).map((date) =>
        runs
          .filter(({ habit }) => isDueByReference(habit, date))
          .map(({ dates }) => ({ date, isDone: dates.has(date) })),
      );
      const perfectDays = days.filter((day) => day.length > 0 && day.every((due) => due.isDone));

      expect(countPerfectDays(history)).toBe(perfectDays.length);
      expect(getCompletion(history, FIRST_DATE, LAST_DATE)).toMatchObject({
        dueCount: days.flat().filter(({ date, isDone }) => isDone || date < today).length,
        doneCount: days.flat().filter(({ isDone }) => isDone).length,
      });
    });

    fc.assert(property, OPTIONS);
  });

  it('no action changes whether an earlier day was due', () => {
    const property = fc.property(runArbitrary, ({ habit, habitsByDay }) => {
      expect(DATES.filter((date) => isDueByReference(habit, date))).toEqual(
        DATES.filter((date, dayIndex) => isDueByReference(habitsByDay[dayIndex], date)),
      );
    });

    fc.assert(property, OPTIONS);
  });

  it("no action stops today's check-in from counting", () => {
    const property = fc.property(runArbitrary, ({ steps }) => {
      const uncountingSteps = steps.filter(
        ({ today, before, after, isCheckedIn }) =>
          isCheckedIn && isDueByReference(before, today) && !isDueByReference(after, today),
      );

      expect(uncountingSteps).toEqual([]);
    });

    fc.assert(property, OPTIONS);
  });
});
