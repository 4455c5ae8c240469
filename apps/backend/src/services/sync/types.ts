import type { EntityManager } from 'typeorm';
import type { SyncedRecordEntity } from '../../entities/synced/syncedRecord.entity.js';
import type { ChangeCode, ChangeResult, CollectionName } from '../../validators/sync.validator.js';
import type { Account } from './account.js';

/** Timestamps are ISO strings of one fixed length, so they compare as strings. */
export interface SyncRecord {
  id: string;
  updatedAt: string;
}

/** A valid change. `record` is null for a tombstone. */
export interface ParsedChange extends SyncRecord {
  record: SyncRecord | null;
}

/** A row of a synced table. See `SyncedRecordEntity` for the last two fields. */
export interface Row extends ParsedChange {
  sentUpdatedAt: string | null;
  adjustmentCode: ChangeCode | null;
}

/** What happens to one change: the row to write, and what to report. Either may be absent. */
export interface Resolution {
  row?: Row;
  result?: Pick<ChangeResult, 'outcome' | 'code'>;
}

/** One transaction that holds the lock on the account. */
export interface SyncContext {
  manager: EntityManager;
  account: Account;
  /** The server's time. */
  now: string;
  /** The client's local date. */
  today: string;
  freeChallengesUntil: string;
}

/** The record to store, which may differ from the one sent, or the reason to store nothing. */
export type RuleResult<R> = { record: R; code?: ChangeCode } | { rejection: ChangeCode };

export interface RuleInput<R> {
  sent: R;
  /** Null when the server has no such row, or a tombstone. */
  stored: R | null;
  parent: SyncRecord | null;
}

export type Rule<R> = (input: RuleInput<R>) => RuleResult<R>;

export interface CollectionDefinition<R extends SyncRecord = SyncRecord> {
  entity: new () => SyncedRecordEntity;
  /** The most rows that one account may have, tombstones included. */
  quota: number;
  /** A tombstone wins whatever the timestamps, and deletes the rows whose ids start with `id:`. */
  isDeletionFinal?: boolean;
  parent?: {
    name: CollectionName;
    /** `record` is null for a tombstone. Returns undefined if `id` alone does not tell. */
    getId(id: string, record: R | null): string | undefined;
  };
  /**
   * For records that compete for a limit. Changes are applied one at a time in this key's order,
   * and the rule is loaded anew for each.
   */
  getSortKey?(record: R): string;
  /** Loads what the collection's rule needs. Without a rule, records are stored as sent. */
  loadRule?(context: SyncContext): Promise<Rule<R>>;
}

export interface Collection extends CollectionDefinition {
  name: CollectionName;
}
