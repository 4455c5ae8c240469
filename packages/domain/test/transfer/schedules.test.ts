import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { addDays, listDates } from '../../src/common';
import { getHabitDayStatus, getNextDueDate, isHabitDue, listStreaks } from '../../src/habits';
import { buildRecordSchemas } from '../../src/transfer/parsing/recordSchemas';
import { buildLoopZip, type LoopHabitSeed } from '../builders/transfer';
import { planFile, TODAY } from './support';

// The generated cases can outlast the default on a busy machine.
vi.setConfig({ testTimeout: 60_000 });

const VALUES = { Y: 'YES_MANUAL', a: 'YES_AUTO', s: 'SKIP', '-': 'NO' };

/** Imports a habit with one character of `history` for each day up to today. */
function importHistory(history: string, seed: Partial<LoopHabitSeed> = {}) {
  const dates = listDates(addDays(TODAY, 1 - history.length), TODAY);
  const marks = dates.map((date, index) => [date, VALUES[history[index]]]);
  const [planned] = planFile(buildLoopZip([{ name: 'Run', marks, ...seed }])).habits;
  const checkInDates = new Set(planned.checkIns.map(({ date }) => date));
  const streaks = listStreaks(planned.habit, checkInDates, TODAY);
  return { ...planned, checkInDates, streaks };
}

/** Loop's streaks are runs of days without a miss. Returns their check-in counts, newest first. */
function listLoopStreakLengths(history: string) {
  const lengths = history.split('-').map((run) => run.replace(/[^Y]/g, '').length);
  return lengths.filter((length) => length > 0).reverse();
}

const frequencies = fc.constantFrom<[number, number]>(
  [1, 1],
  [1, 3],
  [2, 3],
  [1, 7],
  [3, 7],
  [4, 30],
);
const historyOf = (days: string) =>
  fc.string({ unit: fc.constantFrom(...days), maxLength: 90, size: 'max' });

describe('streaks', () => {
  it('are those that Loop showed, for any history and frequency', () => {
    const property = fc.property(historyOf('YYYaaas-'), frequencies, (history, frequency) => {
      const { streaks } = importHistory(history, { frequency });

      expect(streaks.map(({ length }) => length)).toEqual(listLoopStreakLengths(history));
    });
    fc.assert(property, { seed: 8, numRuns: 200 });
  });

  it('stay current when no day was missed', () => {
    const property = fc.property(historyOf('Yaas'), frequencies, (history, frequency) => {
      expect(importHistory(`Y${history}`, { frequency }).streaks).toMatchObject([
        { isCurrent: true },
      ]);
    });
    fc.assert(property, { seed: 8, numRuns: 200 });
  });

  it('stay whole over twelve years of skips and rest days', () => {
    const history = 'YsYa'.repeat(1100);

    const { habit, streaks } = importHistory(history, { frequency: [1, 2] });

    expect(streaks).toMatchObject([{ length: 2200, isCurrent: true }]);
    expect(buildRecordSchemas().habits.safeParse(habit).success).toBe(true);
  });

  it('lose only their oldest part when the history needs too many schedules', () => {
    const { habit, adaptations } = importHistory('Ya'.repeat(4000), { frequency: [1, 2] });

    expect(adaptations).toEqual([{ code: 'oldHistoryUnscheduled' }]);
    expect(buildRecordSchemas().habits.safeParse(habit).success).toBe(true);
  });
});

describe('past days', () => {
  it('shows a skipped day as a break and a rest day as not due', () => {
    const { habit, checkInDates } = importHistory('YsaY', { frequency: [3, 7] });

    const statuses = listDates(addDays(TODAY, -3), TODAY).map((date) =>
      getHabitDayStatus(habit, checkInDates, date, TODAY),
    );

    expect(statuses).toEqual(['done', 'paused', 'notDue', 'done']);
  });

  it('gives a daily habit a single schedule from its first check-in', () => {
    expect(importHistory('--YY-YsY').habit).toMatchObject({
      startDate: addDays(TODAY, -5),
      previousSchedules: [],
    });
  });

  it('has no due day after the last check-in of an archived habit', () => {
    const { habit } = importHistory('YY---', { isArchived: true });

    expect(isHabitDue(habit, addDays(TODAY, -2))).toBe(false);
  });
});

describe('the schedule from now on', () => {
  it('takes the weekdays used most for "twice a week"', () => {
    // Today is a Wednesday, so each group of seven runs from Thursday.
    const { habit } = importHistory('YaYaaaa' + 'aaYaaYa' + 'aaYaaYa', { frequency: [2, 7] });

    expect(habit).toMatchObject({ scheduleType: 'weekdays', weekdays: [2, 6] });
  });

  it('counts an interval from the last check-in', () => {
    const { habit } = importHistory('YaaYa', { frequency: [1, 3] });

    expect(getNextDueDate(habit, TODAY)).toBe(addDays(TODAY, 2));
  });

  it.each([
    [[7, 7], { weekdays: [0, 1, 2, 3, 4, 5, 6] }],
    [[3, 7], { weekdays: [1, 3, 5] }],
    [[12, 30], { weekdays: [1, 3, 5] }],
    [[2, 30], { scheduleType: 'interval', intervalDays: 15 }],
    [[1, 90], { scheduleType: 'interval', intervalDays: 30 }],
  ])('converts the frequency %j', (frequency: [number, number], expected) => {
    expect(importHistory('', { frequency }).habit).toMatchObject(expected);
  });

  it('reports a frequency that Moonlap has no schedule for', () => {
    expect(importHistory('Y', { frequency: [3, 7] }).adaptations).toEqual([
      { code: 'scheduleChanged', frequency: { count: 3, periodDays: 7 } },
    ]);
  });
});
