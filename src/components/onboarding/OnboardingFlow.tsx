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
  const [step, setStep] = useState<'welcome' | 'currency' | 'goal'>('welcome');

  switch (step) {
    case 'welcome':
      if (hasLedger) return <Redirect href="/" />;
      return isFirstSyncPending ? <FirstSyncScreen /> : <WelcomeStep onContinue={() => setStep('currency')} />;
    case 'currency':
      return <CurrencyStep onBack={() => setStep('welcome')} onContinue={() => setStep('goal')} />;
    case 'goal':
      return <GoalStep />;
  }
}
