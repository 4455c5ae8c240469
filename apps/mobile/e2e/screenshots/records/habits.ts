import { addDays, isHabitDue, listDates } from '@moonlap/domain';
import {
  buildCheckInNote,
  buildCheckIns,
  buildHabit,
  buildHabitId,
} from '../../../../../packages/domain/test/builders/habits';
import { SCENE_TODAY } from '../../support/sceneTest';

const START_DATE = '2026-07-06';

const HABIT_SEEDS = [
  {
    name: 'Morning run',
    icon: '🏃',
    colour: '#F2820C',
    weekdays: [0, 2, 4, 5],
    sphere: 'drive',
    reminderTime: '07:30',
    missedDaysAgo: [21, 44, 58, 100],
  },
  {
    name: 'Read 20 pages',
    icon: '📚',
    colour: '#6C63FF',
    sphere: 'foundation',
    reminderTime: '21:00',
    missedDaysAgo: [34, 76, 90, 120],
  },
  {
    name: 'Guitar practice',
    icon: '🎸',
    colour: '#F2557A',
    sphere: 'joy',
    missedDaysAgo: [0, 4, 11, 13, 20, 27, 33, 48],
  },
  {
    name: 'In bed by 23:00',
    icon: '🌙',
    colour: '#14A89A',
    missedDaysAgo: [0, 6, 13, 19, 40, 41, 55],
  },
] as const;

export const habits = HABIT_SEEDS.map(({ missedDaysAgo, ...fields }, index) =>
  buildHabit({
    ...fields,
    id: buildHabitId(index),
    startDate: START_DATE,
    createdAt: `${START_DATE}T0${index}:00:00.000Z`,
  }),
);

/** The first months have more gaps, so that the trend rises. */
function isMissed(habitIndex: number, daysAgo: number) {
  const isEarlyGap = daysAgo > 60 && (daysAgo * 37 + habitIndex * 53) % 400 < daysAgo;
  return isEarlyGap || HABIT_SEEDS[habitIndex].missedDaysAgo.includes(daysAgo);
}

export const checkIns = habits.flatMap((habit, habitIndex) =>
  buildCheckIns(
    habit,
    listDates(START_DATE, SCENE_TODAY)
      .reverse()
      .filter((date, daysAgo) => isHabitDue(habit, date) && !isMissed(habitIndex, daysAgo)),
  ),
);

export const checkInNotes = [
  buildCheckInNote({
    habitId: habits[1].id,
    date: addDays(SCENE_TODAY, -2),
    text: 'Finished the second part. Couldn’t put it down.',
  }),
  buildCheckInNote({
    habitId: habits[1].id,
    date: addDays(SCENE_TODAY, -8),
    text: 'Read on the train instead of scrolling.',
  }),
];

export const habitRecords = { habits, checkIns, checkInNotes };
