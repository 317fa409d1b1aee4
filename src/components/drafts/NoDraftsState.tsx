import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/ui';

export function NoDraftsState(): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.done'), onPress: () => router.dismissTo('/') };
  return <EmptyState icon="checkmark-done-outline" message={t('drafts.empty')} action={action} />;
}
