import { describe, expect, it } from 'vitest';
import { addDays } from '../../src/common';
import { getPointPosition, getWeightScale, listTimeTicks } from '../../src/weight';

const TODAY = '2027-01-13';

describe('getWeightScale', () => {
  it.each([
    [[93.5], { minKg: 93, stepKg: 0.5, sectionCount: 2 }],
    [[80, 82.4], { minKg: 79, stepKg: 1, sectionCount: 4 }],
    [[83, 107], { minKg: 80, stepKg: 10, sectionCount: 3 }],
    [[20, 400], { minKg: 0, stepKg: 100, sectionCount: 4 }],
  ])('holds %j kg between round numbers', (weights, expectedScale) => {
    expect(getWeightScale(weights.map((kg) => ({ kg })))).toEqual(expectedScale);
  });
});

describe('getPointPosition', () => {
  const axis = { startDate: '2027-01-01', endDate: '2027-01-11' };

  it('positions an entry in proportion to its date', () => {
    expect(getPointPosition(axis, { startDate: '2027-01-02', endDate: '2027-01-02' })).toBeCloseTo(
      0.1,
    );
  });

  it('positions an average in the middle of its dates', () => {
    expect(getPointPosition(axis, { startDate: '2027-01-05', endDate: '2027-01-11' })).toBeCloseTo(
      0.7,
    );
  });
});

describe('listTimeTicks', () => {
  it('labels days on an axis of one week', () => {
    expect(listTimeTicks({ startDate: '2027-01-07', endDate: TODAY }, 3)).toEqual([
      { date: '2027-01-07', unit: 'day' },
      { date: '2027-01-10', unit: 'day' },
      { date: '2027-01-13', unit: 'day' },
    ]);
  });

  it('labels the first of each month on an axis of three months', () => {
    expect(listTimeTicks({ startDate: '2026-10-14', endDate: TODAY }, 5)).toEqual([
      { date: '2026-11-01', unit: 'month' },
      { date: '2026-12-01', unit: 'month' },
      { date: '2027-01-01', unit: 'month' },
    ]);
  });

  it('labels years on an axis of ten years', () => {
    expect(listTimeTicks({ startDate: '2017-01-13', endDate: TODAY }, 3)).toEqual([
      { date: '2019-01-01', unit: 'year' },
      { date: '2022-01-01', unit: 'year' },
      { date: '2025-01-01', unit: 'year' },
    ]);
  });

  it('gives an axis of any length two to four ticks when four fit', () => {
    const tickCounts = Array.from(
      { length: 300 },
      (_, index) =>
        listTimeTicks({ startDate: addDays(TODAY, -6 - index * 13), endDate: TODAY }, 4).length,
    );

    expect(tickCounts.filter((count) => count < 2 || count > 4)).toEqual([]);
  });
});
