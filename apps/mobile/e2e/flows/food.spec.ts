import { expect } from '@playwright/test';
import { pressButton } from '../support/device';
import { test } from '../support/flowTest';

const EMAIL = 'food@example.com';
/** 20:25 on 10 November in New York. */
const NOW = '2026-11-11T01:25:00.000Z';

test.use({ timezoneId: 'America/New_York' });

test('scenario 1: a meal typed in the evening in New York reaches the totals of the local date', async ({
  backend,
  openDevice,
}) => {
  await backend.setClock(NOW);
  const session = await backend.signIn(EMAIL);
  await backend.setPremium(EMAIL, '2027-11-11T00:00:00.000Z');
  const { page } = await openDevice({ now: NOW, session });

  await pressButton(page, 'Food, 0 kcal');
  await pressButton(page, 'Describe');
  await page.getByLabel('What did you have?').fill('2 boiled eggs and 100 g banana');
  await pressButton(page, 'Estimate');
  const pushResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  // USDA: 155 kcal in 100 g of boiled egg, and 89 kcal in 100 g of banana.
  await pressButton(page, 'Add 244 kcal to today');

  await expect(page.getByLabel('244 kcal', { exact: true })).toBeVisible();
  await expect(page.getByLabel('Protein, 14 g')).toBeVisible();
  await pushResponse;
  const { data } = await backend.httpClient.get('/sync', {
    headers: { Authorization: `Bearer ${session.token}` },
  });
  expect(data.changes).toMatchObject([
    { collection: 'foodEntries', record: { date: '2026-11-10', kcal: 155 } },
    { collection: 'foodEntries', record: { date: '2026-11-10', kcal: 89 } },
  ]);
});
