import { screen } from '@testing-library/react-native';
import { buildCheckIn, buildHabit } from '../../../../packages/domain/test/builders/habits';
import {
  buildEnergyLogs,
  buildReflection,
  buildSprint,
  buildSprintId,
} from '../../../../packages/domain/test/builders/sprints';
import { fillField, openTab, pickDateTime, pressButton, pressControl } from '../support/actions';
import { advanceTime, renderApp, TEST_EMAIL, type RenderAppOptions } from '../support/renderApp';
import { submitSetup } from '../support/sprintActions';

/** The default today, 13 January, is its day 12. */
const sprint = buildSprint({ startDate: '2027-01-02' });
const energyLogs = buildEnergyLogs(sprint, [{ sphere: 'joy', minutes: 45, date: '2027-01-05' }]);

async function renderSprintTab(options: RenderAppOptions = {}) {
  const app = await renderApp({ sprints: [sprint], ...options });
  await openTab(app.user, 'Sprint');
  return app;
}

describe('setup', () => {
  it('asks for the reward and the price', async () => {
    const { user } = await renderApp();
    await pressButton(user, 'Start a sprint');

    await pressButton(user, 'Start sprint');

    expect(await screen.findByText('Name a reward worth finishing for.')).toBeOnTheScreen();
    expect(screen.getByText('Name a price you’d rather not pay.')).toBeOnTheScreen();
  });

  it('counts down to a start in the future', async () => {
    const { user } = await renderApp();
    await pressButton(user, 'Start a sprint');
    await pressButton(user, /^Starts/);
    await pickDateTime('2027-01-16');

    await submitSetup(user);

    expect(await screen.findByRole('heading', { name: 'Starts in 3 days' })).toBeOnTheScreen();
  });

  it('refuses a corrected start that leaves out a logged day', async () => {
    const newSprint = buildSprint({ startDate: '2027-01-13' });
    const { user } = await renderSprintTab({
      sprints: [newSprint],
      energyLogs: buildEnergyLogs(newSprint, [{}]),
    });
    await pressButton(user, 'Sprint options');
    await pressButton(user, 'Edit setup');
    await pressButton(user, /^Starts/);
    await pickDateTime('2027-01-14');

    await pressButton(user, 'Save changes');

    expect(await screen.findByText(/^You logged time on 13 January/)).toBeOnTheScreen();
  });

  it('sets aside the second of two sprints that two devices start', async () => {
    const { user, server, setOnline } = await renderApp();
    await setOnline(false);
    await pressButton(user, 'Start a sprint');
    await submitSetup(user);
    server.seedRecords(TEST_EMAIL, { sprints: [sprint] });

    await setOnline(true);
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Day 12 of 21' })).toBeOnTheScreen();
    await pressButton(user, 'Sprint options');
    await pressButton(user, 'Past sprints');
    await pressButton(user, /Set aside/);
    expect(
      await screen.findByText(/^Another device had already started a sprint/),
    ).toBeOnTheScreen();
  });
});

describe('logging time', () => {
  it('adds the minutes to the chosen sphere and updates the pace', async () => {
    const { user } = await renderSprintTab();
    await pressButton(user, 'Log time');
    await pressControl(user, 'radio', /^Drive/);
    await pressControl(user, 'radio', '90 minutes');

    await pressButton(user, 'Add 90 minutes of Drive');

    expect(await screen.findByText('1.5 of 12 h')).toBeOnTheScreen();
    expect(
      screen.getByText('10 hours of Foundation to go: about 60 minutes a day.'),
    ).toBeOnTheScreen();
  });

  it('scenario 17: names the range for 935 minutes', async () => {
    const { user } = await renderSprintTab();
    await pressButton(user, 'Log time');
    await fillField(user, 'Minutes', '935');

    await pressButton(user, 'Add time');

    expect(
      await screen.findByText('Enter a whole number from 5 to 600 minutes.'),
    ).toBeOnTheScreen();
  });

  it('scenario 5: logs for the new day after a night in the background', async () => {
    const { user, resumeAt, getSyncedRecords } = await renderSprintTab({
      now: '2027-01-13T23:50:00',
    });
    await resumeAt('2027-01-14T07:00:00');

    await pressButton(user, 'Log time');
    await pressButton(user, /^Add 30 minutes/);

    expect(await getSyncedRecords('energyLogs')).toMatchObject([{ date: '2027-01-14' }]);
    expect(screen.getByRole('heading', { name: 'Day 13 of 21' })).toBeOnTheScreen();
  });

  it('corrects the day and minutes of an entry', async () => {
    const { user, getSyncedRecords } = await renderSprintTab({ energyLogs });
    await pressButton(user, 'Joy, Tue, 5 Jan, 45 min');
    await pressButton(user, 'Increase minutes');
    await pressButton(user, /^Change the day/);
    await pickDateTime('2027-01-06');

    await pressButton(user, 'Save changes');

    expect(await getSyncedRecords('energyLogs')).toMatchObject([
      { id: energyLogs[0].id, minutes: 50, date: '2027-01-06' },
    ]);
  });

  it('deletes an entry, and restores it on Undo', async () => {
    const { user } = await renderSprintTab({ energyLogs });
    await pressButton(user, 'Joy, Tue, 5 Jan, 45 min');

    await pressButton(user, 'Delete entry');
    expect(await screen.findByText('0 of 8 h')).toBeOnTheScreen();

    await pressButton(user, 'Undo');
    expect(await screen.findByText('0.75 of 8 h')).toBeOnTheScreen();
  });
});

