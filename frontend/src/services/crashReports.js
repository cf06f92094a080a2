import Constants from 'expo-constants';
import { importLater } from './importLater';

let reporter;

/** Without a DSN nothing is loaded and nothing is sent. */
export function startCrashReports() {
  const { sentryDsn } = Constants.expoConfig.extra;
  if (!sentryDsn) return;
  reporter = importLater(() => import('./sentry.js'))
    .then(({ startSentry }) => startSentry(sentryDsn))
    // The app works without it.
    .catch(() => null);
}

export async function reportCrash(error) {
  (await reporter)?.(error);
}
