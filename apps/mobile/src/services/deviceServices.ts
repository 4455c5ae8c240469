import AsyncStorage from '@react-native-async-storage/async-storage';
import { create as createHttpClient } from 'axios';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { deviceAppLifecycle } from './appLifecycle/deviceAppLifecycle';
import type { AppServices } from './appServices';
import { deviceClock } from './clock/clock';
import { deviceConnectivity } from './connectivity/deviceConnectivity';
import { createSentryCrashReporter } from './crashReporter/sentryCrashReporter';
import { deviceDateTimePicker } from './dateTimePicker/deviceDateTimePicker';
import { deviceDocuments } from './documents/deviceDocuments';
import { deviceHaptics } from './haptics/deviceHaptics';
import { deviceLocale } from './locale/deviceLocale';
import { createNotifeeNotifier } from './notifier/notifeeNotifier';
import { deviceTokenStorage } from './tokenStorage/deviceTokenStorage';

export interface DeviceConfig {
  apiUrl: string;
  sentryDsn?: string;
}

export function createDeviceServices({ apiUrl, sentryDsn }: DeviceConfig): AppServices {
  return {
    appLifecycle: deviceAppLifecycle,
    clock: deviceClock,
    connectivity: deviceConnectivity,
    crashReporter: createSentryCrashReporter(sentryDsn),
    dateTimePicker: deviceDateTimePicker,
    documents: deviceDocuments,
    generateUuid: randomUUID,
    haptics: deviceHaptics,
    httpClient: createHttpClient({ baseURL: apiUrl }),
    keyValueStorage: AsyncStorage,
    locale: deviceLocale,
    notifier: createNotifeeNotifier(),
    systemSettings: { openSettings },
    tokenStorage: deviceTokenStorage,
  };
}
