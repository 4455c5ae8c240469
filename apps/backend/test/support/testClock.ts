import { milliseconds } from 'date-fns/milliseconds';

export const TEST_NOW = '2027-01-10T12:00:00.000Z';

/** Returns a clock that stands still until a test moves it. */
export function buildTestClock() {
  let nowMs = Date.parse(TEST_NOW);
  return {
    getNow: () => new Date(nowMs),
    setNow(now) {
      nowMs = new Date(now).getTime();
    },
    /** `duration` is a date-fns duration, such as `{ days: 2 }`. */
    advanceBy(duration) {
      nowMs += milliseconds(duration);
    },
  };
}
