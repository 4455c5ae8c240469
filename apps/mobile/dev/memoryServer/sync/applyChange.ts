import type { Change, ChangeResult, CollectionName } from '@moonlap/api-client';
import { parseCheckInId } from '@moonlap/domain';
import { MS_PER_DAY } from '../serverDates';
import { applyRecordRules, type PushContext } from './recordRules';
import { findRow, getEntry, restampChange, writeRow } from './rows';

/** Null when the change needs no entry in the response. */
export type ChangeOutcome = Pick<ChangeResult, 'outcome' | 'code'> | null;

function sortObjectKeys(_key: string, value: unknown): unknown {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
      )
    : value;
}

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first, sortObjectKeys) === JSON.stringify(second, sortObjectKeys);
}

function getParentAddress(change: Change): [CollectionName, string] | null {
  const { id } = getEntry(change);
  switch (change.collection) {
    case 'checkIns':
    case 'checkInNotes':
      return ['habits', parseCheckInId(id).habitId];
    case 'reflections':
    case 'reflectionExports':
      return ['sprints', id];
    case 'energyLogs':
      return 'record' in change ? ['sprints', change.record.sprintId] : null;
    default:
      return null;
  }
}

function isHabitTombstone(change: Change | undefined): boolean {
  return change?.collection === 'habits' && 'tombstone' in change;
}

/** Replaces a stamp from a clock that is days ahead, which would defeat every later edit. */
function limitStamp(updatedAt: string, storedUpdatedAt: string | undefined, now: Date): string {
  if (Date.parse(updatedAt) <= now.getTime() + MS_PER_DAY) {
    return updatedAt;
  }
  const earliestMs = storedUpdatedAt === undefined ? 0 : Date.parse(storedUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

/** Applies `change`, which was parsed from the request's `input`. */
export function applyChange(context: PushContext, change: Change, input: unknown): ChangeOutcome {
  const { account, now } = context;
  const { id, updatedAt } = getEntry(change);
  const row = findRow(account, change.collection, id);
  const storedUpdatedAt = row && getEntry(row.change).updatedAt;
  const parentAddress = getParentAddress(change);
  const parentRow = parentAddress && findRow(account, ...parentAddress);

  if (isHabitTombstone(row?.change) || isHabitTombstone(parentRow?.change)) {
    if ('record' in change) {
      return { outcome: 'rejected', code: 'habit_deleted' };
    }
    return row && storedUpdatedAt !== updatedAt ? { outcome: 'stale' } : null;
  }
  if (row?.adjustment?.sentUpdatedAt === updatedAt) {
    return { outcome: 'adjusted', code: row.adjustment.code };
  }
  if (row && isSameJson(row.change, change)) {
    return null;
  }
  if (storedUpdatedAt && updatedAt <= storedUpdatedAt && !isHabitTombstone(change)) {
    return { outcome: 'stale' };
  }
  if ('record' in change && parentAddress && !parentRow) {
    return { outcome: 'rejected', code: 'parent_missing' };
  }

  const { change: allowedChange, code } = applyRecordRules(context, change);
  if (!allowedChange) {
    return { outcome: 'rejected', code };
  }
  const stamp = isSameJson(allowedChange, change)
    ? updatedAt
    : new Date(Date.parse(updatedAt) + 1).toISOString();
  const storedChange = restampChange(allowedChange, limitStamp(stamp, storedUpdatedAt, now));
  if (isSameJson(storedChange, input)) {
    writeRow(account, storedChange);
    return null;
  }
  writeRow(account, storedChange, { sentUpdatedAt: updatedAt, code });
  return { outcome: 'adjusted', code };
}
