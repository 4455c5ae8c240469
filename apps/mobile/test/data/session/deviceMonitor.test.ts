import { afterEach, expect, it, vi } from 'vitest';
import { startDeviceMonitor } from '../../../src/session/deviceMonitor';
import { buildFakeCoreServices } from '../../fakes/core/buildFakeCoreServices';
import { buildFakeClock } from '../../fakes/core/fakeClock';
import { advanceTime, setUpTestDevices } from '../support/testDevice';

setUpTestDevices();
afterEach(() => void vi.unstubAllEnvs());

function startMonitor(now: string) {
  const services = buildFakeCoreServices({ clock: buildFakeClock(now) });
  return { ...services, monitor: startDeviceMonitor(services) };
}

it('changes the date at midnight', async () => {
  const { monitor } = startMonitor('2027-01-13T23:50:07');

  await advanceTime(593_000 - 1);
  expect(monitor.state.getState().today).toBe('2027-01-13');
  await advanceTime(1);

  expect(monitor.state.getState().today).toBe('2027-01-14');
});

it('changes the date at foreground', () => {
  const { monitor, clock, appLifecycle } = startMonitor('2027-01-13T23:50:00');
  clock.setNow('2027-01-14T07:00:00');

  appLifecycle.setForeground(true);

  expect(monitor.state.getState().today).toBe('2027-01-14');
});

it('follows a change of time zone within 30 seconds', async () => {
  vi.stubEnv('TZ', 'Asia/Singapore');
  const { monitor } = startMonitor('2027-01-14T02:00:00Z');

  vi.stubEnv('TZ', 'America/Los_Angeles');
  await advanceTime(30_000);

  expect(monitor.state.getState().today).toBe('2027-01-13');
});

it('gives a handler the new date before any timer has fired', () => {
  const { monitor, clock } = startMonitor('2027-01-13T23:50:00');

  clock.setNow('2027-01-14T07:00:00');

  expect(monitor.getToday()).toBe('2027-01-14');
  expect(monitor.state.getState().today).toBe('2027-01-14');
});
