import type { Page } from '@playwright/test';
import { BROWSER_SETTINGS_KEY, type BrowserSettings } from '../../dev/browserSettings';

export async function restartWithSettings(page: Page, settings: BrowserSettings) {
  await page.evaluate(
    ([key, changes]) => {
      localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), ...changes });
    },
    [BROWSER_SETTINGS_KEY, settings] as const,
  );
  await page.reload();
}
