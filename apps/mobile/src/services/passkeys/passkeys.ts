/** WebAuthn options or a credential, in their JSON form. */
export type WebAuthnJson = Record<string, unknown>;

/** The device's passkey manager. Both ceremonies reject with `PasskeyError`. */
export interface Passkeys {
  /** Names a passkey that is created on this device. */
  deviceName: string;
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson>;
  getCredential(options: WebAuthnJson): Promise<WebAuthnJson>;
}

export type PasskeyFailure =
  'cancelled' | 'notFound' | 'alreadyRegistered' | 'unsupported' | 'failed';

export class PasskeyError extends Error {
  constructor(readonly reason: PasskeyFailure) {
    super(`The passkey ceremony ended with the reason "${reason}"`);
    this.name = 'PasskeyError';
  }
}
