import * as Sentry from '@sentry/react-native';
import { render, screen, userEvent } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { ErrorBoundary } from '../src/components/layout/ErrorBoundary.js';
import { reportCrash, startCrashReports } from '../src/services/crashReports.js';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.org/1';

async function startWith(sentryDsn) {
  Sentry.init.mockClear();
  Constants.expoConfig.extra.sentryDsn = sentryDsn;
  startCrashReports();
  await reportCrash(new Error('At the start'));
  return Sentry.init.mock.lastCall?.[0];
}

test('without a DSN nothing starts and nothing is reported', async () => {
  expect(await startWith(undefined)).toBeUndefined();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('a report holds the stack and no token, code, position or message text', async () => {
  const { beforeSend, ...options } = await startWith(DSN);
  expect(options).toMatchObject({ dsn: DSN, sendDefaultPii: false, maxBreadcrumbs: 0 });

  const frame = { function: 'sendMessage', lineno: 12, colno: 3 };
  const report = beforeSend({
    event_id: 'e1',
    message: 'Meet at the col',
    transaction: '/join#K7M2PQ',
    user: { email: 'ana@example.org' },
    request: {
      url: '/join#K7M2PQ',
      data: { code: 'K7M2PQ' },
      headers: { Authorization: 'Bearer the-token' },
    },
    breadcrumbs: [{ message: 'Meet at the col' }],
    extra: { __serialized__: { lat: 42.5063 } },
    contexts: {
      os: { name: 'iOS' },
      device: { model: 'iPhone', name: 'ana' },
      state: { lat: 42.5063 },
    },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: 'Cannot send "Meet at the col" from 42.5063',
          mechanism: { type: 'onerror', handled: false, data: { url: '/join#K7M2PQ' } },
          stacktrace: {
            frames: [{ ...frame, filename: 'app:///join#K7M2PQ', vars: { token: 'the-token' } }],
          },
        },
      ],
    },
  });

  expect(JSON.stringify(report)).not.toMatch(/the-token|K7M2PQ|42\.5063|Meet at|ana/);
  expect(report.exception.values).toMatchObject([
    { type: 'TypeError', stacktrace: { frames: [{ ...frame, filename: 'app:///join' }] } },
  ]);
});

test('a screen that crashes is reported, and offers a way back', async () => {
  await startWith(DSN);
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('No such stop');
  const onLeave = jest.fn();
  function Broken() {
    throw fault;
  }
  render(
    <ErrorBoundary onLeave={onLeave}>
      <Broken />
    </ErrorBoundary>,
  );
  quiet.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Go to My Rallies' }));
  expect(onLeave).toHaveBeenCalled();
  expect(Sentry.captureException).toHaveBeenLastCalledWith(fault);
});
