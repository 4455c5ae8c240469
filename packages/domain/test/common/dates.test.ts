import { afterEach, expect, it, vi } from 'vitest';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getWeekday,
  getWeekStart,
  isLocalDate,
  listDates,
} from '../../src';

afterEach(() => vi.unstubAllEnvs());

it('returns the local date when UTC is already on the next day', () => {
  vi.stubEnv('TZ', 'America/New_York');

  expect(getLocalDate(new Date('2026-11-11T01:25:00Z'))).toBe('2026-11-10');
});

it('counts calendar days across a clock change', () => {
  vi.stubEnv('TZ', 'America/New_York');

  expect(countDaysBetween('2026-10-31', '2026-11-02')).toBe(2);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])('starts the week on weekday %i', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expected);
});

it('lists no dates for a reversed range', () => {
  expect(listDates('2027-01-10', '2027-01-08')).toEqual([]);
});

it('rejects a date that does not exist', () => {
  expect(isLocalDate('2027-02-29')).toBe(false);
});
