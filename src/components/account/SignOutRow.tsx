import { useState, type ReactNode } from 'react';

import { ConfirmSheet, ListRow, Notice } from '@/src/components/ui';
import { useAccountManager } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';

export function SignOutRow(): ReactNode {
  const { t } = useLocale();
  const accountManager = useAccountManager();
  const { pendingCount } = useSyncStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        iconColor="muted"
        label={t('account.signOut.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={() => accountManager.signOut()}
        onClose={() => setIsSheetVisible(false)}
      >
        {pendingCount > 0 && (
          <Notice
            color="warning"
            message={t('account.sync.pendingCount', { count: pendingCount })}
            detail={t('account.signOut.pendingDetail')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
