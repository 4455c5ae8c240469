import { expect, test as base } from '@playwright/test';
import {
  BACKEND_START_TIMEOUT_MS,
  startBackend,
  type Backend,
} from '../../test/support/startBackend';
import { openDevice, type DeviceOptions } from './device';

interface TestFixtures {
  /** Opens the app on a new device, with storage of its own, against the real server. */
  openDevice(options?: Omit<DeviceOptions, 'apiUrl'>): ReturnType<typeof openDevice>;
}

export const test = base.extend<TestFixtures, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: BACKEND_START_TIMEOUT_MS },
  ],

  async openDevice({ backend, browser }, provide) {
    const pageErrors: Error[] = [];
    await provide(async (options) => {
      const page = await browser.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      return openDevice(page, { ...options, apiUrl: backend.url });
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    await backend.setClock(new Date());
    expect(pageErrors).toEqual([]);
  },
});
