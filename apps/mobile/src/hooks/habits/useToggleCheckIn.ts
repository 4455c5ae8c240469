import type { Habit } from '@moonlap/api-client';
import {
  createCheckIn,
  decideCheckIn,
  getCheckInId,
  getReadOnlyHabitIds,
  isHabitActive,
  isHabitDue,
  MAX_BACKDATING_DAYS,
  moveStartForCheckIn,
  moveStartForUndo,
  type LocalDate,
} from '@moonlap/domain';
import { AccessibilityInfo } from 'react-native';
import { useGetToday } from '../data/useGetToday';
import { useRecordStore } from '../data/useRecordStore';
import { useOverlays } from '../ui/useOverlays';
import { useServices } from '../useServices';
import { useEmitCheckIn } from './useCheckInEvents';
import { usePlanContext } from './usePlanContext';

/** Keeps the confetti's mount out of the frame that answers the tap. */
const CELEBRATION_DELAY_MS = 250;

const REFUSAL_MESSAGES = {
  futureDate: 'That day hasn’t come yet.',
  tooOld: `You can change the last ${MAX_BACKDATING_DAYS} days.`,
  archived: 'This habit is no longer active.',
};

/**
 * Returns a function that checks `habit` off on `date` (by default today) or undoes that. Where
 * the plan forbids it, the function opens the paywall and finishes after a purchase.
 */
export function useToggleCheckIn(): (habit: Habit, date?: LocalDate) => Promise<void> {
  const store = useRecordStore();
  const plan = usePlanContext();
  const getToday = useGetToday();
  const emitCheckIn = useEmitCheckIn();
  const { clock, haptics } = useServices();
  const { showCelebration, showPaywall, showToast } = useOverlays();

  function saveMovedHabit(movedHabit: Habit | null): void {
    if (movedHabit) {
      store.saveRecord('habits', movedHabit);
    }
  }

  function isDayComplete(today: LocalDate, readOnlyIds: ReadonlySet<string>): boolean {
    return store
      .getRecords('habits')
      .filter(
        (habit) =>
          isHabitActive(habit, today) && isHabitDue(habit, today) && !readOnlyIds.has(habit.id),
      )
      .every((habit) => store.getCheckInDates(habit.id).has(today));
  }

  async function toggleCheckIn(
    habit: Habit,
    requestedDate: LocalDate | undefined,
    isPremium: boolean,
  ): Promise<void> {
    const today = getToday();
    const date = requestedDate ?? today;
    const readOnlyIds = getReadOnlyHabitIds(store.getRecords('habits'), {
      ...plan,
      isPremium,
      today,
    });
    const decision = decideCheckIn(habit, date, {
      today,
      isPremium,
      isReadOnly: readOnlyIds.has(habit.id),
    });

    if (decision === 'readOnly' || decision === 'premiumRequired') {
      if (await showPaywall(decision === 'readOnly' ? 'habitLimit' : 'backdating')) {
        await toggleCheckIn(habit, requestedDate, true);
      }
      return;
    }
    if (decision !== 'allowed') {
      showToast({ message: REFUSAL_MESSAGES[decision] });
      return;
    }
    if (store.getCheckInDates(habit.id).has(date)) {
      store.deleteRecord('checkIns', getCheckInId(habit.id, date));
      saveMovedHabit(moveStartForUndo(habit, date, store.getCheckInDates(habit.id)));
      haptics.playSelection();
      return;
    }

    saveMovedHabit(moveStartForCheckIn(habit, date));
    store.saveRecord('checkIns', createCheckIn(habit.id, date, { today, now: clock.getNow() }));
    haptics.playImpact();
    if (date === today) {
      emitCheckIn(habit);
      if (isHabitDue(habit, today) && isDayComplete(today, readOnlyIds)) {
        AccessibilityInfo.announceForAccessibility('Perfect day');
        setTimeout(showCelebration, CELEBRATION_DELAY_MS);
      }
    }
  }

  return (habit, date) => toggleCheckIn(habit, date, plan.isPremium);
}
