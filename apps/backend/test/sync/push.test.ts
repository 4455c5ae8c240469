import { describe, expect, it } from 'vitest';
import { recordSchemas } from '../../src/validators/sync.validator.js';
import {
  buildChange,
  buildCheckIn,
  buildEnergyLog,
  buildHabit,
  buildNote,
  buildOneOfEach,
  buildReflection,
  buildSprint,
  buildTombstone,
  buildWaterDay,
  NOW,
  TODAY,
} from '../support/recordBuilders.js';
import {
  getCodes,
  pullAll,
  pullPage,
  pullRecords,
  pushBatch,
  pushRecords,
} from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

describe('storing records', () => {
  it('returns a record of every collection as it was sent', async () => {
    const user = await server.createUser();
    const changes = buildOneOfEach();

    const results = await pushBatch(user, changes);

    expect(changes.map((change) => change.collection)).toEqual(Object.keys(recordSchemas));
    expect(results).toEqual([]);
    expect(await pullAll(user)).toEqual(changes);
  });

  it('accepts children that stand before their parents in the batch', async () => {
    const user = await server.createUser();

    expect(await pushBatch(user, buildOneOfEach().reverse())).toEqual([]);
  });

  it('scenario 15: changes nothing when a push is retried', async () => {
    const user = await server.createUser();
    const changes = buildOneOfEach();
    await pushBatch(user, changes);
    const pageBefore = await pullPage(user);

    const results = await pushBatch(user, changes);

    expect(results).toEqual([]);
    expect(await pullPage(user)).toEqual(pageBefore);
  });

  it.each(['Читать 📚', '<b>', '=1+1', `'; DROP TABLE habits; -- "\\ $1`])(
    'scenario 18: keeps the text %s',
    async (text) => {
      const user = await server.createUser();
      const habit = buildHabit({ name: text });
      const changes = [
        buildChange('habits', habit),
        buildChange('checkInNotes', buildNote(habit, text)),
      ];

      await pushBatch(user, changes);

      expect(await pullAll(user)).toEqual(changes);
    },
  );

  it('returns the stored record when it trims text', async () => {
    const user = await server.createUser();
    const habit = buildHabit({ name: ' Read ' });

    const results = await pushRecords(user, 'habits', [habit]);

    const stored = buildChange('habits', { ...habit, name: 'Read' });
    expect(results).toEqual([{ index: 0, outcome: 'adjusted', stored }]);
  });
});

describe('invalid input', () => {
  it.each([
    ['null', null],
    ['an unknown collection', { collection: 'users', record: { id: 'a', updatedAt: NOW } }],
    ['an impossible date', buildChange('waterDays', buildWaterDay(1, NOW, '2027-02-30'))],
    ['NUL in text', buildChange('habits', buildHabit({ name: 'a\0b' }))],
    ['a lone surrogate', buildChange('habits', buildHabit({ name: '\ud800' }))],
    ['a tombstone id of another form', buildTombstone('checkIns', '%')],
  ])('rejects %s and stores the next change', async (_name, invalidChange) => {
    const user = await server.createUser();
    const validChange = buildChange('waterDays', buildWaterDay(3));

    const results = await pushBatch(user, [invalidChange, validChange]);

    expect(results).toEqual([{ index: 0, outcome: 'rejected', code: 'invalid_change' }]);
    expect(await pullAll(user)).toEqual([validChange]);
  });

  it('returns the stored record with the rejection of an invalid edit', async () => {
    const user = await server.createUser();
    await pushRecords(user, 'waterDays', [buildWaterDay(3)]);

    const [result] = await pushRecords(user, 'waterDays', [buildWaterDay(-1)]);

    expect(result).toMatchObject({ code: 'invalid_change', stored: { record: { glasses: 3 } } });
  });

  it('rejects children whose parent it has never seen', async () => {
    const user = await server.createUser();

    const results = await pushBatch(user, [
      buildChange('checkIns', buildCheckIn(buildHabit())),
      buildChange('energyLogs', buildEnergyLog(buildSprint())),
      buildChange('reflections', buildReflection(buildSprint())),
    ]);

    expect(getCodes(results)).toEqual(['parent_missing', 'parent_missing', 'parent_missing']);
  });

  it.each([
    ['2027-01-08', 400, 'clock_mismatch'],
    ['2027-01-09', 200, undefined],
    ['2027-01-11', 200, undefined],
    ['2027-01-12', 400, 'clock_mismatch'],
  ])('answers today = %s with %i', async (today, status, code) => {
    const user = await server.createUser();

    const response = await user.api.put('/sync').send({ today, changes: [] });

    expect([response.status, response.body.error?.code]).toEqual([status, code]);
  });

  it('refuses more than 500 changes', async () => {
    const user = await server.createUser();
    const changes = Array(501).fill(buildChange('waterDays', buildWaterDay(1)));

    const response = await user.api.put('/sync').send({ today: TODAY, changes });

    expect(response.body.error.code).toBe('invalid_request');
  });

  it('refuses a batch whose results exceed the response limit', async () => {
    const user = await server.createUser();
    const sprint = buildSprint();
    await pushRecords(user, 'sprints', [sprint]);
    await pushRecords(user, 'reflections', [buildReflection(sprint, 'a'.repeat(5000))]);
    const changes = Array(500).fill(buildTombstone('reflections', sprint.id, sprint.createdAt));

    const response = await user.api.put('/sync').send({ today: TODAY, changes });

    expect(response.status).toBe(413);
  });
});

