import { expect, it } from 'vitest';
import {
  buildChange,
  buildEnergyLog,
  buildReflection,
  buildSprint,
  NOW,
} from '../support/recordBuilders.js';
import { pullRecords, pushBatch, pushRecords } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createUserWithSprint(status = 'action') {
  const user = await server.createUser();
  const sprint = buildSprint({ status });
  await pushRecords(user, 'sprints', [sprint]);
  return { user, sprint };
}

it.each(['action', 'reflection'])(
  'supersedes a second sprint while one is in %s',
  async (status) => {
    const { user } = await createUserWithSprint(status);

    const results = await pushRecords(user, 'sprints', [buildSprint()]);

    expect(results).toMatchObject([
      {
        outcome: 'adjusted',
        code: 'sprint_superseded',
        stored: { record: { status: 'superseded', endedAt: NOW } },
      },
    ]);
  },
);

it('keeps the logs and reflection of a superseded sprint', async () => {
  const { user } = await createUserWithSprint();
  const sprint = buildSprint();
  const [energyLog, reflection] = [buildEnergyLog(sprint), buildReflection(sprint)];

  await pushBatch(user, [
    buildChange('sprints', sprint),
    buildChange('energyLogs', energyLog),
    buildChange('reflections', reflection),
  ]);

  expect(await pullRecords(user, 'energyLogs')).toEqual([energyLog]);
  expect(await pullRecords(user, 'reflections')).toEqual([reflection]);
});

it('gives the retry of a superseded sprint the same result', async () => {
  const { user } = await createUserWithSprint();
  const sprint = buildSprint();
  const firstResults = await pushRecords(user, 'sprints', [sprint]);
  server.clock.advanceBy({ minutes: 5 });

  expect(await pushRecords(user, 'sprints', [sprint])).toEqual(firstResults);
});

it('accepts an edit of the active sprint', async () => {
  const { user, sprint } = await createUserWithSprint();

  const edit = { ...sprint, status: 'reflection', updatedAt: NOW };

  expect(await pushRecords(user, 'sprints', [edit])).toEqual([]);
});

it('scenario 20: accepts the next sprint with the ending of the last in one batch', async () => {
  const { user, sprint } = await createUserWithSprint();
  const finished = { ...sprint, status: 'completed', endedAt: NOW, updatedAt: NOW };

  const results = await pushRecords(user, 'sprints', [buildSprint({ createdAt: NOW }), finished]);

  expect(results).toEqual([]);
});
