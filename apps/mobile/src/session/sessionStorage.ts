import type { RemoteConfig, Session, User } from '@moonlap/api-client';
import { z } from 'zod';
import type { CoreServices } from '../services/coreServices';
import { parseJson } from '../store/parseJson';
import {
  FORMAT_VERSION_KEY,
  getAccountKeyPrefix,
  getLocalValueKeyPrefix,
  REMOTE_CONFIG_KEY,
  SESSION_KEY,
  STORAGE_FORMAT_VERSION,
} from '../store/storageKeys';
import { SYNC_PROGRESS } from '../store/syncProgress';
import { DEFAULT_REMOTE_CONFIG, remoteConfigSchema } from './remoteConfig';
import { userSchema } from './user';

const storedSessionSchema = z.object({
  /** `erasing` marks a removal of the account's data, which the next launch completes. */
  status: z.enum(['active', 'expired', 'signedOut', 'erasing']),
  user: userSchema,
});

export type StoredSession = z.infer<typeof storedSessionSchema>;

export interface LaunchData {
  hasNewerFormat: boolean;
  storedSession: StoredSession | undefined;
  remoteConfig: RemoteConfig;
}

/** Persists who is signed in. Each sequence of writes is safe to interrupt at any point. */
export class SessionStorage {
  constructor(private readonly services: Pick<CoreServices, 'keyValueStorage' | 'tokenStorage'>) {}

  async readLaunchData(): Promise<LaunchData> {
    const keys = [FORMAT_VERSION_KEY, SESSION_KEY, REMOTE_CONFIG_KEY];
    const texts = new Map(await this.services.keyValueStorage.multiGet(keys));
    const { data: remoteConfig } = remoteConfigSchema.safeParse(
      parseJson(texts.get(REMOTE_CONFIG_KEY)),
    );
    return {
      hasNewerFormat: Number(texts.get(FORMAT_VERSION_KEY)) > STORAGE_FORMAT_VERSION,
      storedSession: storedSessionSchema.safeParse(parseJson(texts.get(SESSION_KEY))).data,
      remoteConfig: remoteConfig ?? DEFAULT_REMOTE_CONFIG,
    };
  }

  async saveNewSession({ token, user }: Session): Promise<void> {
    const { keyValueStorage, tokenStorage } = this.services;
    // Removed first, so that one account's token is never stored beside another's session.
    await keyValueStorage.removeItem(SESSION_KEY);
    await keyValueStorage.setItem(FORMAT_VERSION_KEY, String(STORAGE_FORMAT_VERSION));
    await tokenStorage.writeToken(token);
    await this.saveSession({ status: 'active', user });
  }

  saveSession(session: StoredSession): Promise<void> {
    return this.services.keyValueStorage.setItem(SESSION_KEY, JSON.stringify(session));
  }

  saveRemoteConfig(config: RemoteConfig): Promise<void> {
    return this.services.keyValueStorage.setItem(REMOTE_CONFIG_KEY, JSON.stringify(config));
  }

  /** Deletes the token even when the status cannot be written, as on a full disk. */
  async saveEndedSession(session: StoredSession): Promise<void> {
    await this.saveSession(session).finally(() => this.services.tokenStorage.deleteToken());
  }

  async eraseAccount(user: User): Promise<void> {
    const { keyValueStorage } = this.services;
    // The cursor goes first: records without it are pulled again, but not the other way round.
    await keyValueStorage.removeItem(getLocalValueKeyPrefix(user.id) + SYNC_PROGRESS.key);
    const keyPrefix = getAccountKeyPrefix(user.id);
    const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    if (keys.length > 0) {
      await keyValueStorage.multiRemove(keys);
    }
    await keyValueStorage.removeItem(SESSION_KEY);
  }
}
