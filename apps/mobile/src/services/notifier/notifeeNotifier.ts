import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type InitialNotification,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import {
  ANDROID_CHANNELS,
  IOS_CATEGORIES,
  OPEN_ACTION_ID,
  buildNotifeeNotification,
  parseNotifeeEvent,
  parseNotifeeNotification,
} from './notifeeMapping';
import type {
  LocalNotification,
  NotificationListener,
  NotificationPermission,
  Notifier,
} from './notifier';

const PERMISSION_REQUESTED_KEY = 'notifier.permissionRequested';
const FIRST_API_LEVEL_WITH_PROMPT = 33;

/** Notifee reports DENIED on Android also when the prompt has never been shown. */
async function isAndroidPromptUnused(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT &&
    (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
  );
}

async function resolvePermission({
  authorizationStatus,
}: NotificationSettings): Promise<NotificationPermission> {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidPromptUnused()) ? 'undetermined' : 'denied';
    default:
      return 'granted';
  }
}

function parseNotifications(entries: { notification: Notification }[]): LocalNotification[] {
  return entries.flatMap((entry) => parseNotifeeNotification(entry.notification) ?? []);
}

function buildLaunchEvent({ notification, pressAction }: InitialNotification): Event {
  // Despite its type, `pressAction` is absent when notifee reads the activity's intent.
  const isButton = pressAction !== undefined && pressAction.id !== OPEN_ACTION_ID;
  return { type: isButton ? EventType.ACTION_PRESS : EventType.PRESS, detail: { notification } };
}

function setEventListener(listener: NotificationListener): void {
  async function forwardEvent(notifeeEvent: Event): Promise<void> {
    const event = parseNotifeeEvent(notifeeEvent);
    if (event) {
      await listener(event);
    }
  }

  notifee.onBackgroundEvent(forwardEvent);
  notifee.onForegroundEvent(forwardEvent);
  // iOS queues events until JavaScript listens. Android drops them and keeps only the last press.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then((initial) => initial && forwardEvent(buildLaunchEvent(initial)));
  }
}

export function createNotifeeNotifier(): Notifier {
  let hasRegisteredCategories = false;

  /** Each of the two calls does nothing on the other platform. */
  async function registerCategories(): Promise<void> {
    if (!hasRegisteredCategories) {
      await notifee.createChannels(ANDROID_CHANNELS);
      await notifee.setNotificationCategories(IOS_CATEGORIES);
      hasRegisteredCategories = true;
    }
  }

  return {
    getPermission: async () => resolvePermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      const settings = await notifee.requestPermission({ badge: false, carPlay: false });
      await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return resolvePermission(settings);
    },
    async scheduleNotification(notification) {
      await registerCategories();
      // Notifee throws for a timestamp that has passed, which it may have since it was planned.
      if (notification.triggerAt <= Date.now()) {
        await notifee.displayNotification(buildNotifeeNotification(notification));
        return;
      }
      await notifee.createTriggerNotification(buildNotifeeNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.triggerAt,
        // Exact alarms are dropped without a permission that Android 14 denies by default.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    listPendingNotifications: async () =>
      parseNotifications(await notifee.getTriggerNotifications()),
    async displayNotification(notification) {
      await registerCategories();
      await notifee.displayNotification(buildNotifeeNotification(notification));
    },
    dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
    listDisplayedNotifications: async () =>
      parseNotifications(await notifee.getDisplayedNotifications()),
    async openApp() {
      // An iOS app cannot bring itself to the foreground.
      if (Platform.OS === 'android') {
        await Linking.openURL(Linking.createURL(''));
      }
    },
    setEventListener,
  };
}
