import { screen } from '@testing-library/react-native';
import { buildHabit, buildHabits } from '../../../../../packages/domain/test/builders/habits';
import { confirmSignOut, openAccountScreen, signInWithCode } from '../../support/accountActions';
import { openTab, pressButton } from '../../support/actions';
import { saveNewHabit, toggleHabit } from '../../support/habitActions';
import { advanceTime, renderApp, TEST_EMAIL } from '../../support/renderApp';

const habits = [buildHabit()];

function getStoredText({ services }) {
  return [...services.keyValueStorage.entries].flat().join('\n');
}

/** Saves a third habit offline, while another device fills the free plan. */
async function renderHabitPastTheLimit() {
  const allHabits = buildHabits(3);
  const app = await renderApp({ plan: 'free', habits: allHabits.slice(0, 2) });
  await app.setOnline(false);
  await saveNewHabit(app.user, { name: 'Stretch' });
  app.server.seedRecords(TEST_EMAIL, { habits: allHabits.slice(2) });
  return app;
}

describe('the sync status', () => {
  it('counts changes while offline, and says when they are saved', async () => {
    const { user, setOnline } = await renderApp({ habits });
    await setOnline(false);
    await toggleHabit(user, 'Read');
    await openTab(user, 'Profile');
    expect(await screen.findByText('Free plan · Offline, 1 change to send')).toBeOnTheScreen();

    await setOnline(true);

    expect(await screen.findByText('Free plan · All changes saved')).toBeOnTheScreen();
  });

  it('says that changes are safe when the server hangs', async () => {
    const { user, server } = await renderApp({ habits });
    server.failRequests('PUT /sync', 'hang');
    await toggleHabit(user, 'Read');
    await advanceTime(25_000);

    await openAccountScreen(user);

    expect(await screen.findByText(/Your changes are safe on this phone/)).toBeOnTheScreen();
  });
});

describe('the banner on Today', () => {
  it('shows a failed storage write until it succeeds', async () => {
    const { user, services } = await renderApp({ habits });
    services.keyValueStorage.failOperations('write');
    await toggleHabit(user, 'Read');
    expect(await screen.findByText(/can’t save to this phone/)).toBeOnTheScreen();

    services.keyValueStorage.setInterceptor(null);
    await advanceTime(30_000);

    expect(screen.queryByText(/can’t save to this phone/)).not.toBeOnTheScreen();
  });

  it('shows a wrong clock', async () => {
    const { user, server } = await renderApp({ habits });
    server.failRequests('PUT /sync', 'clock_mismatch');

    await toggleHabit(user, 'Read');

    expect(await screen.findByText(/Your phone’s date looks wrong/)).toBeOnTheScreen();
  });

  it('shows a notice of the server until it is dismissed', async () => {
    const { user, setOnline } = await renderHabitPastTheLimit();
    await setOnline(true);
    expect(await screen.findByText(/“Stretch” was archived/)).toBeOnTheScreen();

    await pressButton(user, 'Got it');

    expect(screen.queryByText(/“Stretch” was archived/)).not.toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('leaves nothing of the account on the phone', async () => {
    const app = await renderApp({ habits });

    await confirmSignOut(app.user);
    await advanceTime();

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('');
    expect(getStoredText(app)).not.toMatch(/accounts\/|Read|example\.com/);
  });

  it('warns of unsent changes and keeps them for the next sign-in', async () => {
    const app = await renderApp({ habits });
    await app.setOnline(false);
    await toggleHabit(app.user, 'Read');

    await confirmSignOut(app.user);
    expect(await screen.findByText(/We couldn’t send 1 change/)).toBeOnTheScreen();
    await pressButton(app.user, 'Sign out anyway');
    await screen.findByLabelText('E-mail address');
    await app.setOnline(true);
    await signInWithCode(app);

    expect(await app.getSyncedRecords('checkIns')).toHaveLength(1);
  });

  it('first shows what the last push changed', async () => {
    const { user, server, setOnline } = await renderHabitPastTheLimit();
    server.failRequests('PUT /sync', 'service_unavailable');
    await setOnline(true);
    await openTab(user, 'Profile');
    await pressButton(user, 'Sign out');
    server.clearFailures();

    await pressButton(user, 'Sign out');

    expect(await screen.findByText('Before you go')).toBeOnTheScreen();
    expect(screen.getByText(/“Stretch” was archived/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function confirmDeletion(user) {
    await openTab(user, 'Profile');
    await pressButton(user, 'Delete account');
    await pressButton(user, 'Delete everything');
    await advanceTime();
  }

  it('clears the server, the phone and its reminders', async () => {
    const app = await renderApp({ habits: [buildHabit({ reminderTime: '18:00' })] });
    await advanceTime();
    expect(app.services.notifier.getPending()).not.toEqual([]);

    await confirmDeletion(app.user);

    expect(app.server.hasUser(TEST_EMAIL)).toBe(false);
    expect(getStoredText(app)).not.toMatch(/accounts\/|Read|example\.com/);
    expect(app.services.notifier.getPending()).toEqual([]);
  });

  it('clears the phone when the response is lost', async () => {
    const app = await renderApp({ habits: [buildHabit()] });
    app.server.failRequests('DELETE /account', 'lost_response');

    await confirmDeletion(app.user);

    expect(getStoredText(app)).not.toMatch(/accounts\/|Read|example\.com/);
  });

  it('confirms the deletion on the sign-in screen', async () => {
    const { user } = await renderApp();

    await confirmDeletion(user);

    expect(
      screen.getByText('Your account and everything in it have been deleted.'),
    ).toBeOnTheScreen();
  });

  it('keeps everything while offline', async () => {
    const app = await renderApp({ habits });
    await app.setOnline(false);

    await confirmDeletion(app.user);

    expect(screen.getByText('We couldn’t delete your account')).toBeOnTheScreen();
    expect(getStoredText(app)).toContain('Read');
  });
});

describe('the passkey list', () => {
  async function renderPasskeys(prepare?) {
    const app = await renderApp({ prepare });
    await openTab(app.user, 'Profile');
    await pressButton(app.user, /^Passkeys/);
    return app;
  }

  it('adds a passkey named after the device', async () => {
    const { user } = await renderPasskeys();

    await pressButton(user, 'Add a passkey');

    expect(await screen.findByRole('button', { name: 'Remove iPhone' })).toBeOnTheScreen();
  });

  it('says when the device already has one', async () => {
    const { user } = await renderPasskeys(({ services }) =>
      services.passkeys.setFailure('alreadyRegistered'),
    );

    await pressButton(user, 'Add a passkey');

    expect(await screen.findByText(/already has a passkey/)).toBeOnTheScreen();
  });

  it('removes a passkey after a confirmation', async () => {
    const { user } = await renderPasskeys(({ server }) =>
      server.seedPasskey(TEST_EMAIL, { name: 'Pixel 9' }),
    );

    await pressButton(user, 'Remove Pixel 9');
    await pressButton(user, 'Remove');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('can be retried after it failed to load', async () => {
    const { user, server } = await renderPasskeys(({ server }) =>
      server.failRequests('GET /passkeys', 'disconnect'),
    );
    await screen.findByText('We couldn’t load your passkeys');
    server.clearFailures();

    await pressButton(user, 'Retry');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });
});
