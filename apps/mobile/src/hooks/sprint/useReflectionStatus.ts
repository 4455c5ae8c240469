import type { Sprint } from '@moonlap/api-client';
import { isReflectionOpen } from '@moonlap/domain';
import { useEffect } from 'react';
import { saveReflectionStatus } from '../../store/sprintStatus';
import { useAccount } from '../data/useAccount';
import { useToday } from '../data/useToday';

/** Stores the status `reflection` from day 22, for the server and for exports. */
export function useReflectionStatus(sprint: Sprint | undefined): void {
  const { database } = useAccount();
  const today = useToday();

  useEffect(() => {
    if (sprint && isReflectionOpen(sprint, today)) {
      saveReflectionStatus(database, sprint.id);
    }
  }, [database, sprint, today]);
}
