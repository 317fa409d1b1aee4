import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Notice, RowGroup, Screen } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useAccount';
import { useServices } from '@/src/hooks/useServices';
import { useSyncState, useSyncStatus } from '@/src/hooks/useSyncStatus';

import { AccountIntro } from './AccountIntro';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { RejectionSection } from './RejectionSection';
import { SignOutRow } from './SignOutRow';
import { SyncSection } from './SyncSection';
import { SyncUnavailableScreen } from './SyncUnavailableScreen';

function SignedOutSections(): ReactNode {
  const { t } = useTranslation();
  const ownerEmail = useSyncState().data?.email;
  const { pendingCount } = useSyncStatus();
  return (
    <>
      <AccountIntro
        icon="cloud-upload-outline"
        heading={t('account.signedOut.heading')}
        description={t('account.signedOut.description')}
      />
      {ownerEmail ? (
        <Notice
          color={pendingCount > 0 ? 'warning' : 'primary'}
          message={t('account.signedOut.owner', { email: ownerEmail })}
          detail={pendingCount > 0 ? t('account.sync.pendingCount', { count: pendingCount }) : undefined}
        />
      ) : null}
    </>
  );
}

function SignedInSections({ email, onDelete }: { email: string | null; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow icon="person-outline" iconColor="cyan" label={t('account.signedIn')} caption={email ?? undefined} />
      </RowGroup>
      <SyncSection />
      <RejectionSection />
      <RowGroup>
        <SignOutRow />
        <ListRow icon="trash-outline" iconColor="danger" label={t('account.deletion.action')} onPress={onDelete} />
      </RowGroup>
    </>
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  const session = useSession();
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  if (!api) return <SyncUnavailableScreen title={t('account.title')} />;

  return (
    <Screen
      title={t('account.title')}
      footer={!session && <Button label={t('signIn.title')} onPress={() => router.navigate('/sign-in')} />}
    >
      {session ? (
        <SignedInSections email={session.email} onDelete={() => setIsDeleteSheetVisible(true)} />
      ) : (
        <SignedOutSections />
      )}
      {isDeleteSheetVisible && <DeleteAccountSheet onClose={() => setIsDeleteSheetVisible(false)} />}
    </Screen>
  );
}
