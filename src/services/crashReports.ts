let errorReporter: Promise<(error: unknown) => void> | undefined;

/** Starts Sentry if the build has a DSN. Without one, the branch and the library are left out of a release bundle. */
export function startCrashReports(): void {
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    errorReporter = import('./sentry').then(({ startSentry }) => startSentry(dsn));
  }
}

export function reportError(error: unknown): void {
  // eslint-disable-next-line no-console -- Development builds usually have no DSN.
  if (__DEV__) console.error(error);
  errorReporter?.then((captureError) => captureError(error));
}
