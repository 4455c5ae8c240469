import type { Account } from '../session/account';
import type { SessionManager } from '../session/sessionManager';
import { REMINDER_COLLECTIONS } from './reminderRecords';

/** Keeps reconciliation off the frame of a tap, and merges a burst of writes into one pass. */
const RECONCILE_DELAY_MS = 150;

function subscribeToAccount({ records, user }: Account, listener: () => void): (() => void)[] {
  return [
    user.subscribe(listener),
    records.subscribe((changedCollections) => {
      if (REMINDER_COLLECTIONS.some((collection) => changedCollections.has(collection))) {
        listener();
      }
    }),
  ];
}

/** Calls `reconcile` after each change that can affect the reminders. */
export function subscribeToReminderTriggers(manager: SessionManager, reconcile: () => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let accountUnsubscribers: (() => void)[] = [];
  let utcOffset = manager.device.state.getState().checkedAt.getTimezoneOffset();

  function reconcileNow(): void {
    clearTimeout(timer);
    timer = undefined;
    reconcile();
  }

  function scheduleReconcile(): void {
    // The system suspends timers in the background.
    if (manager.device.state.getState().isForeground) {
      timer ??= setTimeout(reconcileNow, RECONCILE_DELAY_MS);
    } else {
      reconcileNow();
    }
  }

  function watchAccount(account: Account | null): void {
    accountUnsubscribers.forEach((unsubscribe) => unsubscribe());
    accountUnsubscribers = account ? subscribeToAccount(account, scheduleReconcile) : [];
  }

  manager.state.subscribe((current, previous) => {
    if (current.account !== previous.account) {
      watchAccount(current.account);
    }
    if (current.session.status !== previous.session.status) {
      reconcileNow();
    } else if (current.remoteConfig !== previous.remoteConfig) {
      scheduleReconcile();
    }
  });
  manager.device.state.subscribe((current, previous) => {
    const previousUtcOffset = utcOffset;
    utcOffset = current.checkedAt.getTimezoneOffset();
    if (
      current.isForeground !== previous.isForeground ||
      current.today !== previous.today ||
      utcOffset !== previousUtcOffset
    ) {
      reconcileNow();
    }
  });
  watchAccount(manager.state.getState().account);
}
