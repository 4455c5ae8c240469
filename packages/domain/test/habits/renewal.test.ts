import { describe, expect, it } from 'vitest';
import { pauseReadOnlyDays } from '../../src';
import { buildHabitId, buildHabits } from '../builders/habits';

const habits = buildHabits(4);
const readOnly = { habitIds: new Set([buildHabitId(3)]), sinceDate: '2026-11-05' };

describe('pauseReadOnlyDays', () => {
  it('pauses each read-only habit from the lapse until yesterday', () => {
    expect(pauseReadOnlyDays(habits, readOnly, new Map(), '2026-11-10')).toEqual([
      { ...habits[3], pauseDateRanges: [{ startDate: '2026-11-05', endDate: '2026-11-09' }] },
    ]);
  });

  it('keeps a check-in from the day of the lapse counted', () => {
    const datesByHabitId = new Map([[buildHabitId(3), new Set(['2026-11-05'])]]);

    expect(pauseReadOnlyDays(habits, readOnly, datesByHabitId, '2026-11-10')).toMatchObject([
      { pauseDateRanges: [{ startDate: '2026-11-06', endDate: '2026-11-09' }] },
    ]);
  });

  it('changes no habit when premium resumes on the day of the lapse', () => {
    expect(pauseReadOnlyDays(habits, readOnly, new Map(), '2026-11-05')).toEqual([]);
  });
});
