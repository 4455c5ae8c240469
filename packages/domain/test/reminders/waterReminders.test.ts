import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { MAX_PENDING_REMINDERS } from '../../src';
import { buildWaterDay } from '../builders/water';
import { listLocalTimes, NOON, planAt } from './support';

afterEach(() => vi.unstubAllEnvs());

function planWater(time, waterSettings = {}, waterDays = []) {
  return planAt(time, { waterSettings: { remindersEnabled: true, ...waterSettings }, waterDays });
}

it('plans nothing until reminders are turned on', () => {
  expect(planAt(NOON, {})).toEqual([]);
});

it('repeats by the interval and pauses for quiet hours', () => {
  expect(listLocalTimes(planWater('2027-01-13T18:00'), 4)).toEqual([
    '2027-01-13 19:00',
    '2027-01-13 21:00',
    '2027-01-14 07:00',
    '2027-01-14 09:00',
  ]);
});

it('skips the rest of a day whose goal is met', () => {
  const reminders = planWater(NOON, {}, [buildWaterDay({ date: '2027-01-13', glasses: 8 })]);

  expect(listLocalTimes(reminders, 1)).toEqual(['2027-01-14 07:00']);
});

it('resumes today when the goal is raised above the count', () => {
  const reminders = planWater(NOON, { goal: 10 }, [
    buildWaterDay({ date: '2027-01-13', glasses: 8 }),
  ]);

  expect(listLocalTimes(reminders, 1)).toEqual(['2027-01-13 13:00']);
});

it.each([
  ['2026-10-31T06:00', ['2026-10-31T11:00:00.000Z', '2026-11-01T12:00:00.000Z']],
  ['2027-03-13T06:00', ['2027-03-13T12:00:00.000Z', '2027-03-14T11:00:00.000Z']],
])(
  'scenario 11: reminds at 07:00 local on both days of the clock change after %s',
  (time, expectedInstants) => {
    vi.stubEnv('TZ', 'America/New_York');

    const reminders = planWater(time, { quietStart: '08:00' }).slice(0, 2);

    expect(reminders.map(({ triggerAt }) => new Date(triggerAt).toISOString())).toEqual(
      expectedInstants,
    );
  },
);

it('omits a time that a clock change moves into quiet hours', () => {
  vi.stubEnv('TZ', 'America/New_York');

  const reminders = planWater('2027-03-14T01:00', { quietStart: '03:00', quietEnd: '10:30' });

  expect(listLocalTimes(reminders, 1)).toEqual(['2027-03-14 10:30']);
});

const DAYS_BEFORE_CLOCK_CHANGES = [
  ['America/New_York', '2027-03-13'],
  ['America/New_York', '2026-10-31'],
  ['Europe/Berlin', '2027-03-27'],
  ['America/Santiago', '2026-09-05'],
  ['America/Nuuk', '2027-03-26'],
  ['Australia/Lord_Howe', '2026-10-03'],
  ['Pacific/Chatham', '2027-04-03'],
];
const MINUTES_PER_DAY = 1440;

function formatMinute(minuteOfDay) {
  return new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);
}

it('plans no water reminder in quiet hours for any interval, quiet hours and time zone', () => {
  const minuteOfDay = fc.nat(MINUTES_PER_DAY - 1);
  const anyZoneAndDate = fc.tuple(
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    fc.nat(364).map((day) => new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10)),
  );
  const zoneAndDate = fc.oneof(fc.constantFrom(...DAYS_BEFORE_CLOCK_CHANGES), anyZoneAndDate);

  fc.assert(
    fc.property(
      zoneAndDate,
      fc.integer({ min: 1, max: 12 }),
      minuteOfDay,
      minuteOfDay,
      ([timeZone, date], intervalHours, startMinute, endMinute) => {
        vi.stubEnv('TZ', timeZone);
        const quietMinuteCount = (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;

        const reminders = planWater(`${date}T12:00`, {
          intervalHours,
          quietStart: formatMinute(startMinute),
          quietEnd: formatMinute(endMinute),
        });

        const quietReminders = reminders.filter(({ triggerAt }) => {
          const instant = new Date(triggerAt);
          const minute = instant.getHours() * 60 + instant.getMinutes();
          return (minute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY < quietMinuteCount;
        });
        expect(quietReminders).toEqual([]);
        expect(new Set(reminders.map(({ triggerAt }) => triggerAt)).size).toBe(
          MAX_PENDING_REMINDERS,
        );
      },
    ),
    { seed: 20270113, numRuns: 1000 },
  );
}, 60_000);
