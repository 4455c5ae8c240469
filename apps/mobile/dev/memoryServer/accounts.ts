import type { Session, User } from '@moonlap/api-client';
import { MS_PER_DAY } from './serverDates';
import { getNow, type Account, type ServerState } from './state';

export function findOrCreateAccount(state: ServerState, email: string): Account {
  const account = state.accountsByEmail.get(email) ?? {
    id: crypto.randomUUID(),
    email,
    createdAt: getNow(state).toISOString(),
    premiumUntil: null,
    planId: null,
    premiumPeriods: [],
    rowsByCollection: new Map(),
    syncVersion: 0,
    joinedHabitIds: new Set(),
    passkeysByCredentialId: new Map(),
    feedback: [],
  };
  state.accountsByEmail.set(email, account);
  return account;
}

export function isPremium(account: Account, now: Date): boolean {
  return account.premiumUntil !== null && new Date(account.premiumUntil) > now;
}

/** A period counts from a day before its start, which allows for a slow device clock. */
export function wasPremiumAt(account: Account, timestamp: string): boolean {
  const timeMs = Date.parse(timestamp);
  return account.premiumPeriods.some(
    ({ startsAtMs, endsAtMs }) => timeMs >= startsAtMs - MS_PER_DAY && timeMs < endsAtMs,
  );
}

export function wasPremiumSince(account: Account, timestamp: string): boolean {
  return account.premiumPeriods.some(({ endsAtMs }) => Date.parse(timestamp) < endsAtMs);
}

/** A `premiumUntil` that is null or past ends the running period at `now`. */
export function setPremiumUntil(account: Account, premiumUntil: string | null, now: Date): void {
  const nowMs = now.getTime();
  const endsAtMs = Math.max(nowMs, premiumUntil === null ? nowMs : Date.parse(premiumUntil));
  const runningPeriod = account.premiumPeriods.find((period) => period.endsAtMs > nowMs);
  if (runningPeriod) {
    runningPeriod.endsAtMs = endsAtMs;
  } else if (endsAtMs > nowMs) {
    account.premiumPeriods.push({ startsAtMs: nowMs, endsAtMs });
  }
  account.premiumUntil = premiumUntil === null ? null : new Date(premiumUntil).toISOString();
  account.planId = null;
}

export function buildUser(state: ServerState, account: Account): User {
  const { id, email, premiumUntil, planId, createdAt } = account;
  const now = getNow(state);
  return { id, email, isPremium: isPremium(account, now), premiumUntil, planId, createdAt };
}

export function createSession(state: ServerState, account: Account): Session {
  const token = crypto.randomUUID();
  state.accountsByToken.set(token, account);
  return { token, user: buildUser(state, account) };
}

export function revokeSessions(state: ServerState, account: Account): void {
  for (const [token, owner] of state.accountsByToken) {
    if (owner === account) {
      state.accountsByToken.delete(token);
    }
  }
}
