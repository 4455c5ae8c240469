import type { Sprint } from '@moonlap/api-client';
import { buildEntry, getNextTimestamp } from './entry';
import type { LocalDatabase } from './localDatabase';

/**
 * Changes a sprint's status from `action` to `reflection`. No user made this edit, so it is stamped
 * 1 ms after the version that it replaces and loses to any edit made since on another device.
 */
export function saveReflectionStatus({ entries }: LocalDatabase, sprintId: string): void {
  const entry = entries.getEntry('sprints', sprintId);
  const sprint = entry?.record as Sprint | null | undefined;
  if (sprint?.status !== 'action') {
    return;
  }
  const updatedAt = getNextTimestamp(sprint.updatedAt, entry);
  const record: Sprint = { ...sprint, status: 'reflection', updatedAt };
  entries.putEntry(buildEntry('sprints', { record }, true));
  entries.publishChanges();
}
