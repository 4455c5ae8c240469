import { describe, expect, it } from 'vitest';
import { createHabitOrder, sortHabits } from '../../src';
import { buildHabit } from '../builders/habits';

const first = buildHabit({ id: 'first', startDate: '2026-11-01' });
const second = buildHabit({ id: 'second', startDate: '2026-11-02' });
const third = buildHabit({ id: 'third', startDate: '2026-11-03' });

describe('sortHabits', () => {
  it('sorts by creation when there is no order', () => {
    expect(sortHabits([third, first, second], undefined)).toEqual([first, second, third]);
  });

  it('puts the habits that the order omits last', () => {
    const order = { habitIds: ['deleted', 'third'] };

    expect(sortHabits([second, first, third], order)).toEqual([third, first, second]);
  });
});

describe('createHabitOrder', () => {
  it('keeps the index of a habit that was not reordered', () => {
    const { habitIds } = createHabitOrder([first, second, third], ['third', 'first']);

    expect(habitIds).toEqual(['third', 'second', 'first']);
  });

  it('ignores a habit that was deleted during the drag', () => {
    const { habitIds } = createHabitOrder([first, second], ['second', 'deleted', 'first']);

    expect(habitIds).toEqual(['second', 'first']);
  });
});
