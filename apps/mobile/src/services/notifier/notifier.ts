import type { ReminderSubject } from '@moonlap/domain';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Selects the Android channel and the action button. */
export type NotificationCategory = 'habit' | 'water' | 'sprint' | 'notice';

export interface LocalNotification {
  id: string;
  category: NotificationCategory;
  /** Plain text, as is `body`. */
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerAt: number;
  userId: string;
  subject: ReminderSubject;
}

export interface NotificationEvent {
  /** `pressed` opens the app. `actionPressed` is the category's button, which does not. */
  type: 'delivered' | 'pressed' | 'actionPressed';
  notification: LocalNotification;
}

/** A background process stays alive until the returned promise settles. */
export type NotificationListener = (event: NotificationEvent) => Promise<void>;

export const ACTION_TITLES: Partial<Record<NotificationCategory, string>> = {
  habit: 'Done',
  water: '+1 glass',
};

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Schedules one delivery at `triggerAt`. Replaces a pending notification with the same id. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels a pending notification. A displayed one with the same id stays. */
  cancelNotification(id: string): Promise<void>;
  listPendingNotifications(): Promise<LocalNotification[]>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** Removes a displayed notification. A pending one with the same id stays. */
  dismissNotification(id: string): Promise<void>;
  listDisplayedNotifications(): Promise<LocalNotification[]>;
  /** Brings the app to the foreground after an action press, where the system allows that. */
  openApp(): Promise<void>;
  /** Sets the only listener. It may receive the same event more than once. */
  setEventListener(listener: NotificationListener): void;
}
