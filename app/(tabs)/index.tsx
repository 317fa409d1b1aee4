import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/ui';

export default function TabRoute(): ReactNode {
  const { t } = useTranslation();
  return <Screen isTab title={t('shell.tabs.home')} />;
}
