import { Redirect, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { SyncTasks } from '@/src/components/account/SyncTasks';
import { EntryMaintenance } from '@/src/components/entries/EntryMaintenance';
import { EntitlementRefresher } from '@/src/components/paywall/EntitlementRefresher';
import { ReminderScheduler } from '@/src/components/reminder/ReminderScheduler';
import { useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';

import { STACK_PRESENTATION, StackScene } from './StackScene';

const ROUTES_WITHOUT_LEDGER = ['onboarding/index', 'sign-in'];

function LedgerGuard({ routeName, children }: PropsWithChildren<{ routeName: string }>): ReactNode {
  const hasLedger = useLedgerList().length > 0;
  return hasLedger || ROUTES_WITHOUT_LEDGER.includes(routeName) ? children : <Redirect href="/onboarding" />;
}

export function RootNavigator(): ReactNode {
  const isMotionReduced = useReducedMotion();
  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <EntitlementRefresher />
      <EntryMaintenance />
      <Stack
        screenOptions={{
          headerShown: false,
          presentation: STACK_PRESENTATION,
          animation: isMotionReduced ? 'none' : 'default',
        }}
        screenLayout={({ route, children }) => (
          <StackScene>
            <LedgerGuard routeName={route.name}>{children}</LedgerGuard>
          </StackScene>
        )}
      />
      <ReminderScheduler />
      <SyncTasks />
    </>
  );
}
