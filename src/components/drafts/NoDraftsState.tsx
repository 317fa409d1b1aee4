import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

export function NoDraftsState(): ReactNode {
  const { t } = useLocale();
  const action = { label: t('common.done'), onPress: () => router.dismissTo('/') };
  return <EmptyState icon="checkmark-done-outline" message={t('drafts.empty')} action={action} />;
}
