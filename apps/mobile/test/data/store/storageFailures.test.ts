import { describe, expect, it } from 'vitest';
import { FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION } from '../../../src/store/storageKeys';
import { buildCheckIn, buildHabit, buildHistory, buildWaterDay } from '../support/recordBuilders';
import { advanceTime, EMAIL, setUpTestDevices, startDevice, TODAY } from '../support/testDevice';

setUpTestDevices();

const habit = buildHabit();

describe('a full disk', () => {
  it('is shown', async () => {
    const device = await startDevice();
    device.storage.failOperations('write');

    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
    await advanceTime();

    expect(device.account.database.state.getState().hasWriteError).toBe(true);
  });

  it('stores the write once there is space', async () => {
    const device = await startDevice();
    device.setOnline(false);
    device.storage.failOperations('write');
    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
    await advanceTime(60_000);

    device.storage.setInterceptor(null);
    await advanceTime(5000);

    expect(device.account.database.state.getState().hasWriteError).toBe(false);
    await device.restart();
    expect(device.records.getRecords('waterDays')).toHaveLength(1);
  });

  it('does not stop the push', async () => {
    const device = await startDevice();
    device.storage.failOperations('write');

    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
    await device.sync();

    expect(device.server.getRecords(EMAIL, 'waterDays')).toHaveLength(1);
  });

  it('does not let the cursor pass a page that was not stored', async () => {
    const device = await startDevice();
    device.server.seedRecords(EMAIL, { habits: [habit] });
    device.storage.setInterceptor(({ type, key }) => {
      if (type === 'write' && key.includes('/habits/')) {
        throw new Error('Injected write failure');
      }
    });
    await device.sync();

    device.storage.setInterceptor(null);
    await device.restart();

    expect(device.records.getRecords('habits')).toEqual([habit]);
  });
});

it('stores the later of two writes to one key when the first is slow', async () => {
  const device = await startDevice();
  device.setOnline(false);
  const delaysMs = [100, 0];
  device.storage.setInterceptor(({ type }) =>
    type === 'write' ? new Promise((resolve) => setTimeout(resolve, delaysMs.shift())) : undefined,
  );

  device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
  await advanceTime(10);
  device.records.saveRecord('waterDays', buildWaterDay(TODAY, 2));
  await device.restart();

  expect(device.records.getRecord('waterDays', TODAY)?.glasses).toBe(2);
});

it('completes the deletion of a habit that a kill interrupted after one write', async () => {
  const device = await startDevice({ habits: [habit], checkIns: buildHistory([habit], TODAY, 60) });
  device.setOnline(false);
  device.failStorageAfter(1);
  device.records.saveRecord('checkIns', buildCheckIn({ date: TODAY }));
  device.records.deleteRecord('habits', habit.id);
  await advanceTime();

  device.storage.setInterceptor(null);
  await device.restart();

  expect(device.records.getRecords('habits')).toEqual([]);
  expect(device.findStorageKeys('checkIns')).toEqual([]);
});

describe('a corrupt partition', () => {
  async function startWithCorruptPartition(corrupt: (text: string) => string) {
    const device = await startDevice({
      habits: [habit],
      checkIns: buildHistory([habit], TODAY, 5),
    });
    const [key] = device.findStorageKeys('checkIns');
    const corruptText = corrupt(device.storage.entries.get(key)!);
    device.storage.entries.set(key, corruptText);
    return { device, key, corruptText };
  }

  const truncate = (text: string) => text.slice(0, 100);

  it.each([
    ['truncated', truncate],
    ['empty', () => ''],
    ['of another shape', () => '{"records":[]}'],
  ])('is pulled again when it is %s', async (_, corrupt) => {
    const { device } = await startWithCorruptPartition(corrupt);

    await device.restart();

    expect(device.records.getRecords('checkIns')).toHaveLength(5);
  });

  it('is copied and reported', async () => {
    const { device, corruptText } = await startWithCorruptPartition(truncate);

    await device.restart();

    expect(
      device.findStorageKeys('/corrupt/').map((key) => device.storage.entries.get(key)),
    ).toEqual([corruptText]);
    expect(device.notices).toMatchObject([{ code: 'storage_corrupt' }]);
  });

  it('is not overwritten when the copy cannot be stored', async () => {
    const { device, key, corruptText } = await startWithCorruptPartition(truncate);
    device.storage.failOperations('write');

    await device.restart();

    expect(device.storage.entries.get(key)).toBe(corruptText);
  });

  it('keeps its readable entries while offline', async () => {
    const { device } = await startWithCorruptPartition((text) => text.replace('"record"', '"r"'));
    device.setOnline(false);

    await device.restart();

    expect(device.records.getRecords('checkIns')).toHaveLength(4);
  });
});

it('opens after a failed read at launch when the user retries', async () => {
  const device = await startDevice({ habits: [habit] });
  device.storage.failOperations('read');
  await device.restart();
  expect(device.sessionState).toEqual({ status: 'storageError', reason: 'unreadable' });

  device.storage.setInterceptor(null);
  await device.manager.retry();

  expect(device.records.getRecords('habits')).toEqual([habit]);
});

it('refuses a newer format and changes nothing', async () => {
  const device = await startDevice({ habits: [habit] });
  device.storage.entries.set(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION + 1));
  const previousEntries = new Map(device.storage.entries);

  await device.restart();

  expect(device.sessionState).toEqual({ status: 'storageError', reason: 'newerFormat' });
  expect(device.storage.entries).toEqual(previousEntries);
});
