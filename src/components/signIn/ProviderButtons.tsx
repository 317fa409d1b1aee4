import { useState, type ReactNode } from 'react';

import { Box, Button, Divider, Notice, Text } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useProviderSignIn, useSignInProviders } from '@/src/hooks/useSignIn';
import type { SignInProvider } from '@/src/services/auth/identityProviders';
import { getSignInErrorText } from '@/src/utils/signInErrors';

export function ProviderButtons(): ReactNode {
  const { t } = useLocale();
  const providers = useSignInProviders();
  const providerSignIn = useProviderSignIn();
  const [errorText, setErrorText] = useState<string>();
  if (providers.length === 0) return null;

  function signInWith(provider: SignInProvider): Promise<void> {
    setErrorText(undefined);
    return providerSignIn.mutateAsync(provider).catch((error) => setErrorText(getSignInErrorText(t, error)));
  }

  return (
    <Box gap="gutter">
      <Box row gap="md">
        <Box fill>
          <Divider />
        </Box>
        <Text color="muted">{t('signIn.or')}</Text>
        <Box fill>
          <Divider />
        </Box>
      </Box>
      <Box gap="sm">
        {providers.map((provider) => (
          <Button
            key={provider.id}
            variant="secondary"
            icon={provider.id === 'google' ? 'logo-google' : 'person-circle-outline'}
            label={t('signIn.continueWith', { provider: provider.name })}
            onPress={() => signInWith(provider)}
          />
        ))}
        {errorText ? <Notice color="danger" message={errorText} /> : null}
      </Box>
    </Box>
  );
}
