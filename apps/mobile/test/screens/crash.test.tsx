import { screen } from '@testing-library/react-native';
import { buildHabit } from '../../../../packages/domain/test/builders/habits';
import * as habitStats from '../../src/components/habits/detail/HabitStats';
import { pressButton } from '../support/actions';
import { findCheckbox } from '../support/habitActions';
import { renderApp } from '../support/renderApp';

const renderError = new Error('Injected render failure');

async function openFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(habitStats, 'HabitStats').mockImplementation(() => {
    throw renderError;
  });
  const app = await renderApp({ habits: [buildHabit()] });
  await pressButton(app.user, 'Open Read');
  return app;
}

it('reports a screen that fails to render', async () => {
  const { services } = await openFailingScreen();

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
});

it('leads back to Today with the records intact', async () => {
  const { user } = await openFailingScreen();

  await pressButton(user, 'Back to Today');

  expect(await findCheckbox('Read')).toBeOnTheScreen();
});
