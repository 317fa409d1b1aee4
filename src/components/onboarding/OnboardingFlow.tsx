import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FirstSyncScreen } from '@/src/components/account/FirstSyncScreen';
import { useLedgerList } from '@/src/hooks/useCurrentLedger';
import { useIsFirstSyncPending } from '@/src/hooks/useSyncStatus';

import { CurrencyStep } from './CurrencyStep';
import { GoalStep } from './GoalStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingFlow(): ReactNode {
  const hasLedger = useLedgerList().length > 0;
  const isFirstSyncPending = useIsFirstSyncPending();
  const [hasStarted, setHasStarted] = useState(false);

  // The ledger comes from the currency step, or from sync if another device of the account finished onboarding first.
  if (hasLedger) return hasStarted ? <GoalStep /> : <Redirect href="/" />;
  if (hasStarted) return <CurrencyStep onBack={() => setHasStarted(false)} />;
  return isFirstSyncPending ? <FirstSyncScreen /> : <WelcomeStep onContinue={() => setHasStarted(true)} />;
}
