import * as Sentry from '@sentry/react-native';
import { scrubCrashEvent } from './scrubCrashEvent.js';

/** Answers with the function that reports an error which the app has caught. */
export function startSentry(dsn) {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold addresses, taps and console lines. This also reaches the native crash handlers,
    // whose reports do not pass through beforeSend.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubCrashEvent,
  });
  return Sentry.captureException;
}
