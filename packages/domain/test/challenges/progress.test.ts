import { expect, it } from 'vitest';
import { getChallengeProgress, listRecentlyEndedChallenges } from '../../src';
import { buildHabit } from '../builders/habits';

const habit = buildHabit({
  challengeId: 'challenge',
  startDate: '2027-01-01',
  endDate: '2027-01-07',
});

it('counts the start date as day 1', () => {
  expect(getChallengeProgress(habit, new Set(), '2027-01-01')).toMatchObject({
    dayNumber: 1,
    dayCount: 7,
  });
});

it('stays on the last day after the end', () => {
  expect(getChallengeProgress(habit, new Set(), '2027-02-01').dayNumber).toBe(7);
});

it('ignores a check-in from before the challenge', () => {
  expect(
    getChallengeProgress(habit, new Set(['2026-12-31', '2027-01-02']), '2027-01-03').doneCount,
  ).toBe(1);
});

it.each([
  ['2027-01-07', 0],
  ['2027-01-08', 1],
  ['2027-01-10', 1],
  ['2027-01-11', 0],
])('on %s lists %i challenges that ended in the last 3 days', (today, expectedCount) => {
  expect(listRecentlyEndedChallenges([habit], today, 3)).toHaveLength(expectedCount);
});
