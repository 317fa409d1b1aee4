import type { ReactNode } from 'react';

import { useLocale } from '@/src/hooks/useLocale';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'visible' | 'onClose' | 'onDismissed' | 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open until the caller hides it. */
  onConfirm: () => unknown;
  destructive?: boolean;
  confirmDisabled?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  confirmDisabled,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
