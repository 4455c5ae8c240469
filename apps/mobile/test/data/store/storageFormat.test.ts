import { expect, it } from 'vitest';
import { createMemoryServer } from '../../../dev/memoryServer';
import { COLLECTION_NAMES } from '../../../src/store/collections';
import { SYNC_PROGRESS } from '../../../src/store/syncProgress';
import { DEFAULT_START_TIME } from '../../fakes/core/buildFakeCoreServices';
import { buildFakeClock } from '../../fakes/core/fakeClock';
import { buildFakeConnectivity } from '../../fakes/core/fakeConnectivity';
import { buildFakeKeyValueStorage } from '../../fakes/core/fakeKeyValueStorage';
import { buildFakeTokenStorage } from '../../fakes/core/fakeTokenStorage';
// Never edit this fixture: phones hold data like it. A new format version adds a fixture.
import storageFormat1 from '../fixtures/storageFormat1.json';
import { buildCheckIn, buildHabitId } from '../support/recordBuilders';
import { EMAIL, setUpTestDevices, TestDevice } from '../support/testDevice';

setUpTestDevices();

async function openFixture() {
  const entries = Object.entries(storageFormat1).map(
    ([key, value]) => [key, JSON.stringify(value)] as const,
  );
  const device = new TestDevice(createMemoryServer({ clock: buildFakeClock(DEFAULT_START_TIME) }), {
    keyValueStorage: buildFakeKeyValueStorage(new Map(entries)),
    tokenStorage: buildFakeTokenStorage('token'),
    connectivity: buildFakeConnectivity(false),
  });
  await device.restart();
  return device;
}

it('opens the session, the configuration, the cursor and the notices of format 1', async () => {
  const device = await openFixture();

  expect(device.sessionState).toEqual({ status: 'ready' });
  expect(device.account.user.getState().email).toBe(EMAIL);
  expect(device.manager.state.getState().remoteConfig.activeThemes).toEqual(['winter']);
  expect(device.account.database.values.getValue(SYNC_PROGRESS).cursor).toBe(18);
  expect(device.notices).toMatchObject([
    { code: 'backdating_requires_premium', name: 'Читать 📚' },
  ]);
});

it('opens every record of format 1 unchanged', async () => {
  const { records } = await openFixture();
  const storedRecords = Object.values(storageFormat1)
    .flat()
    .flatMap((item) => (typeof item === 'object' && 'record' in item ? [item.record] : []));

  const loadedRecords = COLLECTION_NAMES.flatMap((name) => records.getRecords(name));

  expect(storedRecords).toHaveLength(16);
  expect(new Set(loadedRecords)).toEqual(new Set(storedRecords));
});

it('opens the tombstones and the pending changes of format 1', async () => {
  const device = await openFixture();

  expect(device.records.isDeleted('habits', buildHabitId(1))).toBe(true);
  expect(device.pendingCount).toBe(2);
});

it('edits the records of format 1 under their existing keys', async () => {
  const device = await openFixture();

  device.records.saveRecord('checkIns', buildCheckIn({ date: '2026-03-11' }));
  await device.restart();

  expect([...device.storage.entries.keys()]).toEqual(Object.keys(storageFormat1));
});
