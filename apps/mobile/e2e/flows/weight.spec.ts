import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/device';
import { test } from '../support/flowTest';

/** 20:25 on 10 November in New York. */
const NOW = '2026-11-11T01:25:00.000Z';

test.use({ timezoneId: 'America/New_York' });

test('scenario 1: an evening weight logged offline in New York syncs for the local date', async ({
  backend,
  openDevice,
}) => {
  await backend.setClock(NOW);
  const { page, setOnline } = await openDevice({
    now: NOW,
    session: await backend.signIn('weight@example.com'),
  });
  await setOnline(false);

  await openTab(page, 'Profile');
  await pressButton(page, 'Log weight');
  await page.getByLabel('Weight in kg').fill('93,5');
  await pressButton(page, 'Save weight');
  const pushResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await setOnline(true);
  await pushResponse;

  const { token } = await backend.signIn('weight@example.com');
  const { data } = await backend.httpClient.get('/sync', {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(data.changes).toMatchObject([
    { collection: 'weightEntries', record: { date: '2026-11-10', kg: 93.5 } },
  ]);
});
