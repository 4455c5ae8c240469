import { randomUUID } from 'node:crypto';
import { DEFAULT_FREE_CHALLENGES_UNTIL } from '@moonlap/domain';
import { describe, expect, it } from 'vitest';
import { buildHabitChange } from './changeBuilders';
import { addMinutes, NOW, PREMIUM_UNTIL, type ContractContext } from './contractContext';

export function describeAccountContract(context: ContractContext): void {
  describe('public routes', () => {
    it('reports its health', async () => {
      expect((await context.httpClient.get('/health')).data).toEqual({ status: 'ok' });
    });

    it("returns the app's built-in date as the end of free challenges", async () => {
      expect(await context.publicApi.getConfig()).toEqual({
        freeChallengesUntil: DEFAULT_FREE_CHALLENGES_UNTIL,
        activeThemes: expect.arrayContaining(['winter']),
      });
    });

    it('responds to an unknown path with an error body', async () => {
      await expect(context.httpClient.get('/unknown')).rejects.toMatchObject({
        response: { status: 404, data: { error: { code: 'not_found' } } },
      });
    });
  });

  describe('premium', () => {
    it('starts with a verified purchase', async () => {
      const { api } = await context.createUser();

      const user = await api.verifyPurchase({ receipt: `fake:yearly:${PREMIUM_UNTIL}` });

      expect(user).toMatchObject({
        isPremium: true,
        premiumUntil: PREMIUM_UNTIL,
        planId: 'yearly',
      });
      expect(await api.getAccount()).toEqual(user);
    });

    it('lapses with a receipt that has expired', async () => {
      const { api } = await context.createUser();
      await api.verifyPurchase({ receipt: `fake:monthly:${PREMIUM_UNTIL}` });

      const user = await api.verifyPurchase({ receipt: `fake:monthly:${addMinutes(NOW, -1)}` });

      expect(user.isPremium).toBe(false);
    });

    it("keeps an operator's grant that outlasts a receipt", async () => {
      const { api, email } = await context.createUser();
      await context.setPremium(email, PREMIUM_UNTIL);

      const user = await api.verifyPurchase({ receipt: `fake:monthly:${addMinutes(NOW, -1)}` });

      expect(user.premiumUntil).toBe(PREMIUM_UNTIL);
    });

    it('lapses when premiumUntil passes', async () => {
      const { api, email } = await context.createUser();
      await context.setPremium(email, addMinutes(NOW, 30));

      await context.setClock(addMinutes(NOW, 31));

      expect((await api.getAccount()).isPremium).toBe(false);
    });

    it('rejects an unknown receipt', async () => {
      const { api } = await context.createUser();

      await expect(api.verifyPurchase({ receipt: 'unknown' })).rejects.toMatchObject({
        code: 'invalid_purchase',
        status: 400,
      });
    });
  });

  describe('account deletion', () => {
    it('ends the session', async () => {
      const { api } = await context.createUser();

      await api.deleteAccount();

      await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    it('leaves no records for the next sign-in with that address', async () => {
      const user = await context.createUser();
      await user.push([buildHabitChange()]);

      await user.api.deleteAccount();

      const api = context.createSessionApi(await context.signIn(user.email));
      expect((await api.pullChanges(0)).changes).toEqual([]);
    });
  });

  describe('feedback', () => {
    it('accepts a message and its retry', async () => {
      const { api } = await context.createUser();
      const feedback = { id: randomUUID(), message: 'Please add a widget.' };
      await api.sendFeedback(feedback);

      await expect(api.sendFeedback(feedback)).resolves.toBeFalsy();
    });

    it('rejects a message under 10 characters', async () => {
      const { api } = await context.createUser();

      await expect(api.sendFeedback({ id: randomUUID(), message: 'Hi' })).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });
  });
}
