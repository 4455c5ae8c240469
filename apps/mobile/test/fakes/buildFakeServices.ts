import { FakeBilling } from '../../dev/standIns/fakeBilling';
import { buildFakeCoreServices, type FakeCoreServicesOptions } from './core/buildFakeCoreServices';
import { buildFakeKeyValueStorage } from './core/fakeKeyValueStorage';
import { createFakeAudioOutput } from './fakeAudioOutput';
import { createFakeCamera } from './fakeCamera';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePasskeys } from './fakePasskeys';

export function buildFakeServices(options: FakeCoreServicesOptions) {
  const coreServices = buildFakeCoreServices(options);
  return {
    ...coreServices,
    appearance: { setColourScheme: jest.fn(), setBackgroundColour: jest.fn() },
    audio: createFakeAudioOutput(),
    billing: new FakeBilling(coreServices.clock, buildFakeKeyValueStorage()),
    camera: createFakeCamera(),
    crashReporter: { reportError: jest.fn() },
    dateTimePicker: fakeDateTimePicker,
    documents: createFakeDocuments(),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { setEnabled: jest.fn() },
    locale: {
      getSettings: () => ({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true }),
    },
    notifier: createFakeNotifier(),
    passkeys: createFakePasskeys(),
    systemSettings: {
      openSettings: jest.fn(async () => undefined),
      isScreenReaderEnabled: jest.fn(async () => false),
    },
  };
}

export type FakeServices = ReturnType<typeof buildFakeServices>;
