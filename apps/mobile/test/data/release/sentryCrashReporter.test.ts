import * as Sentry from '@sentry/react-native';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { scrubEvent } from '../../../src/services/crashReporter/scrubEvent';
import { createSentryCrashReporter } from '../../../src/services/crashReporter/sentryCrashReporter';

vi.mock('@sentry/react-native', () => ({ init: vi.fn(), captureException: vi.fn() }));

const DSN = 'https://key@sentry.example/1';

beforeEach(() => {
  vi.clearAllMocks();
});

describe('createSentryCrashReporter', () => {
  it.each([undefined, ''])('does not use Sentry when the DSN is %j', (dsn) => {
    createSentryCrashReporter(dsn).reportError(new Error('Render failed'));

    expect(Sentry.init).not.toHaveBeenCalled();
    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  it('passes a reported error to Sentry', () => {
    const error = new Error('Render failed');

    createSentryCrashReporter(DSN).reportError(error);

    expect(Sentry.captureException).toHaveBeenCalledWith(error);
  });

  it('scrubs every report and turns off what cannot be scrubbed', () => {
    createSentryCrashReporter(DSN);

    expect(Sentry.init).toHaveBeenCalledWith(
      expect.objectContaining({
        beforeSend: scrubEvent,
        maxBreadcrumbs: 0,
        enableNativeCrashHandling: false,
        enableNdk: false,
      }),
    );
  });
});
