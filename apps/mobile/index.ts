import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { startReminders } from './src/reminders/startReminders';
import { createDeviceServices, type DeviceConfig } from './src/services/deviceServices';

const services = createDeviceServices(Constants.expoConfig?.extra as DeviceConfig);

// A notification action can start the process without mounting the app.
startReminders(services);
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