describe('the cycle map', () => {
  it('shows the time and habits of a tapped day', async () => {
    const { user } = await renderSprintTab({
      energyLogs,
      habits: [buildHabit()],
      checkIns: [buildCheckIn({ date: '2027-01-05' })],
    });

    await pressButton(user, /^Day 4,/);

    expect(await screen.findByRole('button', { name: 'Joy, 45 min' })).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  it('offers no logging for a day that is still ahead', async () => {
    const { user } = await renderSprintTab();

    await pressButton(user, /^Day 13,/);

    expect(await screen.findByText('This day is still ahead.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log time for this day' })).toBeNull();
  });
});

describe('checking off a habit that has a sphere', () => {
  const habits = [buildHabit({ name: 'Guitar', sphere: 'joy' })];

  it('offers to log time for that sphere', async () => {
    const { user, getSyncedRecords } = await renderApp({ sprints: [sprint], habits });

    await pressControl(user, 'checkbox', /Guitar/);
    await pressButton(user, 'Log time');
    await pressButton(user, 'Add 30 minutes of Joy');

    expect(await getSyncedRecords('energyLogs')).toMatchObject([
      { sphere: 'joy', minutes: 30, date: '2027-01-13' },
    ]);
  });

  it('offers nothing after the action days', async () => {
    const { user } = await renderApp({ now: '2027-01-23T12:00:00', sprints: [sprint], habits });

    await pressControl(user, 'checkbox', /Guitar/);

    expect(screen.queryByRole('button', { name: 'Log time' })).toBeNull();
  });
});

describe('ending early', () => {
  it('quits after showing the user’s own price', async () => {
    const { user, getSyncedRecords } = await renderSprintTab();
    await pressButton(user, 'Sprint options');
    await pressButton(user, 'Quit sprint');
    expect(await screen.findByText('No coffee for a month')).toBeOnTheScreen();

    await pressButton(user, 'Quit and pay the price');

    expect(await screen.findByText('Quit on day 12 · the price you set')).toBeOnTheScreen();
    expect(await getSyncedRecords('sprints')).toMatchObject([
      { status: 'quit', endedAt: expect.any(String) },
    ]);
  });

  it('cancels a sprint that has not started, without a price', async () => {
    const { user, getSyncedRecords } = await renderSprintTab({
      sprints: [buildSprint({ startDate: '2027-01-20', createdAt: sprint.createdAt })],
    });
    await pressButton(user, 'Sprint options');
    await pressButton(user, 'Cancel sprint');

    await pressButton(user, 'Cancel sprint');

    expect(await getSyncedRecords('sprints')).toEqual([]);
  });
});

it('compares a past sprint with the one before', async () => {
  const earlier = buildSprint({
    id: buildSprintId(1),
    startDate: '2026-10-01',
    status: 'completed',
  });
  const later = buildSprint({ id: buildSprintId(2), startDate: '2026-11-01', status: 'completed' });
  const { user } = await renderSprintTab({
    sprints: [earlier, later],
    energyLogs: [
      ...buildEnergyLogs(earlier, [{ minutes: 60 }]),
      ...buildEnergyLogs(later, [{ minutes: 150 }]),
    ],
    reflections: [buildReflection(later)],
  });

  await pressButton(user, /^1 – 28 Nov 2026/);

  expect(await screen.findByLabelText('Drive, from 1 to 2.5 h')).toBeOnTheScreen();
});
