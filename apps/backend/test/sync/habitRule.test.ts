import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildChange,
  buildCheckIn,
  buildHabit,
  buildHabits,
  buildNote,
  buildTombstone,
  NOW,
  TODAY,
} from '../support/recordBuilders.js';
import { getCodes, pullPage, pullRecords, pushBatch, pushRecords } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const BEFORE_LAPSE = '2027-01-10T11:00:00.000Z';
const AFTER_LAPSE = '2027-01-10T13:00:00.000Z';

async function createUserWithHabits(plan, habitCount) {
  const user = await server.createUser({ plan });
  const habits = buildHabits(habitCount);
  await pushRecords(user, 'habits', habits);
  return { user, habits };
}

/** Premium ends at noon, and the clock moves on to 14:00. */
async function createLapsedUser(habitCount) {
  const { user, habits } = await createUserWithHabits('premium', habitCount);
  await server.setPremiumUntil(user, null);
  server.clock.advanceBy({ hours: 2 });
  return { user, habits };
}

describe('the free limit', () => {
  it('stores a fourth habit archived, with an open pause and a newer timestamp', async () => {
    const { user } = await createUserWithHabits('free', 3);
    const habit = buildHabit({ createdAt: NOW });

    const results = await pushRecords(user, 'habits', [habit]);

    const stored = buildChange('habits', {
      ...habit,
      archived: true,
      pauseDateRanges: [{ startDate: TODAY, endDate: null }],
      updatedAt: '2027-01-10T12:00:00.001Z',
    });
    expect(results).toEqual([
      { index: 0, outcome: 'adjusted', code: 'habit_archived_by_limit', stored },
    ]);
  });

  it("keeps the fourth habit's check-ins", async () => {
    const { user } = await createUserWithHabits('free', 3);
    const habit = buildHabit({ createdAt: NOW });

    await pushBatch(user, [
      buildChange('habits', habit),
      buildChange('checkIns', buildCheckIn(habit)),
    ]);

    expect(await pullRecords(user, 'checkIns')).toEqual([buildCheckIn(habit)]);
  });

  it('gives a retry the same result and writes nothing', async () => {
    const { user } = await createUserWithHabits('free', 3);
    const habit = buildHabit({ createdAt: NOW });
    const firstResults = await pushRecords(user, 'habits', [habit]);
    const pageBefore = await pullPage(user);

    const retryResults = await pushRecords(user, 'habits', [habit]);

    expect(retryResults).toEqual(firstResults);
    expect(await pullPage(user)).toEqual(pageBefore);
  });

  it("accepts the device's next edit, although the adjustment took its timestamp", async () => {
    const { user } = await createUserWithHabits('free', 3);
    const habit = buildHabit({ createdAt: NOW });
    await pushRecords(user, 'habits', [habit]);

    const edit = { ...habit, name: 'Stretch', updatedAt: '2027-01-10T12:00:00.001Z' };
    const [result] = await pushRecords(user, 'habits', [edit]);

    expect(result.stored.record).toMatchObject({ name: 'Stretch', archived: true });
  });

  it('gives the slots to the oldest habits of a batch', async () => {
    const user = await server.createUser();

    const results = await pushRecords(user, 'habits', buildHabits(5).reverse());

    expect(results.map((result) => result.index)).toEqual([0, 1]);
  });

  it('holds when six habits arrive concurrently', async () => {
    const user = await server.createUser();

    await Promise.all(buildHabits(6).map((habit) => pushRecords(user, 'habits', [habit])));

    const habits = await pullRecords(user, 'habits');
    expect(habits.filter((habit) => !habit.archived)).toHaveLength(3);
  });

  it.each([
    ['archived', (habit) => buildChange('habits', { ...habit, archived: true, updatedAt: NOW })],
    ['deleted', (habit) => buildTombstone('habits', habit.id)],
  ])(
    'scenario 20: gives a new habit the slot of one %s in the same batch',
    async (_name, buildRemoval) => {
      const { user, habits } = await createUserWithHabits('free', 3);
      const newHabit = buildHabit({ createdAt: NOW });

      expect(
        await pushBatch(user, [buildChange('habits', newHabit), buildRemoval(habits[0])]),
      ).toEqual([]);
    },
  );

  it.each([
    ['2027-01-09', []],
    [TODAY, ['habit_archived_by_limit']],
  ])('counts a habit whose endDate is %s only if that is not past', async (endDate, codes) => {
    const { user } = await createUserWithHabits('free', 2);
    await pushRecords(user, 'habits', [buildHabit({ endDate })]);

    const results = await pushRecords(user, 'habits', [buildHabit({ createdAt: NOW })]);

    expect(getCodes(results)).toEqual(codes);
  });

  it.each([
    ['restoring a habit', { archived: true }],
    ['removing a past endDate', { endDate: '2027-01-01' }],
  ])('applies to %s', async (_name, inactiveFields) => {
    const { user } = await createUserWithHabits('free', 3);
    const habit = buildHabit();
    await pushRecords(user, 'habits', [{ ...habit, ...inactiveFields }]);

    const results = await pushRecords(user, 'habits', [{ ...habit, updatedAt: NOW }]);

    expect(getCodes(results)).toEqual(['habit_archived_by_limit']);
  });

  it('gives no exemption for a challengeId that the client sends, and keeps the id', async () => {
    await server.restartApp({ config: { freeChallengesUntil: '2027-12-31' } });
    const { user } = await createUserWithHabits('free', 3);
    const challengeId = randomUUID();

    const [result] = await pushRecords(user, 'habits', [buildHabit({ challengeId })]);

    expect(result.stored.record).toMatchObject({ archived: true, challengeId });
  });

  it('does not apply to premium', async () => {
    const user = await server.createUser({ plan: 'premium' });

    expect(await pushRecords(user, 'habits', buildHabits(5))).toEqual([]);
  });
});

