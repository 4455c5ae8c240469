import { describe, expect, it, vi } from 'vitest';
import { getSessionManager } from '../../../src/session/getSessionManager';
import { FORMAT_VERSION_KEY } from '../../../src/store/storageKeys';
import { buildFakeCoreServices } from '../../fakes/core/buildFakeCoreServices';
import { buildCheckIn, buildHabits, buildHistory, buildWaterDay } from '../support/recordBuilders';
import {
  advanceTime,
  EMAIL,
  setUpTestDevices,
  startDevice,
  startSignedOutDevice,
  TODAY,
} from '../support/testDevice';

setUpTestDevices();

const OTHER_EMAIL = 'grace@example.com';
const habits = buildHabits(3);

it('gives one manager for one services object', async () => {
  const services = buildFakeCoreServices();

  expect(getSessionManager(services)).toBe(getSessionManager(services));
});

it('keeps the updated user and configuration for an offline launch', async () => {
  const device = await startDevice();
  device.manager.updateUser({ ...device.account.user.getState(), isPremium: true });
  device.manager.updateRemoteConfig({
    freeChallengesUntil: '2027-06-01',
    activeThemes: ['winter'],
  });
  device.setOnline(false);

  await device.restart();

  expect(device.account.user.getState().isPremium).toBe(true);
  expect(device.manager.state.getState().remoteConfig.activeThemes).toEqual(['winter']);
});

it('keeps a configuration that arrives while the session is being restored', async () => {
  const manager = getSessionManager(buildFakeCoreServices());

  manager.updateRemoteConfig({ freeChallengesUntil: '2027-06-01', activeThemes: ['winter'] });
  await manager.getReadyAccount();

  expect(manager.state.getState().remoteConfig.activeThemes).toEqual(['winter']);
});

it('deletes a token that outlived an uninstall', async () => {
  const device = await startDevice();
  device.storage.entries.clear();

  await device.restart();

  expect(device.sessionState).toEqual({ status: 'signedOut', hasExpired: false, lastEmail: null });
  expect(await device.services.tokenStorage.readToken()).toBeNull();
});

it('asks for sign-in when a backup restored the data without the token', async () => {
  const device = await startDevice();
  await device.services.tokenStorage.deleteToken();

  await device.restart();

  expect(device.sessionState).toEqual({ status: 'signedOut', hasExpired: true, lastEmail: EMAIL });
});

