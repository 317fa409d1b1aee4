import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/**
 * Keeps an event's error types, stack traces and device information. Messages are removed, because a database or
 * validation error quotes the values that caused it, which can be amounts and notes.
 */
function removeUserData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, contexts } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { app: contexts?.app, device: contexts?.device, os: contexts?.os },
    exception: {
      values: event.exception?.values?.map((exception) => ({
        type: exception.type,
        stacktrace: exception.stacktrace,
        mechanism: exception.mechanism && { type: exception.mechanism.type, handled: exception.mechanism.handled },
      })),
    },
  };
}

/** Starts Sentry for errors only, and returns the function that reports a handled error. */
export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    // The native SDKs send their own crash events, which do not pass through this function.
    beforeSend: removeUserData,
  });
  return captureException;
}
