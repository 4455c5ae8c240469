import { randomUUID } from 'node:crypto';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { isoUint8Array } from '@simplewebauthn/server/helpers';
import type { AppConfig, PasskeyConfig } from '../config/appConfig.js';
import type { Dependencies } from '../dependencies.js';
import { PasskeyEntity } from '../entities/passkey.entity.js';
import { UserEntity } from '../entities/user.entity.js';
import { HttpError } from '../errors/httpError.js';
import {
  CEREMONY_LIFETIME_MS,
  consumeCeremony,
  createCeremony,
} from './passkeyCeremony.service.js';
import { verifyAssertion, verifyRegistration } from './passkeyVerification.js';
import { lockUser } from './user.service.js';

export const MAX_PASSKEY_COUNT = 20;
const BASE64URL_PATTERN = /^[\w-]+$/;

interface Ceremony {
  ceremonyId: string;
  options: object;
}

interface CeremonyAnswer<Credential> {
  ceremonyId: string;
  credential: Credential;
}

export function getPasskeyConfig({ passkeys }: AppConfig): PasskeyConfig {
  if (!passkeys) {
    throw new HttpError('not_found', 'Passkeys are not configured on this server.');
  }
  return passkeys;
}

function assertBelowQuota(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEY_COUNT) {
    throw new HttpError('quota_exceeded', `An account has at most ${MAX_PASSKEY_COUNT} passkeys.`);
  }
}

export function findPasskeys(
  { dataSource }: Dependencies,
  userId: string,
): Promise<PasskeyEntity[]> {
  return dataSource.manager.find(PasskeyEntity, {
    where: { userId },
    order: { createdAt: 'ASC', id: 'ASC' },
  });
}

export async function removePasskey(
  { dataSource }: Dependencies,
  userId: string,
  id: string,
): Promise<void> {
  const { affected } = await dataSource.manager.delete(PasskeyEntity, { id, userId });
  if (!affected) {
    throw new HttpError('not_found', 'The account has no passkey with this id.');
  }
}

export async function createRegistrationCeremony(
  dependencies: Dependencies,
  user: UserEntity,
): Promise<Ceremony> {
  const { rpId } = getPasskeyConfig(dependencies.config);
  const passkeys = await findPasskeys(dependencies, user.id);
  assertBelowQuota(passkeys.length);

  const options = await generateRegistrationOptions({
    rpName: 'Moonlap',
    rpID: rpId,
    userID: isoUint8Array.fromUTF8String(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CEREMONY_LIFETIME_MS,
    attestationType: 'none',
    excludeCredentials: passkeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { ceremonyId: await createCeremony(dependencies, user.id, options.challenge), options };
}

export async function registerPasskey(
  dependencies: Dependencies,
  userId: string,
  answer: CeremonyAnswer<RegistrationResponseJSON> & { name: string },
): Promise<PasskeyEntity> {
  const config = getPasskeyConfig(dependencies.config);
  const challenge = await consumeCeremony(dependencies, userId, answer.ceremonyId);
  const credential = await verifyRegistration(config, answer.credential, challenge);
  const passkey: PasskeyEntity = {
    id: randomUUID(),
    userId,
    credentialId: credential.id,
    publicKey: Buffer.from(credential.publicKey),
    signatureCount: credential.counter,
    name: answer.name,
    createdAt: dependencies.clock.getNow(),
    lastUsedAt: null,
  };

  await dependencies.dataSource.transaction(async (manager) => {
    await lockUser(manager, userId);
    assertBelowQuota(await manager.countBy(PasskeyEntity, { userId }));
    if (await manager.existsBy(PasskeyEntity, { credentialId: credential.id })) {
      throw new HttpError('invalid_passkey', 'credential is already registered.');
    }
    await manager.insert(PasskeyEntity, passkey);
  });
  return passkey;
}

/** Names no credentials, so the response reveals nothing about any account. */
export async function createSignInCeremony(dependencies: Dependencies): Promise<Ceremony> {
  const options = await generateAuthenticationOptions({
    rpID: getPasskeyConfig(dependencies.config).rpId,
    timeout: CEREMONY_LIFETIME_MS,
    userVerification: 'required',
  });
  return { ceremonyId: await createCeremony(dependencies, null, options.challenge), options };
}

/** Returns the user whose passkey signed the ceremony's challenge. */
export async function authenticateWithPasskey(
  dependencies: Dependencies,
  { ceremonyId, credential }: CeremonyAnswer<AuthenticationResponseJSON>,
): Promise<UserEntity> {
  const { manager } = dependencies.dataSource;
  const config = getPasskeyConfig(dependencies.config);
  const challenge = await consumeCeremony(dependencies, null, ceremonyId);
  const passkey =
    typeof credential.id === 'string' &&
    BASE64URL_PATTERN.test(credential.id) &&
    (await manager.findOneBy(PasskeyEntity, { credentialId: credential.id }));
  if (!passkey) {
    throw new HttpError('invalid_passkey', 'credential.id is not a registered passkey.');
  }

  const signatureCount = await verifyAssertion(config, credential, challenge, passkey);
  const lastUsedAt = dependencies.clock.getNow();
  await manager.update(PasskeyEntity, { id: passkey.id }, { signatureCount, lastUsedAt });
  const user = await manager.findOneBy(UserEntity, { id: passkey.userId });
  if (!user) {
    throw new HttpError('invalid_passkey', "The passkey's account no longer exists.");
  }
  return user;
}
