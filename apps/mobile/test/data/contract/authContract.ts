import { describe, expect, it } from 'vitest';
import { addMinutes, buildEmail, NOW, type ContractContext } from './contractContext';

export function describeAuthContract(context: ContractContext): void {
  const { publicApi } = context;

  async function requestCode() {
    const email = buildEmail();
    await publicApi.requestCode({ email });
    return { email, code: await context.getSignInCode(email) };
  }

  describe('sign-in by code', () => {
    it('creates a free account for a new address', async () => {
      const email = buildEmail();

      const { user } = await context.signIn(email);

      expect(user).toMatchObject({ email, isPremium: false, premiumUntil: null, planId: null });
    });

    it('trims and lower-cases the address', async () => {
      const { email, code } = await requestCode();

      const { user } = await publicApi.verifyCode({ email: ` ${email.toUpperCase()} `, code });

      expect(user.email).toBe(email);
    });

    it('rejects a malformed address', async () => {
      await expect(publicApi.requestCode({ email: 'nobody' })).rejects.toMatchObject({
        code: 'invalid_request',
        status: 400,
      });
    });

    it('accepts a code once', async () => {
      const request = await requestCode();
      await publicApi.verifyCode(request);

      await expect(publicApi.verifyCode(request)).rejects.toMatchObject({
        code: 'invalid_code',
        status: 400,
      });
    });

    it('rejects a code after 10 minutes', async () => {
      const request = await requestCode();
      await context.setClock(addMinutes(NOW, 15));

      await expect(publicApi.verifyCode(request)).rejects.toMatchObject({ code: 'invalid_code' });
    });

    it('rejects the right code after five wrong ones', async () => {
      const { email, code } = await requestCode();
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await expect(publicApi.verifyCode({ email, code: wrongCode })).rejects.toThrow();
      }

      await expect(publicApi.verifyCode({ email, code })).rejects.toMatchObject({
        code: 'invalid_code',
      });
    });
  });

  describe('sessions', () => {
    it('rejects a request without a token', async () => {
      await expect(publicApi.getAccount()).rejects.toMatchObject({
        code: 'unauthorized',
        status: 401,
      });
    });

    it('revokes only the session that signs out', async () => {
      const { api, email } = await context.createUser();
      const otherApi = context.createSessionApi(await context.signIn(email));

      await api.revokeSession();

      await expect(api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
      expect(await otherApi.getAccount()).toMatchObject({ email });
    });
  });
}
