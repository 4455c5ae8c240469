import { expect, it } from 'vitest';
import { addGlasses, getWaterFraction, getWaterProgress } from '../../src';
import { buildWaterDay } from '../builders/water';

function buildLog(goal, waterDays) {
  return {
    today: '2027-01-13',
    goal,
    getWaterDay: (date) => waterDays.find((day) => day.date === date),
  };
}

it('starts a day without a record at 0 glasses', () => {
  const log = buildLog(8, [buildWaterDay({ date: '2027-01-12', glasses: 6 })]);

  expect(getWaterProgress(log, '2027-01-13')).toMatchObject({ glasses: 0, goal: 8 });
});

it('scenario 8: keeps yesterday at 8 of 8 when the goal becomes 10', () => {
  const log = buildLog(10, [buildWaterDay({ date: '2027-01-12', glasses: 8, goal: 8 })]);

  expect(getWaterProgress(log, '2027-01-12')).toMatchObject({ glasses: 8, goal: 8 });
});

it('applies the current goal to today', () => {
  const log = buildLog(10, [buildWaterDay({ date: '2027-01-13', glasses: 8, goal: 8 })]);

  expect(getWaterProgress(log, '2027-01-13')).toMatchObject({ glasses: 8, goal: 10 });
});

it.each([
  [0, -1],
  [50, 1],
])('stays at %i glasses when %i is added', (glasses, glassCount) => {
  expect(addGlasses(buildWaterDay({ date: '2027-01-13', glasses }), glassCount).glasses).toBe(
    glasses,
  );
});

it('caps the fraction at 1 beyond the goal', () => {
  expect(getWaterFraction(buildWaterDay({ date: '2027-01-13', glasses: 11, goal: 8 }))).toBe(1);
});
