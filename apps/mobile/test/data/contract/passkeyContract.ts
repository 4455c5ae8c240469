import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { SoftwareAuthenticator } from '../../../../backend/test/support/softwareAuthenticator';
import type { ContractContext } from './contractContext';

export function describePasskeyContract(context: ContractContext): void {
  async function createUserWithPasskey() {
    const user = await context.createUser();
    const authenticator = new SoftwareAuthenticator();
    const { ceremonyId, options } = await user.api.startPasskeyRegistration();
    const credential = authenticator.createCredential(options);
    const request = { ceremonyId, credential, name: 'iPhone' };
    return { user, authenticator, passkey: await user.api.finishPasskeyRegistration(request) };
  }

  async function buildSignInRequest(authenticator: SoftwareAuthenticator) {
    const { ceremonyId, options } = await context.publicApi.startPasskeySignIn();
    return { ceremonyId, credential: authenticator.signChallenge(options) };
  }

  describe('passkeys', () => {
    it('lists a registered passkey', async () => {
      const { user, passkey } = await createUserWithPasskey();

      expect(passkey).toMatchObject({ name: 'iPhone', lastUsedAt: null });
      expect(await user.api.listPasskeys()).toEqual({ passkeys: [passkey] });
    });

    it('signs in to the account of the passkey', async () => {
      const { user, authenticator } = await createUserWithPasskey();

      const session = await context.publicApi.finishPasskeySignIn(
        await buildSignInRequest(authenticator),
      );

      expect(session.user.email).toBe(user.email);
    });

    it('accepts a ceremony once', async () => {
      const { authenticator } = await createUserWithPasskey();
      const request = await buildSignInRequest(authenticator);
      await context.publicApi.finishPasskeySignIn(request);

      await expect(context.publicApi.finishPasskeySignIn(request)).rejects.toMatchObject({
        code: 'invalid_passkey',
        status: 400,
      });
    });

    it('rejects a sign-in with a deleted passkey', async () => {
      const { user, authenticator, passkey } = await createUserWithPasskey();

      await user.api.deletePasskey(passkey.id);

      await expect(
        context.publicApi.finishPasskeySignIn(await buildSignInRequest(authenticator)),
      ).rejects.toMatchObject({ code: 'invalid_passkey' });
    });

    it('reports the deletion of an unknown passkey as not found', async () => {
      const { api } = await context.createUser();

      await expect(api.deletePasskey(randomUUID())).rejects.toMatchObject({ code: 'not_found' });
    });
  });
}
