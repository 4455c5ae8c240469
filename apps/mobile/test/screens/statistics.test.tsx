import { listDates } from '@moonlap/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCheckIns,
  buildHabit,
  buildHabits,
  MONDAY_WEDNESDAY_FRIDAY,
} from '../../../../packages/domain/test/builders/habits';
import { openTab, pressButton, pressControl } from '../support/actions';
import { findChart, tapChart } from '../support/chartActions';
import { saveNewHabit, toggleHabit } from '../support/habitActions';
import { advanceTime, renderApp, type RenderAppOptions } from '../support/renderApp';

/** Today is Wednesday 13 January. The habit is open today, and was missed once, on 5 January. */
const habit = buildHabit({ startDate: '2027-01-04' });
const records = {
  habits: [habit],
  checkIns: buildCheckIns(habit, ['2027-01-04', ...listDates('2027-01-06', '2027-01-12')]),
};

async function renderStatistics(options: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab(app.user, 'Statistics');
  return app;
}

it('leads a new account to its first habit', async () => {
  const { user } = await renderStatistics({});

  await pressButton(user, 'Create a habit');

  expect(await screen.findByLabelText('Habit name')).toBeOnTheScreen();
});

it('shows no figures while the history is incomplete', async () => {
  const oldHabit = buildHabit({ startDate: '2025-06-01' });
  const { user, services, restartApp } = await renderApp({
    habits: [oldHabit],
    checkIns: buildCheckIns(oldHabit, ['2025-06-01']),
  });
  services.keyValueStorage.setInterceptor(({ key }) =>
    key.includes('/checkIns/2025') ? new Promise(() => {}) : undefined,
  );
  await restartApp();

  await openTab(user, 'Statistics');

  expect(screen.getByLabelText('Loading your statistics')).toBeOnTheScreen();
  expect(screen.queryByText('Best streak')).not.toBeOnTheScreen();
});

it('waits until the tab is focused again to count a check-in', async () => {
  const { user } = await renderStatistics({ plan: 'premium', ...records });
  await openTab(user, 'Today');

  await toggleHabit(user, 'Read');
  await advanceTime();
  expect(
    screen.getByLabelText('Perfect days, 8', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  await openTab(user, 'Statistics');

  expect(screen.getByLabelText('Perfect days, 9')).toBeOnTheScreen();
});

it('lists the streaks of many habits on request', async () => {
  const { user } = await renderStatistics({ plan: 'premium', habits: buildHabits(7) });
  expect(screen.getAllByLabelText(/, 0 days$/)).toHaveLength(6);

  await pressButton(user, 'Show all 7 habits');

  expect(screen.getAllByLabelText(/, 0 days$/)).toHaveLength(7);
});

describe('the free plan', () => {
  it('has current streaks and four weeks, without perfect days or the calendar', async () => {
    await renderStatistics({ plan: 'free', ...records });

    expect(screen.getByLabelText('Read, 7 days')).toBeOnTheScreen();
    expect(
      await findChart('Week by week, last 4 weeks. From 86% to 100%. The best week reached 100%.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^(Perfect days|Activity)$/)).not.toBeOnTheScreen();
  });

  it('unlocks the rest through the preview', async () => {
    const { user } = await renderStatistics({ plan: 'free', ...records });

    await pressButton(user, /^Unlock full statistics/);
    await pressButton(user, 'Get Premium');

    expect(
      await findChart('Activity, last 6 months. Check-ins on 8 days, and 8 perfect days.'),
    ).toBeOnTheScreen();
    expect(await findChart(/^Week by week, last 26 weeks/)).toBeOnTheScreen();
  });
});

describe('charts', () => {
  it('state the value of a tapped week', async () => {
    await renderStatistics({ plan: 'free', ...records });

    await tapChart(/^Week by week/, 440);

    expect(screen.getByText('4 Jan – 10 Jan')).toBeOnTheScreen();
    expect(screen.getByText('86% · 6 of 7 check-ins')).toBeOnTheScreen();
  });

  it('state the value of a tapped day', async () => {
    await renderStatistics({ plan: 'premium', ...records });

    await tapChart(/^Activity/, 645, 55);

    expect(screen.getByText('Tuesday, 5 January')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1 done')).toBeOnTheScreen();
  });

  it('move through their values by a screen reader action', async () => {
    await renderStatistics({ plan: 'premium', ...records });
    const chart = await findChart(/^Activity/);

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({
      text: 'Tuesday, 12 January, Perfect day · 1 of 1 done',
    });
  });
});

describe('the past', () => {
  /** On Tuesday 10 November, of the first two habits one is always done and the other 3 times in 9. */
  const [read, run] = buildHabits(2, { startDate: '2026-11-01' });
  const novemberAccount: RenderAppOptions = {
    plan: 'premium',
    now: '2026-11-10T12:00:00',
    habits: [read, run],
    checkIns: [
      ...buildCheckIns(read, listDates('2026-11-01', '2026-11-09')),
      ...buildCheckIns(run, listDates('2026-11-07', '2026-11-09')),
    ],
  };
  const NOVEMBER_TREND =
    'Week by week, last 26 weeks. From 50% to 100%. The best week reached 100%.';

  async function expectUnchangedNovember(user) {
    expect(await screen.findByLabelText('Perfect days, 3')).toBeOnTheScreen();
    expect(await findChart(NOVEMBER_TREND)).toBeOnTheScreen();
    await pressButton(user, 'Previous week');
    expect(screen.getByText('64% · 9 of 14 check-ins')).toBeOnTheScreen();
  }

  it('scenario 6: keeps the streak and perfect days when a schedule becomes daily', async () => {
    const weekdayHabit = buildHabit({ startDate: '2026-12-28', weekdays: MONDAY_WEDNESDAY_FRIDAY });
    const checkIns = buildCheckIns(weekdayHabit, [
      '2026-12-28',
      '2026-12-30',
      '2027-01-01',
      '2027-01-04',
      '2027-01-06',
      '2027-01-08',
    ]);
    const { user, getSyncedRecords } = await renderStatistics({
      plan: 'premium',
      now: '2027-01-10T12:00:00',
      habits: [weekdayHabit],
      checkIns,
    });

    await pressButton(user, 'Read, 6 days');
    await pressButton(user, 'Edit habit');
    for (const weekday of ['Tuesday', 'Thursday', 'Saturday', 'Sunday']) {
      await pressControl(user, 'checkbox', weekday);
    }
    await pressButton(user, 'Save habit');
    await pressButton(user, 'Back');

    expect((await getSyncedRecords('habits'))[0].weekdays).toHaveLength(7);
    expect(screen.getByLabelText('Read, 6 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('Perfect days, 6')).toBeOnTheScreen();
  });

  it('scenario 7: keeps perfect days and percentages when a habit is created', async () => {
    const { user } = await renderApp(novemberAccount);

    await saveNewHabit(user, { name: 'Stretch' });
    await openTab(user, 'Statistics');

    expect(screen.getByLabelText('Stretch, 0 days')).toBeOnTheScreen();
    await expectUnchangedNovember(user);
  });

  it('scenario 7: keeps perfect days and percentages when a habit is archived', async () => {
    const { user } = await renderStatistics(novemberAccount);

    await pressButton(user, 'Run, 3 days');
    await pressButton(user, /^Archive$/);
    await pressButton(user, 'Back');

    await expectUnchangedNovember(user);
    expect(screen.queryByLabelText('Run, 3 days')).not.toBeOnTheScreen();
  });
});
