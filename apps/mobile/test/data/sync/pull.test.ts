import { expect, it } from 'vitest';
import { buildHabit, buildHistory, buildWaterDay } from '../support/recordBuilders';
import { respondWith } from '../support/responses';
import {
  advanceTime,
  setUpTestDevices,
  startDevice,
  startSignedOutDevice,
  TODAY,
  type TestDevice,
} from '../support/testDevice';

setUpTestDevices();

const habit = buildHabit();
/** 5,000 records: three pages. */
const largeAccount = { habits: [habit], checkIns: buildHistory([habit], TODAY, 4999) };

function failPullsAfterFirstPage(device: TestDevice) {
  device.interceptRequest = (request, sendToServer) =>
    request.params?.cursor > 0 ? respondWith(request, 502, 'Bad gateway') : sendToServer(request);
}

it('reports the progress of the first pull', async () => {
  const device = await startSignedOutDevice(largeAccount);
  const progressValues = new Set<number>();
  device.manager.state.subscribe(({ session }) => {
    if (session.status === 'firstSync') {
      progressValues.add(session.progress);
    }
  });

  await device.signIn();

  expect([...progressValues]).toEqual([0, 0.4, 0.8]);
  expect(device.sessionState).toEqual({ status: 'ready' });
});

it('accepts no write before the first pull is complete', async () => {
  const device = await startSignedOutDevice(largeAccount);
  failPullsAfterFirstPage(device);

  await device.signIn();

  expect(device.sessionState).toEqual({ status: 'firstSync', progress: 0.4, error: 'unreachable' });
  expect(() => device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1))).toThrow(
    'first pull',
  );
});

it('continues an interrupted first pull from its last page', async () => {
  const device = await startSignedOutDevice(largeAccount);
  failPullsAfterFirstPage(device);
  await device.signIn();
  device.interceptRequest = null;
  device.requests.length = 0;

  await device.restart();

  expect(device.getRequests('get').map(({ params }) => params.cursor)).toEqual([2000, 4000]);
  expect(device.records.getRecords('checkIns')).toHaveLength(4999);
});

it('writes under twice the stored size during a first pull', async () => {
  const device = await startSignedOutDevice(largeAccount);
  const writes = device.recordStorageOperations('write');

  await device.signIn();

  const storedLength = [...device.storage.entries.values()].join('').length;
  expect(writes.map(({ value }) => value).join('').length).toBeLessThan(2 * storedLength);
});

it('skips a collection that only a later version knows', async () => {
  const device = await startDevice();
  const changes = [
    { collection: 'moods', record: habit },
    { collection: 'habits', record: habit },
  ];
  device.interceptRequest = (request) =>
    respondWith(request, 200, JSON.stringify({ changes, cursor: 2, latestCursor: 2 }));

  await device.sync();

  expect(device.records.getRecords('habits')).toEqual([habit]);
});

it('stops when the cursor does not advance', async () => {
  const device = await startDevice();
  device.interceptRequest = (request) =>
    respondWith(request, 200, '{"changes":[],"cursor":0,"latestCursor":9}');

  expect(await device.sync()).toBe(false);
});

it('never has two requests in progress', async () => {
  const device = await startDevice();
  device.server.failRequests('GET /sync', 'hang');
  void device.account.sync.syncNow();
  await advanceTime();

  device.records.saveRecord('habits', habit);
  void device.account.sync.syncNow();
  await advanceTime(10_000);

  expect(device.requests).toHaveLength(1);
});
