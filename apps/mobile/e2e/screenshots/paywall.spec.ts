import type { Page } from '@playwright/test';
import { captureWithText } from '../support/captureWithText';
import { openTab, pressButton } from '../support/device';
import { restartWithSettings } from '../support/restartWithSettings';
import { captureScreen, test } from '../support/sceneTest';
import { habits } from './records/habits';

async function setStoreOutcome(page: Page, title: string) {
  await pressButton(page, 'Developer menu');
  await page.getByRole('radio', { name: title, exact: true }).click();
  await pressButton(page, 'Close the developer menu');
}

test('a fourth habit leads to a purchase', async ({ page, openScene }) => {
  const { server } = await openScene({ plan: 'free', habits: habits.slice(0, 3) });
  await pressButton(page, 'Add a habit');
  await page.getByLabel('Habit name').fill('Stretch');
  await pressButton(page, 'Save habit');
  await captureWithText(page, 'Get Premium', 'paywall-habit-limit');

  server.failRequests('POST /account/purchases', 'disconnect');
  await pressButton(page, 'Get Premium');
  await captureWithText(page, /Your purchase is safe/, 'paywall-unverified');
});

test('a store that is slow or fails', async ({ page, openScene }) => {
  await openScene();
  await restartWithSettings(page, { isMenuHidden: false });
  await openTab(page, 'Profile');
  await setStoreOutcome(page, 'Prices hang');
  await pressButton(page, 'Upgrade');
  await page.getByLabel('Loading the prices').waitFor();
  await captureScreen(page, 'paywall-loading');

  await setStoreOutcome(page, 'Prices fail');
  await captureWithText(page, /couldn’t load the prices/, 'paywall-prices-failed');

  await setStoreOutcome(page, 'Failure');
  await pressButton(page, 'Retry');
  await pressButton(page, 'Get Premium');
  await captureWithText(page, /couldn’t complete that/, 'paywall-failure');

  await pressButton(page, 'Not now');
  await setStoreOutcome(page, 'No store');
  await pressButton(page, 'Upgrade');
  await captureWithText(page, /isn’t connected to an app store/, 'paywall-no-store');
});
