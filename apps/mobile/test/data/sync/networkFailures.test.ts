import { describe, expect, it } from 'vitest';
import { buildHabit, buildWaterDay } from '../support/recordBuilders';
import { respondWith } from '../support/responses';
import { advanceTime, EMAIL, setUpTestDevices, startDevice, TODAY } from '../support/testDevice';

setUpTestDevices();

async function startWithPendingChange() {
  const device = await startDevice();
  device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
  return device;
}

it.each([
  [200, '<html>Welcome to the hotel</html>'],
  [200, '{"status":"login required"}'],
  [200, '{"results":[{"index":0}]}'],
  [204, ''],
  [400, '<html>Bad request</html>'],
  [401, '<html>Log in to the network</html>'],
])('keeps the session and the change when a captive portal answers %i %s', async (status, body) => {
  const device = await startWithPendingChange();
  device.interceptRequest = (request) => respondWith(request, status, body);

  await device.sync();

  expect(device.syncFailure).toBe('unreachable');
  expect(device.pendingCount).toBe(1);
});

it.each(['<html></html>', '{"changes":[{"collection":"habits"}],"cursor":1,"latestCursor":1}'])(
  'applies nothing of a pull that answers %s',
  async (body) => {
    const device = await startDevice();
    device.server.seedRecords(EMAIL, { habits: [buildHabit()] });
    device.interceptRequest = (request) => respondWith(request, 200, body);
    await device.sync();

    device.interceptRequest = null;
    await device.sync();

    expect(device.records.getRecords('habits')).toHaveLength(1);
  },
);

it('times out on a server that hangs, and sends the change later', async () => {
  const device = await startWithPendingChange();
  device.server.failRequests('PUT /sync', 'hang', { count: 1 });

  await advanceTime(21_500);
  expect(device.syncFailure).toBe('unreachable');
  await advanceTime(2000);

  expect(device.server.getRecords(EMAIL, 'waterDays')).toHaveLength(1);
  expect(device.syncFailure).toBeNull();
});

it('still pulls while the server fails on every push', async () => {
  const device = await startWithPendingChange();
  device.server.failRequests('PUT /sync', 'internal_error');
  device.server.seedRecords(EMAIL, { habits: [buildHabit()] });

  await device.sync();

  expect(device.syncFailure).toBe('server');
  expect(device.records.getRecords('habits')).toHaveLength(1);
});

describe('a clock that is days off', () => {
  const WEEK_MS = 7 * 86_400_000;

  it('is reported, and the change stays pending', async () => {
    const device = await startWithPendingChange();
    device.services.clock.advanceBy(WEEK_MS);

    await device.sync();

    expect(device.syncFailure).toBe('clockMismatch');
    expect(device.pendingCount).toBe(1);
  });

  it('sends the change once the clock is corrected', async () => {
    const device = await startWithPendingChange();
    device.services.clock.advanceBy(WEEK_MS);
    await device.sync();

    device.services.clock.advanceBy(-WEEK_MS);
    await device.sync();

    expect(device.server.getRecords(EMAIL, 'waterDays')).toHaveLength(1);
  });
});
