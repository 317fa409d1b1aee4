import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { AccountIntro } from '@/src/components/account/AccountIntro';
import { FormTextField } from '@/src/components/common/FormTextField';
import { Button, Screen } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useCodeRequest } from '@/src/hooks/useSignIn';
import { getSignInErrorText } from '@/src/utils/signInErrors';
import { createSignInFormSchema } from '@/src/validation/signInForm';

import { OfflineNotice } from './OfflineNotice';
import { ProviderButtons } from './ProviderButtons';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useLocale();
  const codeRequest = useCodeRequest();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createSignInFormSchema(t)),
    defaultValues: { email: initialEmail },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    // A second request would invalidate the first code.
    if (codeRequest.isPending) return;
    try {
      await codeRequest.mutateAsync(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: getSignInErrorText(t, error) });
    }
  });

  return (
    <Screen title={t('signIn.title')} footer={<Button label={t('signIn.sendCode')} onPress={sendCode} />}>
      <AccountIntro icon="cloud-done-outline" heading={t('signIn.heading')} description={t('signIn.description')} />
      <OfflineNotice />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
      <ProviderButtons />
    </Screen>
  );
}
