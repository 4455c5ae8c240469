import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from './tokenStorage';

const TOKEN_KEY = 'moonlap.sessionToken';
// Notification actions run while the screen is locked, and need the token then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const deviceTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
