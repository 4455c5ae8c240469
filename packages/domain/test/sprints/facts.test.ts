import { describe, expect, it } from 'vitest';
import { listSprintFacts } from '../../src';
import { buildReport } from './buildReport';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function getFacts(options) {
  const facts = listSprintFacts(buildReport(options), (weekday) => WEEKDAY_NAMES[weekday]);
  return Object.fromEntries(facts.map(({ kind, text }) => [kind, text]));
}

it('states nothing without habits or hours', () => {
  expect(getFacts({})).toEqual({});
});

it('singles nothing out in a perfect sprint', () => {
  expect(getFacts({ habits: [{}, {}] })).toEqual({
    completion: '100% of habits done.',
    perfectDays: '21 perfect days.',
  });
});

describe('the hardest weekday', () => {
  it('is one that was missed repeatedly', () => {
    expect(getFacts({ habits: [{ missedDays: [1, 8] }] }).hardestWeekday).toBe(
      'Fridays were hardest.',
    );
  });

  it('is not named after one bad day', () => {
    expect(
      getFacts({ habits: [{ missedDays: [1] }, { missedDays: [1] }] }).hardestWeekday,
    ).toBeUndefined();
  });

  it('is not named when another weekday was as hard', () => {
    expect(getFacts({ habits: [{ missedDays: [1, 2, 8, 9] }] }).hardestWeekday).toBeUndefined();
  });

  it('is not named when habits were due on no other weekday', () => {
    expect(
      getFacts({ habits: [{ weekdays: [5], missedDays: [1, 8] }] }).hardestWeekday,
    ).toBeUndefined();
  });
});

describe('the strongest and weakest habit', () => {
  const guitar = { name: 'Guitar', missedDays: [2, 3, 4, 5, 6, 7] };

  it('are named when they differ clearly', () => {
    expect(getFacts({ habits: [guitar, { name: 'Read' }] })).toMatchObject({
      strongestHabit: '“Read” held best: 21 of 21 done.',
      weakestHabit: '“Guitar” slipped most: 15 of 21 done.',
    });
  });

  it('are not named over one missed day', () => {
    expect(getFacts({ habits: [{ missedDays: [2] }, {}] }).weakestHabit).toBeUndefined();
  });

  it('name no strongest when two share the top', () => {
    expect(getFacts({ habits: [guitar, {}, {}] }).strongestHabit).toBeUndefined();
  });

  it('leave out a habit that was due only twice', () => {
    expect(
      getFacts({ habits: [{}, { startDate: '2027-01-20', missedDays: [20, 21] }] }).weakestHabit,
    ).toBeUndefined();
  });
});

it.each([
  [480, 'Every sphere got its hours.'],
  [479, 'Joy got 99% of its hours.'],
  [240, 'Joy got half of its hours.'],
  [0, 'Joy got none of its hours.'],
])('describes %d of 480 minutes of Joy', (minutes, expected) => {
  const entries = [
    { sphere: 'drive', minutes: 720 },
    { sphere: 'foundation', minutes: 600 },
    { sphere: 'joy', minutes },
  ];

  expect(getFacts({ entries }).hours).toBe(expected);
});
