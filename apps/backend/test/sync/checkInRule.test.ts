import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/services/sync/dates.js';
import {
  buildCheckIn,
  buildHabit,
  buildHabits,
  buildTombstone,
  NOW,
  TODAY,
} from '../support/recordBuilders.js';
import { getCodes, pullRecords, pushBatch, pushRecords } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createUserWithHabit(plan, habitFields = {}) {
  const user = await server.createUser({ plan });
  const habit = buildHabit(habitFields);
  await pushRecords(user, 'habits', [habit]);
  return { user, habit };
}

describe('the date of a check-in', () => {
  it.each([
    ['scenario 1: accepts 20:25 in New York', '2027-01-09', '2027-01-10T01:25:00.000Z', []],
    ['accepts the last moment of a date in UTC−12', '2027-01-09', '2027-01-10T11:59:59.999Z', []],
    [
      'rejects a date that has ended everywhere',
      '2027-01-09',
      NOW,
      ['backdating_requires_premium'],
    ],
    ['accepts the first moment of a date in UTC+14', '2027-01-11', '2027-01-10T10:00:00.000Z', []],
    [
      'rejects a date that has begun nowhere',
      '2027-01-11',
      '2027-01-10T09:59:59.999Z',
      ['future_date'],
    ],
    [
      'rejects a date from a clock set ahead',
      '2027-01-12',
      '2027-01-12T12:00:00.000Z',
      ['future_date'],
    ],
  ])('%s', async (_name, date, createdAt, codes) => {
    const { user, habit } = await createUserWithHabit('free');

    const results = await pushRecords(user, 'checkIns', [buildCheckIn(habit, date, { createdAt })]);

    expect(getCodes(results)).toEqual(codes);
  });

  it('scenario 3: keeps a check-in from Singapore that is sent where the date is earlier', async () => {
    const { user, habit } = await createUserWithHabit('free');
    const checkIn = buildCheckIn(habit, '2027-01-11', { createdAt: '2027-01-10T23:00:00.000Z' });
    server.clock.setNow('2027-01-11T07:00:00.000Z');

    await pushRecords(user, 'checkIns', [checkIn], '2027-01-10');

    expect(await pullRecords(user, 'checkIns')).toEqual([checkIn]);
  });

  it("scenario 14: accepts a free user's check-ins that arrive days after they were made", async () => {
    const { user, habit } = await createUserWithHabit('free');
    const checkIns = ['2027-01-05', '2027-01-06', '2027-01-07'].map((date) =>
      buildCheckIn(habit, date),
    );

    await pushRecords(user, 'checkIns', checkIns);

    expect(await pullRecords(user, 'checkIns')).toEqual(checkIns);
  });
});

describe('backdating', () => {
  function buildBackdatedCheckIn(habit, date, createdAt = NOW) {
    return buildCheckIn(habit, date, { createdAt, backdated: true });
  }

  it.each([
    [30, []],
    [31, ['backdating_too_old']],
  ])('answers %i days back on premium with %j', async (dayCount, codes) => {
    const { user, habit } = await createUserWithHabit('premium');
    const checkIn = buildBackdatedCheckIn(habit, addDays(TODAY, -dayCount));

    expect(getCodes(await pushRecords(user, 'checkIns', [checkIn]))).toEqual(codes);
  });

  it('sets the backdated flag when the client omits it', async () => {
    const { user, habit } = await createUserWithHabit('premium');

    const checkIn = buildCheckIn(habit, '2027-01-05', { createdAt: NOW });
    const [result] = await pushRecords(user, 'checkIns', [checkIn]);

    expect(result).toMatchObject({ outcome: 'adjusted', stored: { record: { backdated: true } } });
  });

  it.each([
    ['2027-01-10T11:00:00.000Z', []],
    ['2027-01-10T13:00:00.000Z', ['backdating_requires_premium']],
  ])(
    'judges one made at %s by the plan then, when premium ended at noon',
    async (createdAt, codes) => {
      const { user, habit } = await createUserWithHabit('premium');
      await server.setPremiumUntil(user, null);
      server.clock.advanceBy({ hours: 2 });

      const checkIn = buildBackdatedCheckIn(habit, '2027-01-05', createdAt);

      expect(getCodes(await pushRecords(user, 'checkIns', [checkIn]))).toEqual(codes);
    },
  );

  it('is accepted right after a purchase from a device whose clock is slow', async () => {
    const { user, habit } = await createUserWithHabit('free');
    await server.setPremiumUntil(user, '2027-02-10T12:00:00.000Z');

    const checkIn = buildBackdatedCheckIn(habit, '2027-01-05', '2027-01-10T11:55:00.000Z');

    expect(await pushRecords(user, 'checkIns', [checkIn])).toEqual([]);
  });
});

describe('undoing a check-in', () => {
  it('allows checking in again on the same day', async () => {
    const { user, habit } = await createUserWithHabit('free');
    const first = buildCheckIn(habit, TODAY, { createdAt: '2027-01-10T09:00:00.000Z' });
    await pushRecords(user, 'checkIns', [first]);
    await pushBatch(user, [buildTombstone('checkIns', first.id, '2027-01-10T10:00:00.000Z')]);
    const second = buildCheckIn(habit, TODAY, { createdAt: NOW });

    await pushRecords(user, 'checkIns', [second]);

    expect(await pullRecords(user, 'checkIns')).toEqual([second]);
  });

  it('makes a later check-in for that date a backdated one', async () => {
    const { user, habit } = await createUserWithHabit('free');
    const first = buildCheckIn(habit, '2027-01-05');
    await pushRecords(user, 'checkIns', [first]);
    const tombstone = buildTombstone('checkIns', first.id, '2027-01-05T13:00:00.000Z');
    await pushBatch(user, [tombstone]);

    const second = buildCheckIn(habit, '2027-01-05', { createdAt: NOW });
    const [result] = await pushRecords(user, 'checkIns', [second]);

    expect(result).toMatchObject({ code: 'backdating_requires_premium', stored: tombstone });
  });
});

describe('imported history', () => {
  it('arrives whole over several batches on the free plan, for an archived habit too', async () => {
    const user = await server.createUser();
    const habits = buildHabits(4).map((habit) => ({ ...habit, importedThroughDate: TODAY }));
    await pushRecords(user, 'habits', habits);
    const checkIns = Array.from({ length: 1000 }, (_, index) =>
      buildCheckIn(habits[3], addDays(TODAY, -index), { createdAt: NOW }),
    );

    await pushRecords(user, 'checkIns', checkIns.slice(0, 500));
    await pushRecords(user, 'checkIns', checkIns.slice(500));

    expect(await pullRecords(user, 'checkIns')).toEqual(checkIns);
  });

  it('ends at importedThroughDate', async () => {
    const { user, habit } = await createUserWithHabit('free', {
      importedThroughDate: '2027-01-04',
    });

    const checkIn = buildCheckIn(habit, '2027-01-05', { createdAt: NOW });

    expect(getCodes(await pushRecords(user, 'checkIns', [checkIn]))).toEqual([
      'backdating_requires_premium',
    ]);
  });

  it('cannot be declared for future dates', async () => {
    const { user } = await createUserWithHabit('free', { importedThroughDate: '2099-01-01' });

    expect(await pullRecords(user, 'habits')).toMatchObject([{ importedThroughDate: TODAY }]);
  });
});
