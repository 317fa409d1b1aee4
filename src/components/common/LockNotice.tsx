import type { ReactNode } from 'react';

import { Notice } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { openPaywall } from '@/src/utils/navigation';

/** Explains why the current ledger's controls are disabled. Renders nothing for a writable ledger. */
export function LockNotice(): ReactNode {
  const { t } = useLocale();
  if (!useIsLedgerReadOnly()) return null;

  const action = { label: t('common.lock.action'), onPress: () => openPaywall('lapsed') };
  return <Notice color="warning" icon="lock-closed-outline" message={t('common.lock.message')} action={action} />;
}
