import type { IconName } from '@/src/components/ui';
import type { SyncStatus } from '@/src/services/sync/syncStatus';

import type { ColorToken } from './theme';

export const SYNC_STATUS_ICONS: Record<SyncStatus, { icon: IconName; iconColor: ColorToken }> = {
  synced: { icon: 'cloud-done-outline', iconColor: 'positive' },
  syncing: { icon: 'sync-outline', iconColor: 'primary' },
  pending: { icon: 'cloud-upload-outline', iconColor: 'primary' },
  offline: { icon: 'cloud-offline-outline', iconColor: 'muted' },
  failed: { icon: 'warning-outline', iconColor: 'warning' },
  rejected: { icon: 'alert-circle-outline', iconColor: 'danger' },
};
