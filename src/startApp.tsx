// Must be the first import for Fast Refresh to work in the browser.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { AppRoot } from './AppRoot';
import type { AppServices } from './services/appServices';
import { startCrashReports } from './services/crashReports';

/** Every entry point calls this once, with the services of its environment. */
export function startApp(services: AppServices): void {
  startCrashReports();
  // In a browser's sign-in popup, this passes the provider's response to the first tab, which then closes the popup.
  maybeCompleteAuthSession();
  preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
