import type { Session } from '@moonlap/api-client';
import type { Page } from '@playwright/test';
import { BROWSER_SETTINGS_KEY, type BrowserSettings } from '../../dev/browserSettings';
import { waitForStoredWrites } from './storage';

const OFFLINE_KEY = 'moonlap-e2e-offline';

export interface DeviceOptions {
  apiUrl: string;
  /** Without it, the app opens on sign-in. */
  session?: Session;
  /** An ISO timestamp from which the device's clock runs. */
  now?: string;
}

function getClockOffset(now: string | undefined) {
  return now === undefined ? 0 : Date.parse(now) - Date.now();
}

export async function setSafeArea(page: Page, insets: { top: number; bottom: number }) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens the app in `page`, which then stands for one phone. */
export async function openDevice(page: Page, { apiUrl, session, now }: DeviceOptions) {
  const settings: BrowserSettings = {
    apiUrl,
    session,
    clockOffsetMs: getClockOffset(now),
    isMenuHidden: true,
  };
  let isOnline = true;

  await page.route(`${apiUrl}/**`, (route) =>
    isOnline ? route.continue() : route.abort('internetdisconnected'),
  );
  await page.addInitScript(
    ([settingsKey, settingsJson, offlineKey]) => {
      localStorage[settingsKey] ??= settingsJson;
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage[offlineKey] !== 'true',
      });
    },
    [BROWSER_SETTINGS_KEY, JSON.stringify(settings), OFFLINE_KEY],
  );
  await setSafeArea(page, { top: 50, bottom: 30 });
  await page.goto('/');
  if (session) {
    await page.getByLabel('Today tab').waitFor({ timeout: 60_000 });
  }

  return {
    page,

    /** Cuts the device off from the API only, so that the app itself still loads. */
    async setOnline(value: boolean) {
      isOnline = value;
      await page.evaluate(
        ([offlineKey, eventName]) => {
          localStorage[offlineKey] = eventName === 'offline';
          window.dispatchEvent(new Event(eventName));
        },
        [OFFLINE_KEY, value ? 'online' : 'offline'],
      );
    },

    /** Launches the app again, optionally with the device's clock moved to the ISO timestamp `at`. */
    async restartApp(at?: string) {
      if (at !== undefined) {
        await page.evaluate(
          ([settingsKey, clockOffsetMs]) => {
            localStorage[settingsKey] = JSON.stringify({
              ...JSON.parse(localStorage[settingsKey]),
              clockOffsetMs,
            });
          },
          [BROWSER_SETTINGS_KEY, getClockOffset(at)] as const,
        );
      }
      await waitForStoredWrites(page);
      await page.reload();
    },
  };
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

export function openTab(
  page: Page,
  name: 'Today' | 'Sprint' | 'Statistics' | 'Challenges' | 'Profile',
) {
  return page.getByLabel(`${name} tab`).click();
}
