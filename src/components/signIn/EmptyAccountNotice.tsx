import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/src/components/ui';
import { useAccountManager, useSession } from '@/src/hooks/useAccount';
import { useLocale } from '@/src/hooks/useLocale';
import { showActionError } from '@/src/services/actionErrors';

/** Explains why onboarding follows a sign-in, and lets a user who expected their data try another address. */
export function EmptyAccountNotice(): ReactNode {
  const { t } = useLocale();
  const accountManager = useAccountManager();
  const session = useSession();
  if (!session) return null;

  function changeAccount(): Promise<void> {
    return accountManager.signOut().then(() => router.navigate('/sign-in'), showActionError);
  }

  return (
    <Notice
      message={t('signIn.emptyAccount')}
      detail={session.email ?? undefined}
      action={{ label: t('signIn.code.changeEmail'), onPress: changeAccount }}
    />
  );
}
