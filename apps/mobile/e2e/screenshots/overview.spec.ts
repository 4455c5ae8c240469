import { openTab } from '../support/device';
import { captureScreen, test } from '../support/sceneTest';
import { foodRecords } from './records/food';
import { habitRecords } from './records/habits';
import { sprintRecords } from './records/sprint';
import { waterRecords } from './records/water';
import { weightRecords } from './records/weight';

test('Today and Profile with every kind of record', async ({ page, openScene }) => {
  await openScene({
    plan: 'premium',
    ...habitRecords,
    ...sprintRecords,
    ...waterRecords,
    ...foodRecords,
    ...weightRecords,
  });
  await captureScreen(page, 'today');

  await openTab(page, 'Profile');
  await captureScreen(page, 'profile');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');
});
