import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockNotice } from '@/src/components/common/LockNotice';
import { Box, Screen } from '@/src/components/ui';

import { AddEntryButton } from './AddEntryButton';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Box fill>
      <Screen isTab title={t('shell.tabs.home')}>
        <LockNotice />
      </Screen>
      <AddEntryButton />
    </Box>
  );
}
