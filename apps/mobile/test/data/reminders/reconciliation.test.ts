import { expect, it, vi } from 'vitest';
import {
  buildCheckIn,
  buildHabit,
  buildHabits,
} from '../../../../../packages/domain/test/builders/habits';
import { buildSprint } from '../../../../../packages/domain/test/builders/sprints';
import {
  buildWaterDay,
  buildWaterSettings,
} from '../../../../../packages/domain/test/builders/water';
import { saveGlasses } from '../../../src/store/waterLog';
import { EMAIL, runToIdle, startDevice, waitForIdle } from './reminderDevice';

const habit = buildHabit({ reminderTime: '18:00' });
const checkIn = buildCheckIn({ date: '2027-01-13' });
const waterSettings = [buildWaterSettings({ remindersEnabled: true })];

it('scenario 9: cancels the 18:00 reminder at a check-in and restores it at the undo', async () => {
  const device = await startDevice({ now: '2027-01-13T09:00:00', habits: [habit] });

  device.getStore().saveRecord('checkIns', checkIn);
  await waitForIdle();
  expect(device.listPendingTimes()[0]).toBe('2027-01-14 18:00');

  device.clock.setNow('2027-01-13T10:00:00');
  device.getStore().deleteRecord('checkIns', checkIn.id);
  await waitForIdle();
  expect(device.listPendingTimes()[0]).toBe('2027-01-13 18:00');
});

it('scenario 10: cancels the reminders of a habit that another device archived', async () => {
  const device = await startDevice({ habits: [habit] });
  expect(device.notifier.getPending()).not.toEqual([]);

  device.server.seedRecords(EMAIL, {
    habits: [
      buildHabit({ ...habit, archived: true, updatedAt: device.clock.getNow().toISOString() }),
    ],
  });
  await runToIdle(device.getManager().retry());

  expect(device.notifier.getPending()).toEqual([]);
});

it('scenario 12: never exceeds 50 pending with hourly water and 20 habits', async () => {
  const habits = buildHabits(20, { reminderTime: '18:00' });
  const device = await startDevice({
    plan: 'premium',
    habits,
    waterSettings: [buildWaterSettings({ remindersEnabled: true, intervalHours: 1 })],
  });

  await device.resumeAt('2027-01-13T18:01:00');

  const pendingIds = device.notifier.getPending().map(({ id }) => id);
  expect(pendingIds).toHaveLength(50);
  expect(pendingIds).toEqual(
    expect.arrayContaining(habits.map(({ id }) => `habit:${id}:2027-01-14`)),
  );
});

it('scenario 7: schedules a new habit from the day on which it is created', async () => {
  const device = await startDevice();

  device
    .getStore()
    .saveRecord('habits', buildHabit({ startDate: '2027-01-13', reminderTime: '18:00' }));
  await waitForIdle();

  expect(device.listPendingTimes()[0]).toBe('2027-01-13 18:00');
});

it('cancels the reminders of a deleted habit', async () => {
  const device = await startDevice({ habits: [habit] });

  device.getStore().deleteRecord('habits', habit.id);
  await waitForIdle();

  expect(device.notifier.getPending()).toEqual([]);
});

it('updates the text when a habit is renamed', async () => {
  const device = await startDevice({ habits: [habit] });

  device.getStore().saveRecord('habits', { ...habit, name: 'Читать <b>' });
  await waitForIdle();

  expect(new Set(device.notifier.getPending().map(({ title }) => title))).toEqual(
    new Set(['📚 Читать <b>']),
  );
});

it('cancels the reminders of habits that a lapse makes read-only', async () => {
  const habits = buildHabits(4, { reminderTime: '18:00' });
  const device = await startDevice({ plan: 'premium', habits });

  const user = device.getManager().state.getState().account.user.getState();
  device.getManager().updateUser({ ...user, isPremium: false });
  await waitForIdle();

  expect(new Set(device.notifier.getPending().map(({ subject }) => subject.habitId))).toEqual(
    new Set(habits.slice(0, 3).map(({ id }) => id)),
  );
});

it('keeps the reminders of a subscription that renewed while the app was closed', async () => {
  const habits = buildHabits(4, { reminderTime: '18:00' });
  const device = await startDevice({
    plan: 'premium',
    premiumUntil: new Date('2027-01-13T15:00:00').toISOString(),
    habits,
  });
  device.server.setPremiumUntil(EMAIL, '2027-02-13T00:00:00.000Z');

  await device.deliverNext();

  expect(device.notifier.getPending().map(({ id }) => id)).toContain(
    `habit:${habits[3].id}:2027-01-14`,
  );
});

it('dismisses a delivered reminder that another device has already checked', async () => {
  const device = await startDevice({ habits: [habit] });
  device.server.seedRecords(EMAIL, { checkIns: [checkIn] });

  await device.deliverNext();

  expect(device.notifier.getDisplayed()).toEqual([]);
});

it('cancels the rest of the day when the water goal is met', async () => {
  const device = await startDevice({
    waterSettings,
    waterDays: [buildWaterDay({ date: '2027-01-13', glasses: 7 })],
  });

  saveGlasses(device.getStore(), 1, { date: '2027-01-13', today: '2027-01-13' });
  await waitForIdle();

  expect(device.listPendingTimes()[0]).toBe('2027-01-14 07:00');
});

