let errorReporter: Promise<(error: unknown) => void> | undefined;

/** Loads and starts Sentry when `dsn` is set. Without a DSN the library is not loaded and nothing is sent. */
export function startCrashReports(dsn: string | undefined): void {
  if (dsn) errorReporter = import('./sentry').then(({ startSentry }) => startSentry(dsn));
}

export function reportError(error: unknown): void {
  // eslint-disable-next-line no-console -- Development builds usually have no DSN.
  if (__DEV__) console.error(error);
  errorReporter?.then((captureError) => captureError(error));
}
