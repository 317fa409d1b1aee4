import type { ReactNode } from 'react';

import { Notice } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLocale } from '@/src/hooks/useLocale';

export function OfflineNotice(): ReactNode {
  const { t } = useLocale();
  return useIsOnline() ? null : (
    <Notice color="warning" icon="cloud-offline-outline" message={t('signIn.errors.offline')} />
  );
}
