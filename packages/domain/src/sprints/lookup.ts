import type { Sprint } from '@moonlap/api-client';
import { isSprintRunning } from './phases';

function sortNewestFirst(sprints: Sprint[]): Sprint[] {
  return sprints.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/** Returns the running sprint. Until the server supersedes one of two, that is the older one. */
export function getCurrentSprint(sprints: readonly Sprint[]): Sprint | undefined {
  return sortNewestFirst(sprints.filter(isSprintRunning)).pop();
}

/** Returns the completed, quit and superseded sprints, newest first. */
export function listPastSprints(sprints: readonly Sprint[]): Sprint[] {
  return sortNewestFirst(sprints.filter((sprint) => !isSprintRunning(sprint)));
}

/** Returns the sprints that the user completed or quit, newest first. */
export function listEndedSprints(sprints: readonly Sprint[]): Sprint[] {
  return listPastSprints(sprints).filter(({ status }) => status !== 'superseded');
}

/** Returns the last sprint that the user completed or quit before setting up `sprint`. */
export function getPreviousSprint(sprints: readonly Sprint[], sprint: Sprint): Sprint | undefined {
  return listEndedSprints(sprints).find(({ createdAt }) => createdAt < sprint.createdAt);
}
