import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/src/components/ui';
import { navigateBack } from '@/src/utils/navigation';

interface DiscardChangesGuardProps {
  isDirty: boolean;
  /** Set after a save or a delete. The guard is then disabled, and the screen closes. */
  isFinished: boolean;
}

/** Asks for confirmation before any navigation (Back button, swipe, header) removes a screen with unsaved input. */
export function DiscardChangesGuard({ isDirty, isFinished }: DiscardChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) navigateBack();
  }, [isFinished]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      destructive
      visible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
