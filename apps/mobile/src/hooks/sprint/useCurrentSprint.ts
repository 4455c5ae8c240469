import type { Sprint } from '@moonlap/api-client';
import { getCurrentSprint } from '@moonlap/domain';
import { useRecords } from '../data/useRecords';

export function useCurrentSprint(): Sprint | undefined {
  return getCurrentSprint(useRecords('sprints'));
}