it('schedules the morning of day 22 for a running sprint', async () => {
  const device = await startDevice({ sprints: [buildSprint({ startDate: '2027-01-01' })] });

  expect(device.listPendingTimes()).toEqual(['2027-01-22 09:00']);
});

it('says to open the app in the last reminder only', async () => {
  const { notifier } = await startDevice({ habits: [habit] });

  expect(notifier.getPending().filter(({ body }) => body.includes('Open Moonlap'))).toEqual([
    notifier.getPending().at(-1),
  ]);
});

it('refills the list after a delivery', async () => {
  const device = await startDevice({ waterSettings });

  await device.deliverNext();

  expect(device.notifier.getPending()).toHaveLength(50);
});

it('keeps a reminder that the system has not delivered yet when its time has passed', async () => {
  const habits = buildHabits(2, { reminderTime: '18:00' });
  const device = await startDevice({ habits });

  await device.deliverNext();

  expect(device.notifier.getPending()[0].id).toBe(`habit:${habits[1].id}:2027-01-13`);
});

it('cancels a reminder that is hours overdue', async () => {
  const device = await startDevice({ habits: [habit] });

  await device.resumeAt('2027-01-13T23:00:00');

  expect(device.listPendingTimes()[0]).toBe('2027-01-14 18:00');
});

it('moves reminders to the new local time when the time zone changes while the app is open', async () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const device = await startDevice({ habits: [habit] });

  vi.stubEnv('TZ', 'America/Los_Angeles');
  await vi.advanceTimersByTimeAsync(30_000);

  expect(device.listPendingTimes()[0]).toBe('2027-01-13 18:00');
});

it('dismisses a displayed reminder when the habit is checked in the app', async () => {
  const device = await startDevice({ habits: [habit] });
  const notification = await device.deliverNext();
  expect(device.notifier.getDisplayed()).toEqual([notification]);

  device.getStore().saveRecord('checkIns', checkIn);
  await waitForIdle();

  expect(device.notifier.getDisplayed()).toEqual([]);
});

it.each([
  ['water', { waterSettings }],
  ['a habit', { habits: [habit] }],
])('displays only the latest reminder of %s', async (_description, records) => {
  const device = await startDevice(records);

  await device.deliverNext();
  const latest = await device.deliverNext();

  expect(device.notifier.getDisplayed()).toEqual([latest]);
});

it.each([
  ['sign-out', (device) => device.getManager().signOut()],
  [
    'an expired session',
    (device) => (device.server.revokeSessions(EMAIL), device.getManager().retry()),
  ],
])('removes pending and displayed reminders after %s', async (_description, endSession) => {
  const device = await startDevice({ habits: [habit], waterSettings });
  await device.deliverNext();

  await runToIdle(endSession(device));

  expect([...device.notifier.getPending(), ...device.notifier.getDisplayed()]).toEqual([]);
});

it('keeps the pending reminders when the storage cannot be read at launch', async () => {
  const device = await startDevice({ habits: [habit] });

  device.getServices().keyValueStorage.failOperations('read');
  await runToIdle(device.relaunch());

  expect(device.notifier.getPending()).toHaveLength(50);
});

it('schedules every reminder again after a launch', async () => {
  const device = await startDevice({ habits: [habit] });
  device.notifier.calls.scheduledIds.length = 0;

  await runToIdle(device.relaunch());

  expect(device.notifier.calls.scheduledIds).toHaveLength(50);
});

it('schedules at the next foreground after permission is granted in the system settings', async () => {
  const device = await startDevice({ habits: [habit], permission: 'denied' });
  expect(device.notifier.getPending()).toEqual([]);

  device.notifier.setPermission('granted');
  await device.resumeAt('2027-01-13T12:05:00');

  expect(device.notifier.getPending()).toHaveLength(50);
});

it('reports a failure of the notifier and recovers in the next pass', async () => {
  const device = await startDevice();
  const error = new Error('Scheduling failed');
  vi.spyOn(device.notifier, 'scheduleNotification').mockRejectedValueOnce(error);

  device.getStore().saveRecord('habits', habit);
  await device.resumeAt('2027-01-13T12:05:00');

  expect(device.reportedErrors.splice(0)).toEqual([error]);
  expect(device.notifier.getPending()).toHaveLength(50);
});

it('does not call the notifier within the frame of a write', async () => {
  const device = await startDevice({ habits: [habit] });
  const getPermission = vi.spyOn(device.notifier, 'getPermission');

  device.getStore().saveRecord('checkIns', checkIn);
  await vi.advanceTimersByTimeAsync(16);

  expect(getPermission).not.toHaveBeenCalled();
});

it('changes only the end of the list for a check-in', async () => {
  const device = await startDevice({ habits: [habit] });
  device.notifier.calls.scheduledIds.length = 0;

  device.getStore().saveRecord('checkIns', checkIn);
  await waitForIdle();

  expect(device.notifier.calls.cancelledIds).toEqual([`habit:${habit.id}:2027-01-13`]);
  expect(device.notifier.calls.scheduledIds).toHaveLength(2);
});
