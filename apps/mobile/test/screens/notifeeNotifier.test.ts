const NOTIFICATION = {
  id: 'habit:1:2027-01-13',
  category: 'habit',
  title: '📚 <b>Read & write',
  body: 'Now is a good moment for it.',
  triggerAt: Date.parse('2027-01-13T18:00:00Z'),
  userId: 'user-1',
  subject: { kind: 'habit', habitId: '1', date: '2027-01-13' },
};
const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3 };
const STATUSES = { notDetermined: -1, denied: 0, provisional: 2 };

/** Loads the adapter on notifee's real JavaScript, with its validators, over a recording native module. */
function loadNotifier(
  os,
  { version = 34, authorizationStatus = 1, initialNotification = null } = {},
) {
  const triggers = [];
  const listeners = {};
  const storage = new Map();
  const native = {
    ANDROID_API_LEVEL: version,
    createChannels: jest.fn(async () => undefined),
    setNotificationCategories: jest.fn(async () => undefined),
    displayNotification: jest.fn(async () => undefined),
    createTriggerNotification: async (notification, trigger) =>
      void triggers.push({ notification, trigger }),
    getTriggerNotifications: async () => triggers,
    getDisplayedNotifications: async () => [{ notification: { id: '7', title: 'Media controls' } }],
    getNotificationSettings: async () => ({ authorizationStatus }),
    requestPermission: async () => ({ authorizationStatus }),
    getInitialNotification: async () => initialNotification,
  };
  const headlessTaskProviders = {};

  jest.setSystemTime(NOTIFICATION.triggerAt - 60_000);
  jest.resetModules();
  jest.doMock('react-native', () => ({
    Platform: { OS: os, Version: version },
    AppRegistry: {
      registerHeadlessTask: (name, getTask) => (headlessTaskProviders[name] = getTask),
    },
    NativeModules: { NotifeeApiModule: native },
    NativeEventEmitter: class {
      addListener(name, listener) {
        listeners[name] = listener;
      }
    },
  }));
  jest.doMock('@react-native-async-storage/async-storage', () => ({
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => void storage.set(key, value),
  }));
  jest.doMock('expo-linking', () => ({}));
  const notifier = jest
    .requireActual('../../src/services/notifier/notifeeNotifier')
    .createNotifeeNotifier();
  const emitInBackground =
    os === 'android' ? headlessTaskProviders[FOREGROUND_EVENT]() : listeners[BACKGROUND_EVENT];
  return {
    notifier,
    native,
    triggers,
    emitInBackground,
    emitInForeground: listeners[FOREGROUND_EVENT],
  };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  it('lists a scheduled notification unchanged', async () => {
    const { notifier } = loadNotifier(os);

    await notifier.scheduleNotification(NOTIFICATION);

    expect(await notifier.listPendingNotifications()).toEqual([NOTIFICATION]);
  });

  it('displays a notification whose time passed while it was being scheduled', async () => {
    const { notifier, native } = loadNotifier(os);
    jest.setSystemTime(NOTIFICATION.triggerAt);

    await notifier.scheduleNotification(NOTIFICATION);

    expect(native.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('omits notifications of other libraries', async () => {
    expect(await loadNotifier(os).notifier.listDisplayedNotifications()).toEqual([]);
  });

  it('forwards foreground and background events, except dismissals', async () => {
    const { notifier, triggers, emitInBackground, emitInForeground } = loadNotifier(os);
    const listener = jest.fn(async () => undefined);
    notifier.setEventListener(listener);
    await notifier.scheduleNotification(NOTIFICATION);
    const detail = { notification: triggers[0].notification };

    emitInForeground({ type: EVENT_TYPES.press, detail });
    emitInBackground({ type: EVENT_TYPES.actionPress, detail });
    emitInBackground({ type: EVENT_TYPES.delivered, detail });
    emitInBackground({ type: EVENT_TYPES.dismissed, detail });

    expect(listener.mock.calls.flat()).toEqual(
      ['pressed', 'actionPressed', 'delivered'].map((type) => ({
        type,
        notification: NOTIFICATION,
      })),
    );
  });
});

it('schedules an inexact one-shot alarm with escaped text on Android', async () => {
  const { notifier, native, triggers } = loadNotifier('android');

  await notifier.scheduleNotification(NOTIFICATION);

  const { AlarmType } = jest.requireActual('@notifee/react-native');
  expect(native.createChannels.mock.calls[0][0]).toContainEqual(
    expect.objectContaining({ id: 'habit' }),
  );
  expect(triggers[0]).toMatchObject({
    trigger: {
      timestamp: NOTIFICATION.triggerAt,
      repeatFrequency: -1,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
    notification: {
      title: '📚 &lt;b&gt;Read &amp; write',
      android: {
        channelId: 'habit',
        pressAction: { launchActivity: 'default' },
        actions: [{ title: 'Done' }],
      },
    },
  });
});

it('schedules plain text in a category with a button on iOS', async () => {
  const { notifier, native, triggers } = loadNotifier('ios');

  await notifier.scheduleNotification(NOTIFICATION);

  expect(native.setNotificationCategories.mock.calls[0][0]).toContainEqual({
    id: 'habit',
    actions: [{ id: 'button', title: 'Done' }],
  });
  expect(triggers[0].notification).toMatchObject({
    title: NOTIFICATION.title,
    ios: { categoryId: 'habit' },
  });
});

it.each([
  ['pressed', undefined],
  ['pressed', { id: 'default' }],
  ['actionPressed', { id: 'button' }],
])(
  'reports %s for the press action %j that launched the app on Android',
  async (type, pressAction) => {
    const notification = { data: { payload: JSON.stringify(NOTIFICATION) } };
    const { notifier } = loadNotifier('android', {
      initialNotification: { notification, pressAction },
    });

    const event = await new Promise((resolve) => notifier.setEventListener(resolve));

    expect(event).toEqual({ type, notification: NOTIFICATION });
  },
);

it.each([
  ['ios', 18, STATUSES.notDetermined, 'undetermined'],
  ['ios', 18, STATUSES.denied, 'denied'],
  ['ios', 18, STATUSES.provisional, 'granted'],
  ['android', 32, STATUSES.denied, 'denied'],
  ['android', 33, STATUSES.denied, 'undetermined'],
])(
  'reads the permission on %s %i with status %i as %s',
  async (os, version, authorizationStatus, expected) => {
    expect(await loadNotifier(os, { version, authorizationStatus }).notifier.getPermission()).toBe(
      expected,
    );
  },
);

it('reads the permission as denied on Android once the prompt was refused', async () => {
  const { notifier } = loadNotifier('android', { authorizationStatus: STATUSES.denied });

  await notifier.requestPermission();

  expect(await notifier.getPermission()).toBe('denied');
});
