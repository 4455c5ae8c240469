import { addHours } from 'date-fns';
import { buildHabit, buildHabits } from '../../../../packages/domain/test/builders/habits';
import { buildSprint } from '../../../../packages/domain/test/builders/sprints';
import { openTab, pressButton } from '../support/device';
import { restartWithSettings } from '../support/restartWithSettings';
import { captureScreen, test } from '../support/sceneTest';
import { habitRecords } from './records/habits';
import { waterRecords } from './records/water';

const RECORDS = {
  ...habitRecords,
  ...waterRecords,
  sprints: [buildSprint({ startDate: '2027-01-03' })],
};

async function openReminders(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /^Reminders, /);
}

test('no reminders', async ({ page, openScene }) => {
  await openScene();
  await openReminders(page);
  await captureScreen(page, 'reminders-empty');
});

test('reminders with long names after a lapse', async ({ page, openScene }) => {
  await openScene({
    habits: buildHabits(5, {
      name: 'Twenty minutes of Spanish before my work',
      reminderTime: '08:15',
    }),
  });
  await openReminders(page);
  await captureScreen(page, 'reminders-read-only');
});

test('reminders with each permission', async ({ page, openScene }) => {
  await openScene({ plan: 'premium', ...RECORDS });
  await openReminders(page);
  await captureScreen(page, 'reminders');

  await restartWithSettings(page, { notificationPermission: 'denied' });
  await pressButton(page, /^Water, /);
  await captureScreen(page, 'water-permission-denied');
  await pressButton(page, 'Back');
  await openReminders(page);
  await captureScreen(page, 'reminders-permission-denied');

  await restartWithSettings(page, { notificationPermission: 'undetermined' });
  await page.getByText('Get reminders on this phone?').waitFor();
  await captureScreen(page, 'reminders-permission-offer');
  await pressButton(page, 'Not now');
  await openReminders(page);
  await captureScreen(page, 'reminders-permission-not-asked');
});

test('"Done" on yesterday’s reminder on the free plan', async ({ page, openScene }) => {
  await openScene({ habits: [buildHabit({ reminderTime: '21:00' })] });
  await restartWithSettings(page, { isMenuHidden: false });
  await page.getByLabel('Today tab').waitFor();
  await pressButton(page, 'Developer menu');
  await page.getByRole('button', { name: 'Deliver' }).first().click();
  await captureScreen(page, 'developer-menu');

  await page.clock.setSystemTime(addHours(new Date(), 15));
  await pressButton(page, 'Done');
  await pressButton(page, 'Close the developer menu');
  await page.getByText('See Premium').waitFor();
  await captureScreen(page, 'reminders-check-in-refused');
});
