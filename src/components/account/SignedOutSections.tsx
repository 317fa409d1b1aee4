import type { ReactNode } from 'react';

import { ListRow, Notice, RowGroup } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useSyncState, useSyncStatus } from '@/src/hooks/useSyncStatus';

import { AccountIntro } from './AccountIntro';

const BENEFITS = [
  { name: 'devices', icon: 'sync-outline', iconColor: 'violet' },
  { name: 'recovery', icon: 'shield-checkmark-outline', iconColor: 'teal' },
  { name: 'offline', icon: 'airplane-outline', iconColor: 'orange' },
] as const;

export function SignedOutSections(): ReactNode {
  const { t } = useLocale();
  const ownerEmail = useSyncState().data?.email;
  const { pendingCount } = useSyncStatus();
  return (
    <>
      {ownerEmail ? (
        <Notice
          color={pendingCount > 0 ? 'warning' : 'primary'}
          message={t('account.signedOut.owner', { email: ownerEmail })}
          detail={pendingCount > 0 ? t('account.sync.pendingCount', { count: pendingCount }) : undefined}
        />
      ) : null}
      <AccountIntro
        icon="cloud-upload-outline"
        heading={t('account.signedOut.heading')}
        description={t('account.signedOut.description')}
      />
      <RowGroup>
        {BENEFITS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            label={t(`account.signedOut.${name}.label`)}
            caption={t(`account.signedOut.${name}.caption`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
