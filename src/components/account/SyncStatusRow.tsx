import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Box, ListRow } from '@/src/components/ui';
import { SYNC_STATUS_ICONS } from '@/src/constants/sync.config';
import { useAccountState } from '@/src/hooks/useAccount';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';
import type { SyncStatus } from '@/src/services/sync/syncStatus';

export function SyncStatusRow({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const total = useAccountState((state) => state.pulledRecordCount);
  return (
    <Box role="status" aria-live="polite">
      <ListRow
        {...SYNC_STATUS_ICONS[status]}
        label={t(`account.status.${status}`)}
        caption={total > 0 ? t('account.sync.received', { total }) : t(`account.statusDetail.${status}`)}
        trailing={status === 'syncing' && <ActivityIndicator color={colors.primary} aria-hidden />}
      />
    </Box>
  );
}
