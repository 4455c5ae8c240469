import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../support/actions';
import { advanceTime, renderApp, TEST_EMAIL } from '../support/renderApp';

it('acceptance check 12: feedback written offline is queued, then sent on reconnecting', async () => {
  const { user, server, setOnline } = await renderApp();
  await setOnline(false);

  await pressButton(user, 'Send feedback');
  await fillField(user, 'Your message', 'Please add a thunderstorm sound.');
  await pressButton(user, 'Send');
  await advanceTime();

  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(server.getFeedback(TEST_EMAIL)).toEqual([]);

  await setOnline(true);
  await advanceTime();

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(server.getFeedback(TEST_EMAIL)).toMatchObject([
    { message: 'Please add a thunderstorm sound.' },
  ]);
});
