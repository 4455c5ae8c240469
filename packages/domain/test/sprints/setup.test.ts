import { describe, expect, it } from 'vitest';
import {
  findLogOutsideActionDays,
  getLocalInstant,
  getStartDateRange,
  isPlanValid,
  isSetupEditable,
} from '../../src';
import { buildEnergyLogs, buildSprint } from '../builders/sprints';

describe('isPlanValid', () => {
  it.each([
    [10, 10, 10, true],
    [28, 1, 1, true],
    [10, 10, 9, false],
    [10, 10, 11, false],
    [15, 15, 0, false],
    [10.5, 9.5, 10, false],
  ])('judges %d/%d/%d as %s', (drive, foundation, joy, expected) => {
    expect(isPlanValid({ drive, foundation, joy })).toBe(expected);
  });
});

it('allows a start from 21 days ago to 30 days ahead', () => {
  expect(getStartDateRange('2027-01-22')).toEqual({ minDate: '2027-01-01', maxDate: '2027-02-21' });
});

describe('isSetupEditable', () => {
  const createdAt = getLocalInstant('2027-01-10', '23:30').toISOString();

  it.each([
    ['on the day it was made', '2027-01-05', '2027-01-10', true],
    ['on the next day', '2027-01-05', '2027-01-11', false],
    ['before the start', '2027-01-15', '2027-01-14', true],
    ['on day 1', '2027-01-15', '2027-01-15', false],
  ])('%s', (_, startDate, today, expected) => {
    expect(isSetupEditable(buildSprint({ startDate, createdAt }), today)).toBe(expected);
  });

  it('is false for a sprint that has ended', () => {
    expect(isSetupEditable(buildSprint({ createdAt, status: 'quit' }), '2027-01-10')).toBe(false);
  });
});

describe('findLogOutsideActionDays', () => {
  const logs = buildEnergyLogs(buildSprint(), [{ date: '2027-01-21' }]);

  it.each(['2027-01-01', '2027-01-21'])('accepts the start date %s', (startDate) => {
    expect(findLogOutsideActionDays(logs, startDate)).toBeUndefined();
  });

  it.each(['2026-12-31', '2027-01-22'])(
    'finds the entry that the start date %s leaves out',
    (startDate) => {
      expect(findLogOutsideActionDays(logs, startDate)).toBe(logs[0]);
    },
  );
});
