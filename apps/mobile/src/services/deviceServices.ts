import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';
import { deviceAppLifecycle } from './appLifecycle/deviceAppLifecycle';
import type { AppServices } from './appServices';
import { deviceAppearance } from './appearance/deviceAppearance';
import { createDeviceAudioOutput } from './audio/deviceAudioOutput';
import { unconnectedBilling } from './billing/unconnectedBilling';
import { deviceCamera } from './camera/deviceCamera';
import { deviceClock } from './clock/clock';
import { deviceConnectivity } from './connectivity/deviceConnectivity';
import { createSentryCrashReporter } from './crashReporter/sentryCrashReporter';
import { deviceDateTimePicker } from './dateTimePicker/deviceDateTimePicker';
import { deviceDocuments } from './documents/deviceDocuments';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceKeepAwake } from './keepAwake/deviceKeepAwake';
import { deviceLocale } from './locale/deviceLocale';
import { createNotifeeNotifier } from './notifier/notifeeNotifier';
import { devicePasskeys } from './passkeys/devicePasskeys';
import { deviceSystemSettings } from './systemSettings/deviceSystemSettings';
import { deviceTokenStorage } from './tokenStorage/deviceTokenStorage';

export interface DeviceConfig {
  apiUrl: string;
  sentryDsn?: string;
}

export function createDeviceServices({ apiUrl, sentryDsn }: DeviceConfig): AppServices {
  return {
    appLifecycle: deviceAppLifecycle,
    appearance: deviceAppearance,
    audio: createDeviceAudioOutput(),
    billing: unconnectedBilling,
    camera: deviceCamera,
    clock: deviceClock,
    connectivity: deviceConnectivity,
    crashReporter: createSentryCrashReporter(sentryDsn),
    dateTimePicker: deviceDateTimePicker,
    documents: deviceDocuments,
    generateUuid: randomUUID,
    haptics: deviceHaptics,
    httpClient: createHttpClient({ baseURL: apiUrl }),
    keepAwake: deviceKeepAwake,
    keyValueStorage: AsyncStorage,
    locale: deviceLocale,
    notifier: createNotifeeNotifier(),
    passkeys: devicePasskeys,
    systemSettings: deviceSystemSettings,
    tokenStorage: deviceTokenStorage,
  };
}
