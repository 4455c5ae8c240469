import type { EnergyLog, Sphere, Sprint } from '@moonlap/api-client';
import { listSphereEnergies, SPHERE_NAMES, SPHERES } from '@moonlap/domain';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';
import { useSprintFormatter } from './useSprintFormatter';

export type EnergyLogInput = Pick<EnergyLog, 'id' | 'sphere' | 'minutes' | 'date'>;

export interface EnergyLogActions {
  /** Adds an entry, or corrects the one with the same id. */
  saveLog(input: EnergyLogInput): void;
  deleteLog(log: EnergyLog): void;
}

export function useEnergyLogActions(sprint: Sprint): EnergyLogActions {
  const store = useRecordStore();
  const { clock, haptics } = useServices();
  const { showCelebration, showToast } = useOverlays();
  const { formatDuration } = useSprintFormatter();

  function listMetSpheres(): Sphere[] {
    return listSphereEnergies(sprint, store.getRecords('energyLogs'))
      .filter((energy) => energy.remainingMinutes === 0)
      .map((energy) => energy.sphere);
  }

  function describeLog({ minutes, sphere }: EnergyLogInput): string {
    return `${formatDuration(minutes)} of ${SPHERE_NAMES[sphere]}`;
  }

  return {
    saveLog(input) {
      const storedLog = store.getRecord('energyLogs', input.id);
      const wasMet = listMetSpheres().includes(input.sphere);
      store.saveRecord('energyLogs', {
        ...input,
        sprintId: sprint.id,
        createdAt: storedLog?.createdAt ?? clock.getNow().toISOString(),
      });

      const metSpheres = listMetSpheres();
      if (wasMet || !metSpheres.includes(input.sphere)) {
        haptics.playImpact();
        showToast({
          message: storedLog ? `Changed to ${describeLog(input)}.` : `Added ${describeLog(input)}.`,
        });
      } else if (metSpheres.length < SPHERES.length) {
        haptics.playSuccess();
        showToast({ message: `${SPHERE_NAMES[input.sphere]} has all of its hours.` });
      } else {
        haptics.playSuccess();
        showToast({ message: 'Every sphere has its hours. The ring is full!' });
        showCelebration();
      }
    },

    deleteLog(log) {
      store.deleteRecord('energyLogs', log.id);
      showToast({
        message: `Deleted ${describeLog(log)}.`,
        action: { title: 'Undo', onPress: () => store.saveRecord('energyLogs', log) },
      });
    },
  };
}
