import { expect, it, vi } from 'vitest';
import {
  buildCheckIn,
  buildCheckInNote,
  buildFoodEntry,
  buildHabit,
  buildHabits,
  buildHistory,
  buildWaterDay,
} from '../support/recordBuilders';
import { advanceTime, setUpTestDevices, startDevice, TODAY } from '../support/testDevice';

setUpTestDevices();

const habit = buildHabit();
const checkIn = buildCheckIn({ date: TODAY });
const LATER_TIMESTAMP = '2027-01-14T08:00:00.000Z';

it('shows a write at once', async () => {
  const { records } = await startDevice({ habits: [habit] });

  records.saveRecord('checkIns', checkIn);

  expect([...records.getCheckInDates(habit.id)]).toEqual([TODAY]);
});

it('keeps an offline write, still pending, across a restart', async () => {
  const device = await startDevice();
  device.setOnline(false);

  device.records.saveRecord('waterDays', buildWaterDay(TODAY, 3));
  await device.restart();

  expect(device.records.getRecord('waterDays', TODAY)?.glasses).toBe(3);
  expect(device.pendingCount).toBe(1);
});

it('stores a tap with one write of under 50 KB, after 50 years of history', async () => {
  const today = '2027-03-31';
  const device = await startDevice({
    habits: [habit],
    checkIns: buildHistory([habit], today, 18_250),
  });
  const writes = device.recordStorageOperations('write');

  device.records.saveRecord('checkIns', buildCheckIn({ date: today }));
  await advanceTime();

  expect(writes).toHaveLength(1);
  expect(writes[0].value!.length).toBeLessThan(50_000);
});

it('splits a month of many food entries into values of under 50 KB', async () => {
  const device = await startDevice();
  const writes = device.recordStorageOperations('write');
  const foodEntries = Array.from({ length: 1000 }, (_, index) => buildFoodEntry(index, TODAY));

  device.records.saveRecords(foodEntries.map((record) => ({ collection: 'foodEntries', record })));
  await advanceTime();

  expect(writes).toHaveLength(10);
  expect(Math.max(...writes.map(({ value }) => value!.length))).toBeLessThan(50_000);
});

it('moves a record to another month with one write', async () => {
  const entry = buildFoodEntry(0, TODAY);
  const device = await startDevice({ foodEntries: [entry] });
  const writes = device.recordStorageOperations('write');

  device.records.saveRecord('foodEntries', { ...entry, date: '2026-12-31' });
  await advanceTime();

  expect(writes).toHaveLength(1);
});

it("keeps other habits' date sets identical after a tap", async () => {
  const habits = buildHabits(2);
  const { records } = await startDevice({ habits, checkIns: buildHistory(habits, TODAY, 3) });
  const otherDates = records.getCheckInDates(habits[1].id);

  records.saveRecord('checkIns', checkIn);

  expect(records.getCheckInDates(habits[1].id)).toBe(otherDates);
  expect(records.getAllCheckInDates().get(habits[1].id)).toBe(otherDates);
});

it('never changes a date set that it has returned', async () => {
  const { records } = await startDevice({
    habits: [habit],
    checkIns: buildHistory([habit], TODAY, 3),
  });
  const previousDates = records.getCheckInDates(habit.id);

  records.saveRecord('checkIns', checkIn);

  expect(previousDates.size).toBe(3);
  expect(records.getCheckInDates(habit.id).size).toBe(4);
});

it('notifies once for an import, naming the changed collections', async () => {
  const { records } = await startDevice();
  const listener = vi.fn();
  records.subscribe(listener);

  records.saveRecords([
    { collection: 'habits', record: habit },
    { collection: 'checkIns', record: checkIn },
  ]);

  expect(listener.mock.calls).toEqual([[new Set(['habits', 'checkIns'])]]);
});

it('stamps an edit after the version that it replaces when the clock is behind', async () => {
  const { records } = await startDevice({ habits: [{ ...habit, updatedAt: LATER_TIMESTAMP }] });

  records.saveRecord('habits', { ...habit, name: 'Write' });

  expect(records.getRecord('habits', habit.id)?.updatedAt).toBe('2027-01-14T08:00:00.001Z');
});

it('stamps a recreated record after its deletion, across a sync and a restart', async () => {
  const device = await startDevice({
    habits: [habit],
    checkIns: [{ ...checkIn, updatedAt: LATER_TIMESTAMP }],
  });
  device.records.deleteRecord('checkIns', checkIn.id);
  await device.sync();
  await device.restart();

  device.records.saveRecord('checkIns', checkIn);

  expect(device.records.getRecord('checkIns', checkIn.id)?.updatedAt).toBe(
    '2027-01-14T08:00:00.002Z',
  );
});

it('queues nothing for the deletion of a record that does not exist', async () => {
  const device = await startDevice({ habits: [habit] });

  device.records.deleteRecord('checkIns', checkIn.id);

  expect(device.pendingCount).toBe(0);
});

it("removes a deleted habit's check-ins and notes from storage, pending ones too", async () => {
  const device = await startDevice({
    habits: [habit],
    checkIns: buildHistory([habit], TODAY, 200),
    checkInNotes: [buildCheckInNote()],
  });
  device.records.saveRecord('checkIns', checkIn);

  device.records.deleteRecord('habits', habit.id);
  await advanceTime();

  expect(device.findStorageKeys('/checkIn')).toEqual([]);
  expect(device.pendingCount).toBe(1);
});

it('ignores writes to a deleted habit and its check-ins', async () => {
  const { records } = await startDevice({ habits: [habit] });
  records.deleteRecord('habits', habit.id);

  records.saveRecord('habits', habit);
  records.saveRecord('checkIns', checkIn);

  expect(records.isDeleted('habits', habit.id)).toBe(true);
  expect(records.getRecords('checkIns')).toEqual([]);
});

it('stores a record from another route without queueing it', async () => {
  const device = await startDevice();

  device.records.applyServerRecord('habits', habit);

  expect(device.records.getRecords('habits')).toEqual([habit]);
  expect(device.pendingCount).toBe(0);
});

it('keeps a pulled record that is later than the one from another route', async () => {
  const { records } = await startDevice({
    habits: [{ ...habit, name: 'Write', updatedAt: LATER_TIMESTAMP }],
  });

  records.applyServerRecord('habits', habit);

  expect(records.getRecord('habits', habit.id)?.name).toBe('Write');
});
