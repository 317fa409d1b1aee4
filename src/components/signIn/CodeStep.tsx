import { useState, type ReactNode } from 'react';

import { SIGN_IN_CODE } from '@/core/api/auth';
import { AccountIntro } from '@/src/components/account/AccountIntro';
import { Box, Button, Screen } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useCodeRequest, useCodeSignIn } from '@/src/hooks/useSignIn';
import { hasErrorCode } from '@/src/services/api/requestError';
import { getSignInErrorText } from '@/src/utils/signInErrors';

import { CodeField } from './CodeField';
import { OfflineNotice } from './OfflineNotice';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useLocale();
  const codeSignIn = useCodeSignIn();
  const codeRequest = useCodeRequest();
  const [code, setCode] = useState('');
  const [clearCount, setClearCount] = useState(0);
  const [resendCount, setResendCount] = useState(0);
  const [errorText, setErrorText] = useState<string>();

  function clearCode(): void {
    setCode('');
    setClearCount((count) => count + 1);
  }

  async function submitCode(submittedCode: string): Promise<void> {
    if (codeSignIn.isPending) return;
    if (submittedCode.length !== SIGN_IN_CODE.length) return setErrorText(t('signIn.errors.codeIncomplete'));
    try {
      await codeSignIn.mutateAsync({ email, code: submittedCode });
    } catch (error) {
      if (hasErrorCode(error, 'code_incorrect', 'code_expired')) clearCode();
      setErrorText(getSignInErrorText(t, error));
    }
  }

  function handleCodeChange(nextCode: string): void {
    setCode(nextCode);
    setErrorText(undefined);
    if (nextCode.length === SIGN_IN_CODE.length) submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    setErrorText(undefined);
    try {
      await codeRequest.mutateAsync(email);
      clearCode();
      setResendCount((count) => count + 1);
    } catch (error) {
      setErrorText(getSignInErrorText(t, error));
    }
  }

  return (
    <Screen
      title={t('signIn.title')}
      footer={<Button label={t('signIn.title')} disabled={codeSignIn.isPending} onPress={() => submitCode(code)} />}
    >
      <AccountIntro
        icon="mail-unread-outline"
        heading={t('signIn.code.heading')}
        description={t('signIn.code.description', { email, minutes: SIGN_IN_CODE.lifetimeMinutes })}
      />
      <OfflineNotice />
      <CodeField
        key={clearCount}
        error={errorText}
        hint={resendCount > 0 ? t('signIn.code.resent') : undefined}
        onChange={handleCodeChange}
      />
      <Box>
        <ResendButton key={resendCount} onPress={resendCode} />
        <Button variant="plain" label={t('signIn.code.changeEmail')} onPress={onChangeEmail} />
      </Box>
    </Screen>
  );
}
