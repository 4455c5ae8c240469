import { randomUUID } from 'node:crypto';
import { sphereSchema } from '../../src/validators/common.validator.js';
import type { Sprint } from '../../src/validators/sprint.validator.js';
import type { Change } from '../../src/validators/sync.validator.js';
import { getPseudoRandom, getSampleDay, listSampleDays } from './sampleCalendar.js';

const ACTION_DAY_COUNT = 21;
const FINISHING_DAY_NUMBER = 24;

/** The share of days with an entry for a sphere. */
const LOGGING_RATE = 0.6;

interface SprintPlan {
  fields: Pick<Sprint, 'planDrive' | 'planFoundation' | 'planJoy' | 'reward' | 'penalty'>;
  startedDaysAgo: number;
  /** Absent while the sprint runs. */
  answers?: { done: string; notDone: string; why: string; change: string };
}

const SPRINT_PLANS: SprintPlan[] = [
  {
    fields: {
      planDrive: 14,
      planFoundation: 10,
      planJoy: 6,
      reward: 'New running shoes',
      penalty: 'No coffee for a week',
    },
    startedDaysAgo: 95,
    answers: {
      done: 'Got back to running after being ill, and finished the first Spanish unit.',
      notDone: 'I hardly rested. Most of the Joy hours went to chores.',
      why: 'I planned Drive first and gave Joy whatever was left.',
      change: 'Put two free evenings in the calendar before anything else.',
    },
  },
  {
    fields: {
      planDrive: 11,
      planFoundation: 10,
      planJoy: 9,
      reward: 'Dinner at the Georgian place',
      penalty: 'Clean out the garage',
    },
    startedDaysAgo: 50,
    answers: {
      done: 'Ran 5 km without stopping, read two novels and cooked most evenings.',
      notDone: 'Spanish slipped in the second week.',
      why: 'I left it until after dinner, when I was too tired.',
      change: 'Do the lesson on the train home.',
    },
  },
  {
    fields: {
      planDrive: 12,
      planFoundation: 10,
      planJoy: 8,
      reward: 'A weekend by the sea',
      penalty: 'No series for a month',
    },
    startedDaysAgo: 11,
  },
];

function buildSprint(now: Date, { fields, startedDaysAgo, answers }: SprintPlan): Sprint {
  const firstDay = getSampleDay(now, startedDaysAgo);
  const finishingDay = getSampleDay(now, startedDaysAgo - FINISHING_DAY_NUMBER + 1);
  const createdAt = firstDay.getTimestamp(8);
  const endedAt = answers ? finishingDay.getTimestamp(20) : null;
  return {
    id: randomUUID(),
    startDate: firstDay.date,
    ...fields,
    status: answers ? 'completed' : 'action',
    endedAt,
    createdAt,
    updatedAt: endedAt ?? createdAt,
  };
}

function buildEnergyLogChanges(now: Date, sprint: Sprint, startedDaysAgo: number): Change[] {
  const lastDaysAgo = Math.max(1, startedDaysAgo - ACTION_DAY_COUNT + 1);
  const hours = { drive: sprint.planDrive, foundation: sprint.planFoundation, joy: sprint.planJoy };

  return listSampleDays(now, startedDaysAgo, lastDaysAgo).flatMap((day) =>
    sphereSchema.options
      .filter((sphere) => getPseudoRandom(sphere, day) < LOGGING_RATE)
      .map((sphere) => {
        const averageMinutes = (hours[sphere] * 60) / (ACTION_DAY_COUNT * LOGGING_RATE);
        const minutes = averageMinutes * (0.5 + getPseudoRandom(`${sphere} minutes`, day));
        const record = {
          id: randomUUID(),
          sprintId: sprint.id,
          sphere,
          minutes: Math.round(minutes / 5) * 5,
          date: day.date,
          createdAt: day.getTimestamp(20),
          updatedAt: day.getTimestamp(20),
        };
        return { collection: 'energyLogs', record };
      }),
  );
}

export function buildSprintChanges(now: Date): Change[] {
  return SPRINT_PLANS.flatMap((plan) => {
    const sprint = buildSprint(now, plan);
    const changes: Change[] = [
      { collection: 'sprints', record: sprint },
      ...buildEnergyLogChanges(now, sprint, plan.startedDaysAgo),
    ];
    if (plan.answers) {
      const record = { id: sprint.id, ...plan.answers, updatedAt: sprint.updatedAt };
      changes.push({ collection: 'reflections', record });
    }
    return changes;
  });
}