it('opens at foreground after the keychain was locked at launch', async () => {
  const device = await startDevice();
  vi.spyOn(device.services.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Locked'));
  await device.restart();
  device.services.appLifecycle.setForeground(false);

  device.services.appLifecycle.setForeground(true);
  await advanceTime();

  expect(device.sessionState).toEqual({ status: 'ready' });
});

it('stays signed out when the session cannot be stored', async () => {
  const device = await startSignedOutDevice();
  device.storage.failOperations('write');

  await expect(device.signIn()).rejects.toMatchObject({ name: 'StorageError' });
  expect(device.sessionState.status).toBe('signedOut');
});

describe('a 401', () => {
  async function expireWithThreeCheckIns() {
    const device = await startDevice({ habits });
    const createdAt = device.services.clock.getNow().toISOString();
    for (const { id } of habits) {
      device.records.saveRecord('checkIns', buildCheckIn({ habitId: id, date: TODAY, createdAt }));
    }
    device.server.revokeSessions(EMAIL);
    await device.sync();
    await device.restart();
    return device;
  }

  it('leads to sign-in, with the address', async () => {
    const device = await expireWithThreeCheckIns();

    expect(device.sessionState).toEqual({
      status: 'signedOut',
      hasExpired: true,
      lastEmail: EMAIL,
    });
  });

  it('scenario 14: three queued check-ins sync when a free user signs in the next day', async () => {
    const device = await expireWithThreeCheckIns();
    await advanceTime(26 * 3_600_000);

    await device.signIn();

    expect(device.server.getRecords(EMAIL, 'checkIns')).toHaveLength(3);
  });

  it('scenario 14: another account sends and sees none of the queued check-ins', async () => {
    const device = await expireWithThreeCheckIns();
    device.requests.length = 0;

    await device.signIn(OTHER_EMAIL);

    expect(device.records.getRecords('checkIns')).toEqual([]);
    expect(device.getRequests('put')).toEqual([]);
  });

  it("keeps the queued check-ins through another account's sign-out", async () => {
    const device = await expireWithThreeCheckIns();
    await device.signIn(OTHER_EMAIL);
    await device.manager.signOut();

    await device.signIn();

    expect(device.server.getRecords(EMAIL, 'checkIns')).toHaveLength(3);
  });

  it('keeps a write that a full disk has not stored', async () => {
    const device = await startDevice();
    device.storage.failOperations('write');
    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
    device.server.revokeSessions(EMAIL);
    await device.sync();

    device.storage.setInterceptor(null);
    await device.signIn();

    expect(device.server.getRecords(EMAIL, 'waterDays')).toHaveLength(1);
  });

  it('does not stop the erasure of a deleted account', async () => {
    const device = await expireWithThreeCheckIns();

    await device.manager.clearAccount();

    expect([...device.storage.entries.keys()]).toEqual([FORMAT_VERSION_KEY]);
  });
});

describe('sign-out', () => {
  it('sends pending changes first', async () => {
    const device = await startDevice();
    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));

    await device.manager.signOut();

    expect(device.server.getRecords(EMAIL, 'waterDays')).toHaveLength(1);
  });

  it('leaves nothing of the account on the phone', async () => {
    const device = await startDevice({ habits, checkIns: buildHistory(habits, TODAY, 200) });
    const { records } = device;

    await device.manager.signOut();
    records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
    await advanceTime(60_000);

    expect([...device.storage.entries.keys()]).toEqual([FORMAT_VERSION_KEY]);
    expect(await device.services.tokenStorage.readToken()).toBeNull();
  });

  it('revokes the token', async () => {
    const device = await startDevice();
    const token = (await device.services.tokenStorage.readToken())!;

    await device.manager.signOut();
    await advanceTime();

    expect(device.server.handleRequest({ method: 'GET', path: '/account', token })).toMatchObject({
      status: 401,
    });
  });

  it('continues the session when changes cannot be sent', async () => {
    const device = await startDevice();
    device.setOnline(false);
    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));

    expect(await device.manager.signOut()).toEqual({ status: 'unsentChanges', pendingCount: 1 });
    expect(device.sessionState).toEqual({ status: 'ready' });
  });

  it('finds an unsent change in history that is not loaded yet', async () => {
    const device = await startDevice();
    device.setOnline(false);
    device.records.saveRecord('waterDays', buildWaterDay('2026-03-10', 1));
    await advanceTime();
    await device.launch();

    const result = device.manager.signOut();
    await advanceTime();

    expect(await result).toEqual({ status: 'unsentChanges', pendingCount: 1 });
  });

  it('keeps unsent changes for the next sign-in when asked to', async () => {
    const device = await startDevice();
    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
    await device.manager.signOut({ keepUnsentChanges: true });
    await device.restart();

    await device.signIn();

    expect(device.server.getRecords(EMAIL, 'waterDays')).toHaveLength(1);
  });

  it.each([1, 2, 4])(
    'is completed at the next launch after a kill that follows %i writes',
    async (writeCount) => {
      const device = await startDevice({ habits });
      device.failStorageAfter(writeCount);
      await device.manager.signOut();

      device.storage.setInterceptor(null);
      await device.restart();

      expect([...device.storage.entries.keys()]).toEqual([FORMAT_VERSION_KEY]);
    },
  );

  it('announces the end of the session once', async () => {
    const device = await startDevice();
    const listener = vi.fn();
    device.manager.sessionEnds.subscribe(listener);

    await Promise.all([device.manager.signOut(), device.manager.signOut()]);

    expect(listener).toHaveBeenCalledOnce();
  });

  it('aborts requests in progress, a food scan too', async () => {
    const device = await startDevice();
    device.server.failRequests('GET /account', 'hang');
    device.server.failRequests('POST /food/scan', 'hang');
    const { api } = device.account;
    const results = Promise.allSettled([
      api.getAccount(),
      api.scanFood(new FormData(), new AbortController().signal),
    ]);
    await advanceTime();

    await device.manager.signOut();

    expect(await results).toMatchObject([
      { reason: { code: 'cancelled' } },
      { reason: { code: 'cancelled' } },
    ]);
  });
});
