import { expect, it } from 'vitest';
import {
  buildCheckIn,
  buildFoodEntry,
  buildHabit,
  buildHabits,
  buildHistory,
  buildWaterDay,
} from '../support/recordBuilders';
import {
  advanceTime,
  EMAIL,
  setUpTestDevices,
  startDevice,
  TODAY,
  type TestDevice,
} from '../support/testDevice';

setUpTestDevices();

const habit = buildHabit({ startDate: '2025-01-01' });
const OLD_DATE = '2026-03-10';
const history = buildHistory([habit], TODAY, 400);

function isHistoryLoaded(device: TestDevice) {
  return device.account.database.state.getState().isHistoryLoaded;
}

it('scenario 16: 20 habits with 5 years of history load offline, and are never absent', async () => {
  const habits = buildHabits(20);
  const device = await startDevice({
    plan: 'premium',
    habits,
    checkIns: buildHistory(habits, TODAY, 1825),
  });
  device.setOnline(false);

  await device.launch();
  const habitCountWhenReady = device.records.getRecords('habits').length;
  await advanceTime();

  expect(habitCountWhenReady).toBe(20);
  expect(device.records.getRecords('checkIns')).toHaveLength(36_500);
});

it('reads only the quarters of the last 31 days at launch', async () => {
  const device = await startDevice({ habits: [habit], checkIns: history });
  const reads = device.recordStorageOperations('read');

  await device.launch();

  expect(reads.flatMap(({ key }) => key.match(/\d{4}-Q\d/) ?? []).sort()).toEqual([
    '2026-Q4',
    '2027-Q1',
  ]);
  expect(isHistoryLoaded(device)).toBe(false);
});

it('keeps the rest of a partition that is edited before it is loaded', async () => {
  const device = await startDevice({ habits: [habit], checkIns: history });
  device.setOnline(false);
  await device.launch();

  device.records.deleteRecord('checkIns', buildCheckIn({ date: OLD_DATE }).id);
  await device.restart();

  expect(device.records.getCheckInDates(habit.id).size).toBe(399);
  expect(device.records.getCheckInDates(habit.id).has(OLD_DATE)).toBe(false);
});

it('lets an edit beat a later-stamped record that was not loaded yet', async () => {
  const storedDay = { ...buildWaterDay(OLD_DATE, 2), updatedAt: '2027-01-14T08:00:00.000Z' };
  const device = await startDevice({ waterDays: [storedDay] });
  await device.launch();

  device.records.saveRecord('waterDays', buildWaterDay(OLD_DATE, 5));
  await device.sync();

  expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([{ glasses: 5 }]);
});

it('keeps one copy of a record that is saved before its partition is loaded', async () => {
  const entry = buildFoodEntry(0, OLD_DATE);
  const device = await startDevice({ foodEntries: [entry] });
  device.setOnline(false);
  await device.launch();

  device.records.saveRecord('foodEntries', { ...entry, kcal: 100 });
  await device.restart();

  expect(device.records.getRecords('foodEntries')).toMatchObject([{ kcal: 100 }]);
  expect(device.findStorageKeys('foodEntries')).toHaveLength(1);
});

it('pushes a pending edit that is stored in an old partition', async () => {
  const device = await startDevice();
  device.records.saveRecord('waterDays', buildWaterDay(OLD_DATE, 5));

  await device.restart();

  expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([{ glasses: 5 }]);
});

it('merges a pulled record into an old partition at launch', async () => {
  const device = await startDevice({ waterDays: [buildWaterDay(OLD_DATE, 5)] });
  device.server.seedRecords(EMAIL, { waterDays: [buildWaterDay('2026-03-11', 6)] });

  await device.restart();
  device.setOnline(false);
  await device.restart();

  expect(device.records.getRecords('waterDays')).toHaveLength(2);
});

it('removes the old check-ins of a habit that is deleted before they are loaded', async () => {
  const device = await startDevice({ habits: [habit], checkIns: history });
  await device.launch();

  device.records.deleteRecord('habits', habit.id);
  await advanceTime();

  expect(device.records.getRecords('checkIns')).toEqual([]);
  expect(device.findStorageKeys('checkIns')).toEqual([]);
});

it('shows a failed read of history, and retries it', async () => {
  const device = await startDevice({ habits: [habit], checkIns: history });
  await device.launch();
  device.storage.failOperations('read');
  await advanceTime();
  expect(device.account.database.state.getState().hasReadError).toBe(true);

  device.storage.setInterceptor(null);
  await advanceTime(6000);

  expect(device.account.database.state.getState()).toMatchObject({
    hasReadError: false,
    isHistoryLoaded: true,
  });
});

it('does not write a partition that it failed to read', async () => {
  const device = await startDevice({ waterDays: [buildWaterDay(OLD_DATE, 5)] });
  const [key] = device.findStorageKeys('waterDays');
  const storedText = device.storage.entries.get(key);
  await device.launch();
  device.storage.failOperations('read');

  device.records.saveRecord('waterDays', buildWaterDay('2026-03-11', 6));
  await advanceTime(20_000);

  expect(device.storage.entries.get(key)).toBe(storedText);
});
