import { describe, expect, it } from 'vitest';
import type { ContractContext, ContractUser } from './contractContext';

function scanFields({ api }: ContractUser, fields: Record<string, string | Blob>) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return api.scanFood(form, new AbortController().signal);
}

export function describeFoodContract(context: ContractContext): void {
  describe('food scans', () => {
    it('returns an item with nutrients and alternatives for each food in the text', async () => {
      const user = await context.createUser('premium');

      const scan = await scanFields(user, { text: '2 eggs and a slice of toast' });

      const buildExpectedItem = (namePattern: RegExp) => ({
        name: expect.stringMatching(namePattern),
        portion: expect.any(String),
        weightGrams: expect.any(Number),
        kcal: expect.any(Number),
        protein: expect.any(Number),
        fat: expect.any(Number),
        carbs: expect.any(Number),
        alternatives: expect.any(Array),
      });
      expect(scan).toEqual({
        items: [buildExpectedItem(/egg/i), buildExpectedItem(/toast/i)],
        unrecognised: [],
      });
    });

    it('requires premium', async () => {
      const user = await context.createUser();

      await expect(scanFields(user, { text: 'an apple' })).rejects.toMatchObject({
        code: 'premium_required',
        status: 403,
      });
    });

    it('rejects a photo and text together', async () => {
      const user = await context.createUser('premium');
      const photo = new Blob(['photo'], { type: 'image/jpeg' });

      await expect(scanFields(user, { photo, text: 'an apple' })).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });
  });
}
