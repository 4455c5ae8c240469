import type { Sphere, Sprint } from '@moonlap/api-client';
import { addDays, getSprintDate } from '@moonlap/domain';
import {
  buildEnergyLogs,
  buildReflection,
  buildSprint,
  buildSprintId,
} from '../../../../../packages/domain/test/builders/sprints';
import { SCENE_TODAY } from '../../support/sceneTest';

/** Day number, sphere and minutes. Days 1 to 12 total 6.5, 7 and 2 hours. */
const ENTRIES: [number, Sphere, number][] = [
  [1, 'drive', 60],
  [1, 'foundation', 45],
  [2, 'foundation', 60],
  [3, 'drive', 90],
  [4, 'foundation', 75],
  [4, 'joy', 75],
  [5, 'drive', 45],
  [7, 'foundation', 90],
  [8, 'drive', 75],
  [8, 'foundation', 60],
  [8, 'joy', 45],
  [10, 'drive', 60],
  [11, 'foundation', 90],
  [12, 'drive', 60],
  [14, 'drive', 120],
  [15, 'foundation', 90],
  [16, 'joy', 120],
  [18, 'drive', 90],
  [19, 'foundation', 120],
  [21, 'drive', 60],
];

function buildLogs(sprint: Sprint, lastDayNumber: number) {
  const entries = ENTRIES.filter(([dayNumber]) => dayNumber <= lastDayNumber);
  return buildEnergyLogs(
    sprint,
    entries.map(([dayNumber, sphere, minutes]) => ({
      sphere,
      minutes,
      date: getSprintDate(sprint.startDate, dayNumber),
    })),
  );
}

/** Returns a running sprint of which the scene's today is day `dayNumber`. */
export function buildRunningSprintRecords(dayNumber: number) {
  const startDate = addDays(SCENE_TODAY, 1 - dayNumber);
  const sprint = buildSprint({
    startDate,
    createdAt: `${dayNumber < 1 ? SCENE_TODAY : startDate}T00:00:00.000Z`,
  });
  return { sprints: [sprint], energyLogs: buildLogs(sprint, dayNumber) };
}

const completed = buildSprint({
  id: buildSprintId(1),
  startDate: '2026-11-02',
  status: 'completed',
});
const superseded = buildSprint({
  id: buildSprintId(2),
  startDate: '2026-10-05',
  status: 'superseded',
  endedAt: '2026-10-07T12:00:00.000Z',
});
const quit = buildSprint({
  id: buildSprintId(3),
  startDate: '2026-09-21',
  status: 'quit',
  endedAt: '2026-10-04T12:00:00.000Z',
  planDrive: 16,
  planFoundation: 9,
  planJoy: 5,
});
const oldest = buildSprint({
  id: buildSprintId(4),
  startDate: '2026-08-03',
  status: 'completed',
  reward: 'New running shoes',
});

export const pastSprintRecords = {
  sprints: [completed, superseded, quit, oldest],
  energyLogs: [
    ...buildLogs(completed, 21),
    ...buildLogs(superseded, 2),
    ...buildLogs(quit, 14),
    ...buildLogs(oldest, 18),
  ],
  reflections: [buildReflection(completed), buildReflection(oldest)],
};

export const sprintRecords = buildRunningSprintRecords(12);
