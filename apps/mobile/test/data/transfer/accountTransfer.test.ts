import { listDates } from '@moonlap/domain';
import { expect, it, vi } from 'vitest';
import { buildHabitBullCsv } from '../../../../../packages/domain/test/builders/transfer';
import { exportAccount } from '../../../src/hooks/transfer/accountTransfer';
import { runTask, type TaskOptions } from '../../../src/hooks/transfer/runTask';
import { buildHabits, buildHistory } from '../support/recordBuilders';
import {
  addSignedInDevice,
  advanceTime,
  EMAIL,
  setUpTestDevices,
  startDevice,
  TODAY,
  type TestDevice,
} from '../support/testDevice';
import { importBytes } from './importBytes';

const LONG_DATES = listDates('2023-01-01', TODAY);
const LONG_CSV = buildHabitBullCsv(LONG_DATES.map((date) => ['Run', date, 1]));
const SHORT_CSV = buildHabitBullCsv([
  ['Run', '2026-03-01', 1],
  ['Run', '2026-03-02', 1],
]);

setUpTestDevices();

async function settleWithTimers<Result>(promise: Promise<Result>) {
  const [result] = await Promise.all([promise, advanceTime()]);
  return result;
}

function importOn(device: TestDevice, bytes: Uint8Array, options?: TaskOptions) {
  const time = { today: TODAY, now: device.services.clock.getNow() };
  return settleWithTimers(importBytes(device.account, bytes, time, options));
}

it('adds nothing on a second device that has synced', async () => {
  const firstDevice = await startDevice();
  await importOn(firstDevice, SHORT_CSV);
  await firstDevice.sync();
  const secondDevice = await addSignedInDevice(firstDevice.server);

  await importOn(secondDevice, SHORT_CSV);

  expect(secondDevice.pendingCount).toBe(0);
});

it('undoes no edit when a second device imports the file before it has pulled', async () => {
  const firstDevice = await startDevice();
  const secondDevice = await addSignedInDevice(firstDevice.server);
  secondDevice.setOnline(false);
  const [{ habit }] = (await importOn(firstDevice, SHORT_CSV)).habits;
  firstDevice.records.saveRecord('habits', { ...habit, name: 'Jog' });
  firstDevice.records.deleteRecord('checkIns', `${habit.id}:2026-03-01`);
  await firstDevice.sync();

  await importOn(secondDevice, SHORT_CSV);
  secondDevice.setOnline(true);
  await secondDevice.sync();

  expect(secondDevice.records.getRecords('habits')).toMatchObject([{ name: 'Jog' }]);
  expect(secondDevice.records.getRecords('checkIns')).toMatchObject([{ date: '2026-03-02' }]);
  expect(secondDevice.notices).toEqual([]);
});

it('imports a habit again after it was deleted', async () => {
  const device = await startDevice();
  const [{ habit }] = (await importOn(device, SHORT_CSV)).habits;
  await device.sync();
  device.records.deleteRecord('habits', habit.id);

  await importOn(device, SHORT_CSV);
  await device.sync();

  expect(device.server.getRecords(EMAIL, 'habits')).toHaveLength(1);
  expect(device.server.getRecords(EMAIL, 'checkIns')).toHaveLength(2);
});

it('completes an import that was interrupted by a restart', async () => {
  const device = await startDevice();
  device.failStorageAfter(4);
  await expect(importOn(device, LONG_CSV)).rejects.toMatchObject({ name: 'StorageError' });
  await device.manager.dispose();
  device.storage.setInterceptor(null);
  await device.launch();

  const plan = await importOn(device, LONG_CSV);

  expect(plan.habits).toMatchObject([{ status: 'unfinished' }]);
  expect(device.records.getRecords('checkIns')).toHaveLength(LONG_DATES.length);
});

it('stops writing when its signal is aborted', async () => {
  const device = await startDevice();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(importOn(device, LONG_CSV, options)).rejects.toThrow('aborted');

  expect(device.records.getRecords('checkIns').length).toBeLessThan(LONG_DATES.length);
});

it('adds no history from another file once an import has finished', async () => {
  const device = await startDevice();
  await importOn(device, SHORT_CSV);

  await importOn(device, LONG_CSV);

  expect(device.records.getRecords('checkIns')).toHaveLength(2);
});

it('exports the history that has not loaded yet', async () => {
  const habits = buildHabits(1);
  const device = await startDevice({ habits, checkIns: buildHistory(habits, TODAY, 400) });
  await device.launch();

  const bytes = await settleWithTimers(
    exportAccount(device.account, device.services.clock.getNow()),
  );

  expect((await importOn(await startDevice(), bytes)).counts.checkIns).toBe(400);
});

it('reports the progress of a task after each time slice', async () => {
  function* runSlowSteps() {
    for (const fraction of [0.2, 0.4, 0.6, 0.8]) {
      vi.advanceTimersByTime(30);
      yield fraction;
    }
  }
  const onProgress = vi.fn();

  await settleWithTimers(runTask(runSlowSteps(), { onProgress }));

  expect(onProgress.mock.calls).toEqual([[0.4], [0.8]]);
});
