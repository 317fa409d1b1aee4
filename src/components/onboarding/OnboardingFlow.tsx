import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useLedgerList } from '@/src/hooks/useCurrentLedger';

import { CurrencyStep } from './CurrencyStep';
import { GoalStep } from './GoalStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingFlow(): ReactNode {
  const hasLedger = useLedgerList().length > 0;
  const [step, setStep] = useState<'welcome' | 'currency' | 'goal'>('welcome');

  switch (step) {
    case 'welcome':
      return hasLedger ? <Redirect href="/" /> : <WelcomeStep onContinue={() => setStep('currency')} />;
    case 'currency':
      return <CurrencyStep onContinue={() => setStep('goal')} />;
    case 'goal':
      return <GoalStep />;
  }
}
