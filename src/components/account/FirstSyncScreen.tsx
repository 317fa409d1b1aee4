import type { ReactNode } from 'react';

import { Box, Button, RowGroup, Screen } from '@/src/components/ui';
import { useAccountManager } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';

import { AccountIntro } from './AccountIntro';
import { SyncStatusRow } from './SyncStatusRow';

/** Replaces onboarding until the first sync shows whether the account has a ledger. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useLocale();
  const accountManager = useAccountManager();
  const { status } = useSyncStatus();
  return (
    <Screen isTab title={t('shell.appName')}>
      <AccountIntro
        icon="cloud-download-outline"
        heading={t('account.firstSync.heading')}
        description={t('account.firstSync.description')}
      />
      <RowGroup>
        <SyncStatusRow status={status} />
      </RowGroup>
      {(status === 'failed' || status === 'offline') && (
        <Box gap="xs">
          <Button label={t('common.retry')} onPress={() => accountManager.syncNow()} />
          <Button variant="plain" label={t('account.signOut.action')} onPress={() => accountManager.signOut()} />
        </Box>
      )}
    </Screen>
  );
}
