import type {
  LocalNotification,
  NotificationEvent,
  NotificationListener,
  NotificationPermission,
  Notifier,
} from '../../src/services/notifier/notifier';

/** Holds notifications in memory. Nothing is delivered until `emitEvent` says so. */
export interface InMemoryNotifier extends Notifier {
  /** Returns the pending notifications in time order. */
  getPending(): LocalNotification[];
  getDisplayed(): LocalNotification[];
  /** Simulates a change in the system settings. */
  setPermission(permission: NotificationPermission): void;
  /** Simulates the system delivering `notification`, or the user pressing it or its button. */
  emitEvent(type: NotificationEvent['type'], notification: LocalNotification): Promise<void>;
}

export interface InMemoryNotifierOptions {
  permission?: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptAnswer?: 'granted' | 'denied';
}

export function isInMemoryNotifier(notifier: Notifier): notifier is InMemoryNotifier {
  return 'emitEvent' in notifier;
}

export function createBrowserNotifier(options: InMemoryNotifierOptions = {}): InMemoryNotifier {
  const pendingById = new Map<string, LocalNotification>();
  const displayedById = new Map<string, LocalNotification>();
  let permission = options.permission ?? 'granted';
  let eventListener: NotificationListener | null = null;

  const getPending = (): LocalNotification[] =>
    [...pendingById.values()].sort((left, right) => left.triggerAt - right.triggerAt);
  const getDisplayed = (): LocalNotification[] => [...displayedById.values()];

  return {
    getPending,
    getDisplayed,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    async emitEvent(type, notification) {
      pendingById.delete(notification.id);
      if (type === 'delivered') {
        displayedById.set(notification.id, notification);
      } else {
        displayedById.delete(notification.id);
      }
      await eventListener?.({ type, notification });
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') {
        permission = options.promptAnswer ?? 'granted';
      }
      return permission;
    },
    async scheduleNotification(notification) {
      pendingById.set(notification.id, notification);
    },
    async cancelNotification(id) {
      pendingById.delete(id);
    },
    listPendingNotifications: async () => getPending(),
    async displayNotification(notification) {
      displayedById.set(notification.id, notification);
    },
    async dismissNotification(id) {
      displayedById.delete(id);
    },
    listDisplayedNotifications: async () => getDisplayed(),
    // The page that emits an event is already visible.
    openApp: async () => {},
    setEventListener(listener) {
      eventListener = listener;
    },
  };
}
