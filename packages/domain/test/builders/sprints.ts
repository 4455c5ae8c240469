import type { EnergyLog, Reflection, Sprint } from '@moonlap/api-client';
import { getLocalInstant } from '../../src/common';
import { getSprintDate, SPRINT_CYCLE_DAYS } from '../../src/sprints';

const DEFAULT_START_DATE = '2027-01-01';

function buildUuid(prefix: string, index: number): string {
  return `${prefix}-0000-4000-8000-${String(index + 1).padStart(12, '0')}`;
}

export function buildSprintId(index: number): string {
  return buildUuid('50000000', index);
}

/** Returns a 12/10/8 sprint, set up on its `startDate`. One that has ended did so on day 28. */
export function buildSprint(overrides: Partial<Sprint> = {}): Sprint {
  const { startDate = DEFAULT_START_DATE, status = 'action' } = overrides;
  const createdAt = overrides.createdAt ?? getLocalInstant(startDate, '00:00').toISOString();
  const isRunning = status === 'action' || status === 'reflection';
  const endedAt = isRunning
    ? null
    : getLocalInstant(getSprintDate(startDate, SPRINT_CYCLE_DAYS), '00:00').toISOString();
  return {
    id: buildSprintId(0),
    startDate,
    planDrive: 12,
    planFoundation: 10,
    planJoy: 8,
    reward: 'A weekend by the sea',
    penalty: 'No coffee for a month',
    status,
    endedAt,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

/** Returns entries of `sprint`, by default 60 minutes of Drive on its first day. */
export function buildEnergyLogs(sprint: Sprint, entries: Partial<EnergyLog>[]): EnergyLog[] {
  return entries.map((overrides, index) => {
    const date = overrides.date ?? sprint.startDate;
    const createdAt = getLocalInstant(date, '00:00').toISOString();
    const id = buildUuid(`e${sprint.id.slice(-7)}`, index);
    return {
      id,
      sprintId: sprint.id,
      sphere: 'drive',
      minutes: 60,
      date,
      createdAt,
      updatedAt: createdAt,
      ...overrides,
    };
  });
}

export function buildReflection(sprint: Sprint, overrides: Partial<Reflection> = {}): Reflection {
  return {
    id: sprint.id,
    done: 'Ran three times a week and finished two books.',
    notDone: 'Guitar. I barely touched it after week one.',
    why: 'I left it for late evening, when I had nothing left.',
    change: 'Run before work, not after.',
    updatedAt: sprint.createdAt,
    ...overrides,
  };
}
