import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button, ListRow, RowGroup, Screen } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';
import { useServices } from '@/src/hooks/useServices';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { RejectionSection } from './RejectionSection';
import { SignedOutSections } from './SignedOutSections';
import { SignOutRow } from './SignOutRow';
import { SyncSection } from './SyncSection';
import { SyncUnavailableScreen } from './SyncUnavailableScreen';

function SignedInSections({ email, onDelete }: { email: string | null; onDelete: () => void }): ReactNode {
  const { t } = useLocale();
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
  const { t } = useLocale();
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
