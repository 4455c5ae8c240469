import type { Clock } from '../src/services/clock.js';

export interface AdjustableClock extends Clock {
  /** The clock keeps running from `now`. Null returns it to the real time. */
  setNow(now: Date | null): void;
}

export function buildAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(now) {
      offsetMs = now ? now.getTime() - Date.now() : 0;
    },
  };
}
