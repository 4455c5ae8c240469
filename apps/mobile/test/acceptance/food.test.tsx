import { screen } from '@testing-library/react-native';
import { buildFoodEntries } from '../../../../packages/domain/test/builders/food';
import { pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

it('acceptance check 11: offline, capture is disabled with a notice and the log still shows', async () => {
  const { user, setOnline } = await renderApp({
    plan: 'premium',
    foodEntries: buildFoodEntries([{ date: '2027-01-13' }]),
  });
  await setOnline(false);

  await pressButton(user, 'Food, 155 kcal');

  expect(await screen.findByText('You’re offline. Scanning needs a connection.')).toBeOnTheScreen();
  for (const name of ['Camera', 'Library', 'Describe']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  expect(screen.getByRole('button', { name: /^Egg, boiled, 155 kcal/ })).toBeOnTheScreen();
});
