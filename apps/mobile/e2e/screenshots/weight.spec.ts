import {
  buildDailyWeightEntries,
  buildWeightEntry,
} from '../../../../packages/domain/test/builders/weight';
import { openTab, pressButton } from '../support/device';
import { captureScreen, SCENE_TODAY, test } from '../support/sceneTest';
import { weightRecords } from './records/weight';

test('weight over three months', async ({ page, openScene }) => {
  await openScene(weightRecords);
  await openTab(page, 'Profile');
  await captureScreen(page, 'weight-card');

  await pressButton(page, /^All entries/);
  await captureScreen(page, 'weight');

  await page.getByRole('slider', { name: /^Weight chart/ }).click({ position: { x: 150, y: 60 } });
  await captureScreen(page, 'weight-selected');

  await pressButton(page, /^80.0 kg, Yesterday/);
  await captureScreen(page, 'weight-edit');

  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'weight-deleted');
});

test('the first weight', async ({ page, openScene }) => {
  await openScene();
  await openTab(page, 'Profile');
  await captureScreen(page, 'weight-card-empty');

  await pressButton(page, 'Log weight');
  await page.getByLabel('Weight in kg').fill('935');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'weight-invalid');

  await page.getByLabel('Weight in kg').fill('93,5');
  await pressButton(page, 'Save weight');
  await captureScreen(page, 'weight-card-one-entry');

  await pressButton(page, 'Log weight');
  await captureScreen(page, 'weight-replace');
});

test('weight over ten years', async ({ page, openScene }) => {
  const getKg = (index: number) =>
    Math.round(1040 - index / 18 + 45 * Math.sin(index / 190) + 6 * Math.sin(index * 1.7)) / 10;
  await openScene({ weightEntries: buildDailyWeightEntries(SCENE_TODAY, 3653, getKg) });
  await openTab(page, 'Profile');
  await pressButton(page, /^All entries/);
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('slider', { name: /^Weight chart/ }).click({ position: { x: 220, y: 60 } });
  await captureScreen(page, 'weight-ten-years');

  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await captureScreen(page, 'weight-month');
});

test('weight after a long gap', async ({ page, openScene }) => {
  await openScene({ weightEntries: [buildWeightEntry('2025-03-02', 71.2)] });
  await openTab(page, 'Profile');
  await pressButton(page, /^All entries/);
  await page.getByRole('radio', { name: 'Year' }).click();
  await captureScreen(page, 'weight-empty-period');

  await pressButton(page, /^71.2 kg/);
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'weight-empty');
});

test('the calorie calculator', async ({ page, openScene }) => {
  await openScene({ weightEntries: weightRecords.weightEntries });
  await openTab(page, 'Profile');
  await pressButton(page, 'Calorie calculator');
  await pressButton(page, 'Calculate');
  await captureScreen(page, 'calculator-invalid');

  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByLabel('Age', { exact: true }).fill('30');
  await page.getByLabel('Height in cm').fill('180');
  await page.getByRole('radio', { name: /^Moderately active/ }).click();
  await captureScreen(page, 'calculator');

  await pressButton(page, 'Calculate');
  await captureScreen(page, 'calculator-result');

  await pressButton(page, 'Recalculate');
  await page.getByLabel('Age', { exact: true }).fill('15');
  await page.getByRole('radio', { name: 'Lose' }).click();
  await pressButton(page, 'Calculate');
  await captureScreen(page, 'calculator-warning');
});
