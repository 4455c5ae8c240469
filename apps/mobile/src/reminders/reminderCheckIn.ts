import {
  createCheckIn,
  decideCheckIn,
  getCheckInId,
  getReadOnlyHabitIds,
  type CheckInDecision,
  type LocalDate,
  type PlanContext,
} from '@moonlap/domain';
import type { RecordStore } from '../store/recordStore';

export interface CheckInRefusal {
  reason: Exclude<CheckInDecision, 'allowed'>;
  habitId: string;
  habitName: string;
  date: LocalDate;
}

/** Checks the habit on the reminder's date. A deleted habit or an existing check-in is no refusal. */
export function saveReminderCheckIn(
  store: RecordStore,
  { habitId, date }: { habitId: string; date: LocalDate },
  plan: PlanContext,
  now: Date,
): CheckInRefusal | null {
  const habit = store.getRecord('habits', habitId);
  if (!habit || store.getRecord('checkIns', getCheckInId(habitId, date))) {
    return null;
  }
  const isReadOnly = getReadOnlyHabitIds(store.getRecords('habits'), plan).has(habitId);
  const decision = decideCheckIn(habit, date, { ...plan, isReadOnly });
  if (decision !== 'allowed') {
    return { reason: decision, habitId, habitName: habit.name, date };
  }
  store.saveRecord('checkIns', createCheckIn(habitId, date, { today: plan.today, now }));
  return null;
}
