import { beforeEach, describe, expect, it } from 'vitest';
import { createChallenge, findChallenge, joinChallenge } from '../support/challengeClient.js';
import {
  buildChange,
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
const LATER = '2027-01-10T13:00:00.000Z';
let creator;
let user;
let challenge;

beforeEach(async () => {
  await server.dataSource.query('DELETE FROM challenges');
  creator = await server.createUser();
  user = await server.createUser();
  challenge = await createChallenge(creator, { days: 7 });
});

async function countParticipants() {
  return (await findChallenge(creator, challenge)).participants;
}

describe('joining', () => {
  it("creates a daily habit that lasts the challenge's days from the user's today", async () => {
    const { body } = await joinChallenge(user, challenge, '2027-01-11');

    expect(body.habit).toMatchObject({
      name: challenge.title,
      icon: challenge.icon,
      challengeId: challenge.id,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      startDate: '2027-01-11',
      endDate: '2027-01-17',
    });
  });

  it("delivers the habit to the user's other devices", async () => {
    const { body } = await joinChallenge(user, challenge);

    expect(await pullRecords(user, 'habits')).toEqual([body.habit]);
  });

  it('gives a retry the same response', async () => {
    const first = await joinChallenge(user, challenge);

    const retry = await joinChallenge(user, challenge);

    expect(retry.body).toEqual(first.body);
  });

  it("refuses another user's unshared challenge", async () => {
    await joinChallenge(user, await createChallenge(creator, { shared: false })).expect(404);
  });

  it('refuses a today that no time zone has', async () => {
    const response = await joinChallenge(user, challenge, '2026-11-30');

    expect(response.body.error.code).toBe('clock_mismatch');
  });
});

describe('joining again', () => {
  it('creates a new habit after the last day, and counts the user once', async () => {
    await joinChallenge(user, challenge);
    server.clock.advanceBy({ days: 7 });

    const { body } = await joinChallenge(user, challenge, '2027-01-17');

    expect(body).toMatchObject({
      habit: { startDate: '2027-01-17' },
      challenge: { participants: 1 },
    });
  });

  it.each([
    ['deleted', (habit) => buildTombstone('habits', habit.id)],
    ['archived', (habit) => buildChange('habits', { ...habit, archived: true, updatedAt: LATER })],
  ])('creates a new habit after the first was %s', async (_name, removeHabit) => {
    const first = await joinChallenge(user, challenge);
    await pushBatch(user, [removeHabit(first.body.habit)]);

    const second = await joinChallenge(user, challenge).expect(200);

    expect(second.body.habit.id).not.toBe(first.body.habit.id);
  });
});

describe('the participant count', () => {
  it('is 50 after 50 concurrent joins by different users', async () => {
    const users = await Promise.all(Array.from({ length: 50 }, () => server.createUser()));

    await Promise.all(users.map((joiner) => joinChallenge(joiner, challenge).expect(200)));

    expect(await countParticipants()).toBe(50);
  });

  it('is 1, with one habit, after 50 concurrent joins by one user', async () => {
    await Promise.all(Array.from({ length: 50 }, () => joinChallenge(user, challenge).expect(200)));

    expect(await countParticipants()).toBe(1);
    expect(await pullRecords(user, 'habits')).toHaveLength(1);
  });

  it('falls when a participant deletes their account', async () => {
    await joinChallenge(user, challenge);
    await joinChallenge(creator, challenge);

    await user.api.delete('/account').expect(204);

    expect(await countParticipants()).toBe(1);
  });
});

describe('for a free user with three habits', () => {
  beforeEach(() => pushRecords(user, 'habits', buildHabits(3)));

  it('is refused after the configured date, and counts no participant', async () => {
    await server.restartApp({ config: { freeChallengesUntil: '2027-01-09' } });

    const response = await joinChallenge(user, challenge);

    expect(response.body.error.code).toBe('habit_limit_reached');
    expect(await countParticipants()).toBe(0);
  });

  it('works after an upgrade', async () => {
    await server.setPremiumUntil(user, '2027-02-10T12:00:00.000Z');

    await joinChallenge(user, challenge).expect(200);
  });

  describe('on the configured date', () => {
    let habit;

    beforeEach(async () => {
      await server.restartApp({ config: { freeChallengesUntil: TODAY } });
      ({ habit } = (await joinChallenge(user, challenge).expect(200)).body);
    });

    it('gives a habit that can be checked in', async () => {
      expect(await pushRecords(user, 'checkIns', [buildCheckIn(habit)])).toEqual([]);
    });

    it('gives a habit that can be archived and restored', async () => {
      await pushRecords(user, 'habits', [{ ...habit, archived: true, updatedAt: LATER }]);

      const restored = { ...habit, updatedAt: '2027-01-10T14:00:00.000Z' };

      expect(await pushRecords(user, 'habits', [restored])).toEqual([]);
    });

    it('makes the habit read-only only for check-ins made after that date', async () => {
      server.clock.advanceBy({ days: 1 });
      const checkIns = [buildCheckIn(habit, TODAY), buildCheckIn(habit, '2027-01-11')];

      const results = await pushRecords(user, 'checkIns', checkIns, '2027-01-11');

      expect(results).toEqual([{ index: 1, outcome: 'rejected', code: 'habit_read_only' }]);
    });
  });
});

it.each([
  [TODAY, []],
  ['2027-01-09', ['habit_archived_by_limit']],
])(
  'counts a joined habit toward the limit only after the date %s',
  async (freeChallengesUntil, codes) => {
    await server.restartApp({ config: { freeChallengesUntil } });
    await pushRecords(user, 'habits', buildHabits(2));
    await joinChallenge(user, challenge).expect(200);

    const results = await pushRecords(user, 'habits', [buildHabit({ createdAt: NOW })]);

    expect(getCodes(results)).toEqual(codes);
  },
);