describe('quotas', () => {
  async function createUserWithSprintRows(rowCount) {
    const user = await server.createUser();
    await server.dataSource.query(
      `WITH account AS (UPDATE users SET sync_version = $2 WHERE id = $1)
       INSERT INTO sprints (user_id, id, sync_version, updated_at, deleted_at)
       SELECT $1, gen_random_uuid(), generate_series(1, $2), $3, $3`,
      [user.id, rowCount, NOW],
    );
    return user;
  }

  it('rejects only the rows past the quota', async () => {
    const user = await createUserWithSprintRows(1999);
    const sprints = [buildSprint({ status: 'quit' }), buildSprint({ status: 'quit' })];

    const results = await pushRecords(user, 'sprints', sprints);

    expect(results).toEqual([{ index: 1, outcome: 'rejected', code: 'quota_exceeded' }]);
  });

  it('accepts an edit at the quota', async () => {
    const user = await createUserWithSprintRows(1999);
    const sprint = buildSprint();
    await pushRecords(user, 'sprints', [sprint]);

    const results = await pushRecords(user, 'sprints', [
      { ...sprint, reward: 'Cake', updatedAt: NOW },
    ]);

    expect(results).toEqual([]);
  });
});

describe('a second account', () => {
  it('pulls nothing of the first', async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    await pushBatch(owner, buildOneOfEach());
    await pushRecords(otherUser, 'waterDays', [buildWaterDay(1)]);

    expect(await pullAll(otherUser)).toEqual([buildChange('waterDays', buildWaterDay(1))]);
  });

  it("deletes nothing by sending the first one's ids", async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    const changes = buildOneOfEach();
    await pushBatch(owner, changes);

    const tombstones = changes.map(({ collection, record }) =>
      buildTombstone(collection, record.id, '2027-01-10T13:00:00.000Z'),
    );
    const results = await pushBatch(otherUser, tombstones);

    expect(results).toEqual([]);
    expect(await pullAll(owner)).toEqual(changes);
  });

  it("cannot check in the first one's habit", async () => {
    const [owner, otherUser] = [await server.createUser(), await server.createUser()];
    const habit = buildHabit();
    await pushRecords(owner, 'habits', [habit]);

    const results = await pushRecords(otherUser, 'checkIns', [buildCheckIn(habit)]);

    expect(getCodes(results)).toEqual(['parent_missing']);
    expect(await pullRecords(owner, 'checkIns')).toEqual([]);
  });
});
