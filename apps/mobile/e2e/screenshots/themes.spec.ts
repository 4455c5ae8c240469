import type { Page } from '@playwright/test';
import { openTab } from '../support/device';
import { captureScreen, test } from '../support/sceneTest';
import { habitRecords } from './records/habits';
import { sprintRecords } from './records/sprint';
import { waterRecords } from './records/water';

const DECORATED_THEMES = ['Katana', 'Winter', 'Halloween'];
const CHALLENGES = [
  { title: 'Walk every day', icon: '🚶', days: 30, participants: 214 },
  { title: 'No added sugar', icon: '🍬', days: 21, participants: 167 },
];

async function selectTheme(page: Page, name: string) {
  await openTab(page, 'Profile');
  await page.getByRole('radio', { name }).click();
}

for (const themeName of DECORATED_THEMES) {
  test(`every tab in ${themeName}`, async ({ page, openScene }) => {
    await openScene({
      plan: 'premium',
      ...habitRecords,
      ...sprintRecords,
      ...waterRecords,
      prepare: (server) => server.seedChallenges(CHALLENGES),
    });
    await selectTheme(page, themeName);

    for (const tabName of ['Profile', 'Today', 'Sprint', 'Statistics', 'Challenges'] as const) {
      await openTab(page, tabName);
      await captureScreen(page, `theme-${themeName}-${tabName}`.toLowerCase());
    }
  });
}

test('the art beside the longest date', async ({ page, openScene }) => {
  await openScene({ plan: 'premium', now: '2026-09-30T09:41:00Z' });

  for (const themeName of DECORATED_THEMES) {
    await selectTheme(page, themeName);
    await openTab(page, 'Today');
    await captureScreen(page, `theme-${themeName}-long-date`.toLowerCase());
  }
});

test('the picker after a subscription has lapsed', async ({ page, openScene }) => {
  await openScene({
    premiumUntil: '2027-01-01T00:00:00.000Z',
    themeChoices: [
      { id: 'theme-choice', themeId: 'katana', updatedAt: '2026-12-01T00:00:00.000Z' },
    ],
    prepare: (server) => server.setConfig({ activeThemes: ['winter'] }),
  });
  await openTab(page, 'Profile');
  await page.getByText(/comes back with Premium/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'theme-picker-lapsed');
});
