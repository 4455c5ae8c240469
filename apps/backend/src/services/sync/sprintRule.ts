import { In } from 'typeorm';
import { SprintEntity } from '../../entities/synced/sprint.entity.js';
import type { Sprint } from '../../validators/sprint.validator.js';
import type { Rule, SyncContext } from './types.js';

const ACTIVE_STATUSES: Sprint['status'][] = ['action', 'reflection'];

function isSprintActive(sprint: Sprint): boolean {
  return ACTIVE_STATUSES.includes(sprint.status);
}

/** Endings go first, so that the next sprint can start in the same batch. */
export function getSprintSortKey(sprint: Sprint): string {
  return isSprintActive(sprint) ? sprint.createdAt : '';
}

export async function loadSprintRule({
  manager,
  account,
  now,
}: SyncContext): Promise<Rule<Sprint>> {
  const activeSprint = await manager.findOne(SprintEntity, {
    select: { id: true },
    where: { userId: account.id, status: In(ACTIVE_STATUSES) },
  });

  return ({ sent }) =>
    isSprintActive(sent) && activeSprint !== null && activeSprint.id !== sent.id
      ? { record: { ...sent, status: 'superseded', endedAt: now }, code: 'sprint_superseded' }
      : { record: sent };
}
