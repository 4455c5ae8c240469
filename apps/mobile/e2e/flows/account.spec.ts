import { createApiClient } from '@moonlap/api-client';
import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from '../support/device';
import { test } from '../support/flowTest';
import { readStoredText } from '../support/storage';

async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

test('a passkey added from the offer signs in until it is removed', async ({
  backend,
  openDevice,
}) => {
  const email = 'passkey@example.com';
  const { page } = await openDevice();
  await addVirtualAuthenticator(page);
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Code', { exact: true }).waitFor();
  await page.getByLabel('Code', { exact: true }).fill(await backend.getSignInCode(email));
  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();

  await signOut(page);
  await pressButton(page, 'Use a passkey');
  await openTab(page, 'Profile');
  await expect(page.getByText(email)).toBeVisible();

  await pressButton(page, 'Passkeys, 1');
  await expect(page.getByText(/Last used/)).toBeVisible();
  await pressButton(page, 'Remove Browser');
  await pressButton(page, 'Remove');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await pressButton(page, 'Back');
  await signOut(page);
  await pressButton(page, 'Use a passkey');
  await expect(
    page.getByText('Moonlap doesn’t know that passkey. Sign in with a code instead.'),
  ).toBeVisible();
});

test('deleting the account clears the server and the phone, and ends every session', async ({
  backend,
  openDevice,
}) => {
  const email = 'leaving@example.com';
  const otherDeviceApi = createApiClient(backend.httpClient, await backend.signIn(email));
  const { page } = await openDevice({ session: await backend.signIn(email) });
  await pressButton(page, 'New habit');
  await page.getByLabel('Habit name').fill('Morning run');
  await pressButton(page, 'Save habit');
  await expect.poll(async () => (await otherDeviceApi.pullChanges(0)).changes).toHaveLength(1);

  await openTab(page, 'Profile');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete everything');

  await expect(page.getByText('Sign in or create an account')).toBeVisible();
  await expect.poll(() => readStoredText(page)).not.toMatch(/Morning run|leaving@|token/);
  await expect(otherDeviceApi.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
  const newAccountApi = createApiClient(backend.httpClient, await backend.signIn(email));
  expect((await newAccountApi.pullChanges(0)).changes).toEqual([]);
});
