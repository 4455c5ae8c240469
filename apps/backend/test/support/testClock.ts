import { milliseconds } from 'date-fns/milliseconds';
import { NOW } from './recordBuilders.js';

/** Returns a clock that stands still until a test moves it. */
export function buildTestClock() {
  let nowMs = Date.parse(NOW);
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
