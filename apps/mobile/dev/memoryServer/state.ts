import type {
  Challenge,
  Change,
  ChangeCode,
  CollectionName,
  FeedbackRequest,
  FoodScan,
  Passkey,
  RemoteConfig,
} from '@moonlap/api-client';
import { DEFAULT_FREE_CHALLENGES_UNTIL } from '@moonlap/domain';
import type { Clock } from '../../src/services/clock/clock';

export interface Row {
  change: Change;
  version: number;
  /** The stamp and code of the change that was adjusted into this row, to answer its retry. */
  adjustment?: { sentUpdatedAt: string; code?: ChangeCode };
}

export interface Account {
  id: string;
  email: string;
  createdAt: string;
  premiumUntil: string | null;
  planId: string | null;
  /** `endsAtMs` is exclusive. */
  premiumPeriods: { startsAtMs: number; endsAtMs: number }[];
  rowsByCollection: Map<CollectionName, Map<string, Row>>;
  syncVersion: number;
  /** Habits that joining a challenge created. Only these are exempt from the limit. */
  joinedHabitIds: Set<string>;
  passkeysByCredentialId: Map<string, Passkey>;
  feedback: FeedbackRequest[];
}

export interface StoredChallenge extends Omit<Challenge, 'participants' | 'isOwn'> {
  creatorId: string | null;
  participantIds: Set<string>;
  /** Participants without an account on this server. */
  seededParticipantCount: number;
  reporterIds: Set<string>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface ServerState {
  clock: Clock;
  /** The difference that PUT /dev/clock has set between the server's time and `clock`. */
  clockOffsetMs: number;
  config: RemoteConfig;
  accountsByEmail: Map<string, Account>;
  accountsByToken: Map<string, Account>;
  codesByEmail: Map<string, { code: string; expiresAtMs: number; failureCount: number }>;
  newestMailByEmail: Map<string, Mail>;
  onMail?: (mail: Mail) => void;
  /** The id of the registering account, or null for a sign-in. */
  accountIdsByCeremonyId: Map<string, string | null>;
  /** Oldest first. */
  challenges: Map<string, StoredChallenge>;
  nextScan: FoodScan | null;
}

export function createServerState(clock: Clock, onMail?: (mail: Mail) => void): ServerState {
  return {
    clock,
    clockOffsetMs: 0,
    config: {
      freeChallengesUntil: DEFAULT_FREE_CHALLENGES_UNTIL,
      activeThemes: ['winter', 'halloween'],
    },
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    codesByEmail: new Map(),
    newestMailByEmail: new Map(),
    onMail,
    accountIdsByCeremonyId: new Map(),
    challenges: new Map(),
    nextScan: null,
  };
}

export function getNow(state: ServerState): Date {
  return new Date(state.clock.getNow().getTime() + state.clockOffsetMs);
}
