import { addDays, listDates } from '@moonlap/domain';
import { expect } from '@playwright/test';
import {
  buildCheckIns,
  buildHabit,
  buildHabitId,
  buildHabits,
} from '../../../../packages/domain/test/builders/habits';
import { pressButton } from '../support/device';
import { captureScreen, SCENE_TODAY, test } from '../support/sceneTest';
import { habitRecords, habits } from './records/habits';

test('first launch and the editor', async ({ page, openScene }) => {
  await openScene();
  await captureScreen(page, 'today-first-launch');

  await pressButton(page, 'New habit');
  await pressButton(page, 'Save habit');
  await expect(page.getByText('Give your habit a name.')).toBeVisible();
  await captureScreen(page, 'habit-editor-invalid');

  await page.getByLabel('Habit name').fill('Morning run');
  await page.getByRole('radio', { name: 'Orange' }).click();
  for (const name of ['Tuesday', 'Thursday', 'Saturday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await page.getByRole('radio', { name: 'Drive' }).click();
  await captureScreen(page, 'habit-editor');

  await page.getByRole('radio', { name: 'Every few days' }).click();
  await pressButton(page, 'More icons');
  await captureScreen(page, 'habit-editor-icons');
  await page.getByRole('radio', { name: 'Cycling icon' }).click();
  await pressButton(page, 'Close');
  await captureScreen(page, 'habit-editor-discard');
});

test('detail, notes and breaks', async ({ page, openScene }) => {
  await openScene({ plan: 'premium', ...habitRecords });

  await pressButton(page, 'Open Read 20 pages');
  await captureScreen(page, 'habit-detail');
  await pressButton(page, /^Note of 12 January/);
  await captureScreen(page, 'habit-note');
  await pressButton(page, 'Save note');
  await pressButton(page, 'Delete habit');
  await captureScreen(page, 'habit-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await pressButton(page, 'Open Morning run');
  await pressButton(page, 'Take a break');
  await page.getByRole('radio', { name: '1 week' }).click();
  await captureScreen(page, 'habit-break');
  await pressButton(page, 'Pause for 7 days');
  await captureScreen(page, 'habit-detail-break');
});

test('all habits after a lapse', async ({ page, openScene }) => {
  const archivedHabit = buildHabit({
    id: buildHabitId(9),
    name: 'Cold shower',
    icon: '🚿',
    colour: '#2E9BF0',
    archived: true,
  });
  await openScene({
    premiumUntil: '2027-01-12T00:00:00.000Z',
    ...habitRecords,
    habits: [...habits, archivedHabit],
  });
  await captureScreen(page, 'today-read-only');

  await pressButton(page, 'All habits');
  await captureScreen(page, 'all-habits');
  await pressButton(page, 'Pause all habits, For illness or travel');
  await pressButton(page, 'Skip today');
  await pressButton(page, 'Back');
  await captureScreen(page, 'today-on-a-break');
});

test('extremes', async ({ page, openScene }) => {
  const startDate = addDays(SCENE_TODAY, -1233);
  const [first, ...others] = buildHabits(30, { startDate });
  const longHabit = { ...first, name: 'Practise Portuguese irregular verb forms' };
  await openScene({
    plan: 'premium',
    habits: [longHabit, ...others],
    checkIns: buildCheckIns(longHabit, listDates(startDate, SCENE_TODAY)),
  });
  await captureScreen(page, 'today-extremes');

  await pressButton(page, `Open ${longHabit.name}`);
  await captureScreen(page, 'habit-detail-extremes');
});
