import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

/** For an unknown route, and for a link to a record that does not exist. */
export function NotFoundScreen(): ReactNode {
  const { t } = useLocale();
  const action = { label: t('shell.notFound.action'), onPress: () => router.dismissTo('/') };
  return (
    <Screen title={t('shell.notFound.title')}>
      <EmptyState icon="compass-outline" message={t('shell.notFound.message')} action={action} />
    </Screen>
  );
}
