import type { CollectionName } from '@moonlap/api-client';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createMemoryAdapter,
  createMemoryServer,
  type MemoryServer,
  type RecordsByCollection,
  type UserSeed,
} from '../../dev/memoryServer';
import { App } from '../../src/App';
import { getSessionManager } from '../../src/session/getSessionManager';
import { buildFakeServices, type FakeServices } from '../fakes/buildFakeServices';
import { DEFAULT_START_TIME } from '../fakes/core/buildFakeCoreServices';
import { buildFakeClock } from '../fakes/core/fakeClock';

export const TEST_EMAIL = 'you@example.com';
const SETTLE_TIME_MS = 3000;

export interface RenderAppOptions extends RecordsByCollection, Omit<UserSeed, 'email'> {
  /** Local time without a zone, such as `2027-01-14T09:00:00`. */
  now?: string;
  isSignedOut?: boolean;
  /** Runs after the account is seeded and before the app starts. */
  prepare?(context: { server: MemoryServer; services: FakeServices }): void;
}

const startedServices: FakeServices[] = [];

afterEach(() => {
  startedServices.splice(0).forEach((services) => getSessionManager(services).dispose());
  jest.clearAllTimers();
});

/** Advances simulated time. The default is enough for pending writes, a sync and reminders. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchApp(services: FakeServices) {
  startedServices.push(services);
  render(<App services={services} />);
  await advanceTime(100);
}

/** Renders the whole app against the in-memory server, signed in and on Today. */
export async function renderApp({
  plan,
  premiumUntil,
  now = DEFAULT_START_TIME,
  isSignedOut,
  prepare,
  ...records
}: RenderAppOptions = {}) {
  const clock = buildFakeClock(now);
  const server = createMemoryServer({ clock });
  const adapter = createMemoryAdapter(server);
  const session = server.createUser({ email: TEST_EMAIL, plan, premiumUntil });
  server.seedRecords(TEST_EMAIL, records);
  let services = buildFakeServices({ clock, adapter });
  prepare?.({ server, services });

  await launchApp(services);
  if (!isSignedOut) {
    await act(async () => void getSessionManager(services).startSession(session));
    await waitFor(() => screen.getByLabelText('Today tab', { includeHiddenElements: true }));
    await advanceTime(100);
  }

  return {
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    server,
    services,

    /** Returns the account's records on the server, after pending changes had time to sync. */
    async getSyncedRecords<Name extends CollectionName>(collection: Name) {
      await advanceTime();
      return server.getRecords(TEST_EMAIL, collection);
    },

    async setOnline(isOnline: boolean) {
      await act(async () => services.connectivity.setOnline(isOnline));
    },

    /** Sends the app to the background and brings it back at `localTime`. */
    async resumeAt(localTime: string) {
      await act(async () => services.appLifecycle.setForeground(false));
      clock.setNow(localTime);
      await act(async () => services.appLifecycle.setForeground(true));
      await advanceTime(100);
    },

    /** Ends the process and launches the app again on the same device. */
    async restartApp() {
      await advanceTime(100);
      screen.unmount();
      getSessionManager(services).dispose();
      services = { ...services };
      await launchApp(services);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
