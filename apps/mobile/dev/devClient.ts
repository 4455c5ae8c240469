import { createApiClient, type Session } from '@moonlap/api-client';
import type { AxiosInstance } from 'axios';

/** Drives the /dev routes, which the backend's dev entry and the in-memory server both have. */
export interface DevClient {
  /** Returns the six digits of the newest mail to `email`. */
  getSignInCode(email: string): Promise<string>;
  /** Requests a code, reads it from the mail and verifies it. */
  signIn(email: string): Promise<Session>;
  setClock(now: Date | string): Promise<void>;
  setPremium(email: string, premiumUntil: string | null): Promise<void>;
}

export function createDevClient(httpClient: AxiosInstance): DevClient {
  const api = createApiClient(httpClient);

  async function getSignInCode(email: string): Promise<string> {
    const { data } = await httpClient.get<{ text: string }>('/dev/mail', { params: { to: email } });
    const code = /\b\d{6}\b/.exec(data.text)?.[0];
    if (code === undefined) {
      throw new Error(`The newest mail to ${email} has no code: ${data.text}`);
    }
    return code;
  }

  return {
    getSignInCode,
    async signIn(email) {
      await api.requestCode({ email });
      return api.verifyCode({ email, code: await getSignInCode(email) });
    },
    async setClock(now) {
      await httpClient.put('/dev/clock', { now: new Date(now).toISOString() });
    },
    async setPremium(email, premiumUntil) {
      await httpClient.put('/dev/premium', { email, premiumUntil });
    },
  };
}
