import { describe, expect, it, vi } from 'vitest';
import {
  buildCheckIn,
  buildFoodEntry,
  buildHabit,
  buildHabitId,
  buildHabits,
  buildReflection,
  buildSprint,
  buildSprintId,
  buildWaterDay,
} from '../support/recordBuilders';
import { respondWith } from '../support/responses';
import {
  EMAIL,
  setUpTestDevices,
  startDevice,
  TODAY,
  type TestDevice,
} from '../support/testDevice';

setUpTestDevices();

function saveFoodEntries(device: TestDevice, count: number) {
  for (let index = 0; index < count; index += 1) {
    device.records.saveRecord('foodEntries', buildFoodEntry(index, TODAY));
  }
}

function getBatchSizes(device: TestDevice) {
  return device.getRequests('put').map(({ data }) => JSON.parse(data).changes.length);
}

it('scenario 15: a retry after a lost response stores one habit', async () => {
  const device = await startDevice();
  device.server.failRequests('PUT /sync', 'lost_response', { count: 1 });
  device.records.saveRecord('habits', buildHabit());

  await device.sync();
  await device.sync();

  expect(device.server.getRecords(EMAIL, 'habits')).toHaveLength(1);
  expect(device.records.getRecords('habits')).toHaveLength(1);
  expect(device.pendingCount).toBe(0);
});

it('sends an edit that is made while the previous one is in transit', async () => {
  const device = await startDevice();
  device.records.saveRecord('waterDays', buildWaterDay(TODAY, 1));
  device.interceptRequest = (request, sendToServer) => {
    device.interceptRequest = null;
    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 2));
    return sendToServer(request);
  };

  await device.sync();

  expect(device.server.getRecords(EMAIL, 'waterDays')).toMatchObject([{ glasses: 2 }]);
});

it('does not notify subscribers when its own change is acknowledged and pulled', async () => {
  const device = await startDevice();
  device.records.saveRecord('habits', buildHabit());
  const listener = vi.fn();
  device.records.subscribe(listener);

  await device.sync();

  expect(listener).not.toHaveBeenCalled();
});

it('sends at most 500 changes in a request', async () => {
  const device = await startDevice();
  saveFoodEntries(device, 1100);

  await device.sync();

  expect(getBatchSizes(device)).toEqual([500, 500, 100]);
});

it('keeps requests with long texts under 1 MB', async () => {
  const device = await startDevice();
  const answer = '読'.repeat(5000);
  for (let index = 0; index < 30; index += 1) {
    const sprint = buildSprint({ id: buildSprintId(index), status: 'completed' });
    device.records.saveRecord('sprints', sprint);
    device.records.saveRecord(
      'reflections',
      buildReflection(sprint, { done: answer, notDone: answer, why: answer, change: answer }),
    );
  }

  await device.sync();

  expect(
    Math.max(...device.getRequests('put').map(({ data }) => Buffer.byteLength(data))),
  ).toBeLessThan(1_000_000);
  expect(device.server.getRecords(EMAIL, 'reflections')).toHaveLength(30);
});

it('sends a parent before children that fill more than one batch', async () => {
  const device = await startDevice();
  const habit = buildHabit({ importedThroughDate: TODAY });
  saveFoodEntries(device, 600);
  device.records.saveRecord('checkIns', buildCheckIn());
  device.records.saveRecord('habits', habit);

  await device.sync();

  expect(device.server.getRecords(EMAIL, 'checkIns')).toHaveLength(1);
});

describe.each([0, 600])('with %i other changes between the two', (otherChangeCount) => {
  it('scenario 20: archiving one of three habits and creating another both stand', async () => {
    const habits = buildHabits(3);
    const device = await startDevice({ habits });
    const newHabit = buildHabit({ id: buildHabitId(3), startDate: TODAY });
    device.records.saveRecord('habits', newHabit);
    for (let index = 0; index < otherChangeCount; index += 1) {
      device.records.saveRecord(
        'habits',
        buildHabit({ id: buildHabitId(10 + index), archived: true }),
      );
    }
    device.records.saveRecord('habits', buildHabit({ ...habits[0], archived: true }));

    await device.sync();

    const activeHabits = device.server
      .getRecords(EMAIL, 'habits')
      .filter(({ archived }) => !archived);
    expect(activeHabits.map(({ id }) => id).sort()).toEqual([
      habits[1].id,
      habits[2].id,
      newHabit.id,
    ]);
  });

  it('scenario 20: finishing a sprint and starting the next both stand', async () => {
    const device = await startDevice({ sprints: [buildSprint({ startDate: '2026-12-01' })] });
    const nextSprint = buildSprint({ id: buildSprintId(1), startDate: TODAY });
    device.records.saveRecord('sprints', nextSprint);
    for (let index = 0; index < otherChangeCount; index += 1) {
      device.records.saveRecord(
        'sprints',
        buildSprint({ id: buildSprintId(10 + index), status: 'quit' }),
      );
    }
    device.records.saveRecord(
      'sprints',
      buildSprint({ startDate: '2026-12-01', status: 'completed' }),
    );

    await device.sync();

    expect(device.records.getRecord('sprints', buildSprintId(0))?.status).toBe('completed');
    expect(device.records.getRecord('sprints', nextSprint.id)?.status).toBe('action');
  });
});

describe('a refused request', () => {
  const INVALID_REQUEST = JSON.stringify({ error: { code: 'invalid_request', message: '' } });

  function refuseBodies(
    device: TestDevice,
    isRefused: (body: string) => boolean,
    status = 400,
    errorBody = INVALID_REQUEST,
  ) {
    device.interceptRequest = (request, sendToServer) =>
      request.method === 'put' && isRefused(request.data)
        ? respondWith(request, status, errorBody)
        : sendToServer(request);
  }

  it('is halved until a proxy accepts its size', async () => {
    const device = await startDevice();
    refuseBodies(device, (body) => body.length > 5000, 413, '<html>Too large</html>');
    saveFoodEntries(device, 100);

    await device.sync();

    expect(device.server.getRecords(EMAIL, 'foodEntries')).toHaveLength(100);
  });

  it('reports the one change that causes it, and sends the others', async () => {
    const device = await startDevice();
    const refusedId = buildFoodEntry(3, TODAY).id;
    refuseBodies(device, (body) => body.includes(refusedId));
    saveFoodEntries(device, 10);

    await device.sync();

    expect(device.server.getRecords(EMAIL, 'foodEntries')).toHaveLength(9);
    expect(device.notices).toMatchObject([{ code: 'invalid_change', recordId: refusedId }]);
  });

  it("restores the server's record in place of the change that causes it", async () => {
    const device = await startDevice({ waterDays: [buildWaterDay(TODAY, 1)] });
    refuseBodies(device, (body) => body.includes('waterDays'));
    device.records.saveRecord('waterDays', buildWaterDay(TODAY, 2));

    await device.sync();

    expect(device.records.getRecord('waterDays', TODAY)?.glasses).toBe(1);
  });

  it('drops nothing when every request is refused', async () => {
    const device = await startDevice();
    refuseBodies(device, () => true);
    saveFoodEntries(device, 10);

    await device.sync();

    expect(device.pendingCount).toBe(10);
    expect(device.notices).toEqual([]);
  });
});
