import type { Session } from '@moonlap/api-client';
import type { NotificationPermission } from '../src/services/notifier/notifier';

export const BROWSER_SETTINGS_KEY = 'moonlap-dev-settings';

/** Settings of the browser preview, which end-to-end tests write to localStorage. */
export interface BrowserSettings {
  apiUrl?: string;
  clockOffsetMs?: number;
  isCameraDenied?: boolean;
  isMenuHidden?: boolean;
  notificationPermission?: NotificationPermission;
  /** Started once, at the next launch, in place of signing in. */
  session?: Session;
}

export function readBrowserSettings(): BrowserSettings {
  return JSON.parse(localStorage.getItem(BROWSER_SETTINGS_KEY) ?? '{}');
}

export function updateBrowserSettings(settings: BrowserSettings): void {
  localStorage.setItem(
    BROWSER_SETTINGS_KEY,
    JSON.stringify({ ...readBrowserSettings(), ...settings }),
  );
}
