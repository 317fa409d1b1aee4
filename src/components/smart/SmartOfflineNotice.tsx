import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

export function SmartOfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice color="warning" icon="cloud-offline-outline" message={t('smart.offline')} />;
}
