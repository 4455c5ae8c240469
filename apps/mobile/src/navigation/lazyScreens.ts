/* eslint-disable @typescript-eslint/no-require-imports -- React Navigation's `getComponent` is synchronous */
// These screens import large libraries, so their modules are evaluated at first use, not at launch.

type HabitDetailModule = typeof import('../screens/habits/HabitDetailScreen');
type FoodModule = typeof import('../screens/food/FoodScreen');

export function loadHabitDetailScreen(): HabitDetailModule['HabitDetailScreen'] {
  return require('../screens/habits/HabitDetailScreen').HabitDetailScreen;
}

export function loadFoodScreen(): FoodModule['FoodScreen'] {
  return require('../screens/food/FoodScreen').FoodScreen;
}
