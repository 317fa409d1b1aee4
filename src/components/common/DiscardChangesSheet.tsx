import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/src/components/ui';
import type { DiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useLocale } from '@/src/hooks/useLocale';

export function DiscardChangesSheet({ guard }: { guard: DiscardGuard }): ReactNode {
  const { t } = useLocale();
  return (
    <ConfirmSheet
      destructive
      visible={guard.isBlocking}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={guard.discardChanges}
      onClose={guard.keepEditing}
    />
  );
}
