import type { Habit } from '@moonlap/api-client';
import {
  archiveHabit,
  canActivateHabit,
  canAddHabit,
  createHabit,
  createHabitOrder,
  editHabit,
  HABIT_ORDER_ID,
  restoreHabit,
  sortHabits,
  type HabitInput,
} from '@moonlap/domain';
import { useGetToday } from '../data/useGetToday';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useFormatter } from '../useFormatter';
import { useServices } from '../useServices';
import { usePlanContext } from './usePlanContext';

export interface HabitActions {
  /** Resolves to false when the plan's limit stands in the way and the user does not upgrade. */
  addHabit(input: HabitInput): Promise<boolean>;
  updateHabit(habit: Habit, input: HabitInput): void;
  moveToArchive(habit: Habit): void;
  restoreFromArchive(habit: Habit): Promise<void>;
  /** Resolves to false when the user cancels the confirmation. */
  deleteHabit(habit: Habit): Promise<boolean>;
  reorderHabits(habitIds: string[]): void;
}

export function useHabitActions(): HabitActions {
  const store = useRecordStore();
  const plan = usePlanContext();
  const getToday = useGetToday();
  const { clock, generateUuid } = useServices();
  const { formatCount } = useFormatter();
  const { showDialog, showPaywall, showToast } = useOverlays();

  async function restoreFromArchive({ id }: Habit): Promise<void> {
    const habit = store.getRecord('habits', id);
    if (
      habit &&
      (canActivateHabit(habit, store.getRecords('habits'), plan) ||
        (await showPaywall('habitLimit')))
    ) {
      store.saveRecord('habits', restoreHabit(habit, getToday()));
    }
  }

  return {
    restoreFromArchive,

    async addHabit(input) {
      const isAllowed =
        canAddHabit(store.getRecords('habits'), plan) || (await showPaywall('habitLimit'));
      if (isAllowed) {
        store.saveRecord(
          'habits',
          createHabit(input, { id: generateUuid(), today: getToday(), now: clock.getNow() }),
        );
      }
      return isAllowed;
    },

    updateHabit(habit, input) {
      store.saveRecord(
        'habits',
        editHabit(habit, input, store.getCheckInDates(habit.id), getToday()),
      );
    },

    moveToArchive(habit) {
      store.saveRecord('habits', archiveHabit(habit, store.getCheckInDates(habit.id), getToday()));
      showToast({
        message: `“${habit.name}” is archived.`,
        action: { title: 'Undo', onPress: () => restoreFromArchive(habit) },
      });
    },

    async deleteHabit(habit) {
      await store.loadHistory();
      const checkInCount = store.getCheckInDates(habit.id).size;
      const isConfirmed = await showDialog({
        title: `Delete “${habit.name}”?`,
        message:
          checkInCount === 0
            ? 'The habit will be gone for good.'
            : `Its ${formatCount(checkInCount, 'check-in')} and any notes will be gone for good. To keep the history, archive it instead.`,
        confirmTitle: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        store.deleteRecord('habits', habit.id);
      }
      return isConfirmed;
    },

    reorderHabits(habitIds) {
      const sortedHabits = sortHabits(
        store.getRecords('habits'),
        store.getRecord('habitOrders', HABIT_ORDER_ID),
      );
      store.saveRecord('habitOrders', createHabitOrder(sortedHabits, habitIds));
    },
  };
}
