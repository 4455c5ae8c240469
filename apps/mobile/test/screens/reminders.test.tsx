import { act, screen } from '@testing-library/react-native';
import {
  buildCheckIn,
  buildHabit,
  buildHabits,
} from '../../../../packages/domain/test/builders/habits';
import { buildSprint } from '../../../../packages/domain/test/builders/sprints';
import { buildWaterSettings } from '../../../../packages/domain/test/builders/water';
import { fillField, openTab, pressButton } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

const habit = buildHabit({ reminderTime: '21:00' });
const waterSettings = [buildWaterSettings({ remindersEnabled: true })];
const sprints = [buildSprint({ startDate: '2027-01-01' })];
const OFFER_TITLE = 'Get reminders on this phone?';

async function openReminders(user) {
  await openTab(user, 'Profile');
  await pressButton(user, /^Reminders, /);
}

/** Emits `type` at `localTime` for the earliest pending notification. */
async function emitEventAt({ notifier, clock }, type, localTime) {
  const [notification] = notifier.getPending();
  clock.setNow(localTime);
  await act(async () => void notifier.emitEvent(type, notification));
  await advanceTime(500);
}

describe('Reminders screen', () => {
  it('lists what is set, with the next reminder of each', async () => {
    const [read, run, meditate, journal] = buildHabits(4, { reminderTime: '21:00' });
    const habits = [read, run, { ...meditate, reminderTime: null }, journal];
    const { user } = await renderApp({
      habits,
      checkIns: [buildCheckIn({ habitId: run.id, date: '2027-01-13' })],
      waterSettings,
      sprints,
    });

    await openReminders(user);

    expect(screen.getByText('A glass of water')).toBeOnTheScreen();
    const labels = screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual([
      'Back',
      'Water, Next: today at 13:00, Every 2 h',
      'Reflection week, Starts Fri, 22 Jan, 09:00',
      'Read, Next: today, 21:00',
      'Run, Next: tomorrow, 21:00',
      'Journal, Off: read-only on the free plan',
      'Meditate, Off',
    ]);
  });

  it('shows the empty state and the banner while permission is denied', async () => {
    const { user } = await renderApp({
      prepare: ({ services }) => services.notifier.setPermission('denied'),
    });

    await openReminders(user);

    expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('a device that receives reminders by sync', () => {
  const options = {
    habits: [habit],
    prepare: ({ services }) => services.notifier.setPermission('undetermined'),
  };

  it('offers the system prompt and then schedules them', async () => {
    const { user, services } = await renderApp(options);
    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();

    await pressButton(user, 'Continue');
    await advanceTime(500);

    expect(services.notifier.getPending()).toHaveLength(50);
  });

  it('does not offer it twice, and keeps a way to allow them', async () => {
    const { user, services, restartApp } = await renderApp(options);
    await pressButton(user, 'Not now');

    await restartApp();
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();

    await openReminders(user);
    await pressButton(user, 'Allow');
    await advanceTime(500);
    expect(services.notifier.getPending()).toHaveLength(50);
  });
});

describe('a press on a reminder', () => {
  it.each([
    ['Water', { waterSettings }, '2027-01-13T13:00:00'],
    ['Read', { habits: [habit] }, '2027-01-13T21:00:00'],
    ['Reflection · Day 22', { sprints }, '2027-01-22T09:00:00'],
  ])('opens %s', async (title, records, localTime) => {
    const { services } = await renderApp(records);

    await emitEventAt(services, 'pressed', localTime);

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('waits until the draft in an open sheet is saved', async () => {
    const checkIns = [buildCheckIn({ habitId: habit.id, date: '2027-01-13' })];
    const { user, services, getSyncedRecords } = await renderApp({
      habits: [habit],
      checkIns,
      waterSettings,
    });
    await pressButton(user, 'Add a note for Read');
    await fillField(user, 'Note', 'Two chapters');

    await emitEventAt(services, 'pressed', '2027-01-13T13:00:00');
    await pressButton(user, 'Save note');

    expect(await screen.findByRole('heading', { name: 'Water' })).toBeOnTheScreen();
    expect(await getSyncedRecords('checkInNotes')).toMatchObject([{ text: 'Two chapters' }]);
  });

  it('opens its screen when it launches the app', async () => {
    const { services, restartApp } = await renderApp({ waterSettings });
    const { notifier } = services;
    const [notification] = notifier.getPending();
    const { setEventListener } = notifier;
    notifier.setEventListener = (listener) => {
      setEventListener(listener);
      void listener({ type: 'pressed', notification });
    };

    await restartApp();

    expect(await screen.findByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  });
});

describe('"Done" on yesterday’s reminder', () => {
  it('scenario 13: explains to a free user and checks neither day', async () => {
    const { user, services, getSyncedRecords } = await renderApp({ habits: [habit] });

    await emitEventAt(services, 'actionPressed', '2027-01-14T00:10:00');
    expect(
      screen.getByText(
        /“Read” was for Wednesday, 13 January. Checking off a past day is part of Premium/,
      ),
    ).toBeOnTheScreen();

    await pressButton(user, 'Not now');
    expect(await getSyncedRecords('checkIns')).toEqual([]);
    expect(services.notifier.getDisplayed()).toEqual([]);
  });

  it('saves the check-in after the user upgrades', async () => {
    const { user, services, getSyncedRecords } = await renderApp({ habits: [habit] });
    await emitEventAt(services, 'actionPressed', '2027-01-14T00:10:00');

    await pressButton(user, 'See Premium');
    await pressButton(user, 'Get Premium');

    expect(await getSyncedRecords('checkIns')).toMatchObject([
      { date: '2027-01-13', backdated: true },
    ]);
  });
});
