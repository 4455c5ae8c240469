import { Platform } from 'react-native';
import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError as NativeError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import { PasskeyError, type PasskeyFailure, type Passkeys } from './passkeys';

const FAILURES_BY_NATIVE_CODE: Record<string, PasskeyFailure> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'notFound',
  CredentialAlreadyExists: 'alreadyRegistered',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
};

function throwPasskeyError({ error }: NativeError): never {
  throw new PasskeyError(FAILURES_BY_NATIVE_CODE[error] ?? 'failed');
}

export const devicePasskeys: Passkeys = {
  deviceName: Platform.OS === 'android' ? Platform.constants.Model : 'iPhone',
  isSupported: () => Passkey.isSupported(),
  async createCredential(options) {
    const request = options as unknown as PasskeyCreateRequest;
    return { ...(await Passkey.createPlatformKey(request).catch(throwPasskeyError)) };
  },
  async getCredential(options) {
    const request = options as unknown as PasskeyGetRequest;
    return { ...(await Passkey.getPlatformKey(request).catch(throwPasskeyError)) };
  },
};
