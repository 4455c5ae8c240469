/** Raise it with any change that an earlier version of the app could misread. */
export const STORAGE_FORMAT_VERSION = 1;

export const FORMAT_VERSION_KEY = 'moonlap/format-version';
export const SESSION_KEY = 'moonlap/session';
export const REMOTE_CONFIG_KEY = 'moonlap/remote-config';

export function getAccountKeyPrefix(userId: string): string {
  return `moonlap/accounts/${userId}/`;
}

export function getPartitionKeyPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}records/`;
}

export function getLocalValueKeyPrefix(userId: string): string {
  return `${getAccountKeyPrefix(userId)}values/`;
}

/** Returns the key under which the unreadable value of `key` is kept. */
export function getCorruptCopyKey(userId: string, key: string, now: Date): string {
  const prefix = getAccountKeyPrefix(userId);
  return `${prefix}corrupt/${now.getTime()}/${key.slice(prefix.length)}`;
}
