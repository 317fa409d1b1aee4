import {
  captureException,
  getClient,
  init,
  type ErrorEvent,
  type Exception,
  type StackFrame,
} from '@sentry/react-native';

/**
 * `error.stack` starts with the message, and Sentry parses a line of it that contains a slash, such as
 * `params: 4321,Lunch w/ Bob`, as a frame. Frames are listed oldest first, so those of the message are last.
 */
function listCodeFrames({ type, value, stacktrace }: Exception): StackFrame[] {
  const frames = stacktrace?.frames ?? [];
  const messageFrameCount = getClient()?.getOptions().stackParser(`${type}: ${value}`).length ?? frames.length;
  return frames.slice(0, Math.max(0, frames.length - messageFrameCount));
}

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
        stacktrace: { frames: listCodeFrames(exception) },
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
    // The native SDKs' own events do not pass through `beforeSend`, and a native exception's message can quote user data.
    enableNativeCrashHandling: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: removeUserData,
  });
  return captureException;
}
