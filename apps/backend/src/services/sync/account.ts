import type { EntityManager } from 'typeorm';
import { buildDeletedAccountError } from '../../errors/httpError.js';
import { DAY_MS } from './dates.js';

/** A device whose clock is slow timestamps its first premium edits before the purchase. */
const SLOW_CLOCK_TOLERANCE_MS = DAY_MS;

export interface Account {
  id: string;
  /** The highest version handed out. `saveRows` raises it. */
  syncVersion: number;
  premiumPeriods: { startsAt: string; endsAt: string }[];
  hasJoinedHabit: boolean;
}

const LOCK_ACCOUNT_SQL = `
  SELECT id, sync_version AS "syncVersion", (
    SELECT coalesce(json_agg(json_build_object('startsAt', starts_at, 'endsAt', ends_at)), '[]')
    FROM premium_periods WHERE user_id = $1
  ) AS "premiumPeriods",
  EXISTS (SELECT FROM habits WHERE user_id = $1 AND is_created_by_join) AS "hasJoinedHabit"
  FROM users WHERE id = $1
  FOR NO KEY UPDATE`;

/** Locks the user's row until the transaction ends, so that versions are committed in order. */
export async function lockAccount(manager: EntityManager, userId: string): Promise<Account> {
  const [account]: Account[] = await manager.query(LOCK_ACCOUNT_SQL, [userId]);
  if (!account) {
    throw buildDeletedAccountError();
  }
  return account;
}

/** Returns whether the account was premium at `timestamp`, which a device's clock gave. */
export function wasPremiumAt({ premiumPeriods }: Account, timestamp: string): boolean {
  const time = Date.parse(timestamp);
  return premiumPeriods.some(
    ({ startsAt, endsAt }) =>
      time >= Date.parse(startsAt) - SLOW_CLOCK_TOLERANCE_MS && time < Date.parse(endsAt),
  );
}

/** Returns whether the account has been premium at any time from `timestamp` on. */
export function hasPremiumSince({ premiumPeriods }: Account, timestamp: string): boolean {
  const time = Date.parse(timestamp);
  return premiumPeriods.some(({ endsAt }) => time < Date.parse(endsAt));
}
