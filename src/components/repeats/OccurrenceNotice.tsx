import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

export function OccurrenceNotice({ isAutomatic }: { isAutomatic: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <Notice
      icon="repeat-outline"
      message={t('repeats.occurrence.message')}
      detail={isAutomatic ? t('repeats.occurrence.unconfirmed') : undefined}
      action={{ label: t('repeats.occurrence.manage'), onPress: () => router.navigate('/settings/repeats') }}
    />
  );
}
