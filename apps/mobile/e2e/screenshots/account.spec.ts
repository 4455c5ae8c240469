import { buildHabit, buildHabitId } from '../../../../packages/domain/test/builders/habits';
import { captureWithText } from '../support/captureWithText';
import { openTab, pressButton } from '../support/device';
import { SCENE_EMAIL, test } from '../support/sceneTest';
import { failStorageWrites } from '../support/storage';
import { habitRecords, habits } from './records/habits';

test('an account from upgrade to deletion', async ({ page, openScene }) => {
  await openScene({ plan: 'free', habits: habits.slice(0, 3) });
  await openTab(page, 'Profile');
  await captureWithText(page, /All changes saved/, 'account-card');
  await pressButton(page, 'Upgrade');
  await captureWithText(page, 'Get Premium', 'paywall');

  await pressButton(page, 'Get Premium');
  await page.getByText('Welcome to Premium!').waitFor();
  await page.getByText('Welcome to Premium!').waitFor({ state: 'hidden' });
  await captureWithText(page, /^Premium until/, 'account-card-premium');
  await pressButton(page, /^Account,/);
  await captureWithText(page, 'Premium, yearly', 'account-premium');

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'Delete your account?', 'account-delete');
  await pressButton(page, 'Delete everything');
  await captureWithText(page, /have been deleted/, 'account-deleted');
});

test('account after a lapse, offline', async ({ page, openScene }) => {
  const { setOnline } = await openScene({
    premiumUntil: '2027-01-12T00:00:00.000Z',
    ...habitRecords,
  });
  await setOnline(false);
  await page.getByRole('checkbox').first().click();
  await openTab(page, 'Profile');
  await pressButton(page, /^Account,/);
  await captureWithText(page, 'Premium ended', 'account-offline');

  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Sign out?', 'account-sign-out');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Not everything is sent yet', 'account-sign-out-unsent');
});

test('passkeys', async ({ page, openScene }) => {
  const { server } = await openScene({
    prepare: (server) => server.failRequests('GET /passkeys', 'disconnect'),
  });
  await openTab(page, 'Profile');
  await pressButton(page, /^Passkeys/);
  await captureWithText(page, 'We couldn’t load your passkeys', 'passkeys-error');

  server.clearFailures();
  await pressButton(page, 'Retry');
  await captureWithText(page, 'No passkeys yet', 'passkeys-empty');

  server.seedPasskey(SCENE_EMAIL, {
    name: 'iPhone',
    createdAt: '2026-11-03T10:00:00.000Z',
    lastUsedAt: '2027-01-09T10:00:00.000Z',
  });
  server.seedPasskey(SCENE_EMAIL, { name: 'Pixel 9' });
  await pressButton(page, 'Back');
  await pressButton(page, /^Passkeys/);
  await captureWithText(page, 'Pixel 9', 'passkeys');
});

test('problems on Today', async ({ page, openScene }) => {
  const { server, setOnline } = await openScene({ plan: 'free', habits: habits.slice(0, 2) });
  await setOnline(false);
  await pressButton(page, 'Add a habit');
  await page.getByLabel('Habit name').fill('Stretch');
  await pressButton(page, 'Save habit');
  server.seedRecords(SCENE_EMAIL, {
    habits: [buildHabit({ id: buildHabitId(20), name: 'Journal' })],
  });
  await setOnline(true);
  await captureWithText(page, /was archived/, 'today-sync-notice');

  await pressButton(page, 'Got it');
  server.failRequests('PUT /sync', 'clock_mismatch');
  await page.getByRole('checkbox').first().click();
  await captureWithText(page, /date looks wrong/, 'today-wrong-clock');

  await failStorageWrites(page);
  await page.getByRole('checkbox').first().click();
  await captureWithText(page, /can’t save to this phone/, 'today-storage-full');
});
