import { screen } from '@testing-library/react-native';
import { buildHabits } from '../../../../packages/domain/test/builders/habits';
import { openTab, pressButton } from '../support/actions';
import { renderApp } from '../support/renderApp';

async function joinWithThreeHabits(now: string) {
  const app = await renderApp({
    plan: 'free',
    now,
    habits: buildHabits(3),
    prepare: ({ server }) => server.seedChallenges([{ title: 'Cold showers', days: 7 }]),
  });
  await openTab(app.user, 'Challenges');
  await pressButton(app.user, 'Join Cold showers');
  return app;
}

it('acceptance check 10: before 1 December 2026 a free user with three habits joins a challenge', async () => {
  const { getSyncedRecords } = await joinWithThreeHabits('2026-11-20T09:00:00');

  expect(await screen.findByText('Joined')).toBeOnTheScreen();
  expect(await getSyncedRecords('habits')).toContainEqual(
    expect.objectContaining({
      name: 'Cold showers',
      startDate: '2026-11-20',
      endDate: '2026-11-26',
    }),
  );
});

it('acceptance check 10: after that date the same join opens the paywall', async () => {
  const { getSyncedRecords } = await joinWithThreeHabits('2026-12-02T09:00:00');

  expect(await screen.findByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
  expect(await getSyncedRecords('habits')).toHaveLength(3);
});
