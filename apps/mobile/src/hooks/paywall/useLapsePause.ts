import { getReadOnlyHabits, pauseReadOnlyDays, type LocalDate } from '@moonlap/domain';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../data/useAccount';
import { usePlanContext } from '../habits/usePlanContext';

/**
 * Returns a function that records the days between a lapse and `resumeDate` as a pause of the habits
 * that were read-only, so that those days count as no miss. The history must be loaded.
 */
export function useLapsePause(): (lapsedAt: string | null, resumeDate?: LocalDate) => void {
  const { records } = useAccount();
  const plan = usePlanContext();

  return function pauseLapsedDays(lapsedAt, resumeDate = plan.today) {
    const habits = records.getRecords('habits');
    const readOnlyHabits = getReadOnlyHabits(habits, { ...plan, isPremium: false }, lapsedAt);
    for (const habit of pauseReadOnlyDays(
      habits,
      readOnlyHabits,
      records.getAllCheckInDates(),
      resumeDate,
    )) {
      records.saveRecord('habits', habit);
    }
  };
}

/** Records the pause when an operator grants premium. A purchase records it on the device that made it. */
export function useLapsePauseAfterGrant(): void {
  const { user, sync } = useAccount();
  const pauseLapsedDays = useEffectEvent(useLapsePause());

  useEffect(
    () =>
      user.subscribe(async (current, previous) => {
        const isGranted = current.isPremium && !previous.isPremium && current.planId === null;
        // The pull comes first, so that no stale habit overwrites another device's edit.
        if (isGranted && (await sync.syncNow())) {
          pauseLapsedDays(previous.premiumUntil);
        }
      }),
    [user, sync],
  );
}
