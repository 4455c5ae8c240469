import { describe, expect, it } from 'vitest';
import {
  createWeightEntry,
  getDefaultWeightRange,
  getWeightSeries,
  MAX_WEIGHT_POINT_COUNT,
  sortWeightEntries,
} from '../../src/weight';
import { buildDailyWeightEntries, buildWeightEntry } from '../builders/weight';

const TODAY = '2027-01-13';
const TEN_YEARS_IN_DAYS = 3653;

it('identifies an entry by its date and keeps two decimals', () => {
  expect(createWeightEntry(TODAY, 80.1249)).toEqual({ id: TODAY, date: TODAY, kg: 80.12 });
});

it('sorts entries oldest first', () => {
  const entries = [buildWeightEntry(TODAY, 80), buildWeightEntry('2026-12-31', 81)];

  expect(sortWeightEntries(entries).map(({ kg }) => kg)).toEqual([81, 80]);
});

describe('getWeightSeries', () => {
  const entries = [
    buildWeightEntry('2026-03-01', 90),
    buildWeightEntry('2026-11-01', 82.4),
    buildWeightEntry('2027-01-10', 80.1),
  ];

  it('leaves out the entries before the range', () => {
    expect(getWeightSeries(entries, 'threeMonths', TODAY)).toMatchObject({
      lowestKg: 80.1,
      highestKg: 82.4,
    });
  });

  it('measures the change between the first and last entry of the range', () => {
    expect(getWeightSeries(entries, 'threeMonths', TODAY).change).toEqual({
      kg: -2.3,
      dayCount: 70,
    });
  });

  it('runs from the first entry to today', () => {
    expect(getWeightSeries(entries, 'all', TODAY)).toMatchObject({
      startDate: '2026-03-01',
      endDate: TODAY,
    });
  });

  it('is null when the range has no entry', () => {
    expect(getWeightSeries(entries.slice(0, 2), 'month', TODAY)).toBeNull();
  });

  it('gives a single entry an axis of one week and no change', () => {
    expect(getWeightSeries([buildWeightEntry(TODAY, 80)], 'all', TODAY)).toMatchObject({
      startDate: '2027-01-07',
      endDate: TODAY,
      change: null,
    });
  });

  it('includes an entry that was made in a time zone where it is already tomorrow', () => {
    expect(getWeightSeries([buildWeightEntry('2027-01-14', 80)], 'month', TODAY).endDate).toBe(
      '2027-01-14',
    );
  });

  it('draws each daily entry of three months', () => {
    const { points } = getWeightSeries(buildDailyWeightEntries(TODAY, 200), 'threeMonths', TODAY);

    expect(points).toHaveLength(92);
  });

  it('averages a year of daily entries by week', () => {
    const dailyEntries = buildDailyWeightEntries(TODAY, 364, (index) => 77 + (index % 7));

    expect(getWeightSeries(dailyEntries, 'year', TODAY).points.at(-1)).toEqual({
      startDate: '2027-01-07',
      endDate: TODAY,
      kg: 80,
    });
  });

  it('bounds the point count of ten years', () => {
    const { points } = getWeightSeries(
      buildDailyWeightEntries(TODAY, TEN_YEARS_IN_DAYS),
      'all',
      TODAY,
    );

    expect(points.length).toBeLessThanOrEqual(MAX_WEIGHT_POINT_COUNT);
  });

  it('takes the lowest weight from the entries, not from their averages', () => {
    const dailyEntries = buildDailyWeightEntries(TODAY, 364, (index) => (index === 100 ? 70 : 80));

    expect(getWeightSeries(dailyEntries, 'year', TODAY).lowestKg).toBe(70);
  });
});

it.each([
  [[TODAY], 'threeMonths'],
  [['2026-12-01', TODAY], 'threeMonths'],
  [['2026-06-01', TODAY], 'year'],
  [['2020-06-01', TODAY], 'all'],
  [['2020-06-01'], 'all'],
])('shows entries on %j in the range %s at first', (dates, expectedRange) => {
  expect(
    getDefaultWeightRange(
      dates.map((date) => buildWeightEntry(date, 80)),
      TODAY,
    ),
  ).toBe(expectedRange);
});
