import { beforeEach, describe, expect, it } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/config/appConfig.js';
import {
  buildChallengeRequest,
  createChallenge,
  findChallenge,
  joinChallenge,
  listChallenges,
} from '../support/challengeClient.js';
import { NOW } from '../support/recordBuilders.js';
import { pullRecords } from '../support/syncClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let creator;
let otherUser;

beforeEach(async () => {
  await server.dataSource.query('DELETE FROM challenges WHERE creator_id IS NOT NULL');
  creator = await server.createUser();
  otherUser = await server.createUser();
});

function getTitles(page) {
  return page.challenges.map((challenge) => challenge.title);
}

describe('the list', () => {
  it('starts with challenges that nobody has joined', async () => {
    const { challenges } = await listChallenges(otherUser);

    expect(challenges.map(({ participants, isOwn }) => ({ participants, isOwn }))).toEqual(
      Array(6).fill({ participants: 0, isOwn: false }),
    );
  });

  it('shows a shared challenge first, and nothing about its creator', async () => {
    const request = buildChallengeRequest();
    await createChallenge(creator, request);

    const { challenges } = await listChallenges(otherUser);

    expect(challenges[0]).toEqual({ ...request, participants: 0, isOwn: false, createdAt: NOW });
  });

  it('shows an unshared challenge only to its creator', async () => {
    const challenge = await createChallenge(creator, { shared: false });

    expect(await findChallenge(creator, challenge)).toEqual(challenge);
    expect(await findChallenge(otherUser, challenge)).toBeUndefined();
  });

  it('lists each challenge once when another is created between two pages', async () => {
    const created = await Promise.all(Array.from({ length: 25 }, () => createChallenge(creator)));
    const firstPage = await listChallenges(otherUser, { search: 'shower' });
    server.clock.advanceBy({ minutes: 1 });
    await createChallenge(creator);

    const secondPage = await listChallenges(otherUser, {
      search: 'shower',
      cursor: firstPage.nextCursor,
    });

    const listedIds = [...firstPage.challenges, ...secondPage.challenges].map(({ id }) => id);
    expect(listedIds.sort()).toEqual(created.map(({ id }) => id).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  it.each([
    ['%', ['100% effort']],
    ['_', ['snake_case']],
    ['\\', []],
    [' чИТАТЬ ', ['Читать 📚']],
  ])('searches for %j literally and in any letter case', async (search, titles) => {
    for (const title of ['100% effort', 'snake_case', 'Читать 📚']) {
      await createChallenge(creator, { title });
    }

    expect(getTitles(await listChallenges(otherUser, { search }))).toEqual(titles);
  });

  it('returns the joined challenges whatever the search', async () => {
    const challenge = await createChallenge(creator);
    await joinChallenge(otherUser, challenge);

    const { joined } = await listChallenges(otherUser, { search: 'no such title' });

    expect(joined).toMatchObject([{ id: challenge.id, participants: 1 }]);
  });

  it('refuses a malformed cursor', async () => {
    await otherUser.api.get('/challenges').query({ cursor: 'page_2' }).expect(400);
  });
});

describe('creating', () => {
  it('does not join', async () => {
    const challenge = await createChallenge(creator);

    expect(challenge).toMatchObject({ participants: 0, isOwn: true });
    expect(await pullRecords(creator, 'habits')).toEqual([]);
  });

  it('returns the stored challenge for a retry', async () => {
    const challenge = await createChallenge(creator);
    server.clock.advanceBy({ minutes: 1 });

    expect(await createChallenge(creator, { id: challenge.id })).toEqual(challenge);
  });

  it("refuses the id of another user's challenge, and leaves that one unchanged", async () => {
    const challenge = await createChallenge(creator);

    const request = buildChallengeRequest({ id: challenge.id, title: 'Mine now' });
    await otherUser.api.post('/challenges').send(request).expect(400);

    expect(await findChallenge(creator, challenge)).toEqual(challenge);
  });

  it.each([{ days: 2 }, { days: 366 }, { title: ' ' }, { title: 'a'.repeat(41) }])(
    'refuses %o',
    async (fields) => {
      await creator.api.post('/challenges').send(buildChallengeRequest(fields)).expect(400);
    },
  );

  it('refuses the 21st challenge of a day', async () => {
    await server.restartApp({ config: { rateLimits: DEFAULT_RATE_LIMITS } });
    await Promise.all(Array.from({ length: 20 }, () => createChallenge(creator)));

    await creator.api.post('/challenges').send(buildChallengeRequest()).expect(429);
  });

  it('refuses the 101st challenge of an account', async () => {
    await server.dataSource.query(
      `INSERT INTO challenges (id, creator_id, title, search_text, icon, days, shared, created_at)
       SELECT gen_random_uuid(), $1, 'a', 'a', 'a', 7, true, $2 FROM generate_series(1, 99)`,
      [creator.id, NOW],
    );
    await createChallenge(creator);

    const response = await creator.api.post('/challenges').send(buildChallengeRequest());

    expect(response.body.error.code).toBe('quota_exceeded');
  });
});

describe.each([
  ['withdrawing', (challenge) => creator.api.delete(`/challenges/${challenge.id}`)],
  ["deleting the creator's account", () => creator.api.delete('/account')],
])('%s', (_name, removeChallenge) => {
  it("deletes the challenge's row", async () => {
    const challenge = await createChallenge(creator);

    await removeChallenge(challenge).expect(204);

    const sql = 'SELECT id FROM challenges WHERE id = $1';
    expect(await server.dataSource.query(sql, [challenge.id])).toEqual([]);
  });

  it('leaves participants their habit', async () => {
    const challenge = await createChallenge(creator);
    const { body } = await joinChallenge(otherUser, challenge);

    await removeChallenge(challenge).expect(204);

    expect(await pullRecords(otherUser, 'habits')).toEqual([body.habit]);
  });
});

it('lets nobody but the creator withdraw a challenge', async () => {
  const challenge = await createChallenge(creator);

  await otherUser.api.delete(`/challenges/${challenge.id}`).expect(404);

  expect(await findChallenge(creator, challenge)).toEqual(challenge);
});

describe('reporting', () => {
  function reportChallenge(user, challenge) {
    return user.api.post(`/challenges/${challenge.id}/report`);
  }

  it('hides the challenge from the reporter alone', async () => {
    const challenge = await createChallenge(creator);

    await reportChallenge(otherUser, challenge).expect(204);

    expect(await findChallenge(otherUser, challenge)).toBeUndefined();
    expect(await findChallenge(await server.createUser(), challenge)).toBeDefined();
  });

  it('mails the operator once, also after a retry', async () => {
    const challenge = await createChallenge(creator);

    await reportChallenge(otherUser, challenge).expect(204);
    await reportChallenge(otherUser, challenge).expect(204);

    expect(server.mails).toMatchObject([
      { to: 'operator@moonlap.test', text: expect.stringContaining(challenge.id) },
    ]);
  });

  it('stores the report when the mail fails', async () => {
    const challenge = await createChallenge(creator);
    server.isSmtpRefusing = true;

    await reportChallenge(otherUser, challenge).expect(204);

    expect(await findChallenge(otherUser, challenge)).toBeUndefined();
  });

  it("refuses another user's unshared challenge", async () => {
    await reportChallenge(otherUser, await createChallenge(creator, { shared: false })).expect(404);
  });

  it("refuses the user's own challenge", async () => {
    await reportChallenge(creator, await createChallenge(creator)).expect(400);
  });
});
