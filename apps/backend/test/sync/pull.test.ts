import { expect, it, onTestFinished, vi } from 'vitest';
import { addDays } from '../../src/services/sync/dates.js';
import { pushChanges } from '../../src/services/sync/push.service.js';
import {
  buildChange,
  buildCheckIn,
  buildHabit,
  buildOneOfEach,
  buildReflection,
  buildSprint,
  buildTombstone,
  buildWaterDay,
  NOW,
  TODAY,
} from '../support/recordBuilders.js';
import { pullAll, pullPage, pushBatch, pushRecords } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createUserWithChanges(changes) {
  const user = await server.createUser();
  await pushChanges(server.dependencies, user, { today: TODAY, changes });
  return user;
}

function buildHistory(habit, checkInCount) {
  const checkIns = Array.from({ length: checkInCount }, (_, index) =>
    buildChange('checkIns', buildCheckIn(habit, addDays(TODAY, -index))),
  );
  return [buildChange('habits', habit), ...checkIns];
}

function spyOnStatements() {
  const logQuery = vi.spyOn(server.dataSource.logger, 'logQuery');
  onTestFinished(() => logQuery.mockRestore());
  return logQuery;
}

it('returns an empty page for a new account', async () => {
  const user = await server.createUser();

  expect(await pullPage(user)).toEqual({ changes: [], cursor: 0, latestCursor: 0 });
});

it('returns only the changes after the cursor', async () => {
  const user = await createUserWithChanges(buildOneOfEach());
  const { cursor } = await pullPage(user);
  const edit = buildChange('waterDays', buildWaterDay(7, '2027-01-10T13:00:00.000Z'));

  await pushBatch(user, [edit]);

  expect(await pullAll(user, cursor)).toEqual([edit]);
});

it('costs one SQL statement when nothing is new', async () => {
  const user = await createUserWithChanges(buildOneOfEach());
  const { cursor } = await pullPage(user);
  const logQuery = spyOnStatements();

  await pullPage(user, cursor);

  expect(logQuery).toHaveBeenCalledTimes(1);
});

it('returns pages of 2,000 changes in the order they were stored', async () => {
  const changes = buildHistory(buildHabit(), 2099);
  const user = await createUserWithChanges(changes);

  const firstPage = await pullPage(user);
  const secondPage = await pullPage(user, firstPage.cursor);

  expect(firstPage).toEqual({ changes: changes.slice(0, 2000), cursor: 2000, latestCursor: 2100 });
  expect(secondPage).toEqual({ changes: changes.slice(2000), cursor: 2100, latestCursor: 2100 });
});

it('skips the versions of a deleted history within one page', async () => {
  const habit = buildHabit();
  const user = await createUserWithChanges(buildHistory(habit, 2099));
  const tombstone = buildTombstone('habits', habit.id);

  await pushBatch(user, [tombstone]);

  expect(await pullPage(user)).toEqual({ changes: [tombstone], cursor: 2101, latestCursor: 2101 });
});

it('ends a page early when its records are large, and skips none', async () => {
  const answer = '👨‍👩‍👧‍👦'.repeat(5000);
  const changes = Array.from({ length: 10 }, () => buildSprint({ status: 'completed' })).flatMap(
    (sprint) => [
      buildChange('sprints', sprint),
      buildChange('reflections', buildReflection(sprint, answer)),
    ],
  );
  const user = await createUserWithChanges(changes);

  const firstPage = await pullPage(user);
  const secondPage = await pullPage(user, firstPage.cursor);

  expect([firstPage.changes.length, secondPage.changes.length]).toEqual([19, 1]);
});

it('compresses a page', async () => {
  const user = await createUserWithChanges(buildHistory(buildHabit(), 100));

  const response = await user.api.get('/sync').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});

it('starts over when the cursor is ahead of the account', async () => {
  const changes = buildOneOfEach();
  const user = await createUserWithChanges(changes);

  expect(await pullPage(user, 9999)).toEqual({ changes, cursor: 14, latestCursor: 14 });
});

it('skips no change while other devices are pushing', async () => {
  const user = await server.createUser();
  const dates = Array.from({ length: 30 }, (_, index) => addDays(TODAY, -index));
  let isPushing = true;
  const pushes = Promise.all(
    dates.map((date) => pushRecords(user, 'waterDays', [buildWaterDay(1, NOW, date)])),
  ).finally(() => (isPushing = false));

  const changes = [];
  let cursor = 0;
  while (isPushing) {
    const page = await pullPage(user, cursor);
    changes.push(...page.changes);
    cursor = page.cursor;
  }
  await pushes;
  changes.push(...(await pullAll(user, cursor)));

  expect(changes.map(({ record }) => record.date).sort()).toEqual(dates.sort());
});
