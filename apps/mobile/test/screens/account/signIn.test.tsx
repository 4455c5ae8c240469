import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildHabit, buildHabits } from '../../../../../packages/domain/test/builders/habits';
import { FORMAT_VERSION_KEY } from '../../../src/store/storageKeys';
import { FAKE_CREDENTIAL_ID } from '../../fakes/fakePasskeys';
import { enterCode, requestCode, signInWithCode } from '../../support/accountActions';
import { pressButton } from '../../support/actions';
import { findCheckbox, toggleHabit } from '../../support/habitActions';
import { advanceTime, renderApp, TEST_EMAIL } from '../../support/renderApp';

const OFFER_TITLE = 'Skip the code next time';

async function renderCodeStep(options = {}) {
  const app = await renderApp({ isSignedOut: true, ...options });
  await requestCode(app.user);
  await screen.findByLabelText('Code');
  return { ...app, code: app.server.getSignInCode(TEST_EMAIL) };
}

function findTodayTab() {
  return screen.findByLabelText('Today tab', { includeHiddenElements: true });
}

describe('the address', () => {
  it('names the problem with a malformed address', async () => {
    const { user } = await renderApp({ isSignedOut: true });

    await requestCode(user, 'you@example');

    expect(await screen.findByText('Enter an address like you@example.com.')).toBeOnTheScreen();
  });

  it('stays in the field when the mail cannot be sent', async () => {
    const { user, server } = await renderApp({ isSignedOut: true });
    server.failRequests('POST /auth/code', 'mail_failed');

    await requestCode(user);

    expect(await screen.findByText(/We couldn’t send the e-mail/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_EMAIL);
  });

  it('cannot be sent again until Retry-After has passed', async () => {
    const { user, server } = await renderApp({ isSignedOut: true });
    server.failRequests('POST /auth/code', 'rate_limited', { retryAfterSeconds: 3 });

    await requestCode(user);
    expect(await screen.findByRole('button', { name: 'Try again in 3 seconds' })).toBeDisabled();
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeEnabled();
  });
});

describe('the code', () => {
  it('signs in when it is pasted with spaces', async () => {
    const { code } = await renderCodeStep();

    await enterCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('is cleared with a message when it is wrong', async () => {
    const { code } = await renderCodeStep();

    await enterCode(code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(/That code is wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('is kept for another try when the server is unreachable', async () => {
    const { user, server, code } = await renderCodeStep();
    server.failRequests('POST /auth/verify', 'disconnect', { count: 1 });
    await enterCode(code);
    await screen.findByText(/We couldn’t reach Moonlap/);

    await pressButton(user, 'Sign in');

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('is not needed a second time after a failed storage write', async () => {
    const { user, services, code } = await renderCodeStep();
    services.keyValueStorage.failOperations('write');
    await enterCode(code);
    await screen.findByText(/Free up some space/);
    services.keyValueStorage.setInterceptor(null);

    await pressButton(user, 'Sign in');

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('can be resent after a countdown', async () => {
    const { user, server } = await renderCodeStep();
    const firstMail = server.getNewestMail(TEST_EMAIL);
    expect(screen.getByRole('button', { name: 'Resend in 0:30' })).toBeDisabled();
    await advanceTime(30_000);

    await pressButton(user, 'Resend code');

    expect(await screen.findByText(/A new code is on its way/)).toBeOnTheScreen();
    expect(server.getNewestMail(TEST_EMAIL)).not.toBe(firstMail);
  });

  it('is left with Android’s back button', async () => {
    const { user } = await renderApp({ isSignedOut: true });
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await requestCode(user);
    await screen.findByLabelText('Code');
    platform.restore();

    act(() => void addListener.mock.lastCall[1]());

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_EMAIL);
  });

  it('stays valid when the user goes back and confirms the same address', async () => {
    const { user, code } = await renderCodeStep();
    await pressButton(user, 'Change address');
    await pressButton(user, 'Send me a code');

    await enterCode(code);

    expect(await findTodayTab()).toBeOnTheScreen();
  });
});

describe('a passkey', () => {
  it('signs in', async () => {
    const { user, server } = await renderApp({ isSignedOut: true, habits: [buildHabit()] });
    server.seedPasskey(TEST_EMAIL, { credentialId: FAKE_CREDENTIAL_ID });

    await pressButton(user, 'Use a passkey');

    expect(await findCheckbox('Read')).toBeOnTheScreen();
  });

  it.each([null, 'cancelled', 'unsupported'])(
    'falls back to the code when it is unknown or fails (%s)',
    async (failure) => {
      const { user, services } = await renderApp({ isSignedOut: true });
      services.passkeys.setFailure(failure);

      await pressButton(user, 'Use a passkey');

      expect(await screen.findByText(/Sign in with a code instead/)).toBeOnTheScreen();
    },
  );

  it('is offered once after a sign-in by code', async () => {
    const app = await renderApp({ isSignedOut: true });
    await signInWithCode(app);
    await pressButton(app.user, 'Not now');
    app.server.revokeSessions(TEST_EMAIL);
    await app.restartApp();

    await signInWithCode(app);

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  it.each([
    ['the account has one', ({ server }) => server.seedPasskey(TEST_EMAIL)],
    ['the device supports none', ({ services }) => services.passkeys.setSupported(false)],
  ])('is not offered when %s', async (_, prepare) => {
    await signInWithCode(await renderApp({ isSignedOut: true, prepare }));

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  async function expireSessionWithThreeCheckIns() {
    const habits = buildHabits(3);
    const app = await renderApp({
      plan: 'free',
      habits,
      prepare: ({ services }) => services.passkeys.setSupported(false),
    });
    await app.setOnline(false);
    for (const { name } of habits) {
      await toggleHabit(app.user, name);
    }
    app.server.revokeSessions(TEST_EMAIL);
    await app.setOnline(true);
    await screen.findByText('Please sign in again');
    await app.resumeAt('2027-01-14T21:00:00');
    return app;
  }

  it('scenario 14: three queued check-ins sync when the free user signs in the next day', async () => {
    const app = await expireSessionWithThreeCheckIns();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(TEST_EMAIL);

    await signInWithCode(app);

    expect(await app.getSyncedRecords('checkIns')).toMatchObject(
      Array(3).fill({ date: '2027-01-13', backdated: false }),
    );
  });

  it('scenario 14: another account sends and sees none of the queued check-ins', async () => {
    const app = await expireSessionWithThreeCheckIns();

    await signInWithCode(app, 'other@example.com');

    expect(screen.getByText('Create your first habit')).toBeOnTheScreen();
    expect(await app.getSyncedRecords('checkIns')).toEqual([]);
    expect(app.server.getRecords('other@example.com', 'checkIns')).toEqual([]);
  });
});

describe('the first sync', () => {
  async function renderFailedFirstSync() {
    const app = await renderCodeStep();
    app.server.failRequests('GET /sync', 'service_unavailable');
    await enterCode(app.code);
    await screen.findByText('We couldn’t fetch your account');
    return app;
  }

  it('can be retried after a failure', async () => {
    const { user, server } = await renderFailedFirstSync();
    server.clearFailures();

    await pressButton(user, 'Try again');

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('keeps its error while a retry makes no progress', async () => {
    const { user, server } = await renderFailedFirstSync();
    server.clearFailures();
    server.failRequests('GET /sync', 'hang');

    await pressButton(user, 'Try again');

    expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
  });

  it('can be left by signing out', async () => {
    const { user } = await renderFailedFirstSync();

    await pressButton(user, 'Sign out');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});

describe('the launch', () => {
  it('opens the account once unreadable storage answers again', async () => {
    const { user, services, restartApp } = await renderApp({ habits: [buildHabit()] });
    services.keyValueStorage.failOperations('read');
    await restartApp();
    expect(screen.getByText('We couldn’t open your data')).toBeOnTheScreen();
    services.keyValueStorage.setInterceptor(null);

    await pressButton(user, 'Try again');

    expect(await findCheckbox('Read')).toBeOnTheScreen();
  });

  it('asks for an update when a newer version wrote the data', async () => {
    await renderApp({
      isSignedOut: true,
      prepare: ({ services }) => services.keyValueStorage.entries.set(FORMAT_VERSION_KEY, '999'),
    });

    expect(screen.getByText('Moonlap needs an update')).toBeOnTheScreen();
  });
});
