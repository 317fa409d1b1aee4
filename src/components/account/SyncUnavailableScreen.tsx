import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/src/components/ui';

export function SyncUnavailableScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="cloud-offline-outline"
        message={t('account.unavailable.title')}
        detail={t('account.unavailable.detail')}
      />
    </Screen>
  );
}
