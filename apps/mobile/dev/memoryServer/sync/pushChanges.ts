import type { Change, ChangeResult } from '@moonlap/api-client';
import { isHabitActive, type LocalDate } from '@moonlap/domain';
import { applyChange, type ChangeOutcome } from './applyChange';
import { COLLECTION_NAMES, parseAddress, parseChange } from './parseChange';
import { isSprintRunning, type PushContext } from './recordRules';
import { findRow } from './rows';

interface IndexedChange {
  index: number;
  change: Change;
}

/** Returns the creation time of an active habit or running sprint, and 0 for any other change. */
function getActivationTimeMs(change: Change, today: LocalDate): number {
  if ('tombstone' in change) {
    return 0;
  }
  if (change.collection === 'habits' && isHabitActive(change.record, today)) {
    return Date.parse(change.record.createdAt);
  }
  if (change.collection === 'sprints' && isSprintRunning(change.record)) {
    return Date.parse(change.record.createdAt);
  }
  return 0;
}

/** Parents go first, and endings go before creations. */
function orderChanges(changes: readonly IndexedChange[], today: LocalDate): IndexedChange[] {
  return [...changes].sort(
    ({ change: first }, { change: second }) =>
      COLLECTION_NAMES.indexOf(first.collection) - COLLECTION_NAMES.indexOf(second.collection) ||
      getActivationTimeMs(first, today) - getActivationTimeMs(second, today),
  );
}

/** Applies a batch and returns a result for each change that was not stored as sent. */
export function pushChanges(context: PushContext, inputs: readonly unknown[]): ChangeResult[] {
  const changes = inputs.map(parseChange);
  const validChanges = changes.flatMap((change, index) => (change ? [{ index, change }] : []));
  const outcomes = changes.map<ChangeOutcome>((change) =>
    change ? null : { outcome: 'rejected', code: 'invalid_change' },
  );
  for (const { index, change } of orderChanges(validChanges, context.today)) {
    outcomes[index] = applyChange(context, change, inputs[index]);
  }
  return outcomes.flatMap((outcome, index) => {
    if (!outcome) {
      return [];
    }
    const address = parseAddress(inputs[index]);
    const row = address && findRow(context.account, address.collection, address.id);
    return [{ index, ...outcome, stored: row?.change }];
  });
}
