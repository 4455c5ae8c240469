import { expect } from '@playwright/test';
import { buildHabits } from '../../../../packages/domain/test/builders/habits';
import { pressButton } from '../support/device';
import { test } from '../support/flowTest';
import { test as sceneTest } from '../support/sceneTest';

const EMAIL = 'first-habit@example.com';
const NOW = '2027-01-14T09:00:00.000Z';

test('a check-in made offline survives a restart and reaches a second device', async ({
  backend,
  openDevice,
}) => {
  await backend.setClock(NOW);
  const { page, setOnline, restartApp } = await openDevice({ now: NOW });
  await page.getByLabel('E-mail address').fill(EMAIL);
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Code', { exact: true }).waitFor();
  await page.getByLabel('Code', { exact: true }).fill(await backend.getSignInCode(EMAIL));
  await pressButton(page, 'Not now');

  await pressButton(page, 'New habit');
  await page.getByLabel('Habit name').fill('Morning run');
  await pressButton(page, 'Save habit');
  await setOnline(false);
  await page.getByRole('checkbox', { name: /^Morning run/ }).click();
  await expect(page.getByRole('checkbox', { name: /^Morning run/ })).toBeChecked();
  await restartApp();
  await expect(page.getByRole('checkbox', { name: /^Morning run/ })).toBeChecked();

  const pushResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await setOnline(true);
  await pushResponse;
  const secondDevice = await openDevice({ now: NOW, session: await backend.signIn(EMAIL) });

  await expect(
    secondDevice.page.getByRole('checkbox', { name: 'Morning run, done, 1-day streak' }),
  ).toBeVisible();
});

sceneTest('dragging a habit changes the order on Today', async ({ page, openScene }) => {
  await openScene({ habits: buildHabits(3) });
  await pressButton(page, 'All habits');
  const handles = page.getByTestId('drag-handle');

  // The list ignores a drag until it has measured its rows, so the gesture may need repeating.
  await expect(async () => {
    await page.mouse.up();
    await handles.first().hover();
    const start = await handles.first().boundingBox();
    await page.mouse.down();
    await page.mouse.move(start.x + 20, start.y + 190, { steps: 30 });
    await expect
      .poll(async () => (await handles.nth(2).boundingBox()).y, { timeout: 3000 })
      .toBeLessThan(start.y + 100);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();
  await pressButton(page, 'Back');

  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName(/^Read,/);
});
