import {
  createBrowserNotifier,
  type InMemoryNotifier,
  type InMemoryNotifierOptions,
} from '../../dev/standIns/browserNotifier';

export interface FakeNotifier extends InMemoryNotifier {
  calls: {
    scheduledIds: string[];
    cancelledIds: string[];
    permissionRequestCount: number;
    openAppCount: number;
  };
}

/** Returns an in-memory notifier that records its calls. Permission is granted by default. */
export function createFakeNotifier(options: InMemoryNotifierOptions = {}): FakeNotifier {
  const notifier = createBrowserNotifier(options);
  const calls: FakeNotifier['calls'] = {
    scheduledIds: [],
    cancelledIds: [],
    permissionRequestCount: 0,
    openAppCount: 0,
  };
  return {
    ...notifier,
    calls,
    requestPermission() {
      calls.permissionRequestCount += 1;
      return notifier.requestPermission();
    },
    scheduleNotification(notification) {
      calls.scheduledIds.push(notification.id);
      return notifier.scheduleNotification(notification);
    },
    cancelNotification(id) {
      calls.cancelledIds.push(id);
      return notifier.cancelNotification(id);
    },
    openApp() {
      calls.openAppCount += 1;
      return notifier.openApp();
    },
  };
}
