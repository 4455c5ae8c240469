import type { FoodScan } from '@moonlap/api-client';
import type { Page } from '@playwright/test';
import { buildNutritionTarget } from '../../../../packages/domain/test/builders/weight';
import { BROWSER_SETTINGS_KEY } from '../../dev/browserSettings';
import { DEFAULT_FOOD_SCAN } from '../../dev/memoryServer/routes/foodRoutes';
import { captureWithText } from '../support/captureWithText';
import { pressButton } from '../support/device';
import { captureScreen, SCENE_EMAIL, test } from '../support/sceneTest';
import { foodRecords } from './records/food';

const SCAN_ROUTE = 'POST /food/scan';
const TYPICAL_ACCOUNT = {
  plan: 'premium' as const,
  ...foodRecords,
  nutritionTargets: [buildNutritionTarget()],
};

const MEAL_IMAGE = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
  <rect width="1600" height="1200" fill="#8A6A4F"/>
  <text x="800" y="780" font-size="520" text-anchor="middle">🍝</text>
</svg>`;

const PASTA = {
  portion: '1 plate',
  weightGrams: 350,
  kcal: 520,
  protein: 24.5,
  fat: 16.8,
  carbs: 66.2,
};
const PHOTO_SCAN: FoodScan = {
  items: [
    {
      name: 'Spaghetti bolognese',
      ...PASTA,
      alternatives: ['Pasta with tomato sauce', 'Carbonara', 'Chow mein', 'Pad thai'].map(
        (name) => ({ name, ...PASTA }),
      ),
    },
  ],
  unrecognised: [],
};

async function chooseMealImage(page: Page, buttonName: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'meal.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(MEAL_IMAGE),
  });
}

async function denyCamera(page: Page) {
  await page.evaluate((key) => {
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), isCameraDenied: true });
  }, BROWSER_SETTINGS_KEY);
}

test('a described meal', async ({ page, openScene }) => {
  const { server } = await openScene(TYPICAL_ACCOUNT);
  await pressButton(page, /^Food, /);
  await captureScreen(page, 'food');

  await pressButton(page, 'Describe');
  await page.getByLabel('What did you have?').fill('2 eggs and a slice of toast');
  await captureScreen(page, 'food-describe');

  await pressButton(page, 'Estimate');
  await captureWithText(page, 'Add 233 kcal to today', 'food-result');

  await pressButton(page, /^Egg, boiled/);
  await page.getByLabel('Weight in g').fill('150');
  await captureScreen(page, 'food-edit');

  await page.getByLabel('Fat in g').fill('9350');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'food-edit-invalid');

  await page.getByLabel('Fat in g').fill('9,5');
  await pressButton(page, 'Save changes');
  server.setNextScan({ ...DEFAULT_FOOD_SCAN, unrecognised: ['nan’s special'] });
  await pressButton(page, /^Edit the description/);
  await page.getByLabel('What did you have?').fill('2 eggs, a slice of toast and nan’s special');
  await pressButton(page, 'Estimate again');
  await captureWithText(page, /^We didn’t recognise/, 'food-unrecognised');

  await pressButton(page, 'Library');
  await captureScreen(page, 'food-replace');
});

test('a photographed meal', async ({ page, openScene }) => {
  const { server } = await openScene(TYPICAL_ACCOUNT);
  await pressButton(page, /^Food, /);
  await pressButton(page, 'Camera');
  await captureScreen(page, 'food-camera');

  server.failRequests(SCAN_ROUTE, 'hang', { count: 1 });
  await chooseMealImage(page, 'Take photo');
  await captureWithText(page, 'Looking at your photo…', 'food-scanning');
  await captureWithText(page, 'Try again or describe in text', 'food-timeout');

  server.failRequests(SCAN_ROUTE, 'scanner_busy', { count: 1 });
  await pressButton(page, 'Try again');
  await captureWithText(page, /^The scanner is busy/, 'food-busy');

  server.setNextScan({ items: [], unrecognised: [] });
  await pressButton(page, 'Try again');
  await captureWithText(page, 'No food found', 'food-not-found');

  server.setNextScan(PHOTO_SCAN);
  await chooseMealImage(page, 'Library');
  await captureWithText(page, 'Add 520 kcal to today', 'food-photo-result');
});

test('the log', async ({ page, openScene }) => {
  const { server, setOnline } = await openScene(TYPICAL_ACCOUNT);
  await pressButton(page, /^Food, /);
  await pressButton(page, 'Previous day');
  await captureScreen(page, 'food-over-target');

  await pressButton(page, 'Back to today');
  await denyCamera(page);
  await pressButton(page, 'Camera');
  await captureScreen(page, 'food-camera-denied');

  await setOnline(false);
  await pressButton(page, /^Chicken and rice/);
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'food-offline-deleted');

  await pressButton(page, 'Undo');
  await setOnline(true);
  await pressButton(page, 'Describe');
  await page.getByLabel('What did you have?').fill('a bowl of lentil soup');
  server.setPremiumUntil(SCENE_EMAIL, '2027-01-13T00:00:00.000Z');
  await pressButton(page, 'Estimate');
  await captureWithText(page, 'Your Premium has ended', 'food-premium-ended');

  await pressButton(page, 'Discard this scan');
  await captureWithText(page, /^Adding meals needs Premium/, 'food-lapsed');
});

test('the free plan', async ({ page, openScene }) => {
  await openScene();
  await pressButton(page, 'Food, Premium');
  await captureScreen(page, 'food-locked');

  await pressButton(page, 'Unlock with Premium');
  await pressButton(page, 'Get Premium');
  await captureWithText(page, 'Nothing logged yet', 'food-empty');

  await pressButton(page, 'Set your daily targets');
  await captureWithText(page, 'Calorie calculator', 'food-calculator');
});
