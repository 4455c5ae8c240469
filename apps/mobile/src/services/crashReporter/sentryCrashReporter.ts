import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from './crashReporter';
import { scrubEvent } from './scrubEvent';

/**
 * Starts Sentry, which then also reports uncaught errors and unhandled promise rejections.
 * Without a `dsn`, Sentry is not started and every report is discarded.
 */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => {} };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeSend: scrubEvent,
    // Breadcrumbs hold URLs, console output and accessibility labels. Unlike `beforeBreadcrumb`,
    // this limit also applies to the native SDKs.
    maxBreadcrumbs: 0,
    // Native crash reports bypass `beforeSend` and can quote strings from the process's memory.
    // App Store Connect and Play Console report those crashes instead.
    enableNativeCrashHandling: false,
    enableNdk: false,
  });

  return {
    reportError: (error) => {
      Sentry.captureException(error);
    },
  };
}
