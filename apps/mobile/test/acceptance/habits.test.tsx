import { screen } from '@testing-library/react-native';
import {
  buildCheckIns,
  buildHabit,
  buildHabits,
  MONDAY_WEDNESDAY_FRIDAY,
} from '../../../../packages/domain/test/builders/habits';
import { pressButton } from '../support/actions';
import { saveNewHabit } from '../support/habitActions';
import { renderApp } from '../support/renderApp';

const MONDAY = '2027-01-11';
const everyThirdDay = buildHabit({
  name: 'Run',
  scheduleType: 'interval',
  intervalDays: 3,
  startDate: MONDAY,
});

it('acceptance check 1: a fourth habit on the free plan opens the paywall and is not created', async () => {
  const { user, getSyncedRecords } = await renderApp({ plan: 'free', habits: buildHabits(3) });

  await saveNewHabit(user, { name: 'Stretch' });

  expect(await screen.findByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
  expect(await getSyncedRecords('habits')).toHaveLength(3);
});

it('acceptance check 2: a habit every 3 days from Monday is due on Thursday', async () => {
  await renderApp({ now: '2027-01-14T09:00:00', habits: [everyThirdDay] });

  expect(screen.getByRole('checkbox', { name: /^Run,/ })).toBeOnTheScreen();
});

it('acceptance check 2: a habit every 3 days from Monday is not due on Tuesday', async () => {
  await renderApp({ now: '2027-01-12T09:00:00', habits: [everyThirdDay] });

  expect(screen.getByText('Nothing due today')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('acceptance check 3: Monday, Wednesday and Friday done show a streak of 3 on Saturday', async () => {
  const habit = buildHabit({ name: 'Run', weekdays: MONDAY_WEDNESDAY_FRIDAY, startDate: MONDAY });
  const checkIns = buildCheckIns(habit, [MONDAY, '2027-01-13', '2027-01-15']);
  const { user } = await renderApp({ now: '2027-01-16T09:00:00', habits: [habit], checkIns });

  await pressButton(user, 'All habits');
  await pressButton(user, /^Run,/);

  expect(await screen.findByLabelText('Current streak, 3')).toBeOnTheScreen();
});

it('acceptance check 4: tapping yesterday on the free plan opens the paywall and saves nothing', async () => {
  const { user, getSyncedRecords } = await renderApp({ plan: 'free', habits: [buildHabit()] });

  await pressButton(user, 'Open Read');
  await pressButton(user, /^Tuesday, 12 January/);

  expect(await screen.findByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
  expect(await getSyncedRecords('checkIns')).toEqual([]);
});

it('acceptance check 4: tapping yesterday with premium saves a backdated check-in', async () => {
  const { user, getSyncedRecords } = await renderApp({ plan: 'premium', habits: [buildHabit()] });

  await pressButton(user, 'Open Read');
  await pressButton(user, /^Tuesday, 12 January/);

  expect(await getSyncedRecords('checkIns')).toMatchObject([
    { date: '2027-01-12', backdated: true },
  ]);
});
