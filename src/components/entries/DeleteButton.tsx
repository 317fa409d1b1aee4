import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet, IconButton } from '@/src/components/ui';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { showActionError } from '@/src/services/actionErrors';

interface DeleteButtonProps {
  label: string;
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after the sheet has disappeared. Before that, Android would draw a snackbar inside the sheet. */
  onConfirmed: () => Promise<void>;
}

/** A header button that asks for confirmation. */
export function DeleteButton({ label, onConfirmed, ...sheetProps }: DeleteButtonProps): ReactNode {
  const isReadOnly = useIsLedgerReadOnly();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isConfirmedRef = useRef(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function confirmDeletion(): void {
    isConfirmedRef.current = true;
    setIsSheetVisible(false);
  }

  function reportConfirmation(): void {
    if (isConfirmedRef.current) onConfirmed().catch(showActionError);
    isConfirmedRef.current = false;
  }

  return (
    <>
      <IconButton icon="trash-outline" label={label} color="onGradient" disabled={isReadOnly} onPress={openSheet} />
      <ConfirmSheet
        {...sheetProps}
        destructive
        visible={isSheetVisible}
        confirmDisabled={isReadOnly}
        onConfirm={confirmDeletion}
        onClose={() => setIsSheetVisible(false)}
        onDismissed={reportConfirmation}
      />
    </>
  );
}
