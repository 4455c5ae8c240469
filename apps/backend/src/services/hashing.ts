import { createHmac } from 'node:crypto';

/** Hashes a guessable `value` so that a copy of the database does not reveal it. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac('sha256', secret).update(value).digest('hex');
}
