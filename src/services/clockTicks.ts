import { AppState } from 'react-native';

// Polling, unlike a timer set for midnight, also detects a change of the system's time or time zone.
const TICK_INTERVAL_MS = 1000;

const listeners = new Set<() => void>();
let stopTicks: (() => void) | undefined;

function startTicks(): () => void {
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const interval = setInterval(notifyListeners, TICK_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

/** Calls `listener` every second and when the app returns to the foreground. All listeners share one timer. */
export function subscribeToClockTicks(listener: () => void): () => void {
  if (listeners.size === 0) stopTicks = startTicks();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicks?.();
  };
}
