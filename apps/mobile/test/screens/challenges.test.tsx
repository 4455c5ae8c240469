import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  buildCheckIns,
  buildHabit,
  buildHabits,
} from '../../../../packages/domain/test/builders/habits';
import { fillField, openTab, pressButton } from '../support/actions';
import { advanceTime, renderApp, TEST_EMAIL, type RenderAppOptions } from '../support/renderApp';

const CHALLENGE_ID = '00000000-0000-4000-8000-00000000c001';
const COLD_SHOWERS = { id: CHALLENGE_ID, title: 'Cold showers', days: 7, participants: 54 };
const endedHabit = buildHabit({
  name: 'Cold showers',
  challengeId: CHALLENGE_ID,
  startDate: '2027-01-06',
  endDate: '2027-01-12',
});

async function openChallenges(
  seeds = [COLD_SHOWERS, { title: 'No added sugar' }],
  options: RenderAppOptions = {},
) {
  const app = await renderApp({
    ...options,
    prepare: ({ server }) => server.seedChallenges(seeds),
  });
  await openTab(app.user, 'Challenges');
  await advanceTime(100);
  await advanceTime(100);
  return app;
}

describe('the list', () => {
  it('shows the title, days and participant count', async () => {
    await openChallenges();

    expect(await screen.findByLabelText('Cold showers, 7 days, 54 taking part')).toBeOnTheScreen();
  });

  it('narrows to a search', async () => {
    const { user } = await openChallenges();

    await fillField(user, 'Search challenges', ' SUGAR ');
    await advanceTime();
    await advanceTime();

    expect(screen.getByText('No added sugar')).toBeOnTheScreen();
    expect(screen.queryByText('Cold showers')).not.toBeOnTheScreen();
  });

  it('reloads on return to the tab', async () => {
    const { user, server } = await openChallenges();
    await openTab(user, 'Today');
    server.seedChallenges([{ title: 'Early nights' }]);

    await openTab(user, 'Challenges');

    expect(await screen.findByText('Early nights')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await openChallenges(
      Array.from({ length: 25 }, (_, index) => ({ title: `Challenge ${index}` })),
    );

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await advanceTime();

    expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(25);
  });

  it('shows the cached list with Retry after an offline restart', async () => {
    const { user, setOnline, restartApp } = await openChallenges();

    await setOnline(false);
    await restartApp();
    await openTab(user, 'Challenges');

    expect(await screen.findByText('Cold showers')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline. This list is from 12:00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    const { user, server } = await renderApp();
    server.seedChallenges([COLD_SHOWERS]);
    server.failRequests('GET /challenges', 'internal_error', { count: 1 });
    await openTab(user, 'Challenges');

    await pressButton(user, 'Retry');

    expect(await screen.findByText('Cold showers')).toBeOnTheScreen();
  });
});

describe('joining', () => {
  it('finishes after a purchase at the habit limit', async () => {
    const { user } = await openChallenges(undefined, { habits: buildHabits(3) });

    await pressButton(user, 'Join Cold showers');
    await pressButton(user, 'Get Premium');

    expect(
      await screen.findByLabelText('Cold showers, Day 1 of 7, 55 taking part'),
    ).toBeOnTheScreen();
  });

  it('names the year of an end date in the next one', async () => {
    const { user } = await openChallenges([{ ...COLD_SHOWERS, days: 365 }]);

    await pressButton(user, /^Cold showers, 365 days/);

    expect(await screen.findByText(/from today until 12 January 2028\./)).toBeOnTheScreen();
  });

  it('says on Today how a challenge went', async () => {
    await renderApp({
      habits: [endedHabit],
      checkIns: buildCheckIns(endedHabit, ['2027-01-06', '2027-01-12']),
    });

    expect(await screen.findByText('You did 2 of 7 days.')).toBeOnTheScreen();
  });

  it('is possible again after the end', async () => {
    const { user, getSyncedRecords } = await openChallenges(
      [{ ...COLD_SHOWERS, participantEmails: [TEST_EMAIL] }],
      { habits: [endedHabit] },
    );

    await pressButton(user, 'Join Cold showers again');

    expect(await getSyncedRecords('habits')).toMatchObject([
      { startDate: '2027-01-06' },
      { startDate: '2027-01-13' },
    ]);
  });
});

describe('creating', () => {
  async function submitChallenge(user, days: string) {
    await pressButton(user, 'New challenge');
    await fillField(user, 'Title', 'One page a day');
    await fillField(user, 'Length', days);
    await pressButton(user, 'Create and join');
  }

  it('joins the new challenge', async () => {
    const { user } = await openChallenges([]);

    await submitChallenge(user, ' 100 ');

    expect(
      await screen.findByLabelText('One page a day, Day 1 of 100, 1 taking part'),
    ).toBeOnTheScreen();
  });

  it('scenario 17: names the range of days', async () => {
    const { user } = await openChallenges([]);

    await submitChallenge(user, '366');

    expect(await screen.findByText('Enter a whole number from 3 to 365.')).toBeOnTheScreen();
  });

  it('creates one challenge when the first response is lost', async () => {
    const { user, server } = await openChallenges([]);
    server.failRequests('POST /challenges', 'lost_response', { count: 1 });

    await submitChallenge(user, '7');
    await screen.findByText(/We couldn’t reach Moonlap/);
    await pressButton(user, 'Create and join');

    expect(await screen.findAllByLabelText(/^One page a day, 7 days/)).toHaveLength(1);
  });
});

it.each([
  ['Report', undefined],
  ['Withdraw', TEST_EMAIL],
])('%s removes a challenge from the list', async (action, creatorEmail) => {
  const { user } = await openChallenges([{ ...COLD_SHOWERS, creatorEmail }]);

  await pressButton(user, /^Cold showers, 7 days/);
  await pressButton(user, `${action} challenge`);
  await pressButton(user, new RegExp(`^${action}$`));

  expect(await screen.findByText('No shared challenges yet')).toBeOnTheScreen();
});
