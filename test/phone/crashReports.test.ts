import { init } from '@sentry/react-native';

import { startSentry } from '@/src/services/sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const STACK_TRACE = { frames: [{ function: 'saveEntry', lineno: 12 }] };

const EVENT_WITH_USER_DATA = {
  message: 'Birthday dinner',
  extra: { amountMinor: 4321 },
  request: { url: 'dreamward://history?search=Birthday' },
  breadcrumbs: [{ message: 'Birthday dinner' }],
  contexts: { os: { name: 'iOS' }, error: { params: [4321] } },
  exception: {
    values: [{ type: 'DrizzleQueryError', value: 'params: 4321,Birthday dinner', stacktrace: STACK_TRACE }],
  },
};

function getSentryOptions() {
  startSentry('https://key@sentry.example/1');
  return jest.mocked(init).mock.lastCall[0];
}

test('an event is sent without amounts or notes', () => {
  const sentEvent = getSentryOptions().beforeSend(EVENT_WITH_USER_DATA, {});

  expect(JSON.stringify(sentEvent)).not.toMatch(/4321|Birthday/);
});

test('an event keeps the error type and the stack trace', () => {
  const sentEvent = getSentryOptions().beforeSend(EVENT_WITH_USER_DATA, {});

  expect(sentEvent.exception.values).toEqual([{ type: 'DrizzleQueryError', stacktrace: STACK_TRACE }]);
});

test('sessions, traces, hang reports and breadcrumbs are disabled', () => {
  expect(getSentryOptions()).toMatchObject({
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    maxBreadcrumbs: 0,
  });
});
