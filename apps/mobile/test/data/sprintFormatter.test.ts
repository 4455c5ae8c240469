import { describe, expect, it } from 'vitest';
import { buildSprint } from '../../../../packages/domain/test/builders/sprints';
import { createFormatter } from '../../src/formatting/formatter';
import { createSprintFormatter } from '../../src/formatting/sprintFormatter';

function buildFormatter(languageTag = 'en-GB') {
  return createSprintFormatter(
    createFormatter({ languageTag, firstWeekday: 1, uses24HourClock: true }),
    '2027-01-14',
  );
}

describe('formatCycleDates', () => {
  it.each([
    ['en-GB', '2027-01-03', '3 – 30 January'],
    ['en-US', '2027-01-03', 'January 3 – 30'],
    ['en-GB', '2027-01-14', '14 Jan – 10 Feb'],
    ['en-US', '2026-11-02', 'Nov 2 – 29, 2026'],
    ['en-GB', '2025-12-23', '23 Dec – 19 Jan 2026'],
  ])('in %s, formats a cycle from %s as %s', (languageTag, startDate, expected) => {
    expect(buildFormatter(languageTag).formatCycleDates(buildSprint({ startDate }))).toBe(expected);
  });

  it('gives both years of a cycle across New Year when asked for the year', () => {
    const sprint = buildSprint({ startDate: '2026-12-23' });

    expect(buildFormatter().formatCycleDates(sprint, { hasYear: true })).toBe(
      '23 Dec 2026 – 19 Jan 2027',
    );
  });
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [135, '2 h 15 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(buildFormatter().formatDuration(minutes)).toBe(expected);
});

it('formats hours with the decimal separator of the locale', () => {
  expect(buildFormatter('de-DE').formatHours(390)).toBe('6,5');
});

describe('formatPace', () => {
  it.each([
    [360, 10, 35, '6 hours of Joy to go: about 35 minutes a day.'],
    [360, 2, 180, '6 hours of Joy to go: about 3 hours a day.'],
    [5, 10, 1, '5 minutes of Joy to go: about 1 minute a day.'],
    [90, 1, 90, 'Last day: 90 minutes of Joy to go.'],
  ])(
    'describes %d minutes over %d days',
    (remainingMinutes, remainingDayCount, minutesPerDay, expected) => {
      expect(
        buildFormatter().formatPace({
          sphere: 'joy',
          remainingMinutes,
          remainingDayCount,
          minutesPerDay,
        }),
      ).toBe(expected);
    },
  );
});
