import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';
import { App } from '../src/App';
import { startReminders } from '../src/reminders/startReminders';
import type { AppServices } from '../src/services/appServices';
import { DeveloperMenu } from './menu/DeveloperMenu';

/** By default the API runs on the computer that serves this bundle. */
function getApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return (
    process.env.EXPO_PUBLIC_API_URL ??
    `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`
  );
}

/* eslint-disable @typescript-eslint/no-require-imports -- some native modules throw when a browser imports them */
function createServices(): AppServices {
  if (Platform.OS === 'web') {
    const {
      createBrowserServices,
    }: typeof import('./browserServices') = require('./browserServices');
    return createBrowserServices(getApiUrl());
  }
  const { createPhoneServices }: typeof import('./phoneServices') = require('./phoneServices');
  return createPhoneServices(getApiUrl());
}
/* eslint-enable @typescript-eslint/no-require-imports */

const services = createServices();
startReminders(services);

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(App, { services }),
    createElement(DeveloperMenu, { services }),
  ),
);
