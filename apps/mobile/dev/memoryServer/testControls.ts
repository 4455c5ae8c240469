import type {
  Challenge,
  Change,
  CollectionName,
  FeedbackRequest,
  FoodScan,
  Passkey,
  RecordOf,
  RemoteConfig,
  Session,
} from '@moonlap/api-client';
import { createSession, findOrCreateAccount, revokeSessions, setPremiumUntil } from './accounts';
import { MS_PER_DAY } from './serverDates';
import { getNow, type Account, type Mail, type ServerState } from './state';
import { listRecords, writeRow } from './sync/rows';

const PREMIUM_DURATION_MS = 365 * MS_PER_DAY;

export type RecordsByCollection = { [Name in CollectionName]?: readonly RecordOf<Name>[] };

export interface UserSeed {
  email?: string;
  /** A premium user has always been premium, and stays so for a year. */
  plan?: 'free' | 'premium';
  /** Replaces the plan's expiry. A past time gives a lapsed user. */
  premiumUntil?: string;
}

export interface ChallengeSeed extends Partial<Omit<Challenge, 'isOwn'>> {
  title: string;
  creatorEmail?: string;
  /** Accounts that have joined, counted within `participants`. Seed their habits separately. */
  participantEmails?: string[];
}

/** Direct access to the server's state, which bypasses every rule. Accounts go by address. */
export interface TestControls {
  /** Signs the address in, and creates its account if there is none. */
  createUser(seed?: UserSeed): Session;
  hasUser(email: string): boolean;
  setPremiumUntil(email: string, premiumUntil: string | null): void;
  revokeSessions(email: string): void;
  seedChanges(email: string, changes: readonly Change[]): void;
  seedRecords(email: string, records: RecordsByCollection): void;
  getRecords<Name extends CollectionName>(email: string, collection: Name): RecordOf<Name>[];
  getFeedback(email: string): FeedbackRequest[];
  getNewestMail(email: string): Mail | undefined;
  /** Returns the six digits of the newest mail. */
  getSignInCode(email: string): string;
  setConfig(config: Partial<RemoteConfig>): void;
  /** Returns the ids. The list shows the challenges in the given order, above any earlier ones. */
  seedChallenges(seeds: readonly ChallengeSeed[]): string[];
  seedPasskey(email: string, seed?: Partial<Passkey> & { credentialId?: string }): Passkey;
  /** Replaces the result of the next scan. Without items, that scan fails with `no_food_found`. */
  setNextScan(scan: FoodScan): void;
}

export function createTestControls(state: ServerState): TestControls {
  function getAccount(email: string): Account {
    const account = state.accountsByEmail.get(email);
    if (!account) {
      throw new Error(`No account has the email ${email}`);
    }
    return account;
  }

  function seedChallenge({ creatorEmail, participantEmails = [], ...seed }: ChallengeSeed): string {
    const { id = crypto.randomUUID(), participants = participantEmails.length, ...fields } = seed;
    state.challenges.set(id, {
      id,
      icon: '🚶',
      days: 30,
      shared: true,
      createdAt: getNow(state).toISOString(),
      ...fields,
      creatorId: creatorEmail === undefined ? null : getAccount(creatorEmail).id,
      participantIds: new Set(participantEmails.map((email) => getAccount(email).id)),
      seededParticipantCount: participants - participantEmails.length,
      reporterIds: new Set(),
    });
    return id;
  }

  return {
    createUser({ plan = 'free', email = `${plan}@moonlap.test`, premiumUntil } = {}) {
      const account = findOrCreateAccount(state, email);
      if (plan === 'premium' || premiumUntil !== undefined) {
        const endsAt = new Date(premiumUntil ?? getNow(state).getTime() + PREMIUM_DURATION_MS);
        account.premiumUntil = endsAt.toISOString();
        account.premiumPeriods = [{ startsAtMs: 0, endsAtMs: endsAt.getTime() }];
        account.planId = 'yearly';
      }
      return createSession(state, account);
    },
    hasUser: (email) => state.accountsByEmail.has(email),
    setPremiumUntil: (email, premiumUntil) =>
      setPremiumUntil(getAccount(email), premiumUntil, getNow(state)),
    revokeSessions: (email) => revokeSessions(state, getAccount(email)),
    seedChanges: (email, changes) =>
      changes.forEach((change) => writeRow(getAccount(email), change)),
    seedRecords(email, recordsByCollection) {
      for (const [collection, records = []] of Object.entries(recordsByCollection)) {
        records.forEach((record) => writeRow(getAccount(email), { collection, record } as Change));
      }
    },
    getRecords: (email, collection) => listRecords(getAccount(email), collection),
    getFeedback: (email) => [...getAccount(email).feedback],
    getNewestMail: (email) => state.newestMailByEmail.get(email),
    getSignInCode(email) {
      const code = state.newestMailByEmail.get(email)?.text.match(/\d{6}/)?.[0];
      if (code === undefined) {
        throw new Error(`No sign-in code has been sent to ${email}`);
      }
      return code;
    },
    setConfig(config) {
      state.config = { ...state.config, ...config };
    },
    seedChallenges: (seeds) => [...seeds].reverse().map(seedChallenge).reverse(),
    seedPasskey(email, { credentialId = crypto.randomUUID(), ...fields } = {}) {
      const createdAt = getNow(state).toISOString();
      const id = crypto.randomUUID();
      const passkey = { id, name: 'iPhone', createdAt, lastUsedAt: null, ...fields };
      getAccount(email).passkeysByCredentialId.set(credentialId, passkey);
      return passkey;
    },
    setNextScan(scan) {
      state.nextScan = scan;
    },
  };
}
