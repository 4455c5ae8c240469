import type { StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../store/localDatabase';
import type { SyncEngine } from './syncEngine';
import { getBackoffDelayMs, getRetryAfterMs } from './syncFailure';

export const PUSH_DELAY_MS = 1_000;
export const POLL_INTERVAL_MS = 60_000;

export interface SyncConditions {
  isOnline: boolean;
  isForeground: boolean;
}

/** Decides when `engine` runs, from now until the returned function is called. */
export function startSyncScheduler(
  engine: SyncEngine,
  database: LocalDatabase,
  conditions: Pick<StoreApi<SyncConditions>, 'getState' | 'subscribe'>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** What the timer waits for. A write shortens only `poll`, and nothing shortens `retryAfter`. */
  let waitReason: 'poll' | 'push' | 'backoff' | 'retryAfter' | null = null;
  let failureCount = 0;
  let pendingItemCount = database.values.countPendingItems();

  function startSync(): void {
    clearTimeout(timer);
    waitReason = null;
    if (conditions.getState().isOnline) {
      void engine.syncNow();
    }
  }

  function scheduleSync(reason: typeof waitReason, delayMs: number): void {
    clearTimeout(timer);
    waitReason = reason;
    timer = setTimeout(() => {
      waitReason = null;
      if (reason !== 'poll' || conditions.getState().isForeground) {
        startSync();
      }
    }, delayMs);
  }

  function schedulePush(): void {
    if (waitReason === null || waitReason === 'poll') {
      scheduleSync('push', PUSH_DELAY_MS);
    }
  }

  function handleCycleEnd(error: unknown): void {
    failureCount = error === null ? 0 : failureCount + 1;
    if (error !== null) {
      const retryAfterMs = getRetryAfterMs(error);
      const delayMs = retryAfterMs + getBackoffDelayMs(failureCount);
      scheduleSync(retryAfterMs > 0 ? 'retryAfter' : 'backoff', delayMs);
    } else if (database.entries.countPendingEntries() > 0) {
      scheduleSync('push', PUSH_DELAY_MS);
    } else if (waitReason !== 'push') {
      scheduleSync('poll', POLL_INTERVAL_MS);
    }
  }

  function handleConditionsChange(current: SyncConditions, previous: SyncConditions): void {
    const hasResumed =
      (current.isOnline && !previous.isOnline) || (current.isForeground && !previous.isForeground);
    // The system may suspend the app before a delayed push starts.
    const isLeavingWithChanges =
      previous.isForeground && !current.isForeground && database.countPendingChanges() > 0;
    if ((hasResumed || isLeavingWithChanges) && waitReason !== 'retryAfter') {
      failureCount = 0;
      startSync();
    }
  }

  function handleEntriesChange(): void {
    // A running cycle pushes new edits itself, or `handleCycleEnd` schedules them.
    if (!engine.state.getState().isSyncing && database.entries.countPendingEntries() > 0) {
      schedulePush();
    }
  }

  function handleValuesChange(): void {
    const previousCount = pendingItemCount;
    pendingItemCount = database.values.countPendingItems();
    if (pendingItemCount > previousCount) {
      schedulePush();
    }
  }

  const unsubscribers = [
    engine.cycleEnds.subscribe(handleCycleEnd),
    conditions.subscribe(handleConditionsChange),
    database.entries.changes.subscribe(handleEntriesChange),
    database.values.changes.subscribe(handleValuesChange),
  ];
  startSync();

  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
