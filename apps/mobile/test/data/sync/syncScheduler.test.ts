import { expect, it } from 'vitest';
import { POLL_INTERVAL_MS, PUSH_DELAY_MS } from '../../../src/sync/syncScheduler';
import { buildWaterDay } from '../support/recordBuilders';
import {
  advanceTime,
  EMAIL,
  setUpTestDevices,
  startDevice,
  TODAY,
  type TestDevice,
} from '../support/testDevice';

setUpTestDevices();

const HOUR_MS = 3_600_000;

function logWater(device: TestDevice, glasses = 1) {
  device.records.saveRecord('waterDays', buildWaterDay(TODAY, glasses));
}

it('sends quick taps in one request', async () => {
  const device = await startDevice();

  for (const glasses of [1, 2, 3]) {
    logWater(device, glasses);
    await advanceTime(200);
  }
  await advanceTime(PUSH_DELAY_MS);

  expect(device.getRequests('put')).toHaveLength(1);
  expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([{ glasses: 3 }]);
});

it('sends a write that is made during a pull', async () => {
  const device = await startDevice();
  device.interceptRequest = (request, sendToServer) => {
    device.interceptRequest = null;
    logWater(device);
    return sendToServer(request);
  };

  await device.sync();
  await advanceTime(PUSH_DELAY_MS);

  expect(device.pendingCount).toBe(0);
});

it('sends offline writes on reconnect', async () => {
  const device = await startDevice();
  device.setOnline(false);
  logWater(device);
  await advanceTime(HOUR_MS);

  device.setOnline(true);
  await advanceTime();

  expect(device.pendingCount).toBe(0);
});

it('sends at once when the app leaves the foreground', async () => {
  const device = await startDevice();
  logWater(device);

  device.services.appLifecycle.setForeground(false);
  await advanceTime();

  expect(device.pendingCount).toBe(0);
});

it('pulls periodically in the foreground', async () => {
  const device = await startDevice();

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(device.getRequests('get')).toHaveLength(3);
});

it('does not pull in the background, and pulls on return', async () => {
  const device = await startDevice();
  device.services.appLifecycle.setForeground(false);
  await advanceTime(HOUR_MS);

  device.services.appLifecycle.setForeground(true);
  await advanceTime();

  expect(device.getRequests('get')).toHaveLength(1);
});

it('backs off, and never gives up', async () => {
  const device = await startDevice();
  device.server.failRequests('PUT /sync', 'service_unavailable');
  logWater(device);
  await advanceTime(HOUR_MS);
  const failedRequestCount = device.getRequests('put').length;

  device.server.clearFailures();
  await advanceTime(5 * 60_000);

  expect(failedRequestCount).toBeGreaterThan(15);
  expect(failedRequestCount).toBeLessThan(35);
  expect(device.pendingCount).toBe(0);
});

it('ends a backoff at foreground', async () => {
  const device = await startDevice();
  device.server.failRequests('PUT /sync', 'disconnect');
  logWater(device);
  await advanceTime(HOUR_MS);
  device.services.appLifecycle.setForeground(false);
  await advanceTime();
  device.server.clearFailures();

  device.services.appLifecycle.setForeground(true);
  await advanceTime();

  expect(device.pendingCount).toBe(0);
});

it('waits for Retry-After, despite writes and a reconnect', async () => {
  const device = await startDevice();
  device.server.failRequests('PUT /sync', 'rate_limited', { count: 1, retryAfterSeconds: 120 });
  logWater(device);
  await device.sync();

  logWater(device, 2);
  device.setOnline(false);
  device.setOnline(true);
  await advanceTime(119_000);
  expect(device.requests).toHaveLength(1);
  await advanceTime(4000);

  expect(device.pendingCount).toBe(0);
});
