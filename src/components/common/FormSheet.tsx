import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, Notice, Sheet, type SheetProps } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

interface FormSheetProps extends SheetProps {
  isDirty: boolean;
}

/**
 * A sheet that asks for confirmation before it closes with unsaved input.
 * The question replaces the footer, so the input stays in view and no second modal is stacked on this one.
 */
export function FormSheet({ isDirty, onClose, footer, ...sheetProps }: FormSheetProps): ReactNode {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    if (!isDirty) return onClose();
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  const confirmation = (
    <>
      <Notice color="warning" message={t('common.discard.title')} detail={t('common.discard.message')} />
      <Button label={t('common.discard.confirm')} variant="danger" onPress={onClose} />
      <Button label={t('common.discard.cancel')} variant="plain" onPress={() => setIsConfirming(false)} />
    </>
  );

  return <Sheet {...sheetProps} onClose={requestClose} footer={isConfirming ? confirmation : footer} />;
}
