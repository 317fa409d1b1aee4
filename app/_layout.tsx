import type { ReactNode } from 'react';

import { AppFrame } from '@/src/components/shell/AppFrame';
import { RootNavigator } from '@/src/components/shell/RootNavigator';
import { StorageProvider } from '@/src/components/shell/StorageProvider';

export { CrashScreen as ErrorBoundary } from '@/src/components/shell/CrashScreen';

// Puts the tabs below a screen that a deep link opens, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <StorageProvider>
        <RootNavigator />
      </StorageProvider>
    </AppFrame>
  );
}
