import { addDays, listDates } from '@moonlap/domain';
import {
  buildCheckIns,
  buildHabit,
  buildHabits,
} from '../../../../packages/domain/test/builders/habits';
import { buildWeightEntry } from '../../../../packages/domain/test/builders/weight';
import { HABIT_COLOURS } from '../../src/theme/tokens';
import { openTab, pressButton } from '../support/device';
import { captureScreen, SCENE_TODAY, test } from '../support/sceneTest';
import { failStorageReads } from '../support/storage';
import { checkIns, habitRecords, habits } from './records/habits';

test('statistics on Premium', async ({ page, openScene }) => {
  await openScene({ plan: 'premium', ...habitRecords });
  await openTab(page, 'Statistics');
  await captureScreen(page, 'statistics-premium');

  await page.getByRole('slider', { name: /^Activity/ }).click({ position: { x: 150, y: 55 } });
  await page.getByRole('slider', { name: /^Week by week/ }).click({ position: { x: 150, y: 55 } });
  await captureScreen(page, 'statistics-selected');
});

test('statistics on the free plan', async ({ page, openScene }) => {
  await openScene({
    habits: habits.slice(0, 3),
    checkIns: checkIns.filter(({ habitId }) => habitId !== habits[3].id),
  });
  await openTab(page, 'Statistics');
  await captureScreen(page, 'statistics-free');

  await page.getByRole('button', { name: /^Unlock full statistics/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-locked');
});

test('statistics of a new account', async ({ page, openScene }) => {
  await openScene();
  await openTab(page, 'Statistics');
  await captureScreen(page, 'statistics-empty');
});

test('statistics while the history loads', async ({ page, openScene }) => {
  const { restartApp } = await openScene({
    plan: 'premium',
    ...habitRecords,
    weightEntries: [buildWeightEntry('2026-07-06', 80)],
  });
  await failStorageReads(page, '/weightEntries/');
  await restartApp();
  await openTab(page, 'Statistics');
  await captureScreen(page, 'statistics-loading');

  await openTab(page, 'Profile');
  await captureScreen(page, 'weight-card-loading');
});

test('statistics on the first day', async ({ page, openScene }) => {
  const habit = buildHabit({ startDate: SCENE_TODAY });
  await openScene({
    plan: 'premium',
    habits: [habit],
    checkIns: buildCheckIns(habit, [SCENE_TODAY]),
  });
  await openTab(page, 'Statistics');
  await captureScreen(page, 'statistics-first-day');
});

test('statistics of 30 habits', async ({ page, openScene }) => {
  const manyHabits = buildHabits(30, { startDate: addDays(SCENE_TODAY, -1200) }).map(
    (habit, index) => ({ ...habit, colour: HABIT_COLOURS[index % HABIT_COLOURS.length].value }),
  );
  manyHabits[0].name = 'Write three pages before breakfast daily';
  await openScene({
    plan: 'premium',
    habits: manyHabits,
    checkIns: manyHabits.flatMap((habit, index) =>
      buildCheckIns(
        habit,
        listDates(addDays(SCENE_TODAY, -Math.floor(1200 / (index + 1))), SCENE_TODAY),
      ),
    ),
  });
  await openTab(page, 'Statistics');
  await page.getByRole('button', { name: 'Show all 30 habits' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-many-habits');

  await pressButton(page, 'Show all 30 habits');
  await page.getByRole('button', { name: 'Show fewer' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'statistics-all-streaks');
});