describe('after a lapse', () => {
  it.each([
    [BEFORE_LAPSE, []],
    [AFTER_LAPSE, ['habit_archived_by_limit']],
  ])('judges a fourth habit created at %s by the plan at that time', async (createdAt, codes) => {
    const { user } = await createLapsedUser(3);

    const habit = buildHabit({ createdAt, updatedAt: AFTER_LAPSE });

    expect(getCodes(await pushRecords(user, 'habits', [habit]))).toEqual(codes);
  });

  it.each([
    [BEFORE_LAPSE, []],
    [AFTER_LAPSE, ['habit_archived_by_limit']],
  ])('judges a restore at %s by the plan at that time', async (updatedAt, codes) => {
    const { user } = await createLapsedUser(3);
    const habit = buildHabit();
    await pushRecords(user, 'habits', [{ ...habit, archived: true }]);

    expect(getCodes(await pushRecords(user, 'habits', [{ ...habit, updatedAt }]))).toEqual(codes);
  });

  it.each([
    { habitIndex: 2, editedAt: AFTER_LAPSE, codes: [] },
    { habitIndex: 3, editedAt: BEFORE_LAPSE, codes: [] },
    { habitIndex: 3, editedAt: AFTER_LAPSE, codes: ['habit_read_only', 'habit_read_only'] },
  ])(
    'answers an edit and a check-in of habit $habitIndex at $editedAt with $codes',
    async ({ habitIndex, editedAt, codes }) => {
      const { user, habits } = await createLapsedUser(4);
      const habit = habits[habitIndex];

      const results = await pushBatch(user, [
        buildChange('habits', { ...habit, name: 'Stretch', updatedAt: editedAt }),
        buildChange('checkIns', buildCheckIn(habit, TODAY, { createdAt: editedAt })),
      ]);

      expect(getCodes(results)).toEqual(codes);
    },
  );

  it.each([
    [
      'archiving',
      (habit) => buildChange('habits', { ...habit, archived: true, updatedAt: AFTER_LAPSE }),
    ],
    ['deleting', (habit) => buildTombstone('habits', habit.id, AFTER_LAPSE)],
    ['a note on', (habit) => buildChange('checkInNotes', buildNote(habit, 'Paused for now'))],
  ])('accepts %s a read-only habit', async (_name, buildEdit) => {
    const { user, habits } = await createLapsedUser(4);

    expect(await pushBatch(user, [buildEdit(habits[3])])).toEqual([]);
  });

  it('makes the fourth habit writable once an older one is archived', async () => {
    const { user, habits } = await createLapsedUser(4);

    const results = await pushBatch(user, [
      buildChange('checkIns', buildCheckIn(habits[3], TODAY, { createdAt: AFTER_LAPSE })),
      buildChange('habits', { ...habits[3], name: 'Stretch', updatedAt: AFTER_LAPSE }),
      buildChange('habits', { ...habits[0], archived: true, updatedAt: AFTER_LAPSE }),
    ]);

    expect(results).toEqual([]);
  });
});

describe('immutable fields', () => {
  it.each([
    { createdAt: '2020-01-01T00:00:00.000Z' },
    { importedThroughDate: TODAY },
    { challengeId: '0b0e7f5c-6a51-4c0e-9f0a-3d2f6f1f8c11' },
  ])('ignores the change %o and keeps the rest of the edit', async (fields) => {
    const { user, habits } = await createUserWithHabits('free', 1);

    await pushRecords(user, 'habits', [
      { ...habits[0], ...fields, name: 'Stretch', updatedAt: NOW },
    ]);

    const expected = { ...habits[0], name: 'Stretch', updatedAt: '2027-01-10T12:00:00.001Z' };
    expect(await pullRecords(user, 'habits')).toEqual([expected]);
  });

  it("keeps a challenge habit's schedule and dates", async () => {
    const user = await server.createUser();
    const habit = buildHabit({ challengeId: randomUUID(), endDate: '2027-01-20' });
    await pushRecords(user, 'habits', [habit]);

    const edit = { ...habit, weekdays: [1], startDate: TODAY, endDate: null, updatedAt: NOW };
    const [result] = await pushRecords(user, 'habits', [edit]);

    expect(result.stored.record).toEqual({ ...habit, updatedAt: '2027-01-10T12:00:00.001Z' });
  });
});
