import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

const TICK_INTERVAL_MS = 250;

export interface Countdown {
  remainingSeconds: number;
  startCountdown(seconds: number): void;
}

/** Counts against the clock, so that time spent in the mail app counts too. */
export function useCountdown(): Countdown {
  const { clock } = useServices();
  const [endsAtMs, setEndsAtMs] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((endsAtMs - clock.getNow().getTime()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, endsAtMs, isRunning]);

  return {
    remainingSeconds,
    startCountdown(seconds) {
      setEndsAtMs(clock.getNow().getTime() + seconds * 1000);
      setRemainingSeconds(seconds);
    },
  };
}
