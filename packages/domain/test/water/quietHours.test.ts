import { expect, it } from 'vitest';
import { isQuietTime, listWaterReminderTimes } from '../../src';

it.each([
  ['21:59', false],
  ['22:00', true],
  ['00:00', true],
  ['06:59', true],
  ['07:00', false],
])('decides that %s is quiet between 22:00 and 07:00: %s', (timeOfDay, isQuiet) => {
  expect(isQuietTime({ quietStart: '22:00', quietEnd: '07:00' }, timeOfDay)).toBe(isQuiet);
});

it('starts when quiet hours end and stops before they start', () => {
  const times = listWaterReminderTimes({
    quietStart: '22:00',
    quietEnd: '07:00',
    intervalHours: 3,
  });

  expect(times).toEqual(['07:00', '10:00', '13:00', '16:00', '19:00']);
});

it('continues across midnight when quiet hours are in the daytime', () => {
  const times = listWaterReminderTimes({
    quietStart: '08:00',
    quietEnd: '16:30',
    intervalHours: 5,
  });

  expect(times).toEqual(['16:30', '21:30', '02:30', '07:30']);
});

it('covers the whole day when both times are equal', () => {
  const times = listWaterReminderTimes({
    quietStart: '07:00',
    quietEnd: '07:00',
    intervalHours: 8,
  });

  expect(times).toEqual(['07:00', '15:00', '23:00']);
});
