import { TextInput } from 'react-native';
import type { AppServices } from '../src/services/appServices';
import { getSessionManager } from '../src/session/getSessionManager';
import { readBrowserSettings, updateBrowserSettings } from './browserSettings';
import { createBrowserCoreServices } from './standIns/browserCoreServices';
import { browserDateTimePicker } from './standIns/browserDateTimePicker';
import { browserDocuments } from './standIns/browserDocuments';
import { browserLocale } from './standIns/browserLocale';
import { createBrowserNotifier } from './standIns/browserNotifier';

function prepareBrowser(): void {
  // The bottom sheet's text input calls a method that react-native-web has under its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  // A text field draws its own focus border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
}

export function createBrowserServices(apiUrl: string): AppServices {
  prepareBrowser();
  const services: AppServices = {
    ...createBrowserCoreServices(apiUrl),
    crashReporter: { reportError: (error) => console.error(error) },
    dateTimePicker: browserDateTimePicker,
    documents: browserDocuments,
    haptics: {
      playSelection: () => undefined,
      playImpact: () => undefined,
      playSuccess: () => undefined,
    },
    locale: browserLocale,
    notifier: createBrowserNotifier(),
    systemSettings: { openSettings: async () => window.alert('A phone would open its settings.') },
  };

  const { session } = readBrowserSettings();
  if (session) {
    updateBrowserSettings({ session: undefined });
    void getSessionManager(services).startSession(session);
  }
  return services;
}
