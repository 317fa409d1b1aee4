import type { ReactNode } from 'react';

import { getDay, getTime, toOffsetDateTime } from '@/core/calendar/dateTime';
import { Button, ListRow, RowGroup, Section } from '@/src/components/ui';
import { useAccountManager } from '@/src/hooks/useAccount';
import { useDayLabel } from '@/src/hooks/useDayLabel';
import { useLocale } from '@/src/hooks/useLocale';
import { useSyncState, useSyncStatus } from '@/src/hooks/useSyncStatus';

import { SyncStatusRow } from './SyncStatusRow';

function useLastSyncText(): string {
  const { t, formatTime } = useLocale();
  const lastSyncAt = useSyncState().data?.lastSyncAt;
  const dateTime = toOffsetDateTime(lastSyncAt ?? 0);
  const day = useDayLabel(getDay(dateTime), 'short');
  return lastSyncAt
    ? t('account.sync.lastSyncTime', { day, time: formatTime(getTime(dateTime)) })
    : t('account.sync.never');
}

export function SyncSection(): ReactNode {
  const { t } = useLocale();
  const accountManager = useAccountManager();
  const { status, pendingCount } = useSyncStatus();
  const lastSyncText = useLastSyncText();
  const pendingText =
    pendingCount > 0 ? t('account.sync.pendingCount', { count: pendingCount }) : t('account.sync.none');

  return (
    <Section title={t('account.sync.title')}>
      <RowGroup>
        <SyncStatusRow status={status} />
        <ListRow
          icon="arrow-up-outline"
          iconColor="violet"
          label={t('account.sync.pendingChanges')}
          caption={pendingText}
        />
        <ListRow icon="time-outline" iconColor="teal" label={t('account.sync.lastSync')} caption={lastSyncText} />
      </RowGroup>
      <Button icon="sync-outline" label={t('account.sync.syncNow')} onPress={() => accountManager.syncNow()} />
    </Section>
  );
}
