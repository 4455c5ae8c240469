import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useEffect, type PropsWithChildren } from 'react';
import { createMemoryAdapter, createMemoryServer, type UserSeed } from '../../../dev/memoryServer';
import { DataProvider } from '../../../src/hooks/data/DataProvider';
import { useCheckInDates } from '../../../src/hooks/data/useCheckInDates';
import { useIsPremium } from '../../../src/hooks/data/useIsPremium';
import { useOptionalRecord } from '../../../src/hooks/data/useOptionalRecord';
import { useOptionalUser } from '../../../src/hooks/data/useOptionalUser';
import { useRecords } from '../../../src/hooks/data/useRecords';
import { useRemoteConfig } from '../../../src/hooks/data/useRemoteConfig';
import { useSyncStatus } from '../../../src/hooks/data/useSyncStatus';
import { useSyncTask } from '../../../src/hooks/data/useSyncTask';
import { useToday } from '../../../src/hooks/data/useToday';
import { useUser } from '../../../src/hooks/data/useUser';
import { ServicesContext } from '../../../src/hooks/useServices';
import type { AppServices } from '../../../src/services/appServices';
import { getSessionManager } from '../../../src/session/getSessionManager';
import { buildCheckIn, buildHabits } from '../../data/support/recordBuilders';
import { buildFakeCoreServices, DEFAULT_START_TIME } from '../../fakes/core/buildFakeCoreServices';
import { buildFakeClock } from '../../fakes/core/fakeClock';

const EMAIL = 'ada@example.com';
const habits = buildHabits(2);
const checkIn = buildCheckIn({ habitId: habits[0].id, date: '2027-01-13' });

afterEach(() => jest.clearAllTimers());

async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderSignedInHook<Result>(useHook: () => Result, seed: UserSeed = {}) {
  const clock = buildFakeClock(DEFAULT_START_TIME);
  const server = createMemoryServer({ clock });
  const session = server.createUser({ email: EMAIL, ...seed });
  server.seedRecords(EMAIL, { habits });
  const services = {
    ...buildFakeCoreServices({ clock, adapter: createMemoryAdapter(server) }),
    crashReporter: { reportError: jest.fn() },
  };
  const manager = getSessionManager(services);
  await manager.startSession(session);
  await manager.retry();
  const { records } = (await manager.getReadyAccount())!;

  const onCommit = jest.fn();
  const { result } = renderHook(
    () => {
      useEffect(() => void onCommit());
      return useHook();
    },
    {
      wrapper: ({ children }: PropsWithChildren) => (
        <ServicesContext value={services as unknown as AppServices}>
          <DataProvider>{children}</DataProvider>
        </ServicesContext>
      ),
    },
  );
  await advanceTime();
  onCommit.mockClear();

  async function returnToForeground() {
    await act(async () => services.appLifecycle.setForeground(false));
    await act(async () => services.appLifecycle.setForeground(true));
    await advanceTime();
  }

  return { result, onCommit, server, services, manager, records, returnToForeground };
}

it("renders a habit's subscriber once for a tap and its sync", async () => {
  const { result, onCommit, records } = await renderSignedInHook(() =>
    useCheckInDates(habits[0].id),
  );

  await act(async () => records.saveRecord('checkIns', checkIn));
  await advanceTime(3000);

  expect([...result.current]).toEqual([checkIn.date]);
  expect(onCommit).toHaveBeenCalledTimes(1);
});

it('renders no other subscriber for a tap, its sync and later refreshes', async () => {
  const { onCommit, records } = await renderSignedInHook(() => [
    useCheckInDates(habits[1].id),
    useRecords('habits'),
    useToday(),
    useUser(),
    useIsPremium(),
    useRemoteConfig(),
  ]);

  await act(async () => records.saveRecord('checkIns', checkIn));
  await advanceTime(20 * 60_000);

  expect(onCommit).not.toHaveBeenCalled();
});

it('counts a pending change until it is sent', async () => {
  const { result, records } = await renderSignedInHook(useSyncStatus);

  await act(async () => records.saveRecord('checkIns', checkIn));
  expect(result.current.pendingCount).toBe(1);
  await advanceTime(3000);

  expect(result.current.pendingCount).toBe(0);
});

it('ends premium offline when premiumUntil passes', async () => {
  const premiumUntil = new Date('2027-01-13T12:10:00').toISOString();
  const { result, services } = await renderSignedInHook(useIsPremium, { premiumUntil });
  await act(async () => services.connectivity.setOnline(false));
  expect(result.current).toBe(true);

  await advanceTime(11 * 60_000);

  expect(result.current).toBe(false);
});

it('refreshes the user at foreground', async () => {
  const { result, server, returnToForeground } = await renderSignedInHook(useIsPremium);
  server.setPremiumUntil(EMAIL, '2028-01-01T00:00:00.000Z');

  await returnToForeground();

  expect(result.current).toBe(true);
});

it('refreshes the configuration at foreground, without themes that it does not know', async () => {
  const { result, server, returnToForeground } = await renderSignedInHook(useRemoteConfig);
  server.setConfig({ activeThemes: ['halloween', 'spring' as never] });

  await returnToForeground();

  expect(result.current.activeThemes).toEqual(['halloween']);
});

it('refreshes the user again after a sign-out and a new sign-in', async () => {
  const { result, server, manager, returnToForeground } = await renderSignedInHook(useIsPremium);
  await act(() => manager.signOut());
  await act(() => manager.startSession(server.createUser({ email: EMAIL })));
  await advanceTime();
  server.setPremiumUntil(EMAIL, '2028-01-01T00:00:00.000Z');

  await returnToForeground();

  expect(result.current).toBe(true);
});

it('refreshes the configuration again after a sign-out', async () => {
  const { result, server, manager, returnToForeground } = await renderSignedInHook(useRemoteConfig);
  await act(() => manager.signOut());
  server.setConfig({ activeThemes: ['halloween'] });

  await returnToForeground();

  expect(result.current.activeThemes).toEqual(['halloween']);
});

it('does not throw in a component that is still mounted when the session ends', async () => {
  const { result, manager } = await renderSignedInHook(() => [useUser().email, useOptionalUser()]);

  await act(() => manager.signOut());

  expect(result.current).toEqual([EMAIL, null]);
});

it('gives no record while signed out', async () => {
  const { result, manager } = await renderSignedInHook(() =>
    useOptionalRecord('habits', habits[0].id),
  );
  expect(result.current).toEqual(habits[0]);

  await act(() => manager.signOut());

  expect(result.current).toBeUndefined();
});

it('clears the query cache when the session expires', async () => {
  const { result, server, returnToForeground } = await renderSignedInHook(useQueryClient);
  result.current.setQueryData(['challenges'], ['Private challenge']);
  server.revokeSessions(EMAIL);

  await returnToForeground();

  expect(result.current.getQueryData(['challenges'])).toBeUndefined();
});

it('runs a sync task with each sync', async () => {
  const task = jest.fn(async () => {});
  const { returnToForeground } = await renderSignedInHook(() => useSyncTask(task));

  await returnToForeground();

  expect(task).toHaveBeenCalledTimes(1);
});

it('reports a storage failure to the crash reporter once', async () => {
  const { services, records } = await renderSignedInHook(useToday);
  services.keyValueStorage.failOperations('write');

  await act(async () => records.saveRecord('checkIns', checkIn));
  await advanceTime(60_000);

  expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
});
