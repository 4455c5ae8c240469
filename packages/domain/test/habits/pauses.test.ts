import { describe, expect, it } from 'vitest';
import {
  addBreak,
  archiveHabit,
  endBreak,
  getCurrentBreak,
  getCurrentStreak,
  isHabitRestorable,
  listRemainingBreaks,
  mergePauses,
  restoreHabit,
} from '../../src';
import { buildHabit, buildHabitId } from '../builders/habits';

const TODAY = '2026-11-10';
const NO_CHECK_INS = new Set<string>();

function buildRange(firstDay, lastDay) {
  const formatDay = (day) => `2026-11-${String(day).padStart(2, '0')}`;
  return { startDate: formatDay(firstDay), endDate: formatDay(lastDay) };
}

describe('mergePauses', () => {
  it('sorts ranges and joins those that overlap or touch', () => {
    const pauses = [buildRange(9, 9), buildRange(3, 4), buildRange(1, 6), buildRange(7, 7)];

    expect(mergePauses(pauses)).toEqual([buildRange(1, 7), buildRange(9, 9)]);
  });
});

describe('breaks', () => {
  it('keeps the streak across a skipped day', () => {
    const dates = new Set(['2026-11-09', '2026-11-11']);

    const habit = addBreak(buildHabit(), { startDate: TODAY, endDate: TODAY }, dates, TODAY);

    expect(getCurrentStreak(habit, dates, '2026-11-11')).toBe(2);
  });

  it('does not skip a day that is checked in', () => {
    const habit = buildHabit();

    expect(addBreak(habit, { startDate: TODAY, endDate: TODAY }, new Set([TODAY]), TODAY)).toBe(
      habit,
    );
  });

  it('never starts in the past', () => {
    const habit = addBreak(buildHabit(), buildRange(5, 12), NO_CHECK_INS, TODAY);

    expect(habit.pauseDateRanges).toEqual([buildRange(10, 12)]);
  });

  it('lists a future break as remaining but not as current', () => {
    const habit = buildHabit({ pauseDateRanges: [buildRange(2, 3), buildRange(20, 22)] });

    expect(listRemainingBreaks(habit, TODAY)).toEqual([buildRange(20, 22)]);
    expect(getCurrentBreak(habit, TODAY)).toBeNull();
  });

  it('keeps its past days when it ends early', () => {
    const habit = buildHabit({ pauseDateRanges: [buildRange(8, 15), buildRange(20, 22)] });

    expect(endBreak(habit, buildRange(8, 15), TODAY).pauseDateRanges).toEqual([
      buildRange(8, 9),
      buildRange(20, 22),
    ]);
  });

  it('is removed when it ends before it has begun', () => {
    const habit = buildHabit({ pauseDateRanges: [buildRange(20, 22)] });

    expect(endBreak(habit, buildRange(20, 22), TODAY).pauseDateRanges).toEqual([]);
  });
});

describe('archiving', () => {
  it('opens a pause today', () => {
    expect(archiveHabit(buildHabit(), NO_CHECK_INS, TODAY)).toMatchObject({
      archived: true,
      pauseDateRanges: [{ startDate: TODAY, endDate: null }],
    });
  });

  it("keeps today's check-in counted", () => {
    const dates = new Set([TODAY]);

    const habit = archiveHabit(buildHabit(), dates, TODAY);

    expect(getCurrentStreak(habit, dates, '2026-11-20')).toBe(1);
  });
});

describe('restoring', () => {
  it('closes the pause on the day before', () => {
    const habit = archiveHabit(buildHabit(), NO_CHECK_INS, '2026-11-05');

    expect(restoreHabit(habit, TODAY)).toMatchObject({
      archived: false,
      pauseDateRanges: [buildRange(5, 9)],
    });
  });

  it('leaves no pause after an archive on the same day', () => {
    const habit = archiveHabit(buildHabit(), new Set([TODAY]), TODAY);

    expect(restoreHabit(habit, TODAY)).toEqual(buildHabit());
  });

  it('keeps a break that was planned before the archive', () => {
    const habit = buildHabit({ pauseDateRanges: [buildRange(20, 22)] });

    const restored = restoreHabit(archiveHabit(habit, NO_CHECK_INS, '2026-11-05'), TODAY);

    expect(restored.pauseDateRanges).toEqual([buildRange(5, 9), buildRange(20, 22)]);
  });

  it('removes a past end date and pauses the days since', () => {
    expect(restoreHabit(buildHabit({ endDate: '2026-11-05' }), TODAY)).toMatchObject({
      endDate: null,
      pauseDateRanges: [buildRange(6, 9)],
    });
  });

  it('is not possible for a challenge that has ended', () => {
    const habit = buildHabit({ endDate: '2026-11-05', challengeId: buildHabitId(9) });

    expect(isHabitRestorable(habit, TODAY)).toBe(false);
  });
});
