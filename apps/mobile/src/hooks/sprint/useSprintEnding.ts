import type { Sprint } from '@moonlap/api-client';
import { endSprint, isSprintRunning } from '@moonlap/domain';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';

export interface SprintEnding {
  finishSprint(): void;
  /** Asks first, showing the user's own price. */
  quitSprint(): Promise<void>;
  /** Asks first, then deletes a sprint that has not started. No price is due. */
  cancelSprint(): Promise<void>;
}

export function useSprintEnding({ id, penalty }: Sprint): SprintEnding {
  const store = useRecordStore();
  const { clock, haptics } = useServices();
  const { showCelebration, showDialog } = useOverlays();

  /** Reads the record again, because a sync may have ended it while a dialog was open. */
  function getRunningSprint(): Sprint | undefined {
    const sprint = store.getRecord('sprints', id);
    return sprint && isSprintRunning(sprint) ? sprint : undefined;
  }

  return {
    finishSprint() {
      const sprint = getRunningSprint();
      if (sprint) {
        store.saveRecord('sprints', endSprint(sprint, 'completed', clock.getNow()));
        haptics.playSuccess();
        showCelebration();
      }
    },

    async quitSprint() {
      const isConfirmed = await showDialog({
        title: 'Quit this sprint?',
        message: `The price you set for quitting:\n\n“${penalty}”\n\nYour hours stay in your history, but the sprint can’t be resumed.`,
        confirmTitle: 'Quit and pay the price',
        cancelTitle: 'Keep going',
        isDestructive: true,
      });
      const sprint = getRunningSprint();
      if (isConfirmed && sprint) {
        store.saveRecord('sprints', endSprint(sprint, 'quit', clock.getNow()));
      }
    },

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
        store.deleteRecord('sprints', id);
      }
    },
  };
}
