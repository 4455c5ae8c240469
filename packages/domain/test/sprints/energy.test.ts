import { describe, expect, it } from 'vitest';
import {
  convertToHours,
  getSprintPace,
  listRingArcs,
  listSphereEnergies,
  listSprintLogs,
} from '../../src';
import { buildEnergyLogs, buildSprint, buildSprintId } from '../builders/sprints';

const sprint = buildSprint({
  startDate: '2027-01-01',
  planDrive: 12,
  planFoundation: 10,
  planJoy: 8,
});

function buildEnergies(drive, foundation, joy) {
  const entries = Object.entries({ drive, foundation, joy }).map(([sphere, minutes]) => ({
    sphere,
    minutes,
  }));
  return listSphereEnergies(sprint, buildEnergyLogs(sprint, entries));
}

describe('listSphereEnergies', () => {
  it('sums the entries of a sphere against its plan', () => {
    const logs = buildEnergyLogs(sprint, [{ minutes: 90 }, { minutes: 270 }]);

    expect(listSphereEnergies(sprint, logs)[0]).toEqual({
      sphere: 'drive',
      plannedMinutes: 720,
      loggedMinutes: 360,
      remainingMinutes: 360,
      fraction: 0.5,
    });
  });

  it('keeps the time beyond the plan', () => {
    expect(buildEnergies(0, 0, 600)[2]).toMatchObject({
      loggedMinutes: 600,
      remainingMinutes: 0,
      fraction: 1.25,
    });
  });

  it('ignores the entries of another sprint', () => {
    const logs = buildEnergyLogs(buildSprint({ id: buildSprintId(1) }), [{ minutes: 90 }]);

    expect(listSphereEnergies(sprint, logs)[0].loggedMinutes).toBe(0);
  });
});

it('lists the entries of the latest day first', () => {
  const logs = buildEnergyLogs(sprint, [
    { date: '2027-01-02' },
    { date: '2027-01-09' },
    { date: '2027-01-04' },
  ]);

  expect(listSprintLogs(logs, sprint.id).map((log) => log.date)).toEqual([
    '2027-01-09',
    '2027-01-04',
    '2027-01-02',
  ]);
});

it.each([
  [930, 15.5],
  [105, 1.75],
  [475, 7.9],
  [5, 0.1],
])('converts %d minutes to %d hours', (minutes, hours) => {
  expect(convertToHours(minutes)).toBe(hours);
});

describe('getSprintPace', () => {
  it('spreads the sphere that is furthest behind over the days left, today included', () => {
    expect(getSprintPace(sprint, buildEnergies(390, 420, 120), '2027-01-12')).toEqual({
      sphere: 'joy',
      remainingMinutes: 360,
      remainingDayCount: 10,
      minutesPerDay: 35,
    });
  });

  it('takes the largest plan when nothing is logged', () => {
    expect(getSprintPace(sprint, buildEnergies(0, 0, 0), '2027-01-01').sphere).toBe('drive');
  });

  it('never asks for zero minutes a day', () => {
    expect(getSprintPace(sprint, buildEnergies(715, 600, 480), '2027-01-02').minutesPerDay).toBe(1);
  });

  it('gives no pace once every plan is met', () => {
    expect(getSprintPace(sprint, buildEnergies(720, 600, 480), '2027-01-12')).toBeNull();
  });

  it.each(['2026-12-31', '2027-01-22'])('gives no pace on %s, outside the action days', (today) => {
    expect(getSprintPace(sprint, buildEnergies(0, 0, 0), today)).toBeNull();
  });
});

describe('listRingArcs', () => {
  it('sizes the arcs in proportion to the plan', () => {
    const [drive, , joy] = listRingArcs(buildEnergies(0, 0, 0), 160, 16);

    expect(drive.length / joy.length).toBeCloseTo(12 / 8);
  });

  it('fills an arc no further than its end', () => {
    expect(listRingArcs(buildEnergies(360, 0, 600), 160, 16).map((arc) => arc.fraction)).toEqual([
      0.5, 0, 1,
    ]);
  });

  it('takes the long way round for a sphere with most of the hours', () => {
    const energies = listSphereEnergies(
      buildSprint({ planDrive: 28, planFoundation: 1, planJoy: 1 }),
      [],
    );

    expect(listRingArcs(energies, 160, 16)[0].path).toContain('A72 72 0 1 1');
  });
});
