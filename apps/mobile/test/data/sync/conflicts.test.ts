import { describe, expect, it } from 'vitest';
import { dismissNotices } from '../../../src/store/syncNotices';
import {
  buildCheckIn,
  buildHabit,
  buildHabitId,
  buildHabits,
  buildHistory,
  buildSprint,
  buildSprintId,
  buildWaterDay,
} from '../support/recordBuilders';
import {
  addSignedInDevice,
  advanceTime,
  EMAIL,
  setUpTestDevices,
  startDevice,
  TODAY,
} from '../support/testDevice';

setUpTestDevices();

const habit = buildHabit();

it('lets the latest edit win, whichever device syncs first', async () => {
  const phone = await startDevice();
  const tablet = await addSignedInDevice(phone.server, { clock: phone.services.clock });
  phone.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
  await advanceTime();
  tablet.records.saveRecord('waterDays', buildWaterDay(TODAY, 2));

  await tablet.sync();
  await phone.sync();

  expect(phone.records.getRecord('waterDays', TODAY)?.glasses).toBe(2);
  expect(phone.notices).toEqual([]);
});

it('drops pending check-ins of a habit that another device deleted', async () => {
  const phone = await startDevice({ habits: [habit], checkIns: buildHistory([habit], TODAY, 5) });
  const tablet = await addSignedInDevice(phone.server);
  tablet.records.deleteRecord('habits', habit.id);
  await tablet.sync();

  phone.records.saveRecord('checkIns', buildCheckIn({ date: TODAY }));
  await phone.sync();

  expect(phone.records.getRecords('checkIns')).toEqual([]);
  expect(phone.pendingCount).toBe(0);
});

it('says so when a fourth habit is archived by the limit', async () => {
  const device = await startDevice({ habits: buildHabits(3) });

  device.records.saveRecord('habits', buildHabit({ id: buildHabitId(3), name: 'Swim' }));
  await device.sync();

  expect(device.records.getRecord('habits', buildHabitId(3))?.archived).toBe(true);
  expect(device.notices).toMatchObject([{ code: 'habit_archived_by_limit', name: 'Swim' }]);
});

it('says so when a second active sprint is superseded', async () => {
  const device = await startDevice({ sprints: [buildSprint()] });

  device.records.saveRecord('sprints', buildSprint({ id: buildSprintId(1) }));
  await device.sync();

  expect(device.notices).toMatchObject([{ code: 'sprint_superseded', recordId: buildSprintId(1) }]);
});

it('restores a pulled record that was skipped for an edit which is then rejected', async () => {
  const device = await startDevice({ habits: [habit] });
  device.server.seedRecords(EMAIL, {
    habits: [{ ...habit, name: 'Write', updatedAt: '2027-01-01T00:00:00.000Z' }],
  });
  device.interceptRequest = (request, sendToServer) => {
    device.interceptRequest = null;
    device.records.saveRecord('habits', { ...habit, name: '' });
    return sendToServer(request);
  };
  await device.sync();
  expect(device.records.getRecord('habits', habit.id)?.name).toBe('');

  await device.sync();

  expect(device.records.getRecord('habits', habit.id)?.name).toBe('Write');
});

describe('a rejected check-in', () => {
  async function startWithBackdatedCheckIns(count = 1) {
    const device = await startDevice({ habits: [habit] });
    const createdAt = device.services.clock.getNow().toISOString();
    for (const checkIn of buildHistory([habit], '2027-01-11', count)) {
      device.records.saveRecord('checkIns', { ...checkIn, backdated: true, createdAt });
    }
    await advanceTime();
    return device;
  }

  it('is undone, with a notice that names it and survives a restart', async () => {
    const device = await startWithBackdatedCheckIns();

    await device.sync();
    await device.restart();

    expect(device.records.getRecords('checkIns')).toEqual([]);
    expect(device.notices).toMatchObject([
      {
        code: 'backdating_requires_premium',
        collection: 'checkIns',
        name: 'Read',
        date: '2027-01-10',
      },
    ]);
  });

  it.each([0, 1, 2])('is reported once after a kill that follows %i writes', async (writeCount) => {
    const device = await startWithBackdatedCheckIns();
    device.failStorageAfter(writeCount);
    await device.sync();

    device.storage.setInterceptor(null);
    await device.restart();

    expect(device.notices).toHaveLength(1);
  });

  it('is counted in a bounded number of notices when there are many', async () => {
    const device = await startWithBackdatedCheckIns(60);

    await device.sync();

    expect(device.notices).toHaveLength(20);
    expect(device.notices.reduce((total, notice) => total + notice.changeCount, 0)).toBe(60);
  });

  it('is not reported again after its notice is dismissed', async () => {
    const device = await startWithBackdatedCheckIns();
    await device.sync();

    dismissNotices(device.account.database.values, [device.notices[0].id]);
    await device.restart();

    expect(device.notices).toEqual([]);
  });

  it('interrupts the sign-out that sent it, so that its notice is seen', async () => {
    const device = await startWithBackdatedCheckIns();

    expect(await device.manager.signOut()).toEqual({ status: 'refusedChanges' });
    expect(await device.manager.signOut()).toEqual({ status: 'signedOut' });
  });
});
