import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/src/components/ui';
import { SYNC_STATUS_ICONS } from '@/src/constants/sync.config';
import { useSession } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';

function openAccount(): void {
  router.navigate('/settings/account');
}

function SignedInRow({ email }: { email: string | null }): ReactNode {
  const { t } = useLocale();
  const { status } = useSyncStatus();
  const caption = [t(`account.status.${status}`), email].filter(Boolean).join(' · ');
  return <ListRow {...SYNC_STATUS_ICONS[status]} label={t('account.title')} caption={caption} onPress={openAccount} />;
}

export function AccountRow(): ReactNode {
  const { t } = useLocale();
  const { api } = useServices();
  const session = useSession();
  if (session) return <SignedInRow email={session.email} />;

  const caption = api ? t('account.signedOut.caption') : t('account.unavailable.title');
  return (
    <ListRow
      icon="person-outline"
      iconColor="cyan"
      label={t('account.title')}
      caption={caption}
      onPress={openAccount}
    />
  );
}
