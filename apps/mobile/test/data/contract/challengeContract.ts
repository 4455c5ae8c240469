import { randomUUID } from 'node:crypto';
import type { CreateChallengeRequest } from '@moonlap/api-client';
import { describe, expect, it } from 'vitest';
import { buildHabitChanges } from './changeBuilders';
import { TODAY, type ContractContext, type ContractUser } from './contractContext';

/** The title is unique, so that a search finds this challenge among those of other tests. */
function buildRequest(overrides: Partial<CreateChallengeRequest> = {}): CreateChallengeRequest {
  const id = randomUUID();
  return { id, title: `Walk ${id.slice(0, 8)}`, icon: '🚶', days: 30, shared: true, ...overrides };
}

async function searchChallenges({ api }: ContractUser, search: string) {
  return (await api.listChallenges({ search })).challenges;
}

export function describeChallengeContract(context: ContractContext): void {
  async function setUpChallenge(overrides: Partial<CreateChallengeRequest> = {}) {
    const [creator, user] = await Promise.all([context.createUser(), context.createUser()]);
    const challenge = await creator.api.createChallenge(buildRequest(overrides));
    return { creator, user, challenge };
  }

  describe('the challenge list', () => {
    it('shows a shared challenge to other users, whatever the case of the search', async () => {
      const { user, challenge } = await setUpChallenge();

      expect(await searchChallenges(user, challenge.title.toUpperCase())).toEqual([
        { ...challenge, isOwn: false, participants: 0 },
      ]);
    });

    it('shows an unshared challenge to its creator only', async () => {
      const { creator, user, challenge } = await setUpChallenge({ shared: false });

      expect(await searchChallenges(creator, challenge.title)).toMatchObject([{ isOwn: true }]);
      expect(await searchChallenges(user, challenge.title)).toEqual([]);
    });

    it('creates a retried challenge once', async () => {
      const user = await context.createUser();
      const request = buildRequest();
      const challenge = await user.api.createChallenge(request);

      await user.api.createChallenge(request);

      expect(await searchChallenges(user, request.title)).toEqual([challenge]);
    });

    it('returns pages of 20', async () => {
      const { creator, user, challenge } = await setUpChallenge();
      const search = challenge.title;
      for (let index = 0; index < 20; index += 1) {
        const { api } = index % 2 === 0 ? creator : user;
        await api.createChallenge(buildRequest({ title: search }));
      }

      const firstPage = await user.api.listChallenges({ search });
      const lastPage = await user.api.listChallenges({ search, cursor: firstPage.nextCursor! });

      expect(firstPage.challenges).toHaveLength(20);
      expect(lastPage).toMatchObject({ challenges: [{ title: search }], nextCursor: null });
    });

    it('hides a challenge from the user who reported it', async () => {
      const { user, challenge } = await setUpChallenge();

      await user.api.reportChallenge(challenge.id);

      expect(await searchChallenges(user, challenge.title)).toEqual([]);
    });

    it('lets only the creator withdraw a challenge', async () => {
      const { creator, user, challenge } = await setUpChallenge();
      await expect(user.api.withdrawChallenge(challenge.id)).rejects.toMatchObject({ status: 404 });

      await creator.api.withdrawChallenge(challenge.id);

      expect(await searchChallenges(user, challenge.title)).toEqual([]);
    });
  });

  describe('joining a challenge', () => {
    it('creates a daily habit that lasts its number of days', async () => {
      const { user, challenge } = await setUpChallenge({ days: 7 });

      const { habit } = await user.api.joinChallenge(challenge.id, { today: TODAY });

      expect(habit).toMatchObject({
        name: challenge.title,
        challengeId: challenge.id,
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        startDate: TODAY,
        endDate: '2027-01-19',
      });
      expect(await user.pull()).toEqual([{ collection: 'habits', record: habit }]);
    });

    it('lists it as joined', async () => {
      const { user, challenge } = await setUpChallenge();

      await user.api.joinChallenge(challenge.id, { today: TODAY });

      const { joined } = await user.api.listChallenges({});
      expect(joined).toMatchObject([{ id: challenge.id, participants: 1 }]);
    });

    it('is idempotent', async () => {
      const { user, challenge } = await setUpChallenge();
      const response = await user.api.joinChallenge(challenge.id, { today: TODAY });

      expect(await user.api.joinChallenge(challenge.id, { today: TODAY })).toEqual(response);
    });

    it('obeys the habit limit after the free period', async () => {
      const { user, challenge } = await setUpChallenge();
      await user.push(buildHabitChanges(3));

      await expect(user.api.joinChallenge(challenge.id, { today: TODAY })).rejects.toMatchObject({
        code: 'habit_limit_reached',
        status: 403,
      });
    });

    it('is exempt from the habit limit on the last day of the free period', async () => {
      const { user, challenge } = await setUpChallenge();
      await user.push(buildHabitChanges(3));
      await context.setClock('2026-12-01T12:00:00.000Z');

      const { habit } = await user.api.joinChallenge(challenge.id, { today: '2026-12-01' });

      expect(habit.archived).toBe(false);
    });

    it("does not find another user's unshared challenge", async () => {
      const { user, challenge } = await setUpChallenge({ shared: false });

      await expect(user.api.joinChallenge(challenge.id, { today: TODAY })).rejects.toMatchObject({
        code: 'not_found',
      });
    });
  });
}
