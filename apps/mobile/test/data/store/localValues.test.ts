import { ApiError } from '@moonlap/api-client';
import { expect, it, vi } from 'vitest';
import { z } from 'zod';
import { defineLocalValue } from '../../../src/store/localValueStore';
import { PUSH_DELAY_MS } from '../../../src/sync/syncScheduler';
import { advanceTime, setUpTestDevices, startDevice } from '../support/testDevice';

setUpTestDevices();

const OUTBOX = defineLocalValue<string[]>({
  key: 'outbox',
  schema: z.array(z.string()),
  defaultValue: [],
  countPending: (messages) => messages.length,
});

async function startWithQueuedMessage() {
  const device = await startDevice();
  device.account.database.values.setValue(OUTBOX, (messages) => [...messages, 'Hello']);
  return device;
}

it('keeps a value across a restart', async () => {
  const device = await startWithQueuedMessage();

  await device.restart();

  expect(device.account.database.values.getValue(OUTBOX)).toEqual(['Hello']);
});

it('counts unsent items after a restart, before their value is read', async () => {
  const device = await startWithQueuedMessage();

  await device.restart();

  expect(device.pendingCount).toBe(1);
});

it('copies a value that fails its schema before replacing it', async () => {
  const device = await startWithQueuedMessage();
  await advanceTime();
  const corruptText = '{"value":7,"pendingCount":0}';
  device.storage.entries.set(device.findStorageKeys('outbox')[0], corruptText);
  await device.restart();

  device.account.database.values.setValue(OUTBOX, (messages) => [...messages, 'Again']);
  await advanceTime();

  expect(device.account.database.values.getValue(OUTBOX)).toEqual(['Again']);
  expect(device.storage.entries.get(device.findStorageKeys('/corrupt/')[0])).toBe(corruptText);
});

it('runs a sync task soon after an item is queued', async () => {
  const device = await startWithQueuedMessage();
  const task = vi.fn(async () => {});
  device.account.sync.registerTask(task);

  await advanceTime(PUSH_DELAY_MS);

  expect(task).toHaveBeenCalledOnce();
});

it("does not fail the sync when a task's request fails", async () => {
  const device = await startWithQueuedMessage();
  device.account.sync.registerTask(() =>
    Promise.reject(new ApiError('rate_limited', '', 429, 3600)),
  );

  expect(await device.sync()).toBe(true);
});

it('runs sync tasks before signing out', async () => {
  const device = await startWithQueuedMessage();
  const { values } = device.account.database;
  device.account.sync.registerTask(async () => values.setValue(OUTBOX, []));

  expect(await device.manager.signOut()).toEqual({ status: 'signedOut' });
  expect(device.findStorageKeys('outbox')).toEqual([]);
});

it('keeps unsent items for the next sign-in', async () => {
  const device = await startWithQueuedMessage();
  expect(await device.manager.signOut()).toEqual({ status: 'unsentChanges', pendingCount: 1 });

  await device.manager.signOut({ keepUnsentChanges: true });
  await device.restart();
  await device.signIn();

  expect(device.account.database.values.getValue(OUTBOX)).toEqual(['Hello']);
});
