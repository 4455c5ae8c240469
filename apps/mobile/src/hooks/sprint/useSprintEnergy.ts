import type { EnergyLog, Sprint } from '@moonlap/api-client';
import {
  getSprintDayNumber,
  listSphereEnergies,
  listSprintLogs,
  SPRINT_CYCLE_DAYS,
  type SphereEnergy,
} from '@moonlap/domain';
import { useMemo } from 'react';
import { useIsHistoryLoaded } from '../data/useIsHistoryLoaded';
import { useRecords } from '../data/useRecords';
import { useToday } from '../data/useToday';

export interface SprintEnergy {
  logs: EnergyLog[];
  energies: SphereEnergy[];
  /** True just after launch, while the entries of an old sprint may still be missing. */
  isLoading: boolean;
}

export function useSprintEnergy(sprint: Sprint): SprintEnergy {
  const allLogs = useRecords('energyLogs');
  const isRecent = getSprintDayNumber(sprint.startDate, useToday()) <= SPRINT_CYCLE_DAYS;
  const isLoading = !useIsHistoryLoaded() && !isRecent;

  return useMemo(() => {
    const logs = listSprintLogs(allLogs, sprint.id);
    return { logs, energies: listSphereEnergies(sprint, logs), isLoading };
  }, [allLogs, isLoading, sprint]);
}
