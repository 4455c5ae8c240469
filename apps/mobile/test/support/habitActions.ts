import { screen } from '@testing-library/react-native';
import { fillField, pressButton, type User } from './actions';

export async function saveNewHabit(user: User, { name }: { name: string }) {
  await pressButton(user, 'Add a habit');
  await fillField(user, 'Habit name', name);
  await pressButton(user, 'Save habit');
}

export function findCheckbox(habitName: string) {
  return screen.findByRole('checkbox', { name: new RegExp(`^${habitName},`) });
}

export async function toggleHabit(user: User, habitName: string) {
  await user.press(await findCheckbox(habitName));
}
