import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { SyncUnavailableScreen } from '@/src/components/account/SyncUnavailableScreen';
import { useSession } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';
import { useSyncState } from '@/src/hooks/useSyncStatus';
import { navigateBack } from '@/src/utils/navigation';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { t } = useLocale();
  const { api } = useServices();
  const isSignedIn = useSession() !== null;
  const ownerEmail = useSyncState().data?.email;
  const [email, setEmail] = useState(ownerEmail ?? '');
  const [step, setStep] = useState<'email' | 'code'>('email');

  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) navigateBack();
    }, [isSignedIn])
  );

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setStep('code');
  }

  if (!api) return <SyncUnavailableScreen title={t('signIn.title')} />;
  if (step === 'email') return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
  return <CodeStep email={email} onChangeEmail={() => setStep('email')} />;
}
