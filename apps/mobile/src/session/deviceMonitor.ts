import { addDays, getLocalDate, getLocalInstant, type LocalDate } from '@moonlap/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CoreServices } from '../services/coreServices';

/** No event announces a change of the clock or the time zone, so the time is polled. */
const MAX_TIME_CHECK_INTERVAL_MS = 30_000;

export interface DeviceState {
  today: LocalDate;
  /** The time of the last check. */
  checkedAt: Date;
  isOnline: boolean;
  isForeground: boolean;
}

export interface DeviceMonitor {
  state: StoreApi<DeviceState>;
  /** Reads the clock, and updates `state` if the date has changed. */
  getToday(): LocalDate;
  stop(): void;
}

/** Starts the app's one source of the date, the connectivity and the foreground state. */
export function startDeviceMonitor({
  clock,
  connectivity,
  appLifecycle,
}: CoreServices): DeviceMonitor {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  const state = createStore<DeviceState>(() => ({
    today: getLocalDate(clock.getNow()),
    checkedAt: clock.getNow(),
    isOnline: true,
    isForeground: true,
  }));

  function checkTime(): void {
    const now = clock.getNow();
    const today = getLocalDate(now);
    const msUntilMidnight = getLocalInstant(addDays(today, 1), '00:00').getTime() - now.getTime();
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(checkTime, Math.min(msUntilMidnight, MAX_TIME_CHECK_INTERVAL_MS));
    }
    state.setState({ today, checkedAt: now });
  }

  const unsubscribers = [
    connectivity.subscribe((isOnline) => state.setState({ isOnline })),
    appLifecycle.subscribe((isForeground) => {
      checkTime();
      state.setState({ isForeground });
    }),
  ];
  checkTime();

  return {
    state,
    getToday() {
      if (getLocalDate(clock.getNow()) !== state.getState().today) {
        checkTime();
      }
      return state.getState().today;
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
