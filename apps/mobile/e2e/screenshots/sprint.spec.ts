import { expect, type Page } from '@playwright/test';
import { buildReflection } from '../../../../packages/domain/test/builders/sprints';
import { openTab, pressButton } from '../support/device';
import { captureScreen, test } from '../support/sceneTest';
import { habitRecords } from './records/habits';
import { buildRunningSprintRecords, pastSprintRecords, sprintRecords } from './records/sprint';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('the method and the first setup', async ({ page, openScene }) => {
  await openScene();
  await openTab(page, 'Sprint');
  await captureScreen(page, 'sprint-method');

  await pressButton(page, 'Start a sprint');
  await pressButton(page, 'Start sprint');
  await captureScreen(page, 'sprint-setup-missing-stakes');

  await page.getByLabel('Reward for finishing').fill('A weekend by the sea');
  await page.getByLabel('Price for quitting').fill('No coffee for a month');
  await pressButton(page, 'Start sprint');
  await captureScreen(page, 'sprint-day-1');

  await pressButton(page, 'Sprint options');
  await pressButton(page, 'Past sprints');
  await captureScreen(page, 'sprint-past-empty');
});

test('before the start', async ({ page, openScene }) => {
  await openScene({ plan: 'premium', ...habitRecords, ...buildRunningSprintRecords(-2) });
  await captureScreen(page, 'sprint-today-upcoming');
  await openTab(page, 'Sprint');
  await captureScreen(page, 'sprint-upcoming');
});

test('the action days, and quitting', async ({ page, openScene }) => {
  await openScene({ plan: 'premium', ...habitRecords, ...sprintRecords });
  const checkCircle = page.getByRole('checkbox', { name: /Guitar practice/ });
  await checkCircle.click();
  await captureScreen(page, 'sprint-today-offer');

  // The offer can expire during the capture, so a new check-in repeats it.
  await checkCircle.click();
  await checkCircle.click();

  await pressButton(page, 'Log time');
  await captureScreen(page, 'sprint-log-time');
  await page.getByLabel('Minutes', { exact: true }).fill('700');
  await pressButton(page, 'Add time');
  await captureScreen(page, 'sprint-log-time-invalid');
  await page.getByRole('button', { name: 'Close Log time' }).click({ position: { x: 20, y: 20 } });

  await openTab(page, 'Sprint');
  await captureScreen(page, 'sprint-action');
  await scrollToHeading(page, 'Time logged');
  await captureScreen(page, 'sprint-entries');

  await pressButton(page, /^Day 8,/);
  await captureScreen(page, 'sprint-day');
  await pressButton(page, 'Joy, 45 min');
  await captureScreen(page, 'sprint-edit-entry');
  await page
    .getByRole('button', { name: 'Close Edit entry' })
    .click({ position: { x: 20, y: 20 } });

  await pressButton(page, 'Sprint options');
  await captureScreen(page, 'sprint-options');
  await pressButton(page, 'Quit sprint');
  await captureScreen(page, 'sprint-quit-confirmation');
  await pressButton(page, 'Quit and pay the price');
  await captureScreen(page, 'sprint-quit');
});

test('reflection and finishing', async ({ page, openScene }) => {
  const records = buildRunningSprintRecords(23);
  await openScene({
    plan: 'premium',
    ...habitRecords,
    ...records,
    reflections: [buildReflection(records.sprints[0], { change: '' })],
  });
  await captureScreen(page, 'sprint-today-reflection');

  await openTab(page, 'Sprint');
  await captureScreen(page, 'sprint-reflection-form');
  await pressButton(page, /^Read your notes/);
  await captureScreen(page, 'sprint-reflection-notes');
  await page
    .getByRole('button', { name: 'Close Your notes' })
    .click({ position: { x: 20, y: 20 } });
  await pressButton(page, 'Back');
  await captureScreen(page, 'sprint-reflection');

  await pressButton(page, /^Open reflection/);
  await page.getByLabel('What will you change?').fill('Run before work, not after. '.repeat(180));
  await page.getByText(/^Shorten the long answer/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sprint-reflection-too-long');

  await page.getByLabel('What will you change?').fill('Run before work, not after.');
  await pressButton(page, 'Finish');
  await expect(page.getByRole('button', { name: 'Next sprint', exact: true })).toBeVisible();
  await captureScreen(page, 'sprint-completed');
});

test('an overdue reflection', async ({ page, openScene }) => {
  await openScene(buildRunningSprintRecords(40));
  await captureScreen(page, 'sprint-today-overdue');
  await openTab(page, 'Sprint');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sprint-overdue');
});

test('past sprints and the next setup', async ({ page, openScene }) => {
  await openScene({ plan: 'premium', ...habitRecords, ...pastSprintRecords });
  await openTab(page, 'Sprint');
  await captureScreen(page, 'sprint-between');

  await pressButton(page, 'See all');
  await captureScreen(page, 'sprint-past');
  await pressButton(page, /Set aside/);
  await captureScreen(page, 'sprint-summary-superseded');
  await pressButton(page, 'Back');

  await pressButton(page, /^2 – 29 Nov 2026/);
  await captureScreen(page, 'sprint-summary');
  await scrollToHeading(page, 'Against the sprint before');
  await captureScreen(page, 'sprint-summary-comparison');

  await pressButton(page, 'Next sprint');
  await pressButton(page, 'Decrease Joy hours');
  await page.getByLabel('Reward for finishing').fill('A weekend by the sea');
  await page.getByLabel('Price for quitting').fill('No coffee for a month');
  await captureScreen(page, 'sprint-setup-invalid-total');
});
