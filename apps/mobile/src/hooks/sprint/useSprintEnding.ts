import type { Sprint } from '@moonlap/api-client';
import { endSprint, isSprintRunning } from '@moonlap/domain';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';

export interface SprintEnding {
  finishSprint(): void;
  quitSprint(): void;
  /** Asks first, then deletes a sprint that has not started. No price is due. */
  cancelSprint(): Promise<void>;
}

export function useSprintEnding(sprintId: string): SprintEnding {
  const store = useRecordStore();
  const { clock, haptics } = useServices();
  const { showCelebration, showDialog } = useOverlays();

  /** Reads the record again, because a sync may have ended it since the last render. */
  function getRunningSprint(): Sprint | undefined {
    const sprint = store.getRecord('sprints', sprintId);
    return sprint && isSprintRunning(sprint) ? sprint : undefined;
  }

  function saveEnding(status: 'completed' | 'quit'): void {
    const sprint = getRunningSprint();
    if (sprint) {
      store.saveRecord('sprints', endSprint(sprint, status, clock.getNow()));
    }
  }

  return {
    finishSprint() {
      saveEnding('completed');
      haptics.playSuccess();
      showCelebration();
    },

    quitSprint: () => saveEnding('quit'),

    async cancelSprint() {
      const isConfirmed = await showDialog({
        title: 'Cancel this sprint?',
        message:
          'It hasn’t started, so there is no price to pay. Its plan and reward will be removed.',
        confirmTitle: 'Cancel sprint',
        cancelTitle: 'Keep it',
        isDestructive: true,
      });
      if (isConfirmed && getRunningSprint()) {
        store.deleteRecord('sprints', sprintId);
      }
    },
  };
}
