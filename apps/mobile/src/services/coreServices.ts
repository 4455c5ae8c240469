import type { AxiosInstance } from 'axios';
import type { AppLifecycle } from './appLifecycle/appLifecycle';
import type { Clock } from './clock/clock';
import type { Connectivity } from './connectivity/connectivity';
import type { KeyValueStorage } from './keyValueStorage/keyValueStorage';
import type { TokenStorage } from './tokenStorage/tokenStorage';

/** What the session, the store and sync need. None of them imports React Native. */
export interface CoreServices {
  clock: Clock;
  httpClient: AxiosInstance;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  generateUuid(): string;
}
