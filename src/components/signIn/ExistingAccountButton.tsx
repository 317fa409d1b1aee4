import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';

export function ExistingAccountButton(): ReactNode {
  const { t } = useLocale();
  const { api } = useServices();
  const session = useSession();
  if (!api || session) return null;
  return <Button variant="plain" label={t('signIn.existingAccount')} onPress={() => router.navigate('/sign-in')} />;
}
