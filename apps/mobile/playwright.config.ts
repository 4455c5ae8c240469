import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 8099;
/** Set `E2E_APP_URL` to use a running Expo server instead of exporting the browser preview. */
const runningAppUrl = process.env.E2E_APP_URL;

export default defineConfig({
  outputDir: `test-results/${process.env.E2E_RUN_NAME ?? 'latest'}`,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: runningAppUrl ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'benchmarks', testDir: 'e2e/benchmarks' },
  ],
  webServer: runningAppUrl
    ? undefined
    : {
        command: `npx expo export --platform web && npx expo serve --port ${PREVIEW_PORT}`,
        cwd: 'dev',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
