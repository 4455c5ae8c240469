import {
  PasskeyError,
  type PasskeyFailure,
  type Passkeys,
  type WebAuthnJson,
} from '../../src/services/passkeys/passkeys';

const FAILURES_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyRegistered',
  NotSupportedError: 'unsupported',
};

async function runCeremony(request: Promise<Credential | null>): Promise<WebAuthnJson> {
  const credential = await request.catch((error: DOMException) => {
    throw new PasskeyError(FAILURES_BY_ERROR_NAME[error.name] ?? 'failed');
  });
  return { ...(credential as PublicKeyCredential).toJSON() };
}

export const browserPasskeys: Passkeys = {
  deviceName: 'Browser',
  isSupported: () => window.PublicKeyCredential?.parseCreationOptionsFromJSON !== undefined,
  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return runCeremony(navigator.credentials.create({ publicKey }));
  },
  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return runCeremony(navigator.credentials.get({ publicKey }));
  },
};
