import { buildHabit } from '../../../../packages/domain/test/builders/habits';
import { buildWaterDay, buildWaterSettings } from '../../../../packages/domain/test/builders/water';
import { pressButton } from '../support/device';
import { captureScreen, SCENE_TODAY, test } from '../support/sceneTest';
import { waterRecords } from './records/water';

test('water on the first day', async ({ page, openScene }) => {
  await openScene();
  await pressButton(page, /^Water, /);
  await captureScreen(page, 'water-empty');

  for (let count = 0; count < 3; count += 1) {
    await pressButton(page, 'Add a glass');
  }
  await captureScreen(page, 'water-low');
});

test('water in a typical week', async ({ page, openScene }) => {
  await openScene({ ...waterRecords, habits: [buildHabit()] });

  await pressButton(page, /^Water, /);
  await captureScreen(page, 'water');

  await pressButton(page, /^Quiet hours/);
  await captureScreen(page, 'water-quiet-hours');
});

test('water at the limits', async ({ page, openScene }) => {
  await openScene({
    habits: [buildHabit()],
    waterSettings: [
      buildWaterSettings({
        goal: 20,
        remindersEnabled: true,
        intervalHours: 1,
        quietStart: '07:00',
      }),
    ],
    waterDays: [buildWaterDay({ date: SCENE_TODAY, glasses: 50, goal: 20 })],
  });
  await captureScreen(page, 'water-widget-goal-met');

  await pressButton(page, /^Water, /);
  await captureScreen(page, 'water-goal-met');

  await pressButton(page, /^Quiet hours/);
  await captureScreen(page, 'water-no-quiet-hours');
});
