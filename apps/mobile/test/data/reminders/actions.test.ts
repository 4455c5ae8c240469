import { describe, expect, it, vi } from 'vitest';
import { buildHabit } from '../../../../../packages/domain/test/builders/habits';
import {
  buildWaterDay,
  buildWaterSettings,
} from '../../../../../packages/domain/test/builders/water';
import { saveGlasses } from '../../../src/store/waterLog';
import { EMAIL, runToIdle, startDevice } from './reminderDevice';

const habit = buildHabit({ reminderTime: '21:00' });
const waterSettings = [buildWaterSettings({ remindersEnabled: true })];

describe('Done', () => {
  it('checks the habit and syncs when the press launches the app', async () => {
    const device = await startDevice({ habits: [habit] });
    const notification = await device.deliverNext();

    await device.relaunch();
    await device.pressAction(notification);

    expect(device.server.getRecords(EMAIL, 'checkIns')).toMatchObject([
      { date: '2027-01-13', backdated: false },
    ]);
    expect(device.notifier.calls.openAppCount).toBe(0);
  });

  it('stores the check-in before the background task ends, also offline', async () => {
    const device = await startDevice({ habits: [habit] });
    const notification = await device.deliverNext();
    device.getServices().connectivity.setOnline(false);

    await runToIdle(device.notifier.emitEvent('actionPressed', notification).then(device.relaunch));

    expect([...device.getStore().getCheckInDates(habit.id)]).toEqual(['2027-01-13']);
  });

  it('does not repeat a check-in that was undone when the press is delivered again', async () => {
    const device = await startDevice({ habits: [habit] });
    const notification = await device.deliverNext();
    await device.pressAction(notification);
    device.getStore().deleteRecord('checkIns', `${habit.id}:2027-01-13`);

    await device.pressAction(notification);

    expect(device.server.getRecords(EMAIL, 'checkIns')).toEqual([]);
  });

  it('scenario 13: backdates yesterday for a premium user at 00:10', async () => {
    const device = await startDevice({ plan: 'premium', habits: [habit] });
    const notification = await device.deliverNext();

    device.clock.setNow('2027-01-14T00:10:00');
    await device.pressAction(notification);

    expect(device.server.getRecords(EMAIL, 'checkIns')).toMatchObject([
      { date: '2027-01-13', backdated: true },
    ]);
  });

  it('scenario 13: saves nothing for a free user at 00:10, and opens the app or offers to', async () => {
    const device = await startDevice({ habits: [habit] });
    const notification = await device.deliverNext();

    device.clock.setNow('2027-01-14T00:10:00');
    await device.pressAction(notification);

    expect(device.getStore().getRecords('checkIns')).toEqual([]);
    expect(device.notifier.calls.openAppCount).toBe(1);
    expect(device.notifier.getDisplayed()).toMatchObject([
      { body: 'This check-in wasn’t saved. Tap to see why.' },
    ]);
  });

  it('explains a refusal when its notice is pressed in a later process', async () => {
    const device = await startDevice({ habits: [habit] });
    const notification = await device.deliverNext();
    device.clock.setNow('2027-01-14T00:10:00');
    await device.pressAction(notification);

    await device.relaunch();
    await runToIdle(device.notifier.emitEvent('pressed', device.notifier.getDisplayed()[0]));

    expect(device.getIntent()).toMatchObject({
      type: 'explain',
      refusal: { reason: 'premiumRequired', date: '2027-01-13' },
    });
  });

  it('ignores a notification of another account', async () => {
    const device = await startDevice({ habits: [habit] });
    const notification = await device.deliverNext();

    await device.pressAction({ ...notification, userId: 'another-user' });

    expect(device.getStore().getRecords('checkIns')).toEqual([]);
  });

  it('ignores a habit that was deleted', async () => {
    const device = await startDevice({ habits: [habit] });
    const notification = await device.deliverNext();
    device.getStore().deleteRecord('habits', habit.id);

    await device.pressAction(notification);

    expect([device.getStore().getRecords('checkIns'), device.getIntent()]).toEqual([[], null]);
  });
});

describe('+1 glass', () => {
  it('adds to the stored count when the press launches the app', async () => {
    const device = await startDevice({
      waterSettings,
      waterDays: [buildWaterDay({ date: '2027-01-13', glasses: 5 })],
    });
    const notification = await device.deliverNext();

    await device.relaunch();
    await device.pressAction(notification);

    expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([{ glasses: 6 }]);
  });

  it('adds one glass when the press is delivered twice at once and again after a launch', async () => {
    const device = await startDevice({ waterSettings });
    const notification = await device.deliverNext();

    await Promise.all([
      device.notifier.emitEvent('actionPressed', notification),
      device.pressAction(notification),
    ]);
    await device.relaunch();
    await device.pressAction(notification);

    expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([{ glasses: 1 }]);
  });

  it('keeps a glass that the running app adds at the same time', async () => {
    const device = await startDevice({ waterSettings });
    const notification = await device.deliverNext();

    const press = device.pressAction(notification);
    saveGlasses(device.getStore(), 1, { date: '2027-01-13', today: '2027-01-13' });
    await press;

    expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([{ glasses: 2 }]);
  });

  it('scenario 13: counts for the day of the reminder at 00:10', async () => {
    const device = await startDevice({ now: '2027-01-13T20:00:00', waterSettings });
    const notification = await device.deliverNext();

    device.clock.setNow('2027-01-14T00:10:00');
    await device.pressAction(notification);

    expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([
      { date: '2027-01-13', glasses: 1 },
    ]);
  });

  it('scenario 1: saves for 10 November in New York when it is 11 November in UTC', async () => {
    vi.stubEnv('TZ', 'America/New_York');
    const device = await startDevice({ now: '2026-11-10T18:00:00', waterSettings });
    const notification = await device.deliverNext();

    device.clock.setNow('2026-11-11T01:25:00Z');
    await device.pressAction(notification);

    expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([
      { date: '2026-11-10', glasses: 1 },
    ]);
  });

  it('scenario 4: keeps the glasses of 00:30 at 23:30 on the day the clocks go back', async () => {
    vi.stubEnv('TZ', 'America/New_York');
    const device = await startDevice({ now: '2026-11-01T00:30:00' });
    const addGlassToday = () => {
      const today = device.getManager().device.getToday();
      saveGlasses(device.getStore(), 1, { date: today, today });
    };
    addGlassToday();

    await device.resumeAt('2026-11-01T23:30:00');
    addGlassToday();

    expect(device.getStore().getRecords('waterDays')).toMatchObject([
      { date: '2026-11-01', glasses: 2 },
    ]);
  });
});
