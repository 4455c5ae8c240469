import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';
import { deviceAppLifecycle } from '../../src/services/appLifecycle/deviceAppLifecycle';
import type { Connectivity } from '../../src/services/connectivity/connectivity';
import type { CoreServices } from '../../src/services/coreServices';
import type { TokenStorage } from '../../src/services/tokenStorage/tokenStorage';
import { readBrowserSettings } from '../browserSettings';
import { browserKeyValueStorage } from './browserKeyValueStorage';

const TOKEN_KEY = 'moonlap-dev-token';

const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export function createBrowserCoreServices(defaultApiUrl: string): CoreServices {
  const { apiUrl = defaultApiUrl, clockOffsetMs = 0 } = readBrowserSettings();
  return {
    appLifecycle: deviceAppLifecycle,
    clock: { getNow: () => new Date(Date.now() + clockOffsetMs) },
    connectivity: browserConnectivity,
    generateUuid: randomUUID,
    httpClient: createHttpClient({ baseURL: apiUrl }),
    keyValueStorage: browserKeyValueStorage,
    tokenStorage: browserTokenStorage,
  };
}
