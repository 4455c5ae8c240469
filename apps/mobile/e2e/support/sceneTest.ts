import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { expect, test as base, type Page } from '@playwright/test';
import {
  createMemoryServer,
  type MemoryServer,
  type RecordsByCollection,
  type UserSeed,
} from '../../dev/memoryServer';
import { createHttpServer } from '../../dev/memoryServer/createHttpServer';
import { buildFakeClock } from '../../test/fakes/core/fakeClock';
import { openDevice, setSafeArea } from './device';
import { setFontScale } from './fontScale';

export const SCENE_EMAIL = 'you@example.com';
export const SCENE_TODAY = '2027-01-14';
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../../screenshots');
const ANIMATION_TIME_MS = 700;
const RELAYOUT_TIME_MS = 300;

const VARIANTS = {
  light: {
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    insets: { top: 50, bottom: 30 },
  },
  dark: {
    colorScheme: 'dark',
    viewport: { width: 390, height: 844 },
    insets: { top: 50, bottom: 30 },
  },
  small: {
    colorScheme: 'light',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  large: {
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
    insets: { top: 50, bottom: 30 },
    fontScale: 2,
  },
} as const;

/** `SCREENSHOT_VARIANTS=light,dark` limits the variants. */
const variantNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);

export interface SceneOptions extends RecordsByCollection, Omit<UserSeed, 'email'> {
  /** An ISO timestamp. The browser's time zone is UTC. */
  now?: string;
  isSignedOut?: boolean;
  /** Runs after the account is seeded and before the app starts. */
  prepare?(server: MemoryServer): void;
}

type Scene = Awaited<ReturnType<typeof openDevice>> & { server: MemoryServer };

export const test = base.extend<{ openScene(options?: SceneOptions): Promise<Scene> }>({
  async openScene({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const clock = buildFakeClock(`${SCENE_TODAY}T09:41:00Z`);
    const server = createMemoryServer({ clock });
    const httpServer = createHttpServer(server).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
    const apiUrl = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

    await provide(async ({ plan, premiumUntil, now, isSignedOut, prepare, ...records } = {}) => {
      if (now) {
        clock.setNow(now);
      }
      const session = server.createUser({ email: SCENE_EMAIL, plan, premiumUntil });
      server.seedRecords(SCENE_EMAIL, records);
      prepare?.(server);
      const device = await openDevice(page, {
        apiUrl,
        session: isSignedOut ? undefined : session,
        now: clock.getNow().toISOString(),
      });
      return { ...device, server };
    });

    httpServer.closeAllConnections();
    httpServer.close();
    expect(pageErrors).toEqual([]);
  },
});

async function applyVariant(page: Page, variantName: string) {
  const { colorScheme, viewport, insets, fontScale = 1 } = VARIANTS[variantName];
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await setSafeArea(page, insets);
  await setFontScale(page, fontScale);
}

/** A click on a sheet that is still sliding in scrolls its clipped container, which a finger cannot. */
function resetClippedScroll() {
  for (const element of document.querySelectorAll('div')) {
    if (element.scrollTop > 0 && getComputedStyle(element).overflowY === 'hidden') {
      element.scrollTop = 0;
    }
  }
}

/** Saves what the page shows as `screenshots/<variant>/<name>.png`, once for each variant. */
export async function captureScreen(page: Page, name: string) {
  for (const variantName of variantNames) {
    await applyVariant(page, variantName);
    await page.waitForTimeout(ANIMATION_TIME_MS);
    await page.evaluate(resetClippedScroll);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${name}.png`) });
  }
  await applyVariant(page, 'light');
  await page.waitForTimeout(RELAYOUT_TIME_MS);
}
