import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('acceptance check 9: the calculator gives 2759 kcal and 144 g protein', async () => {
  const { user, getSyncedRecords } = await renderApp();
  await openTab(user, 'Profile');
  await pressButton(user, 'Calorie calculator');

  await pressControl(user, 'radio', 'Male');
  await fillField(user, 'Age', '30');
  await fillField(user, 'Height in cm', '180');
  await fillField(user, 'Weight in kg', '80');
  await pressControl(user, 'radio', /^Moderately active/);
  await pressControl(user, 'radio', 'Keep');
  await pressButton(user, 'Calculate');

  expect(await screen.findByLabelText('2,759 kcal')).toBeOnTheScreen();
  expect(screen.getByLabelText('Protein, 144 g')).toBeOnTheScreen();
  expect(await getSyncedRecords('nutritionTargets')).toMatchObject([
    { activity: 1.55, kcal: 2759, proteinG: 144, fatG: 72, carbsG: 384 },
  ]);
});
