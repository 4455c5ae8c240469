import { createHash, randomBytes } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import type { Dependencies } from '../dependencies.js';
import { SessionEntity } from '../entities/session.entity.js';
import type { UserEntity } from '../entities/user.entity.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_LIFETIME_HOURS = 90 * 24;
const RENEWAL_INTERVAL_HOURS = 24;

/** $1: token hash, $2: now, $3: renewed expiry, $4: expiry below which the session is renewed. */
const FIND_SESSION_USER_SQL = `
  WITH renewal AS (
    UPDATE sessions SET expires_at = $3
    WHERE token_hash = $1 AND expires_at > $2 AND expires_at <= $4
  )
  SELECT users.id, users.email, users.premium_until AS "premiumUntil", users.plan_id AS "planId",
    users.sync_version AS "syncVersion", users.created_at AS "createdAt"
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  { clock, dataSource }: Dependencies,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const now = clock.getNow();
  await dataSource.manager.insert(SessionEntity, {
    tokenHash: hashToken(token),
    userId,
    createdAt: now,
    expiresAt: addHours(now, IDLE_LIFETIME_HOURS),
  });
  return token;
}

/** Returns the user of a live session, and in the same statement renews it at most once a day. */
export async function findSessionUser(
  { clock, dataSource }: Dependencies,
  token: string,
): Promise<UserEntity | null> {
  const now = clock.getNow();
  const renewedExpiry = addHours(now, IDLE_LIFETIME_HOURS);
  const users: UserEntity[] = await dataSource.query(FIND_SESSION_USER_SQL, [
    hashToken(token),
    now,
    renewedExpiry,
    addHours(renewedExpiry, -RENEWAL_INTERVAL_HOURS),
  ]);
  return users[0] ?? null;
}

export async function revokeSession({ dataSource }: Dependencies, token: string): Promise<void> {
  await dataSource.manager.delete(SessionEntity, { tokenHash: hashToken(token) });
}
