import {waitFor} from '@testing-library/react-native';

import {
  noteFailedRequest,
  startCrashReports,
} from '../../src/native/crashReports';
import {startSentryReceiver} from '../support/sentryReceiver';

test('the phone SDK sends an unhandled error and its failed requests, and nothing private', async () => {
  const sentry = await startSentryReceiver();
  const token = 'k'.repeat(32);
  let onUnhandled = () => {};
  global.ErrorUtils = {
    getGlobalHandler: () => onUnhandled,
    setGlobalHandler: (handler) => (onUnhandled = handler),
  };

  try {
    startCrashReports(sentry.dsn);
    await noteFailedRequest({
      method: 'get',
      url: '/numbers?near=6042345678',
      status: 503,
    });
    onUnhandled(
      new Error(
        `+1 604 234-5678 of tenant@example.com has key ${token}, password: hunter22`,
      ),
      false,
    );
    await waitFor(() => expect(sentry.received).toHaveLength(1));
  } finally {
    sentry.stop();
  }

  const [{exception, breadcrumbs}] = sentry.events();
  expect(exception.values[0].value).toBe(
    '[number] of [email] has key [token], password:[removed]',
  );
  expect(breadcrumbs.map(({data}) => data)).toEqual([
    {method: 'GET', url: '/numbers', status_code: 503},
  ]);
  expect(sentry.received[0]).not.toMatch(
    /234\D5678|6042345678|tenant|kkkk|hunter/,
  );
});
