import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, type User } from './actions';
import { advanceTime, TEST_EMAIL, type RenderedApp } from './renderApp';

export async function requestCode(user: User, email = TEST_EMAIL) {
  await fillField(user, 'E-mail address', email);
  await pressButton(user, 'Send me a code');
}

/** Sets the text as autofill does. `user.paste` would go on to blur a field that has unmounted. */
export async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Code'), text);
  await advanceTime(100);
}

/** Signs in through the screens. A passkey offer, if one is due, is left open. */
export async function signInWithCode({ user, server }: RenderedApp, email = TEST_EMAIL) {
  await requestCode(user, email);
  await screen.findByLabelText('Code');
  await enterCode(server.getSignInCode(email));
  await screen.findByLabelText('Today tab', { includeHiddenElements: true });
  await advanceTime(100);
}

export async function openAccountScreen(user: User) {
  await openTab(user, 'Profile');
  await pressButton(user, /^Account,/);
}

export async function confirmSignOut(user: User) {
  await openTab(user, 'Profile');
  await pressButton(user, 'Sign out');
  await screen.findByText('Sign out?');
  await pressButton(user, 'Sign out');
}
