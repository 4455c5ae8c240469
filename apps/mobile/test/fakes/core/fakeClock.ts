import type { Clock } from '../../../src/services/clock/clock';

export interface FakeClock extends Clock {
  setNow(now: Date | string): void;
  advanceBy(durationMs: number): void;
}

/** Returns a clock that runs from `startTime` and can be moved. It follows fake timers too. */
export function buildFakeClock(startTime: Date | string): FakeClock {
  let offsetMs = new Date(startTime).getTime() - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = new Date(now).getTime() - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
