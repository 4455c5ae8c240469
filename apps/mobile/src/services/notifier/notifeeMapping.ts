import {
  AndroidImportance,
  EventType,
  type AndroidChannel,
  type Event,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import {
  ACTION_TITLES,
  type LocalNotification,
  type NotificationCategory,
  type NotificationEvent,
} from './notifier';

/** Notifee launches the main activity for a press action with this id. */
export const OPEN_ACTION_ID = 'default';
const BUTTON_ACTION_ID = 'button';

const CHANNEL_NAMES: Record<NotificationCategory, string> = {
  habit: 'Habit reminders',
  water: 'Water reminders',
  sprint: 'Sprint reminders',
  notice: 'Unsaved check-ins',
};

const EVENT_TYPES: Partial<Record<EventType, NotificationEvent['type']>> = {
  [EventType.DELIVERED]: 'delivered',
  [EventType.PRESS]: 'pressed',
  [EventType.ACTION_PRESS]: 'actionPressed',
};

export const ANDROID_CHANNELS: AndroidChannel[] = Object.entries(CHANNEL_NAMES).map(
  ([id, name]) => ({
    id,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  }),
);

export const IOS_CATEGORIES: IOSNotificationCategory[] = Object.entries(ACTION_TITLES).map(
  ([id, title]) => ({
    id,
    actions: [{ id: BUTTON_ACTION_ID, title }],
  }),
);

/** Notifee parses titles and bodies as HTML on Android. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export function buildNotifeeNotification(notification: LocalNotification): Notification {
  const { id, category, title, body } = notification;
  const actionTitle = ACTION_TITLES[category];
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { payload: JSON.stringify(notification) },
    android: {
      channelId: category,
      smallIcon: 'notification_icon',
      showTimestamp: true,
      pressAction: { id: OPEN_ACTION_ID },
      actions: actionTitle ? [{ title: actionTitle, pressAction: { id: BUTTON_ACTION_ID } }] : [],
    },
    ios: { categoryId: category, threadId: category, sound: 'default' },
  };
}

/** Returns null for a notification that this adapter did not create, such as the media controls. */
export function parseNotifeeNotification(
  notification: Notification | undefined,
): LocalNotification | null {
  const payload = notification?.data?.payload;
  return typeof payload === 'string' ? (JSON.parse(payload) as LocalNotification) : null;
}

export function parseNotifeeEvent({ type, detail }: Event): NotificationEvent | null {
  const eventType = EVENT_TYPES[type];
  const notification = parseNotifeeNotification(detail.notification);
  return eventType && notification ? { type: eventType, notification } : null;
}
