import {
  PasskeyError,
  type PasskeyFailure,
  type Passkeys,
} from '../../src/services/passkeys/passkeys';

export const FAKE_CREDENTIAL_ID = 'fake-credential';

export interface FakePasskeys extends Passkeys {
  setSupported(isSupported: boolean): void;
  /** While it is not null, every ceremony fails with this reason. */
  setFailure(failure: PasskeyFailure | null): void;
}

/** Answers every ceremony with the credential `FAKE_CREDENTIAL_ID`. */
export function createFakePasskeys(): FakePasskeys {
  let isSupported = true;
  let failure: PasskeyFailure | null = null;

  async function runCeremony() {
    if (failure) {
      throw new PasskeyError(failure);
    }
    return { id: FAKE_CREDENTIAL_ID };
  }

  return {
    deviceName: 'iPhone',
    isSupported: () => isSupported,
    createCredential: runCeremony,
    getCredential: runCeremony,
    setSupported(value) {
      isSupported = value;
    },
    setFailure(value) {
      failure = value;
    },
  };
}
