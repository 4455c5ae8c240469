import { parseDecimal } from '@moonlap/domain';
import { expect, it } from 'vitest';
import { createFormatter } from '../../../src/formatting/formatter';

function buildFormatter(languageTag: string, uses24HourClock = true) {
  return createFormatter({ languageTag, firstWeekday: 1, uses24HourClock });
}

it.each([
  ['en-GB', 'Thursday, 14 January'],
  ['en-US', 'Thursday, January 14'],
])('orders a date for %s', (languageTag, expected) => {
  expect(buildFormatter(languageTag).formatDate('2027-01-14', 'weekdayDayMonth')).toBe(expected);
});

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['19:30', '7:30 PM'],
])('writes %s on a 12-hour clock', (time, expected) => {
  expect(buildFormatter('en-US', false).formatTime(time)).toBe(expected);
});

it.each([
  [1, '1 day'],
  [1200, '1,200 days'],
])('counts %i with the right plural', (count, expected) => {
  expect(buildFormatter('en-GB').formatCount(count, 'day')).toBe(expected);
});

it.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG', 'fa-IR', 'bn-BD', 'my-MM'])(
  'prefills a number that parses back in %s',
  (languageTag) => {
    expect(parseDecimal(buildFormatter(languageTag).formatInputNumber(1234.5))).toBe(1234.5);
  },
);
