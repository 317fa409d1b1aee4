import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui';

export function OccurrenceNotice({ isAutomatic }: { isAutomatic: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="repeat-outline"
      message={t('repeats.occurrence.message')}
      detail={isAutomatic ? t('repeats.occurrence.unconfirmed') : undefined}
      action={{ label: t('repeats.occurrence.manage'), onPress: () => router.navigate('/settings/repeats') }}
    />
  );
}
