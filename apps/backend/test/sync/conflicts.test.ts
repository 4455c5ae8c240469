import { describe, expect, it } from 'vitest';
import {
  buildChange,
  buildCheckIn,
  buildHabit,
  buildNote,
  buildOneOfEach,
  buildTombstone,
  buildWaterDay,
  NOW,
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

const EARLIER = '2027-01-10T11:00:00.000Z';
const LATER = '2027-01-10T13:00:00.000Z';
const FAR_FUTURE = '2030-01-01T00:00:00.000Z';

describe('two edits of one record', () => {
  it('stores the later one', async () => {
    const user = await server.createUser();
    await pushRecords(user, 'waterDays', [buildWaterDay(3, NOW)]);

    await pushRecords(user, 'waterDays', [buildWaterDay(4, LATER)]);

    expect(await pullRecords(user, 'waterDays')).toEqual([buildWaterDay(4, LATER)]);
  });

  it.each([EARLIER, NOW])('answers an edit stamped %s with the stored one', async (updatedAt) => {
    const user = await server.createUser();
    await pushRecords(user, 'waterDays', [buildWaterDay(3, NOW)]);

    const results = await pushRecords(user, 'waterDays', [buildWaterDay(4, updatedAt)]);

    const stored = buildChange('waterDays', buildWaterDay(3, NOW));
    expect(results).toEqual([{ index: 0, outcome: 'stale', stored }]);
  });

  it('stores the latest when one batch holds several', async () => {
    const user = await server.createUser();
    const edits = [buildWaterDay(1, NOW), buildWaterDay(2, LATER), buildWaterDay(3, EARLIER)];

    await pushRecords(user, 'waterDays', edits);

    expect(await pullRecords(user, 'waterDays')).toEqual([buildWaterDay(2, LATER)]);
  });

  it('stores the latest of 20 concurrent pushes', async () => {
    const user = await server.createUser();
    const edits = Array.from({ length: 20 }, (_, index) =>
      buildWaterDay(index, new Date(Date.parse(NOW) - index).toISOString()),
    );

    await Promise.all(edits.toReversed().map((edit) => pushRecords(user, 'waterDays', [edit])));

    expect(await pullRecords(user, 'waterDays')).toEqual([edits[0]]);
  });
});

describe('a timestamp far in the future', () => {
  it("is replaced by the server's time", async () => {
    const user = await server.createUser();

    const results = await pushRecords(user, 'waterDays', [buildWaterDay(3, FAR_FUTURE)]);

    const stored = buildChange('waterDays', buildWaterDay(3, NOW));
    expect(results).toEqual([{ index: 0, outcome: 'adjusted', stored }]);
  });

  it('is replaced by a timestamp after the stored one', async () => {
    const user = await server.createUser();
    await pushRecords(user, 'waterDays', [buildWaterDay(3, LATER)]);

    await pushRecords(user, 'waterDays', [buildWaterDay(4, FAR_FUTURE)]);

    const expected = buildWaterDay(4, '2027-01-10T13:00:00.001Z');
    expect(await pullRecords(user, 'waterDays')).toEqual([expected]);
  });

  it('does not overwrite a later edit when its push is retried', async () => {
    const user = await server.createUser();
    await pushRecords(user, 'waterDays', [buildWaterDay(3, FAR_FUTURE)]);
    await pushRecords(user, 'waterDays', [buildWaterDay(4, LATER)]);

    await pushRecords(user, 'waterDays', [buildWaterDay(3, FAR_FUTURE)]);

    expect(await pullRecords(user, 'waterDays')).toEqual([buildWaterDay(4, LATER)]);
  });
});

describe('a tombstone', () => {
  it('holds no content', async () => {
    const user = await server.createUser();
    const habit = buildHabit({ name: 'Therapy' });
    await pushRecords(user, 'habits', [habit]);

    await pushBatch(user, [buildTombstone('habits', habit.id)]);

    const sql = 'SELECT jsonb_strip_nulls(to_jsonb(habits)) AS columns FROM habits WHERE id = $1';
    const [{ columns }] = await server.dataSource.query(sql, [habit.id]);
    expect(Object.keys(columns).sort()).toEqual([
      'deleted_at',
      'id',
      'is_created_by_join',
      'sync_version',
      'updated_at',
      'user_id',
    ]);
  });

  it('is pulled in place of the record, in every collection', async () => {
    const user = await server.createUser();
    const changes = buildOneOfEach();
    await pushBatch(user, changes);
    const tombstones = changes
      .filter(({ collection }) => collection !== 'habits')
      .map(({ collection, record }) => buildTombstone(collection, record.id, LATER));

    await pushBatch(user, tombstones);

    expect(await pullAll(user)).toEqual([changes[0], ...tombstones]);
  });

  it('outranks an earlier record that arrives after it', async () => {
    const user = await server.createUser();
    const waterDay = buildWaterDay(3, EARLIER);
    const tombstone = buildTombstone('waterDays', waterDay.id);
    await pushBatch(user, [tombstone]);

    const results = await pushRecords(user, 'waterDays', [waterDay]);

    expect(results).toEqual([{ index: 0, outcome: 'stale', stored: tombstone }]);
  });
});

describe('deleting a habit', () => {
  async function createUserWithDeletedHabit() {
    const user = await server.createUser();
    const habit = buildHabit({ updatedAt: NOW });
    await pushBatch(user, [
      buildChange('habits', habit),
      buildChange('checkIns', buildCheckIn(habit)),
      buildChange('checkInNotes', buildNote(habit, 'Two chapters')),
    ]);
    const tombstone = buildTombstone('habits', habit.id, EARLIER);
    await pushBatch(user, [tombstone]);
    return { user, habit, tombstone };
  }

  it('leaves only its tombstone, even when the stored habit has a later timestamp', async () => {
    const { user, tombstone } = await createUserWithDeletedHabit();

    expect(await pullAll(user)).toEqual([tombstone]);
  });

  it('keeps the check-ins of other habits', async () => {
    const user = await server.createUser();
    const habits = [buildHabit(), buildHabit()];
    await pushRecords(user, 'habits', habits);
    await pushRecords(
      user,
      'checkIns',
      habits.map((habit) => buildCheckIn(habit)),
    );

    await pushBatch(user, [buildTombstone('habits', habits[0].id)]);

    expect(await pullRecords(user, 'checkIns')).toEqual([buildCheckIn(habits[1])]);
  });

  it('rejects a later edit of it', async () => {
    const { user, habit, tombstone } = await createUserWithDeletedHabit();

    const results = await pushRecords(user, 'habits', [{ ...habit, updatedAt: LATER }]);

    expect(results).toEqual([
      { index: 0, outcome: 'rejected', code: 'habit_deleted', stored: tombstone },
    ]);
  });

  it('rejects a check-in for it', async () => {
    const { user, habit } = await createUserWithDeletedHabit();

    const results = await pushRecords(user, 'checkIns', [buildCheckIn(habit)]);

    expect(getCodes(results)).toEqual(['habit_deleted']);
  });

  it("ignores a retry and its check-ins' tombstones", async () => {
    const { user, habit, tombstone } = await createUserWithDeletedHabit();
    const pageBefore = await pullPage(user);

    const results = await pushBatch(user, [
      tombstone,
      buildTombstone('checkIns', buildCheckIn(habit).id),
    ]);

    expect(results).toEqual([]);
    expect(await pullPage(user)).toEqual(pageBefore);
  });
});
