import { screen } from '@testing-library/react-native';
import { format } from 'date-fns';
import { buildWaterDay, buildWaterSettings } from '../../../../packages/domain/test/builders/water';
import { pickDateTime, pressButton, pressControl } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';

const DENIED_MESSAGE = 'Notifications are off, so reminders can’t reach you.';

async function renderWaterScreen(options = {}) {
  const app = await renderApp(options);
  await pressButton(app.user, /^Water, /);
  return app;
}

it('adds a glass offline, keeps it across a restart and syncs it later', async () => {
  const { user, setOnline, restartApp, getSyncedRecords } = await renderApp();
  await setOnline(false);

  await pressButton(user, '+1 glass');
  await restartApp();
  expect(await screen.findByRole('button', { name: 'Water, 1 of 8 glasses' })).toBeOnTheScreen();

  await setOnline(true);
  expect(await getSyncedRecords('waterDays')).toMatchObject([
    { date: '2027-01-13', glasses: 1, goal: 8 },
  ]);
});

it('does not store the default settings with a glass', async () => {
  const { user, getSyncedRecords } = await renderApp();

  await pressButton(user, '+1 glass');

  expect(await getSyncedRecords('waterSettings')).toEqual([]);
});

it('scenario 5: starts at 0 glasses after midnight and writes the new date', async () => {
  const { user, services, getSyncedRecords } = await renderApp({
    now: '2027-01-13T23:50:00',
    waterDays: [buildWaterDay({ date: '2027-01-13', glasses: 5 })],
  });

  services.clock.setNow('2027-01-14T07:00:00');
  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: 'Water, 0 of 8 glasses' })).toBeOnTheScreen();

  await pressButton(user, '+1 glass');
  expect(await getSyncedRecords('waterDays')).toMatchObject([
    { date: '2027-01-13', glasses: 5 },
    { date: '2027-01-14', glasses: 1 },
  ]);
});

it('removes glasses down to 0', async () => {
  const { user } = await renderWaterScreen({
    waterDays: [buildWaterDay({ date: '2027-01-13', glasses: 1 })],
  });

  await pressButton(user, 'Remove a glass');

  expect(screen.getByLabelText('0 of 8 glasses today')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove a glass' })).toBeDisabled();
});

it('marks the glass that reaches the goal', async () => {
  const { user, services } = await renderWaterScreen({
    waterDays: [buildWaterDay({ date: '2027-01-13', glasses: 7 })],
  });

  await pressButton(user, 'Add a glass');

  expect(screen.getByText('Goal reached. Well done!')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it('scenario 8: keeps each past day with the goal that it ended on', async () => {
  const waterDays = [
    buildWaterDay({ date: '2027-01-12', glasses: 8 }),
    buildWaterDay({ date: '2027-01-13', glasses: 3 }),
  ];
  const { user, resumeAt } = await renderWaterScreen({ waterDays });

  await pressButton(user, 'Increase daily goal');
  await pressButton(user, 'Increase daily goal');
  await resumeAt('2027-01-14T08:00:00');

  expect(screen.getByLabelText('Tuesday, 8 of 8 glasses')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday, 3 of 10 glasses')).toBeOnTheScreen();
});

it('reschedules for a new interval and new quiet hours', async () => {
  const { user, services } = await renderWaterScreen({
    waterSettings: [buildWaterSettings({ remindersEnabled: true })],
  });

  await pressButton(user, 'Increase reminder interval');
  await pressButton(user, /^Quiet hours/);
  await pressButton(user, 'From, 22:00');
  await pickDateTime('18:00');
  await pressButton(user, 'Until, 07:00');
  await pickDateTime('08:30');
  await advanceTime();

  expect(screen.getByText('Up to 4 reminders a day')).toBeOnTheScreen();
  const times = new Set(
    services.notifier.getPending().map(({ triggerAt }) => format(triggerAt, 'HH:mm')),
  );
  expect([...times].sort()).toEqual(['08:30', '11:30', '14:30', '17:30']);
});

it('asks for permission only when reminders are turned on', async () => {
  const { user, services } = await renderWaterScreen({
    prepare: (app) => app.services.notifier.setPermission('undetermined'),
  });
  expect(services.notifier.calls.permissionRequestCount).toBe(0);

  await pressControl(user, 'switch', 'Water reminders');

  expect(await screen.findByText('Next: today at 13:00')).toBeOnTheScreen();
  expect(services.notifier.calls.permissionRequestCount).toBe(1);
});

it('links to the system settings while permission is denied, and clears the banner on return', async () => {
  const { user, services, resumeAt } = await renderWaterScreen({
    prepare: (app) => app.services.notifier.setPermission('denied'),
  });
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();

  await pressButton(user, 'Open settings');
  expect(services.systemSettings.openSettings).toHaveBeenCalledTimes(1);

  services.notifier.setPermission('granted');
  await resumeAt('2027-01-13T12:01:00');
  expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
});
