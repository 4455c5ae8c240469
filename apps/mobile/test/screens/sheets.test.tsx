import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildWaterSettings } from '../../../../packages/domain/test/builders/water';
import { fillField, openTab, pressButton } from '../support/actions';
import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';

async function openWeightSheet(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Profile');
  await pressButton(app.user, 'Log weight');
  return app;
}

it('dismisses a keyboard that would cover it', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Profile');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  await pressButton(user, 'Log weight');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('asks before a tap on the backdrop discards a draft', async () => {
  const { user } = await openWeightSheet();
  await fillField(user, 'Weight in kg', '80');

  await pressButton(user, 'Close Log weight');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes when a notification opens another screen', async () => {
  const { services } = await openWeightSheet({
    waterSettings: [buildWaterSettings({ remindersEnabled: true })],
  });
  const [notification] = services.notifier.getPending();

  await act(async () => void services.notifier.emitEvent('pressed', notification));
  await advanceTime(500);

  expect(screen.queryByText('Save weight', { includeHiddenElements: true })).not.toBeOnTheScreen();
});
