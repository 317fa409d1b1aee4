/**
 * Resolves when this instance of the app has exclusive access to its storage, and calls `onBlocked` if it must wait.
 * iOS and Android run one instance of the app, so access is always exclusive.
 */
export const acquireInstanceLock: (onBlocked: () => void) => Promise<void> = () => Promise.resolve();
