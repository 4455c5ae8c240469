import { TextInput } from 'react-native';
import type { AppServices } from '../src/services/appServices';
import { getSessionManager } from '../src/session/getSessionManager';
import { deviceKeepAwake } from '../src/services/keepAwake/deviceKeepAwake';
import { readBrowserSettings, updateBrowserSettings } from './browserSettings';
import { browserAppearance } from './standIns/browserAppearance';
import { createBrowserAudioOutput } from './standIns/browserAudioOutput';
import { browserCamera } from './standIns/browserCamera';
import { createBrowserCoreServices } from './standIns/browserCoreServices';
import { browserDateTimePicker } from './standIns/browserDateTimePicker';
import { browserDocuments } from './standIns/browserDocuments';
import { browserLocale } from './standIns/browserLocale';
import { createBrowserNotifier } from './standIns/browserNotifier';
import { browserPasskeys } from './standIns/browserPasskeys';
import { preparePhoneWindow } from './standIns/browserWindow';
import { FakeBilling } from './standIns/fakeBilling';

function prepareBrowser(): void {
  preparePhoneWindow();
  // The bottom sheet's text input calls a method that react-native-web has under its older name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

export function createBrowserServices(apiUrl: string): AppServices {
  prepareBrowser();
  const { notificationPermission, session } = readBrowserSettings();
  const coreServices = createBrowserCoreServices(apiUrl);
  const services: AppServices = {
    ...coreServices,
    appearance: browserAppearance,
    audio: createBrowserAudioOutput(),
    billing: new FakeBilling(coreServices.clock, coreServices.keyValueStorage),
    camera: browserCamera,
    crashReporter: { reportError: (error) => console.error(error) },
    dateTimePicker: browserDateTimePicker,
    documents: browserDocuments,
    haptics: {
      playSelection: () => undefined,
      playImpact: () => undefined,
      playSuccess: () => undefined,
    },
    keepAwake: deviceKeepAwake,
    locale: browserLocale,
    notifier: createBrowserNotifier({ permission: notificationPermission }),
    passkeys: browserPasskeys,
    systemSettings: {
      openSettings: async () => window.alert('A phone would open its settings.'),
      isScreenReaderEnabled: async () => false,
    },
  };

  if (session) {
    updateBrowserSettings({ session: undefined });
    void getSessionManager(services).startSession(session);
  }
  return services;
}
