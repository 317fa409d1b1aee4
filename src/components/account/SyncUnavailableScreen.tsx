import type { ReactNode } from 'react';

import { EmptyState, Screen } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

export function SyncUnavailableScreen({ title }: { title: string }): ReactNode {
  const { t } = useLocale();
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
