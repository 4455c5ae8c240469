import { createHash, generateKeyPairSync, randomBytes, sign, type KeyObject } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import type { Test } from 'supertest';

interface Caller {
  api: { post(path: string): Test };
}

const USER_PRESENT_FLAG = 0x01;
const USER_VERIFIED_FLAG = 0x04;
const ATTESTED_CREDENTIAL_FLAG = 0x40;
const AAGUID_BYTE_COUNT = 16;

function hashSha256(data: string | Buffer) {
  return createHash('sha256').update(data).digest();
}

function encodeUnsigned(value: number, byteCount: number) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}

/** Encodes a P-256 key as a COSE map of key type, algorithm, curve, x and y. */
function encodeCoseKey(publicKey: KeyObject) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const decodeCoordinate = (text = '') => new Uint8Array(Buffer.from(text, 'base64url'));
  return isoCBOR.encode(
    new Map<number, number | Uint8Array>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, decodeCoordinate(x)],
      [-3, decodeCoordinate(y)],
    ]),
  );
}

/** A WebAuthn authenticator with one credential. Tests change its fields to make it misbehave. */
export class SoftwareAuthenticator {
  credentialId = randomBytes(16);
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  origin = 'http://localhost:8081';
  isUserVerified = true;
  signatureCount = 0;
  attestationFormat = 'none';
  attestationStatement = new Map();

  createCredential(options: { rp: { id: string }; challenge: string }) {
    const authenticatorData = Buffer.concat([
      this.#buildAuthenticatorData(options.rp.id, ATTESTED_CREDENTIAL_FLAG),
      Buffer.alloc(AAGUID_BYTE_COUNT),
      encodeUnsigned(this.credentialId.length, 2),
      this.credentialId,
      encodeCoseKey(this.keyPair.publicKey),
    ]);
    const attestationObject = isoCBOR.encode(
      new Map<string, Parameters<typeof isoCBOR.encode>[0]>([
        ['fmt', this.attestationFormat],
        ['attStmt', this.attestationStatement],
        ['authData', new Uint8Array(authenticatorData)],
      ]),
    );
    const clientDataJSON = this.#buildClientData('webauthn.create', options.challenge);
    return this.#buildCredentialJson({ clientDataJSON, attestationObject });
  }

  signChallenge(options: { rpId: string; challenge: string }) {
    const authenticatorData = this.#buildAuthenticatorData(options.rpId, 0);
    const clientDataJSON = this.#buildClientData('webauthn.get', options.challenge);
    const signedData = Buffer.concat([authenticatorData, hashSha256(clientDataJSON)]);
    const signature = sign('sha256', signedData, this.keyPair.privateKey);
    return this.#buildCredentialJson({ clientDataJSON, authenticatorData, signature });
  }

  #buildAuthenticatorData(rpId: string, extraFlags: number) {
    const flags = USER_PRESENT_FLAG | (this.isUserVerified ? USER_VERIFIED_FLAG : 0) | extraFlags;
    return Buffer.concat([
      hashSha256(rpId),
      encodeUnsigned(flags, 1),
      encodeUnsigned(this.signatureCount, 4),
    ]);
  }

  #buildClientData(type: string, challenge: string) {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  #buildCredentialJson(binaryFields: Record<string, Uint8Array>) {
    const id = this.credentialId.toString('base64url');
    const response = Object.fromEntries(
      Object.entries(binaryFields).map(([name, bytes]) => [
        name,
        Buffer.from(bytes).toString('base64url'),
      ]),
    );
    return { id, rawId: id, type: 'public-key', response, clientExtensionResults: {} };
  }
}

export async function buildRegistrationRequest(user: Caller, authenticator: SoftwareAuthenticator) {
  const { ceremonyId, options } = (await user.api.post('/passkeys/options').expect(200)).body;
  return { ceremonyId, credential: authenticator.createCredential(options), name: 'iPhone' };
}

export async function registerPasskey(user: Caller, authenticator = new SoftwareAuthenticator()) {
  return user.api.post('/passkeys').send(await buildRegistrationRequest(user, authenticator));
}

export async function buildSignInRequest(server: Caller, authenticator: SoftwareAuthenticator) {
  const { ceremonyId, options } = (await server.api.post('/auth/passkey/options').expect(200)).body;
  return { ceremonyId, credential: authenticator.signChallenge(options) };
}

export async function signInWithPasskey(server: Caller, authenticator: SoftwareAuthenticator) {
  const request = await buildSignInRequest(server, authenticator);
  return server.api.post('/auth/passkey/verify').send(request);
}
