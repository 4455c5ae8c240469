import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { NotificationPermission } from '../../services/notifier/notifier';
import { useReminderController } from './useReminderController';

export interface NotificationPermissionState {
  /** Null until it has been read. It is read again whenever the app returns to the foreground. */
  status: NotificationPermission | null;
  /** Shows the system prompt if it has not been answered. Never rejects. */
  requestPermission(): Promise<NotificationPermission>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const controller = useReminderController();
  const status = useStore(controller.state, (state) => state.permission);
  const requestPermission = useCallback(() => controller.requestPermission(), [controller]);
  return { status, requestPermission };
}
