import type { EnergyLog, Sphere, Sprint } from '@moonlap/api-client';
import {
  addDays,
  getLocalDate,
  INPUT_LIMITS,
  isInRange,
  sumNumbers,
  type LocalDate,
} from '../common';
import { getSprintDayNumber, isSprintRunning, SPRINT_ACTION_DAYS } from './phases';

export const SPRINT_TOTAL_HOURS = 30;
export const MAX_START_DAYS_AGO = 21;
export const MAX_START_DAYS_AHEAD = 30;

/** Whole hours for each sphere. */
export type SprintPlan = Record<Sphere, number>;

export const EVEN_SPRINT_PLAN: SprintPlan = { drive: 10, foundation: 10, joy: 10 };

export interface SprintSetup {
  startDate: LocalDate;
  plan: SprintPlan;
  reward: string;
  penalty: string;
}

export function getSprintPlan(sprint: Sprint): SprintPlan {
  return { drive: sprint.planDrive, foundation: sprint.planFoundation, joy: sprint.planJoy };
}

export function getPlanTotal(plan: SprintPlan): number {
  return sumNumbers(Object.values(plan));
}

export function isPlanValid(plan: SprintPlan): boolean {
  const isEachValid = Object.values(plan).every(
    (hours) => Number.isInteger(hours) && isInRange(hours, INPUT_LIMITS.sphereHours),
  );
  return isEachValid && getPlanTotal(plan) === SPRINT_TOTAL_HOURS;
}

export function getStartDateRange(today: LocalDate): { minDate: LocalDate; maxDate: LocalDate } {
  return {
    minDate: addDays(today, -MAX_START_DAYS_AGO),
    maxDate: addDays(today, MAX_START_DAYS_AHEAD),
  };
}

/** Returns an entry of `logs` that would fall outside the action days from `startDate`. */
export function findLogOutsideActionDays(
  logs: readonly EnergyLog[],
  startDate: LocalDate,
): EnergyLog | undefined {
  return logs.find(
    ({ date }) =>
      !isInRange(getSprintDayNumber(startDate, date), { min: 1, max: SPRINT_ACTION_DAYS }),
  );
}

/** The setup can be corrected on the day it was made, and until the sprint starts. */
export function isSetupEditable(sprint: Sprint, today: LocalDate): boolean {
  return (
    isSprintRunning(sprint) &&
    (today < sprint.startDate || today === getLocalDate(new Date(sprint.createdAt)))
  );
}

/** Returns `sprint` with the fields of `setup`. */
export function applySprintSetup(
  sprint: Pick<Sprint, 'id' | 'createdAt'>,
  { startDate, plan, reward, penalty }: SprintSetup,
): Omit<Sprint, 'updatedAt'> {
  return {
    id: sprint.id,
    createdAt: sprint.createdAt,
    startDate,
    planDrive: plan.drive,
    planFoundation: plan.foundation,
    planJoy: plan.joy,
    reward,
    penalty,
    status: 'action',
    endedAt: null,
  };
}
