import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { reportError } from '@/src/services/crashReports';

import { AppFrame } from './AppFrame';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces the root layout after a render error, so it provides its own frame. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error), [error]);

  return (
    <AppFrame>
      <RecoveryScreen cause="crash" onRetry={retry} />
    </AppFrame>
  );
}
