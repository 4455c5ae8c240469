import { expect } from '@playwright/test';
import { pressButton } from '../support/device';
import { captureScreen, test } from '../support/sceneTest';

test('feedback, online and offline', async ({ page, openScene }) => {
  const { setOnline } = await openScene();
  const messageField = page.getByLabel('Your message');
  await pressButton(page, 'Send feedback');
  await captureScreen(page, 'feedback-empty');

  await messageField.fill('Hello');
  await pressButton(page, 'Send');
  await captureScreen(page, 'feedback-invalid');

  await messageField.fill('Could the water reminder skip the hours when I’m in meetings?');
  await pressButton(page, 'Send');
  await expect(page.getByText('Thank you!')).toBeVisible();
  await captureScreen(page, 'feedback-sent');

  await pressButton(page, 'Write another');
  await setOnline(false);
  await messageField.fill('A thunderstorm would be a lovely seventh sound.');
  await captureScreen(page, 'feedback-offline');

  await pressButton(page, 'Send');
  await captureScreen(page, 'feedback-queued');
});
