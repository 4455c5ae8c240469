import type { Passkey, PasskeyCeremony } from '@moonlap/api-client';
import { z } from 'zod';
import { createSession } from '../accounts';
import { HttpError, parseInput } from '../http';
import { buildTextSchema } from '../schemas';
import { getNow, type ServerState } from '../state';
import { requireSession, type Routes } from './route';

const RELYING_PARTY = { id: 'localhost', name: 'Moonlap' };
const ES256_ALGORITHM = -7;

const signInRequestSchema = z.object({
  ceremonyId: z.uuid(),
  credential: z.record(z.string(), z.unknown()),
});
const registrationRequestSchema = signInRequestSchema.extend({
  name: buildTextSchema({ min: 1, max: 60 }),
});

/** The 32 hexadecimal digits of a UUID are also valid base64url. */
function convertToBase64Url(uuid: string): string {
  return uuid.replaceAll('-', '');
}

function startCeremony(
  state: ServerState,
  accountId: string | null,
  options: PasskeyCeremony['options'],
): PasskeyCeremony {
  const ceremonyId = crypto.randomUUID();
  state.accountIdsByCeremonyId.set(ceremonyId, accountId);
  return { ceremonyId, options: { ...options, challenge: convertToBase64Url(ceremonyId) } };
}

/** Consumes the ceremony and returns the credential's id. No signature is checked. */
function finishCeremony(
  state: ServerState,
  accountId: string | null,
  { ceremonyId, credential }: z.infer<typeof signInRequestSchema>,
): string {
  const isExpected = state.accountIdsByCeremonyId.get(ceremonyId) === accountId;
  state.accountIdsByCeremonyId.delete(ceremonyId);
  if (!isExpected || typeof credential.id !== 'string') {
    throw new HttpError('invalid_passkey', 'ceremonyId is unknown, or credential has no id');
  }
  return credential.id;
}

export const passkeyRoutes: Routes = {
  'POST /auth/passkey/options': ({ state }) =>
    startCeremony(state, null, { rpId: RELYING_PARTY.id, userVerification: 'required' }),

  'POST /auth/passkey/verify': ({ state, body }) => {
    const credentialId = finishCeremony(state, null, parseInput(signInRequestSchema, body));
    for (const account of state.accountsByEmail.values()) {
      const passkey = account.passkeysByCredentialId.get(credentialId);
      if (passkey) {
        passkey.lastUsedAt = getNow(state).toISOString();
        return createSession(state, account);
      }
    }
    throw new HttpError('invalid_passkey', 'credential is not registered');
  },

  'GET /passkeys': requireSession((_, account) => ({
    passkeys: [...account.passkeysByCredentialId.values()],
  })),

  'POST /passkeys/options': requireSession(({ state }, account) =>
    startCeremony(state, account.id, {
      rp: RELYING_PARTY,
      user: { id: convertToBase64Url(account.id), name: account.email, displayName: account.email },
      pubKeyCredParams: [{ type: 'public-key', alg: ES256_ALGORITHM }],
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      excludeCredentials: Array.from(account.passkeysByCredentialId.keys(), (id) => ({
        type: 'public-key',
        id,
      })),
    }),
  ),

  'POST /passkeys': requireSession(({ state, body }, account) => {
    const request = parseInput(registrationRequestSchema, body);
    const credentialId = finishCeremony(state, account.id, request);
    const passkey: Passkey = {
      id: crypto.randomUUID(),
      name: request.name,
      createdAt: getNow(state).toISOString(),
      lastUsedAt: null,
    };
    account.passkeysByCredentialId.set(credentialId, passkey);
    return passkey;
  }),

  'DELETE /passkeys/:id': requireSession(({ id }, account) => {
    const entry = [...account.passkeysByCredentialId].find(([, passkey]) => passkey.id === id);
    if (!entry) {
      throw new HttpError('not_found', `The account has no passkey with id ${id}`);
    }
    account.passkeysByCredentialId.delete(entry[0]);
  }),
};
