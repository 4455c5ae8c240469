import { isDeepStrictEqual } from 'node:util';
import type { ChangeCode } from '../../validators/sync.validator.js';
import { addMilliseconds, DAY_MS } from './dates.js';
import type { Collection, ParsedChange, Resolution, Row, Rule, SyncRecord } from './types.js';

/** A timestamp further ahead would outrank the edits of every other device until that time. */
const MAX_TIMESTAMP_LEAD_MS = DAY_MS;

export interface ChangeInput {
  collection: Collection;
  change: ParsedChange;
  stored: Row | undefined;
  parent: Row | undefined;
  rule: Rule<SyncRecord> | undefined;
  isQuotaReached: boolean;
  now: string;
}

function buildRejection(code: ChangeCode): Resolution {
  return { result: { outcome: 'rejected', code } };
}

function buildAdjustment(code: ChangeCode | null | undefined): Resolution['result'] {
  return { outcome: 'adjusted', code: code ?? undefined };
}

/** The millisecond that an adjustment adds must not outrank the same device's next edit. */
function getEditTimestamp({ updatedAt, sentUpdatedAt }: Row): string {
  return sentUpdatedAt !== null && sentUpdatedAt < updatedAt ? sentUpdatedAt : updatedAt;
}

/** Returns the resolution of a retried or outdated change, or null if the change wins. */
function resolveConflict({ collection, change }: ChangeInput, stored: Row): Resolution | null {
  if (change.updatedAt === stored.updatedAt && isDeepStrictEqual(change.record, stored.record)) {
    return {};
  }
  if (collection.isDeletionFinal && stored.record === null) {
    return change.record ? buildRejection('habit_deleted') : { result: { outcome: 'stale' } };
  }
  if (collection.isDeletionFinal && change.record === null) {
    return null;
  }
  if (change.updatedAt === stored.sentUpdatedAt) {
    return { result: buildAdjustment(stored.adjustmentCode) };
  }
  return change.updatedAt > getEditTimestamp(stored) ? null : { result: { outcome: 'stale' } };
}

function chooseTimestamp({ change, stored, now }: ChangeInput, isAdjusted: boolean): string {
  if (change.updatedAt <= addMilliseconds(now, MAX_TIMESTAMP_LEAD_MS)) {
    return isAdjusted ? addMilliseconds(change.updatedAt, 1) : change.updatedAt;
  }
  return stored && stored.updatedAt >= now ? addMilliseconds(stored.updatedAt, 1) : now;
}

function acceptChange(
  input: ChangeInput,
  record: SyncRecord | null,
  code?: ChangeCode,
): Resolution {
  const { change, stored } = input;
  const isAdjusted = record !== change.record && !isDeepStrictEqual(record, change.record);
  const updatedAt = chooseTimestamp(input, isAdjusted);
  const row = { id: change.id, updatedAt, record: record && { ...record, updatedAt } };

  if (isAdjusted || updatedAt !== change.updatedAt) {
    return {
      row: { ...row, sentUpdatedAt: change.updatedAt, adjustmentCode: code ?? null },
      result: buildAdjustment(code),
    };
  }
  // A timestamp that was too far ahead stays known, so that its retry cannot overwrite this edit.
  const previousTimestamp = stored?.sentUpdatedAt ?? null;
  const sentUpdatedAt =
    previousTimestamp !== null && previousTimestamp > updatedAt ? previousTimestamp : null;
  return { row: { ...row, sentUpdatedAt, adjustmentCode: null } };
}

/** Decides what happens to one valid change. */
export function resolveChange(input: ChangeInput): Resolution {
  const { collection, change, stored, parent, rule, isQuotaReached } = input;

  const conflict = stored && resolveConflict(input, stored);
  if (conflict) {
    return conflict;
  }
  if (collection.parent?.name === 'habits' && parent?.record === null) {
    return change.record ? buildRejection('habit_deleted') : {};
  }
  if (collection.parent && change.record && !parent) {
    return buildRejection('parent_missing');
  }
  if (!stored && isQuotaReached) {
    return buildRejection('quota_exceeded');
  }
  if (!change.record || !rule) {
    return acceptChange(input, change.record);
  }

  const ruleResult = rule({
    sent: change.record,
    stored: stored?.record ?? null,
    parent: parent?.record ?? null,
  });
  return 'rejection' in ruleResult
    ? buildRejection(ruleResult.rejection)
    : acceptChange(input, ruleResult.record, ruleResult.code);
}
