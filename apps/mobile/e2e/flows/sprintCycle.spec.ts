import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { openTab, pressButton } from '../support/device';
import { test } from '../support/flowTest';
import { readStoredText } from '../support/storage';

const DAY_1 = '2027-01-03T09:00:00Z';
const DAY_12 = '2027-01-14T20:00:00Z';
const DAY_22 = '2027-01-24T09:00:00Z';
const ANSWERS = {
  'What did you do?': 'Читать 📚 every day.\nTwo books.',
  'What did you not do?': '<b>Guitar</b>',
  'Why?': '=1+1',
  'What will you change?': 'Run before work, not after.',
};

test('a whole cycle: setup, logs, reflection, a restart, Finish, the PDF and the next setup', async ({
  backend,
  openDevice,
}) => {
  await backend.setClock(DAY_1);
  const session = await backend.signIn('cycle@example.com');
  const { page, restartApp } = await openDevice({ session, now: DAY_1 });

  async function restartAt(now: string) {
    await backend.setClock(now);
    await restartApp(now);
    await openTab(page, 'Sprint');
  }

  async function logTime(sphere: string, minutes: number) {
    await pressButton(page, 'Log time');
    await page.getByRole('radio', { name: sphere }).click();
    await page.getByLabel('Minutes', { exact: true }).fill(String(minutes));
    await pressButton(page, `Add ${minutes} minutes of ${sphere}`);
  }

  async function listStatuses() {
    const { data } = await backend.httpClient.get('/sync', {
      params: { cursor: 0 },
      headers: { Authorization: `Bearer ${session.token}` },
    });
    return data.changes
      .filter(({ collection }) => collection === 'sprints')
      .map(({ record }) => record.status)
      .sort();
  }

  await test.step('day 1: set up and log', async () => {
    await pressButton(page, 'Start a sprint');
    await pressButton(page, 'Increase Drive hours');
    await pressButton(page, 'Decrease Joy hours');
    await page.getByLabel('Reward for finishing').fill('A weekend by the sea');
    await page.getByLabel('Price for quitting').fill('No coffee for a month');
    await pressButton(page, 'Start sprint');
    await expect(page.getByRole('heading', { name: 'Day 1 of 21' })).toBeVisible();
    await logTime('Drive', 90);
    await expect(page.getByText('1.5 of 11 h')).toBeVisible();
  });

  await test.step('day 12: log again', async () => {
    await restartAt(DAY_12);
    await logTime('Joy', 240);
    await expect(page.getByRole('img', { name: '5.5 of 30 hours logged' })).toBeVisible();
  });

  await test.step('day 22: answers survive a restart', async () => {
    await restartAt(DAY_22);
    for (const [question, answer] of Object.entries(ANSWERS)) {
      await page.getByLabel(question).fill(answer);
    }
    await expect.poll(() => readStoredText(page)).toContain(ANSWERS['What will you change?']);
    await restartApp();
    await openTab(page, 'Sprint');
    for (const [question, answer] of Object.entries(ANSWERS)) {
      await expect(page.getByLabel(question)).toHaveValue(answer);
    }
  });

  await test.step('the server holds the status reflection', async () => {
    await expect.poll(listStatuses).toEqual(['reflection']);
  });

  await test.step('finish and export', async () => {
    await pressButton(page, 'Finish');
    const downloadEvent = page.waitForEvent('download');
    await pressButton(page, 'Export PDF');
    const pdfPage = await page.context().browser()!.newPage();
    await pdfPage.setContent(await readFile(await (await downloadEvent).path(), 'utf8'));
    const pdfText = await pdfPage.locator('body').innerText();
    for (const text of [
      ...Object.values(ANSWERS),
      '1.5 of 11 h',
      '0 of 10 h',
      '4 of 9 h',
      'A weekend by the sea',
      'Completed',
    ]) {
      expect(pdfText).toContain(text);
    }
    await pdfPage.close();
  });

  await test.step('the next setup recalls the decision and the plan', async () => {
    await pressButton(page, 'Next sprint');
    await expect(page.getByText('“Run before work, not after.”').last()).toBeVisible();
    await pressButton(page, 'Use last plan: 11 / 10 / 9 h');
    await page.getByLabel('Reward for finishing').fill('New shoes');
    await page.getByLabel('Price for quitting').fill('A cold shower');
    await pressButton(page, 'Start sprint');
    await expect(page.getByText('0 of 11 h', { exact: true })).toBeVisible();
  });

  await test.step('the server holds both sprints', async () => {
    await expect.poll(listStatuses).toEqual(['action', 'completed']);
  });
});
