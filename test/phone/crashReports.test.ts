import { addBreadcrumb, flush, getClient, setContext, setExtra } from '@sentry/react-native';

import { startSentry } from '@/src/services/sentry';

const mockTransport = { send: jest.fn(async () => ({})), flush: async () => true };

// The real SDK builds each event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would delay the end of the test run.
  jest.useFakeTimers({ advanceTimers: true });
  const sentry = jest.requireActual('@sentry/react-native');
  return {
    ...sentry,
    init: (options) => sentry.init({ ...options, enableNative: false, transport: () => mockTransport }),
  };
});

let reportError;

function createQueryError(note) {
  return new TypeError(`Failed query: insert into "entries"\nparams: 43.21,${note}`);
}

async function sendEvent(error) {
  reportError(error);
  await flush();
  const [, [[, event]]] = mockTransport.send.mock.lastCall[0];
  return event;
}

beforeEach(() => {
  reportError = startSentry('https://key@sentry.example/1');
});

test.each(['Birthday dinner', 'Birthday w/ Bob', 'Birthday w/ Bob 12:30:15', 'Cake 03/2026\nBirthday w/ Bob'])(
  'an error that quotes an amount and the note %j is sent without them',
  async (note) => {
    const event = await sendEvent(createQueryError(note));

    expect(JSON.stringify(event)).not.toMatch(/43\.21|Birthday|Bob|Cake/);
  }
);

test("an error's cause is sent without its message", async () => {
  const event = await sendEvent(new Error('the save failed', { cause: createQueryError('Birthday w/ Bob') }));

  expect(event.exception.values).toHaveLength(2);
  expect(JSON.stringify(event)).not.toMatch(/43\.21|Birthday|Bob/);
});

test('extras, contexts and breadcrumbs are not sent', async () => {
  setExtra('note', 'Birthday dinner');
  setContext('entry', { note: 'Birthday dinner' });
  addBreadcrumb({ message: 'Birthday dinner' });

  expect(JSON.stringify(await sendEvent(new Error('the save failed')))).not.toMatch(/Birthday/);
});

test('an event keeps the error type and the frame that created the error', async () => {
  const [exception] = (await sendEvent(createQueryError('Birthday w/ Bob'))).exception.values;

  expect(exception.type).toBe('TypeError');
  expect(exception.stacktrace.frames.at(-1).function).toBe('createQueryError');
});

test('native crash reports, sessions, traces and hang reports are disabled', () => {
  expect(getClient().getOptions()).toMatchObject({
    enableNativeCrashHandling: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
  });
});
