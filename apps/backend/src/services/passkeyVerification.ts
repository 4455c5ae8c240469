import {
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import {
  decodeAttestationObject,
  decodeClientDataJSON,
  isoBase64URL,
} from '@simplewebauthn/server/helpers';
import type { PasskeyConfig } from '../config/appConfig.js';
import type { PasskeyEntity } from '../entities/passkey.entity.js';
import { HttpError } from '../errors/httpError.js';

/** The WebAuthn limit. */
const MAX_CREDENTIAL_ID_BYTES = 1023;

function readAllowedOrigin({ origins }: PasskeyConfig, clientDataJson: string): string {
  const { origin } = decodeClientDataJSON(clientDataJson);
  const isAllowed = origins.some((allowedOrigin) =>
    typeof allowedOrigin === 'string' ? allowedOrigin === origin : allowedOrigin.test(origin),
  );
  if (!isAllowed) {
    throw new Error('origin is not among the configured passkey origins.');
  }
  return origin;
}

/**
 * The server asks for no attestation, so a conforming client sends none or a self-attestation.
 * Checking a certificate chain would fetch revocation lists from URLs that the client chose.
 */
function assertNoCertificateChain(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const hasCertificates = attestation.get('attStmt').get('x5c') !== undefined;
  if (hasCertificates || !['none', 'packed'].includes(attestation.get('fmt'))) {
    throw new Error('attestationObject must hold no attestation or a self-attestation.');
  }
}

function buildVerificationError(cause?: unknown): HttpError {
  return new HttpError('invalid_passkey', 'credential failed verification.', { cause });
}

/** Returns the new credential, or throws `invalid_passkey`. */
export async function verifyRegistration(
  config: PasskeyConfig,
  response: RegistrationResponseJSON,
  expectedChallenge: string,
): Promise<WebAuthnCredential> {
  let credential: WebAuthnCredential | undefined;
  try {
    assertNoCertificateChain(response.response.attestationObject);
    const { registrationInfo } = await verifyRegistrationResponse({
      response,
      expectedChallenge,
      expectedOrigin: readAllowedOrigin(config, response.response.clientDataJSON),
      expectedRPID: config.rpId,
    });
    credential = registrationInfo?.credential;
  } catch (cause) {
    throw buildVerificationError(cause);
  }
  if (!credential || Buffer.byteLength(credential.id, 'base64url') > MAX_CREDENTIAL_ID_BYTES) {
    throw buildVerificationError();
  }
  return credential;
}

/** Returns the authenticator's new signature count, or throws `invalid_passkey`. */
export async function verifyAssertion(
  config: PasskeyConfig,
  response: AuthenticationResponseJSON,
  expectedChallenge: string,
  passkey: PasskeyEntity,
): Promise<number> {
  try {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response,
      expectedChallenge,
      expectedOrigin: readAllowedOrigin(config, response.response.clientDataJSON),
      expectedRPID: config.rpId,
      credential: {
        id: passkey.credentialId,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.signatureCount,
      },
    });
    if (verified) {
      return authenticationInfo.newCounter;
    }
  } catch (cause) {
    throw buildVerificationError(cause);
  }
  throw buildVerificationError();
}
