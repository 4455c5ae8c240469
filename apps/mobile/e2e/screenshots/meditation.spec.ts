import { expect } from '@playwright/test';
import { pressButton } from '../support/device';
import { captureScreen, test } from '../support/sceneTest';

test('a meditation from start to end', async ({ page, openScene }) => {
  await page.clock.install();
  await openScene();
  await pressButton(page, /^Meditate/);
  await captureScreen(page, 'meditation-idle');

  await pressButton(page, 'Begin');
  await page.clock.fastForward('02:09');
  await captureScreen(page, 'meditation-running');

  await page.getByRole('radio', { name: 'Fire' }).click();
  await pressButton(page, 'Pause');
  await captureScreen(page, 'meditation-paused');

  await pressButton(page, 'Back');
  await captureScreen(page, 'meditation-leave');
  await pressButton(page, 'Keep meditating');

  await page.getByRole('radio', { name: 'Forest' }).click();
  await pressButton(page, 'Resume');
  await page.clock.fastForward('10:00');
  await expect(page.getByText('Session complete')).toBeVisible();
  await captureScreen(page, 'meditation-complete');
});
