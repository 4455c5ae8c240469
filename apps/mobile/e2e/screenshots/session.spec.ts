import { FORMAT_VERSION_KEY } from '../../src/store/storageKeys';
import { captureWithText } from '../support/captureWithText';
import { openTab, pressButton } from '../support/device';
import { restartWithSettings } from '../support/restartWithSettings';
import { captureScreen, SCENE_EMAIL, test } from '../support/sceneTest';
import { failStorageReads, writeStoredValues } from '../support/storage';
import { habitRecords } from './records/habits';
import { sprintRecords } from './records/sprint';

test('sign-in and first sync', async ({ page, openScene }) => {
  const { server } = await openScene({ isSignedOut: true, ...habitRecords });
  const codeField = page.getByLabel('Code', { exact: true });
  await captureWithText(page, 'Sign in or create an account', 'sign-in');

  server.failRequests('POST /auth/passkey/options', 'invalid_passkey');
  await pressButton(page, 'Use a passkey');
  await captureWithText(page, /Sign in with a code instead/, 'sign-in-passkey-refused');

  await page.reload();
  await page.getByLabel('E-mail address').fill('you@example');
  await pressButton(page, 'Send me a code');
  await captureWithText(page, /^Enter an address/, 'sign-in-invalid');

  await page.getByLabel('E-mail address').fill('busy@example.com');
  server.failRequests('POST /auth/code', 'rate_limited', { count: 1, retryAfterSeconds: 600 });
  await pressButton(page, 'Send me a code');
  await captureWithText(page, /too many codes/, 'sign-in-rate-limited');

  await page.getByLabel('E-mail address').fill(SCENE_EMAIL);
  await pressButton(page, 'Send me a code');
  await codeField.fill('482');
  await captureScreen(page, 'sign-in-code');

  server.failRequests('POST /auth/verify', 'invalid_code', { count: 1 });
  await codeField.fill('482913');
  await captureWithText(page, /wrong or has expired/, 'sign-in-wrong-code');

  server.failRequests('GET /sync', 'hang');
  await codeField.fill(server.getSignInCode(SCENE_EMAIL));
  await captureWithText(page, 'Getting everything ready', 'first-sync');

  server.clearFailures();
  server.failRequests('GET /sync', 'service_unavailable');
  await page.reload();
  await captureWithText(page, 'We couldn’t fetch your account', 'first-sync-error');

  server.clearFailures();
  await page.reload();
  await captureWithText(page, 'Skip the code next time', 'passkey-offer');

  await pressButton(page, 'Not now');
  server.revokeSessions(SCENE_EMAIL);
  await page.getByRole('checkbox').first().click();
  await captureWithText(page, 'Please sign in again', 'sign-in-expired');
});

test('storage errors', async ({ page, openScene }) => {
  await openScene({ isSignedOut: true });
  await page.getByLabel('E-mail address').waitFor();
  await writeStoredValues(page, { [FORMAT_VERSION_KEY]: '999' });
  await page.reload();
  await captureWithText(page, 'Moonlap needs an update', 'storage-newer-format');

  await failStorageReads(page, FORMAT_VERSION_KEY);
  await page.reload();
  await captureWithText(page, 'We couldn’t open your data', 'storage-unreadable');
});

test('a crash', async ({ page, openScene }) => {
  await openScene(sprintRecords);
  await page.evaluate(() =>
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('Simulated failure during a render');
      },
    }),
  );
  await openTab(page, 'Sprint');
  await captureWithText(page, 'Something went wrong', 'crash');
});

test('developer menu', async ({ page, openScene }) => {
  await openScene({ isSignedOut: true });
  await restartWithSettings(page, { isMenuHidden: false });
  await page.getByLabel('E-mail address').fill(SCENE_EMAIL);
  await pressButton(page, 'Send me a code');
  await page.getByText('Check your e-mail').waitFor();
  await pressButton(page, 'Developer menu');
  await captureWithText(page, /^Enter \d{6}$/, 'developer-menu-sign-in');

  await pressButton(page, 'premium@moonlap.test');
  await page.getByLabel('Today tab').waitFor();
});
