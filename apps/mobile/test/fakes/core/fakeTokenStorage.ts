import type { TokenStorage } from '../../../src/services/tokenStorage/tokenStorage';

export function buildFakeTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
