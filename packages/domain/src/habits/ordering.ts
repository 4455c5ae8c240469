import type { Habit, HabitOrder } from '@moonlap/api-client';

export const HABIT_ORDER_ID = 'habit-order';

type SortableHabit = Pick<Habit, 'id' | 'createdAt'>;

/** Oldest first. The id breaks ties, so that every device and the server agree. */
export function sortHabitsByCreation<Item extends SortableHabit>(habits: readonly Item[]): Item[] {
  return [...habits].sort((first, second) =>
    first.createdAt + first.id < second.createdAt + second.id ? -1 : 1,
  );
}

/** Sorts `habits` as `order` lists them. Those that it omits follow, oldest first. */
export function sortHabits<Item extends SortableHabit>(
  habits: readonly Item[],
  order: Pick<HabitOrder, 'habitIds'> | undefined,
): Item[] {
  const habitIds = order?.habitIds ?? [];
  const indexById = new Map(habitIds.map((id, index) => [id, index]));
  const getIndex = (habit: Item): number => indexById.get(habit.id) ?? habitIds.length;
  return sortHabitsByCreation(habits).sort((first, second) => getIndex(first) - getIndex(second));
}

/**
 * Returns the order in which the habits of `reorderedIds` exchange positions as that list says.
 * Every other habit of `sortedHabits`, such as an archived one, keeps its index.
 */
export function createHabitOrder(
  sortedHabits: readonly SortableHabit[],
  reorderedIds: readonly string[],
): Omit<HabitOrder, 'updatedAt'> {
  const currentIds = sortedHabits.map((habit) => habit.id);
  const remainingIds = reorderedIds.filter((id) => currentIds.includes(id));
  const habitIds = currentIds.map((id) =>
    reorderedIds.includes(id) ? (remainingIds.shift() ?? id) : id,
  );
  return { id: HABIT_ORDER_ID, habitIds };
}
