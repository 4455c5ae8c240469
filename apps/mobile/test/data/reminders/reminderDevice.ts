import { format } from 'date-fns';
import { expect, onTestFinished, vi } from 'vitest';
import { createMemoryAdapter, createMemoryServer } from '../../../dev/memoryServer';
import { startReminders } from '../../../src/reminders/startReminders';
import { getSessionManager } from '../../../src/session/getSessionManager';
import { buildFakeCoreServices, DEFAULT_START_TIME } from '../../fakes/core/buildFakeCoreServices';
import { buildFakeClock } from '../../fakes/core/fakeClock';
import { createFakeNotifier } from '../../fakes/fakeNotifier';

export const EMAIL = 'you@example.com';

/** Advances simulated time far enough for a write to be reconciled and pushed. */
export async function waitForIdle() {
  await vi.advanceTimersByTimeAsync(2000);
}

/** Returns the result of `promise`, which may wait for simulated timers. */
export async function runToIdle(promise) {
  await waitForIdle();
  return promise;
}

/** Starts a signed-in device without screens, as a notification's button would. */
export async function startDevice({
  plan = 'free',
  premiumUntil,
  now = DEFAULT_START_TIME,
  permission,
  ...records
} = {}) {
  vi.useFakeTimers();
  const clock = buildFakeClock(now);
  const server = createMemoryServer({ clock });
  const session = server.createUser({ email: EMAIL, plan, premiumUntil });
  server.seedRecords(EMAIL, records);
  const notifier = createFakeNotifier({ permission });
  const reportedErrors = [];
  let services = {
    ...buildFakeCoreServices({ clock, adapter: createMemoryAdapter(server) }),
    notifier,
    crashReporter: { reportError: (error) => reportedErrors.push(error) },
  };
  onTestFinished(async () => {
    await getSessionManager(services).dispose();
    vi.useRealTimers();
    vi.unstubAllEnvs();
    expect(reportedErrors).toEqual([]);
  });
  startReminders(services);
  await runToIdle(getSessionManager(services).startSession(session));

  return {
    clock,
    server,
    notifier,
    reportedErrors,
    getServices: () => services,
    getManager: () => getSessionManager(services),
    getStore: () => getSessionManager(services).state.getState().account.records,
    getIntent: () => startReminders(services).state.getState().intent,
    listPendingTimes: () =>
      notifier.getPending().map(({ triggerAt }) => format(triggerAt, 'yyyy-MM-dd HH:mm')),

    /** Moves the clock to the earliest pending notification and delivers it. */
    async deliverNext() {
      const [notification] = notifier.getPending();
      clock.setNow(new Date(notification.triggerAt));
      await runToIdle(notifier.emitEvent('delivered', notification));
      return notification;
    },

    pressAction: (notification) => runToIdle(notifier.emitEvent('actionPressed', notification)),

    async resumeAt(localTime) {
      services.appLifecycle.setForeground(false);
      await waitForIdle();
      clock.setNow(localTime);
      services.appLifecycle.setForeground(true);
      await waitForIdle();
    },

    /** Ends the process and runs the entry point again, without waiting for the session to load. */
    async relaunch() {
      await getSessionManager(services).dispose();
      services = { ...services };
      startReminders(services);
    },
  };
}
