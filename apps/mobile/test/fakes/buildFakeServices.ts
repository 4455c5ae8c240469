import { buildFakeCoreServices, type FakeCoreServicesOptions } from './core/buildFakeCoreServices';
import { fakeDateTimePicker } from './fakeDateTimePicker';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeNotifier } from './fakeNotifier';

export function buildFakeServices(options: FakeCoreServicesOptions) {
  return {
    ...buildFakeCoreServices(options),
    crashReporter: { reportError: jest.fn() },
    dateTimePicker: fakeDateTimePicker,
    documents: createFakeDocuments(),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    locale: {
      getSettings: () => ({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true }),
    },
    notifier: createFakeNotifier(),
    systemSettings: { openSettings: jest.fn(async () => undefined) },
  };
}

export type FakeServices = ReturnType<typeof buildFakeServices>;
