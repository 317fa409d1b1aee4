import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Notice color="warning" icon="cloud-offline-outline" message={t('signIn.errors.offline')} />
  );
}
