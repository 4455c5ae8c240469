import { screen } from '@testing-library/react-native';
import { buildFoodEntries } from '../../../../packages/domain/test/builders/food';
import { buildNutritionTarget } from '../../../../packages/domain/test/builders/weight';
import { fillField, pressButton } from '../support/actions';
import { renderFoodScreen } from '../support/foodActions';

const TODAY = '2027-01-13';
const EGG_ROW = /^Egg, boiled, 155 kcal/;
const foodEntries = buildFoodEntries([
  { date: '2027-01-12', name: 'Soup', kcal: 210 },
  { date: TODAY },
]);

it('shows by how much the day exceeds the saved target', async () => {
  await renderFoodScreen({
    foodEntries: buildFoodEntries([{ date: TODAY, kcal: 3000 }]),
    nutritionTargets: [buildNutritionTarget()],
  });

  expect(await screen.findByLabelText('3,000 of 2,759 kcal')).toBeOnTheScreen();
  expect(screen.getByText('241 kcal over your target')).toBeOnTheScreen();
});

it('scenario 17: a correction accepts a decimal comma and surrounding spaces', async () => {
  const { user, getSyncedRecords } = await renderFoodScreen({ foodEntries });
  await pressButton(user, EGG_ROW);

  await fillField(user, 'Weight in g', '93,5');
  await fillField(user, 'Calories in kcal', '93,5');
  await fillField(user, 'Protein in g', ' 93.5 ');
  await pressButton(user, 'Save changes');

  expect(await getSyncedRecords('foodEntries')).toContainEqual(
    expect.objectContaining({ weightGrams: 93.5, kcal: 94, protein: 93.5, fat: 9.9, carbs: 1 }),
  );
});

it('scenario 17: a value out of range gets a message naming the range', async () => {
  const { user } = await renderFoodScreen({ foodEntries });
  await pressButton(user, EGG_ROW);

  await fillField(user, 'Weight in g', '0');
  await fillField(user, 'Fat in g', '9350');
  await pressButton(user, 'Save changes');

  expect(await screen.findByText('Enter a number from 1 to 10000 g.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number from 0 to 5000 g.')).toBeOnTheScreen();
});

it('restores a deleted entry on Undo', async () => {
  const { user, getSyncedRecords } = await renderFoodScreen({ foodEntries });
  await pressButton(user, EGG_ROW);
  await pressButton(user, 'Delete entry');
  expect(await getSyncedRecords('foodEntries')).toHaveLength(1);

  await pressButton(user, 'Undo');

  expect(await getSyncedRecords('foodEntries')).toHaveLength(2);
});

it('repeats a recent food with one tap, offline too', async () => {
  const { user, setOnline } = await renderFoodScreen({ foodEntries });
  await setOnline(false);

  await pressButton(user, /^Add Soup again/);

  expect(screen.getByLabelText('365 kcal')).toBeOnTheScreen();
});

it('scenario 5: the screen starts a new day after midnight', async () => {
  const { resumeAt } = await renderFoodScreen({ foodEntries, now: `${TODAY}T23:50:00` });

  await resumeAt('2027-01-14T07:00:00');

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

it('keeps earlier days readable after a lapse', async () => {
  const { user } = await renderFoodScreen({
    foodEntries,
    premiumUntil: '2027-01-01T00:00:00.000Z',
  });
  expect(await screen.findByText(/^Adding meals needs Premium/)).toBeOnTheScreen();

  await pressButton(user, 'Previous day');

  expect(screen.getByLabelText(/^Soup, 210 kcal/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(EGG_ROW)).not.toBeOnTheScreen();
});
