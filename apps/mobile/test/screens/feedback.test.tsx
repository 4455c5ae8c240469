import { screen } from '@testing-library/react-native';
import { fillField, pressButton, type User } from '../support/actions';
import { advanceTime, renderApp, TEST_EMAIL, type RenderedApp } from '../support/renderApp';

const MESSAGE = 'Читать 📚 <b> =1+1';
const SYNC_INTERVAL_MS = 65_000;

async function openFeedback() {
  const app = await renderApp();
  await pressButton(app.user, 'Send feedback');
  return app;
}

async function sendMessage(user: User, message: string) {
  await fillField(user, 'Your message', message);
  await pressButton(user, 'Send');
}

function listReceivedMessages({ server }: RenderedApp) {
  return server.getFeedback(TEST_EMAIL).map(({ message }) => message);
}

it.each([
  ['short', '  Too short  ', 'Tell us a little more: at least 10 characters.'],
  ['long', 'a'.repeat(2001), 'Keep it to 2000 characters or fewer.'],
])('names the limit beside a message that is too %s', async (_, message, expected) => {
  const { user } = await openFeedback();

  await sendMessage(user, message);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('asks before a draft is discarded', async () => {
  const { user } = await openFeedback();
  await fillField(user, 'Your message', MESSAGE);

  await pressButton(user, 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('sends a message that was queued before a restart', async () => {
  const app = await openFeedback();
  await app.setOnline(false);
  await sendMessage(app.user, MESSAGE);

  await app.restartApp();
  await app.setOnline(true);
  await advanceTime();

  expect(listReceivedMessages(app)).toEqual([MESSAGE]);
});

it('delivers a message once when the response is lost', async () => {
  const app = await openFeedback();
  app.server.failRequests('POST /feedback', 'lost_response', { count: 1 });

  await sendMessage(app.user, MESSAGE);
  await advanceTime(SYNC_INTERVAL_MS);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
  expect(listReceivedMessages(app)).toEqual([MESSAGE]);
});

it('keeps a refused message readable and sends the next one', async () => {
  const app = await openFeedback();
  app.server.failRequests('POST /feedback', 'invalid_request', { count: 1 });
  await app.setOnline(false);
  await sendMessage(app.user, 'The first message');
  await pressButton(app.user, 'Write another');
  await sendMessage(app.user, 'The second message');
  await pressButton(app.user, 'Write another');

  await app.setOnline(true);
  await advanceTime();

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText('The first message')).toBeOnTheScreen();
  expect(listReceivedMessages(app)).toEqual(['The second message']);
});
