import { fireEvent, screen, type userEvent } from '@testing-library/react-native';

export type User = ReturnType<typeof userEvent.setup>;

export async function pressControl(
  user: User,
  role: 'button' | 'radio' | 'checkbox' | 'switch',
  name: string | RegExp,
) {
  await user.press(await screen.findByRole(role, { name }));
}

export function pressButton(user: User, name: string | RegExp) {
  return pressControl(user, 'button', name);
}

export async function openTab(
  user: User,
  name: 'Today' | 'Sprint' | 'Statistics' | 'Challenges' | 'Profile',
) {
  await user.press(await screen.findByLabelText(`${name} tab`));
}

/** Replaces the text of the field with this label. */
export async function fillField(user: User, label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

/** Chooses `YYYY-MM-DD` or `HH:mm` in the open date or time picker. */
export async function pickDateTime(value: string) {
  fireEvent.changeText(
    await screen.findByTestId('date-time-picker', { includeHiddenElements: true }),
    value,
  );
}
