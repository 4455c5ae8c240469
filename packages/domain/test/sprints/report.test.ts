import { describe, expect, it } from 'vitest';
import {
  compareSprints,
  countMissingAnswers,
  endSprint,
  getLastDecision,
  getLocalInstant,
  listSprintNotes,
} from '../../src';
import { buildCheckInNote, MONDAY_WEDNESDAY_FRIDAY } from '../builders/habits';
import { buildReflection, buildSprint, buildSprintId } from '../builders/sprints';
import { buildReport } from './buildReport';

describe('buildSprintReport', () => {
  it('covers days 1 to 21 and not the reflection week', () => {
    expect(buildReport({ habits: [{ missedDays: [3, 22] }] }).completion).toEqual({
      dueCount: 21,
      doneCount: 20,
      percent: 95,
    });
  });

  it('counts only the days on which a habit was due', () => {
    const { habitResults } = buildReport({
      habits: [{ weekdays: MONDAY_WEDNESDAY_FRIDAY, missedDays: [2] }],
    });

    expect(habitResults[0]).toMatchObject({ dueCount: 9, doneCount: 9, percent: 100 });
  });

  it('leaves out a habit that started after day 21', () => {
    expect(buildReport({ habits: [{ startDate: '2027-01-22' }] }).habitResults).toEqual([]);
  });

  it('counts no miss from the day on which the sprint was quit', () => {
    const sprint = endSprint(buildSprint(), 'quit', getLocalInstant('2027-01-05'));

    expect(buildReport({ sprint, habits: [{ missedDays: [5, 6] }] }).completion).toEqual({
      dueCount: 4,
      doneCount: 4,
      percent: 100,
    });
  });

  it('counts the days on which every habit was done', () => {
    expect(
      buildReport({ habits: [{ missedDays: [1, 2] }, { missedDays: [2, 3] }] }).perfectDayCount,
    ).toBe(18);
  });
});

describe('compareSprints', () => {
  it('gives the difference in hours without a floating-point remainder', () => {
    const rows = compareSprints(
      buildReport({ entries: [{ minutes: 6 }] }),
      buildReport({ entries: [{ minutes: 18 }] }),
    );

    expect(rows[0]).toEqual({ measure: 'total', previous: 0.1, current: 0.3, difference: 0.2 });
  });

  it('compares habit completion', () => {
    const rows = compareSprints(
      buildReport({ habits: [{}] }),
      buildReport({ habits: [{ missedDays: [3] }] }),
    );

    expect(rows).toContainEqual({
      measure: 'completion',
      previous: 100,
      current: 95,
      difference: -5,
    });
  });

  it('compares only hours when one sprint had no habits', () => {
    const rows = compareSprints(buildReport(), buildReport({ habits: [{}] }));

    expect(rows.map((row) => row.measure)).toEqual(['total', 'drive', 'foundation', 'joy']);
  });
});

describe('reflection', () => {
  it('counts an answer of only spaces as missing', () => {
    expect(countMissingAnswers({ done: 'Ran', notDone: ' \n', why: '', change: 'Less' })).toBe(2);
  });

  it('recalls the last decision past a sprint that was quit without one', () => {
    const completed = buildSprint({ startDate: '2026-11-01', status: 'completed' });
    const quit = buildSprint({ id: buildSprintId(1), startDate: '2026-12-01', status: 'quit' });

    expect(
      getLastDecision([completed, quit], [buildReflection(completed, { change: 'Sleep more' })]),
    ).toBe('Sleep more');
  });

  it('offers the notes of days 1 to 21, oldest first', () => {
    const notes = ['2027-01-22', '2027-01-21', '2026-12-31', '2027-01-01'].map((date) =>
      buildCheckInNote({ date }),
    );

    expect(listSprintNotes(buildSprint(), notes, '2027-01-23').map((note) => note.date)).toEqual([
      '2027-01-01',
      '2027-01-21',
    ]);
  });
});
